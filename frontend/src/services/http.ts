import { Refusal, type RefusalBody, type RefusalCode } from '@aquafarm/domain';
import axios, { type Method } from 'axios';

const TIMEOUT_MS = 15_000;

/** Why something could not be done: the rules' refusal, or a fault on the way. */
export interface Failure extends Omit<RefusalBody, 'code'> {
  code: RefusalCode | 'unreachable' | 'storage_full';
}

export interface Call {
  url: string;
  method?: Method;
  params?: object;
  body?: unknown;
}

/** Makes one API call. It rejects with a `Failure`. */
export type Send = <Answer>(call: Call) => Promise<Answer>;

export function toFailure(error: unknown): Failure {
  if (error instanceof Refusal) return error.body;
  const { code, message } = (error ?? {}) as Partial<Failure>;
  // The platform's own errors have codes too.
  return code && !(error instanceof Error) ? (error as Failure) : { code: 'internal', message: message ?? '' };
}

export function createSend(server: string, token?: string): Send {
  const headers = token ? { authorization: `Bearer ${token}` } : {};
  return async ({ url, method = 'GET', params, body }) => {
    const request = { baseURL: server, url, method, params, data: body, headers, timeout: TIMEOUT_MS };
    const response = await axios.request({ ...request, validateStatus: null }).catch(() => undefined);
    if (response && response.status < 300 && typeof response.data === 'object') return response.data;
    if (response?.status === 413) throw { code: 'too_large', message: `Too large for ${server}.` };
    // An answer that is not ours comes from a proxy or a Wi-Fi sign-in page. Its 401 must not sign anyone out.
    throw response?.data?.error?.code
      ? response.data.error
      : { code: 'unreachable', message: `No answer from ${server}.` };
  };
}

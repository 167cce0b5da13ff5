import type { Dispatch } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { signedOut, type SessionState } from '@/features/accounts/store/sessionSlice';
import { createSend, toFailure, type Call, type Failure, type Send } from '@/services/http';

interface StoreAccess {
  dispatch: Dispatch;
  getState(): unknown;
}

/** Calls as whoever is signed in now. The server's 401, and nothing else, ends that session. */
export function sendAsUser({ dispatch, getState }: StoreAccess): Send {
  const sessionNow = (): SessionState => (getState() as { session: SessionState }).session;
  const { server, account } = sessionNow();
  const send = createSend(server, account?.token);
  return (call) =>
    send<never>(call).catch((failure: Failure) => {
      if (failure.code === 'unauthorized' && sessionNow().account?.token === account?.token) dispatch(signedOut());
      throw failure;
    });
}

const baseQuery: BaseQueryFn<Call, unknown, Failure> = (call, store) =>
  sendAsUser(store)(call).then(
    (data) => ({ data }),
    (error: unknown) => ({ error: toFailure(error) }),
  );

/**
 * Calls that need a signal. Each feature injects its own. A query that provides 'Farm' is read again whenever the
 * farm's revision moves.
 */
export const api = createApi({ baseQuery, tagTypes: ['Farm'], endpoints: () => ({}) });

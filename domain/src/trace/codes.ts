import type { Instant } from '../days';
import { REQUIRED, id, record } from '../input/fields';

export const traceCodeSchema = record({ batch_id: id().required(REQUIRED) });

export interface TraceCode {
  id: string;
  batch_id: string;
  token: string;
  /** The origin page's address, which the QR code holds. */
  url: string;
  created_at: Instant;
  revoked: boolean;
}

/** Whether a link opens only on the device that serves it. */
export function isLoopbackLink(url: string): boolean {
  return /^https?:\/\/(([\w-]+\.)*localhost\.?|127(\.\d+){3}|0\.0\.0\.0|\[::1?\])(:\d+)?(\/|$)/i.test(url);
}

import { randomUUID } from 'node:crypto';
import type { Instant } from '@aquafarm/domain';

/** A version 7 UUID. It starts with the time, so millions of inserts all land at the end of the index. */
export function timeOrderedId(now: Instant): string {
  const time = Date.parse(now).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}

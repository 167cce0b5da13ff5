import type { Instant } from '../days';

/** Where an event stands in the ledger: by when it happened, then by arrival. */
export interface Place {
  at: Instant;
  seq: number;
}

export function comparePlaces(a: Place, b: Place): number {
  if (a.at === b.at) return a.seq - b.seq;
  return a.at < b.at ? -1 : 1;
}

export const isBefore = (a: Place, b: Place): boolean => comparePlaces(a, b) < 0;
export const placeOf = ({ at, seq }: Place): Place => ({ at, seq });
export const earliestOf = (places: Place[]): Place => places.reduce((a, b) => (isBefore(b, a) ? b : a));

/** Ahead of every event at that instant. */
export const placeBefore = (at: Instant): Place => ({ at, seq: 0 });
/** Behind every event at that instant. */
export const placeAfter = (at: Instant): Place => ({ at, seq: Number.MAX_SAFE_INTEGER });

export const FIRST_PLACE = placeBefore('1900-01-01T00:00:00.000Z');
export const LAST_PLACE = placeAfter('9999-01-01T00:00:00.000Z');

import type { BatchView } from '../ledger/batchView';
import { reaches, type Book } from '../ledger/book';
import type { LedgerEvent } from '../ledger/events';
import type { Place } from '../ledger/place';

/** A harvest that fell inside a hold. */
export interface BreachedHarvest extends Place {
  id: string;
  batch_id: string;
  count: number;
  total_kg: number;
}

/** A batch in a list. `hold_breach` says that one of its harvests fell inside a hold. */
export type ListedBatch = BatchView & { hold_breach: boolean };

export function breachesAmong(events: LedgerEvent[]): BreachedHarvest[] {
  return events.flatMap(({ id, batch_id, at, seq, hold_breach, type, payload }) =>
    type === 'harvest' && hold_breach
      ? [{ id, batch_id, at, seq, count: payload.count, total_kg: payload.total_kg }]
      : [],
  );
}

/** Oldest first. Where the book's lines reach they decide, since they count what is pending. */
export function breachesIn(book: Book & { breaches?: BreachedHarvest[] }): BreachedHarvest[] {
  const older = book.breaches?.filter((breach) => !reaches(book, breach)) ?? [];
  return [...older, ...breachesAmong(book.lines)];
}

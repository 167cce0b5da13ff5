import type { Instant } from '../days';
import type { Batch } from '../ledger/batch';
import { reaches, stateBefore, type Book } from '../ledger/book';
import { placeAfter } from '../ledger/place';
import { tally, toGrams } from '../ledger/tallies';

/** What a batch's events added up to at an instant. */
export type PastBatch = Pick<Batch, 'state' | 'tallies'>;

/** A book holds only the latest feedings. This is when the earliest of them was, or null if it holds every one. */
export function feedingsKnownSince({ batch, opening, lines }: Book): Instant | null {
  const feedings = lines.filter((line) => line.type === 'feeding');
  if (feedings.reduce((grams, { payload }) => grams + toGrams(payload.kg), 0) === batch.tallies.feed_g) return null;
  return feedings.find((line) => !line.pending)?.at ?? opening?.place.at ?? batch.last.at;
}

/** The batch at a past instant, or null if the book does not reach it. See `feedingsKnownSince` for its feed. */
export function pastBatchIn(book: Book, at: Instant, tz: string): PastBatch | null {
  const place = placeAfter(at);
  const state = reaches(book, place) && stateBefore(book, place, tz);
  if (!state) return null;
  const later = book.lines.filter((line) => line.at > at);
  return { state, tallies: later.reduce((tallies, line) => tally(tallies, line, -1), book.batch.tallies) };
}

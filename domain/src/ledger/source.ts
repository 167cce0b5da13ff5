import type { Batch } from './batch';
import type { Book } from './book';
import type { Place } from './place';

export type Awaitable<T> = T | Promise<T>;

/** Where the rules read one farm's ledger: the server's database, or the phone's copy. */
export interface LedgerSource {
  tz: string;
  batch(id: string): Awaitable<Batch | undefined>;
  /**
   * A book that opens ahead of `from` and runs to `until`, or to the end. A phone may not reach that far back, and
   * then gives what it has. Feedings may be left out, except the first one of a book that opens at the batch's start.
   */
  book(batch: Batch, from: Place, until?: Place): Awaitable<Book>;
  /** The id of the batch that has this code. */
  codeOwner(code: string): Awaitable<string | undefined>;
  /** How many batches the farm has stocked. */
  stockings(): Awaitable<number>;
}

/**
 * A rule that reads as it goes. It is a generator so that one text runs at once on the phone's copy, inside a render,
 * and with awaits on the server's database.
 */
export type Reading<Result> = Generator<unknown, Result, unknown>;

export function* read<T>(value: Awaitable<T>): Reading<T> {
  return (yield value) as T;
}

export function runNow<Result>(reading: Reading<Result>): Result {
  let turn = reading.next();
  while (!turn.done) turn = reading.next(turn.value);
  return turn.value;
}

export async function runAwaiting<Result>(reading: Reading<Result>): Promise<Result> {
  let turn = reading.next();
  while (!turn.done) turn = reading.next(turn.value instanceof Promise ? await turn.value : turn.value);
  return turn.value;
}

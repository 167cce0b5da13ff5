import type { Batch, BatchState } from './batch';
import type { LedgerEvent } from './events';
import { isBefore, type Place } from './place';
import { step } from './step';

/** A batch's state just after the event at `place`. */
export interface Checkpoint {
  place: Place;
  state: BatchState;
}

/** A stretch of one batch's ledger: a checkpoint (none from the batch's start), and the events behind it, in order. */
export interface Book {
  batch: Batch;
  opening: Checkpoint | null;
  lines: LedgerEvent[];
}

/** Whether the book opens early enough to tell how things stood ahead of `place`. */
export function reaches(book: Book, place: Place): boolean {
  return !book.opening || isBefore(book.opening.place, place);
}

/** The book that an entry at the end of the ledger needs: nothing but the batch. Null if `from` is not at the end. */
export function bookAtEnd(batch: Batch, from: Place): Book | null {
  return isBefore(batch.last, from) ? { batch, opening: { place: batch.last, state: batch.state }, lines: [] } : null;
}

/** The state ahead of `place`, or null if the batch had not begun. */
export function stateBefore({ batch, opening, lines }: Book, place: Place, tz: string): BatchState | null {
  let state = opening?.state ?? null;
  for (const line of lines) {
    if (!isBefore(line, place)) break;
    state = step(state, line, batch.id, tz);
  }
  return state;
}

export interface PostedLine {
  event: LedgerEvent;
  before: BatchState | null;
  after: BatchState;
}

/** Each line of the book with the state on both sides of it. */
export function postLines({ batch, opening, lines }: Book, tz: string): PostedLine[] {
  let state = opening?.state ?? null;
  return lines.map((event) => {
    const before = state;
    state = step(before, event, batch.id, tz);
    return { event, before, after: state };
  });
}

export function withLine(lines: LedgerEvent[], added: LedgerEvent): LedgerEvent[] {
  const index = lines.findLastIndex((line) => isBefore(line, added)) + 1;
  return [...lines.slice(0, index), added, ...lines.slice(index)];
}

import { farmDay } from '../days';
import { holdAt, recordsAt, type CarriedRecord } from '../holds/holds';
import { Refusal } from '../refusal';
import type { Batch, BatchState, Stay } from './batch';
import { reaches, stateBefore, type Book, type Checkpoint } from './book';
import { receiverOf, type LedgerEvent } from './events';
import { FIRST_PLACE, comparePlaces, isBefore, placeOf, type Place } from './place';
import { read, type LedgerSource, type Reading } from './source';
import { fishLeaving, step } from './step';

/** A checkpoint is kept every so many lines, which bounds the work of finding any past state. */
export const CHECKPOINT_EVERY = 25;

/** One batch whose ledger is added up again from `from` on. */
export interface Rewrite {
  before: Batch | undefined;
  batch: Batch;
  from: Place;
  /** They take the place of the batch's checkpoints from `from` on. */
  checkpoints: Checkpoint[];
}

/** A batch in the middle of a replay. */
export interface Cursor {
  batch: Batch;
  from: Place;
  lines: LedgerEvent[];
  index: number;
  state: BatchState | null;
  last: Place;
  health: CarriedRecord[];
  stays: Stay[];
  checkpoints: Checkpoint[];
}

/** Winds a book to `from`, forgetting all that was derived from the lines behind it. */
export function openCursor(book: Book, from: Place, tz: string): Cursor {
  const { batch, opening, lines } = book;
  const isSettled = (place: Place | null): boolean => !place || isBefore(place, from) || !reaches(book, place);
  const lastSettled = lines.findLast((line) => line.type !== 'feeding' && isSettled(line));
  return {
    batch,
    from,
    lines: lines.filter((line) => !isSettled(line)),
    index: 0,
    state: stateBefore(book, from, tz),
    last: lastSettled ?? opening?.place ?? FIRST_PLACE,
    health: batch.health.filter((record) => isSettled(record.since)),
    stays: batch.stays.filter((stay) => isSettled(stay.since)),
    checkpoints: [],
  };
}

/** The cursor whose next line comes first. Of a transfer's two sides, the sender goes first. */
function nextCursor(cursors: Iterable<Cursor>): [Cursor, LedgerEvent] | undefined {
  let best: [Cursor, LedgerEvent] | undefined;
  for (const cursor of cursors) {
    const line = cursor.lines[cursor.index];
    if (!line) continue;
    const order = best ? comparePlaces(line, best[1]) : -1;
    if (order < 0 || (order === 0 && line.batch_id === cursor.batch.id)) best = [cursor, line];
  }
  return best;
}

const byId = (a: { id: string }, b: { id: string }): number => (a.id < b.id ? -1 : 1);

/** The event with its derived fields as they follow from the sender's state; the same object if they stand. */
function restate({ state, health }: Cursor, event: LedgerEvent, tz: string): LedgerEvent {
  if (event.type === 'harvest') {
    const hold_breach = holdAt(health, event, tz) !== null;
    return hold_breach === event.hold_breach ? event : { ...event, hold_breach };
  }
  if (!state || event.type !== 'transfer' || event.payload.mode === 'whole') return event;
  const carried = health.length ? recordsAt(health, event, farmDay(event.at, tz)).sort(byId) : [];
  const parcel = { ...fishLeaving(state, event.at, event.payload), health: carried };
  return JSON.stringify(parcel) === JSON.stringify(event.parcel) ? event : { ...event, parcel };
}

function advance(cursor: Cursor, event: LedgerEvent, tz: string): void {
  const state = step(cursor.state, event, cursor.batch.id, tz);
  cursor.index += 1;
  if (event.type === 'feeding') return;
  if (state.unit_id !== cursor.state?.unit_id) cursor.stays.push({ unit_id: state.unit_id, since: placeOf(event) });
  if (event.batch_id !== cursor.batch.id) {
    const unknown = event.parcel?.health.filter(({ id }) => !cursor.health.some((known) => known.id === id)) ?? [];
    cursor.health.push(...unknown.map((record) => ({ ...record, since: placeOf(event) })));
  }
  if (state.lines % CHECKPOINT_EVERY === 0) cursor.checkpoints.push({ place: placeOf(event), state });
  cursor.state = state;
  cursor.last = event;
}

function brokenBy(cause: Refusal, { id, type, at, batch_id }: LedgerEvent): Refusal {
  const details = { event_id: id, event_type: type, event_at: at, batch_id };
  return new Refusal('breaks_later_event', `The ${type} of ${at} would no longer hold. ${cause.message}`, details);
}

/**
 * Runs the cursors to the end of their ledgers, in one order of time. Another batch is drawn in only when the fish
 * sent to it have changed. Returns the events whose derived fields changed.
 */
export function* replay(
  source: LedgerSource,
  cursors: Map<string, Cursor>,
  addedId: string | undefined,
): Reading<Map<string, LedgerEvent>> {
  const restated = new Map<string, LedgerEvent>();
  for (let next = nextCursor(cursors.values()); next; next = nextCursor(cursors.values())) {
    const [cursor, line] = next;
    const isOwn = line.batch_id === cursor.batch.id;
    const event = isOwn ? restate(cursor, line, source.tz) : (restated.get(line.id) ?? line);
    try {
      advance(cursor, event, source.tz);
    } catch (error) {
      throw error instanceof Refusal && event.id !== addedId ? brokenBy(error, event) : error;
    }
    if (event === line || !isOwn) continue;

    restated.set(event.id, event);
    const receiverId = receiverOf(event);
    const receiver = receiverId && !cursors.has(receiverId) && (yield* read(source.batch(receiverId)));
    if (!receiver) continue;
    const book = yield* read(source.book(receiver, event));
    if (reaches(book, event)) cursors.set(receiver.id, openCursor(book, placeOf(event), source.tz));
  }
  return restated;
}

/** The batch at the end of a finished cursor. One whose start is gone keeps its last figures and is marked removed. */
export function batchAtEnd({ batch, state, last, health, stays }: Cursor): Batch {
  if (!state) return { ...batch, removed: true };
  const inOrder = [...health].sort((a, b) => Date.parse(a.start) - Date.parse(b.start) || byId(a, b));
  return { ...batch, state, last: placeOf(last), health: inOrder, stays };
}

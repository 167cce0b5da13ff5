import type { Profile } from '../accounts/permissions';
import { startOfFarmDay, type Instant } from '../days';
import { healthRecordOf, heldHarvestRefusal, holdAt } from '../holds/holds';
import { Refusal, notFound } from '../refusal';
import type { Batch, BatchState } from './batch';
import { reaches, stateBefore, withLine, type Book } from './book';
import { childCode, stockingCode } from './codes';
import { batchStartedBy, batchesOf, type LedgerEvent } from './events';
import { eventsOf, requireNotFuture, requireOpen, requireRightTo, type Change } from './guards';
import { FIRST_PLACE, LAST_PLACE, earliestOf, placeBefore, placeOf, type Place } from './place';
import { batchAtEnd, openCursor, replay, type Cursor, type Rewrite } from './replay';
import { read, type LedgerSource, type Reading } from './source';
import { requireFish, requireStarted } from './step';
import { NO_TALLIES, tally } from './tallies';

/** All that follows from an accepted change. */
export interface Verdict extends Change {
  /** The batches that change, the event's own first. */
  rewrites: Rewrite[];
  /** Other events whose derived fields change. */
  restated: LedgerEvent[];
  /** Harvests that this change puts inside a hold. */
  breaches: LedgerEvent[];
  /** The fish that a feeding went to, as they stood then. */
  fed?: BatchState | null;
}

/** The change lies before the part of the ledger that a phone holds, so only the server can judge it. */
export class OutOfReach extends Error {}

type Batches = Map<string, Batch | undefined>;

/** The batches that the change names. The one that it starts is undefined. */
function* namedBatches(source: LedgerSource, change: Change): Reading<Batches> {
  const { add, remove } = change;
  const started = add && batchStartedBy(add);
  const newId = remove && batchStartedBy(remove) === started ? undefined : started;
  const batches: Batches = new Map();
  for (const id of eventsOf(change).flatMap(batchesOf)) {
    const batch = yield* read(source.batch(id));
    if (id === newId && batch) throw new Refusal('batch_exists', 'A batch with that id exists already.');
    if (id !== newId && (!batch || batch.removed)) throw notFound('batch');
    batches.set(id, batch);
  }
  return batches;
}

function withTallies(batch: Batch, { add, remove }: Change): Batch {
  const without = remove ? tally(batch.tallies, remove, -1) : batch.tallies;
  return { ...batch, tallies: add ? tally(without, add, 1) : without };
}

/** A feeding changes no count, so nothing is replayed. */
function* judgeFeeding(source: LedgerSource, change: Change, batch: Batch): Reading<Verdict> {
  const { add, remove } = change;
  const book = add && (yield* read(source.book(batch, add, add)));
  const fed = book && reaches(book, add) ? stateBefore(book, add, source.tz) : undefined;
  if (add && add.at !== remove?.at) {
    if (fed === undefined) throw new OutOfReach();
    requireFish(requireStarted(fed, batch.id), batch.id);
  }
  const rewrite = { before: batch, batch: withTallies(batch, change), from: LAST_PLACE, checkpoints: [] };
  return { add, remove, rewrites: [rewrite], restated: [], breaches: [], fed };
}

/** A health record acts from its start day, whenever it was entered. */
function firstPlaceTouched(change: Change, tz: string): Place {
  const places = eventsOf(change).flatMap((event) =>
    event.type === 'health' ? [event, placeBefore(startOfFarmDay(event.payload.start, tz))] : [event],
  );
  return placeOf(earliestOf(places));
}

function blankBook(id: string): Book {
  // The replay of the batch's first event gives it its state.
  const state = null as unknown as BatchState;
  const batch = { id, code: '', closed: false, removed: false, children: 0, state, last: FIRST_PLACE };
  return { batch: { ...batch, health: [], stays: [], tallies: NO_TALLIES }, opening: null, lines: [] };
}

function applyToCursor(cursor: Cursor, { add, remove }: Change, book: Book): void {
  if (remove) {
    cursor.lines = cursor.lines.filter((line) => line.id !== remove.id);
    cursor.health = cursor.health.filter((record) => record.id !== remove.id);
  }
  if (!add || !batchesOf(add).includes(cursor.batch.id)) return;
  if (reaches(book, add)) cursor.lines = withLine(cursor.lines, add);
  if (add.type === 'health') cursor.health.push({ ...healthRecordOf(add), since: null });
}

/** Rules for the moment of entry alone: no later change can make an event break them. */
function checkOnEntry(event: LedgerEvent, book: Book, tz: string): void {
  const hold = event.type === 'harvest' && holdAt(book.batch.health, event, tz);
  if (hold) throw heldHarvestRefusal(hold);
  if (event.type !== 'transfer' || event.payload.mode !== 'whole' || !reaches(book, event)) return;
  const state = stateBefore(book, event, tz);
  if (state?.count && state.unit_id === event.payload.target_unit_id) {
    throw new Refusal('same_unit', 'The batch was already in that unit.');
  }
}

function* assignCode(source: LedgerSource, event: LedgerEvent, cursors: Map<string, Cursor>): Reading<void> {
  const [own, started] = [cursors.get(event.batch_id), cursors.get(batchStartedBy(event) ?? '')];
  if (!own || !started) return;
  if (event.type === 'stocking') {
    own.batch = { ...own.batch, code: yield* stockingCode(source, own.batch.id, event.payload.code, own.batch.code) };
  } else if (!started.batch.code) {
    const [code, children] = yield* childCode(source, own.batch);
    own.batch = { ...own.batch, children };
    started.batch = { ...started.batch, code };
  }
}

/** Judges a new event, correction or deletion against the ledger. Throws a `Refusal`, and writes nothing. */
export function* judge(source: LedgerSource, change: Change, profile: Profile, now: Instant): Reading<Verdict> {
  const { add, remove } = change;
  const { type, batch_id } = (add ?? remove) as LedgerEvent;
  requireRightTo(change, profile);
  const batches = yield* namedBatches(source, change);
  batches.forEach((batch) => batch && requireOpen(batch));
  if (add) requireNotFuture(add.at, now);
  if (type === 'feeding') return yield* judgeFeeding(source, change, batches.get(batch_id) as Batch);

  const from = firstPlaceTouched(change, source.tz);
  const cursors = new Map<string, Cursor>();
  for (const [id, batch] of batches) {
    const book = batch ? yield* read(source.book(batch, from)) : blankBook(id);
    if (add && !remove && id === batch_id) checkOnEntry(add, book, source.tz);
    // A phone takes a health record however old it is: the hold must count at once.
    if (!reaches(book, from) && type !== 'health') throw new OutOfReach();
    const cursor = openCursor(book, from, source.tz);
    if (id === batch_id) cursor.batch = withTallies(cursor.batch, change);
    applyToCursor(cursor, change, book);
    cursors.set(id, cursor);
  }
  const restated = yield* replay(source, cursors, add?.id);
  if (add) yield* assignCode(source, add, cursors);

  const rewrites = [...cursors].map(([id, cursor]) => ({
    before: batches.has(id) ? batches.get(id) : cursor.batch,
    batch: batchAtEnd(cursor),
    from: cursor.from,
    checkpoints: cursor.checkpoints,
  }));
  const isKnownBreach = (event: LedgerEvent): boolean => event.id === add?.id && remove?.hold_breach === true;
  return {
    add: add && (restated.get(add.id) ?? add),
    remove,
    rewrites,
    restated: [...restated.values()].filter((event) => event.id !== add?.id),
    breaches: [...restated.values()].filter((event) => event.hold_breach && !isKnownBreach(event)),
  };
}

import { asFeeding, costOf } from '../feed/feeding';
import { feedLotsAfter } from '../feed/onDevice';
import { batchStartedBy, batchesOf, toLedgerEvent, type LedgerEvent } from '../ledger/events';
import { eventsOf, type Change } from '../ledger/guards';
import { OutOfReach, judge, type Verdict } from '../ledger/judge';
import { runNow } from '../ledger/source';
import { Refusal, type RefusalBody } from '../refusal';
import { booksAfter, sourceOfBooks, type FarmCopy } from './copy';
import type { OutboxRecord } from './records';

export type Misfit =
  | { outcome: 'refused'; refusal: RefusalBody }
  /** It names a batch, or a time, that the phone's copy does not cover. */
  | { outcome: 'unknown' };

/** The phone's own judgement of a record. The server has the last word. */
export type Trial = { outcome: 'fits'; after: FarmCopy; verdict?: Verdict } | Misfit;

/** What a record that fits changes. `books` has only the changed ones. */
type Effect = Pick<FarmCopy, 'books' | 'feed_lots'> & { outcome: 'fits'; verdict?: Verdict };

/** Pending events stand behind all that the server has numbered. */
const FIRST_PENDING_SEQ = 2 ** 50;

export function lineOf(copy: FarmCopy, event: Pick<LedgerEvent, 'id' | 'batch_id'>): LedgerEvent | undefined {
  return copy.books[event.batch_id]?.lines.findLast((line) => line.id === event.id);
}

/** The change that a record makes to the ledger, if it makes one. */
export function changeOf(copy: FarmCopy, record: OutboxRecord, user_id: string): Change | undefined {
  if (record.path !== '/events' && record.path !== '/event-deletions') return undefined;
  const remove = record.original && (lineOf(copy, record.original) ?? record.original);
  if (record.path === '/event-deletions') return { remove };
  const entering = { user_id, now: record.entered_at, seq: FIRST_PENDING_SEQ + record.order };
  const add = { ...toLedgerEvent(record.body, entering, remove), pending: record.stored_rev === undefined };
  const feeding = asFeeding(add);
  const lot = feeding && copy.feed_lots[feeding.payload.feed_lot_id];
  return { add: lot ? { ...add, cost: costOf(feeding, lot, asFeeding(remove)) } : add, remove };
}

function isCovered(copy: FarmCopy, change: Change): boolean {
  const { add, remove } = change;
  const started = add && batchStartedBy(add);
  const hasBatches = eventsOf(change).every((event) =>
    batchesOf(event).every((id) => id === started || copy.books[id]),
  );
  if (!hasBatches || !remove) return hasBatches;
  // A batch carries its health records however old their lines are.
  const carried = copy.books[remove.batch_id]?.batch.health.some((record) => record.id === remove.id);
  return carried || lineOf(copy, remove) !== undefined;
}

export function effectOf(copy: FarmCopy, record: OutboxRecord, userId: string): Effect | Misfit {
  try {
    const change = changeOf(copy, record, userId);
    if (!change) return { outcome: 'fits', books: {}, feed_lots: feedLotsAfter(copy, record) };
    if (!isCovered(copy, change)) return { outcome: 'unknown' };
    const verdict = runNow(judge(sourceOfBooks(copy.books, copy.farm.tz), change, copy.profile, record.entered_at));
    const feed_lots = feedLotsAfter(copy, record, verdict);
    return { outcome: 'fits', verdict, books: booksAfter(copy.books, verdict), feed_lots };
  } catch (error) {
    if (error instanceof Refusal) return { outcome: 'refused', refusal: error.body };
    if (error instanceof OutOfReach) return { outcome: 'unknown' };
    throw error;
  }
}

/** Judges a record with the server's own rules. */
export function tryRecord(copy: FarmCopy, record: OutboxRecord, userId: string): Trial {
  const effect = effectOf(copy, record, userId);
  if (effect.outcome !== 'fits') return effect;
  const { books, feed_lots, verdict } = effect;
  return { outcome: 'fits', verdict, after: { ...copy, books: { ...copy.books, ...books }, feed_lots } };
}

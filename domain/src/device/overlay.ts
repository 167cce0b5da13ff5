import { feedLotsAfter } from '../feed/onDevice';
import { batchStartedBy, batchesOf, toLedgerEvent, type LedgerEvent } from '../ledger/events';
import { eventsOf, type Change } from '../ledger/guards';
import { OutOfReach, judge, type Verdict } from '../ledger/judge';
import { runNow } from '../ledger/source';
import { Refusal, type RefusalBody } from '../refusal';
import { booksAfter, sourceOfBooks, type FarmCopy } from './copy';
import { recordId, type OutboxRecord } from './records';

/** The phone's own judgement of a record. The server has the last word. */
export type Trial =
  | { outcome: 'fits'; after: FarmCopy; verdict?: Verdict }
  | { outcome: 'refused'; refusal: RefusalBody }
  /** It names a batch, or a time, that the phone's copy does not cover. */
  | { outcome: 'unknown' };

/** Pending events stand behind all that the server has numbered. */
const FIRST_PENDING_SEQ = 2 ** 50;

function lineOf(copy: FarmCopy, event: Pick<LedgerEvent, 'id' | 'batch_id'>): LedgerEvent | undefined {
  return copy.books[event.batch_id]?.lines.findLast((line) => line.id === event.id);
}

/** The change that a record makes to the ledger, if it makes one. */
export function changeOf(copy: FarmCopy, record: OutboxRecord, user_id: string): Change | undefined {
  if (record.path !== '/events' && record.path !== '/event-deletions') return undefined;
  const remove = record.original && (lineOf(copy, record.original) ?? record.original);
  if (record.path === '/event-deletions') return { remove };
  const entering = { user_id, now: record.entered_at, seq: FIRST_PENDING_SEQ + record.order };
  const add = { ...toLedgerEvent(record.body, entering, remove), pending: record.stored_rev === undefined };
  return { add, remove };
}

function isCovered(copy: FarmCopy, change: Change): boolean {
  const started = change.add && batchStartedBy(change.add);
  const hasBatches = eventsOf(change).every((event) =>
    batchesOf(event).every((id) => id === started || copy.books[id]),
  );
  return hasBatches && (!change.remove || change.remove.type === 'health' || lineOf(copy, change.remove) !== undefined);
}

function judgeOnCopy(copy: FarmCopy, record: OutboxRecord, userId: string): Trial {
  const change = changeOf(copy, record, userId);
  if (!change) return { outcome: 'fits', after: { ...copy, feed_lots: feedLotsAfter(copy, record) } };
  if (!isCovered(copy, change)) return { outcome: 'unknown' };
  const verdict = runNow(judge(sourceOfBooks(copy.books, copy.farm.tz), change, copy.profile, record.entered_at));
  const books = { ...copy.books, ...booksAfter(copy.books, verdict) };
  return { outcome: 'fits', verdict, after: { ...copy, books, feed_lots: feedLotsAfter(copy, record, change) } };
}

/** Judges a record with the server's own rules. */
export function tryRecord(copy: FarmCopy, record: OutboxRecord, userId: string): Trial {
  try {
    return judgeOnCopy(copy, record, userId);
  } catch (error) {
    if (error instanceof Refusal) return { outcome: 'refused', refusal: error.body };
    if (error instanceof OutOfReach) return { outcome: 'unknown' };
    throw error;
  }
}

/** Whether the server's copy has the record already, so that laying it on top would count it twice. */
export function isInCopy(copy: FarmCopy, record: OutboxRecord): boolean {
  const { stored_rev = Infinity } = record;
  if (stored_rev <= copy.rev) return true;
  if (record.path !== '/events' && record.path !== '/event-deletions') return false;
  const { batch_id } = record.path === '/events' ? record.body : record.original;
  return (
    stored_rev <= (copy.books[batch_id]?.rev ?? 0) || lineOf(copy, { id: recordId(record), batch_id }) !== undefined
  );
}

/** The farm as the screens show it: the server's copy with the outbox on top. Red records count for nothing. */
export function withRecords(
  copy: FarmCopy,
  records: OutboxRecord[],
  userId: string,
  onTopOf: FarmCopy = copy,
): FarmCopy {
  return records.reduce((farm, record) => {
    if (record.refusal || isInCopy(copy, record)) return farm;
    const trial = tryRecord(farm, record, userId);
    return trial.outcome === 'fits' ? trial.after : farm;
  }, onTopOf);
}

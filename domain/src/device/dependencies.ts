import { batchStartedBy, batchesOf, receiverOf } from '../ledger/events';
import type { RefusalCode } from '../refusal';
import { originalOf, recordId, type OutboxRecord } from './records';

const SHORT_OF_FISH: (RefusalCode | undefined)[] = ['exceeds_count', 'batch_empty', 'breaks_later_event'];

/** The event and batch ids that a record brings into being, and the fish or feed that it supplies. */
function gives(record: OutboxRecord): string[] {
  if (record.path === '/stock-moves') return record.body.kg > 0 ? [`feed ${record.body.feed_lot_id}`] : [];
  if (record.path !== '/events') return [];
  const { body, original } = record;
  const started = batchStartedBy(body);
  const filled = body.type === 'recount' ? body.batch_id : receiverOf(body);
  const isNew = started && !(original && batchStartedBy(original) === started);
  return [recordId(record), ...(isNew ? [started] : []), ...(filled ? [`fish ${filled}`] : [])];
}

/** The ids that a record names. */
function names(record: OutboxRecord): string[] {
  const original = originalOf(record);
  return [...(original ? [original.id] : []), ...(record.path === '/events' ? batchesOf(record.body) : [])];
}

/** The fish or feed for lack of which a record was refused. */
function lacks(record: OutboxRecord): string[] {
  const code = record.refusal?.code;
  if (record.path === '/stock-moves') return code === 'insufficient_stock' ? [`feed ${record.body.feed_lot_id}`] : [];
  if (record.path !== '/events') return [];
  const { body } = record;
  if (body.type === 'feeding' && code === 'insufficient_stock') return [`feed ${body.payload.feed_lot_id}`];
  return SHORT_OF_FISH.includes(code) ? batchesOf(body).map((id) => `fish ${id}`) : [];
}

/** By id, the records that hang on an earlier root, directly or through others, each with that root. */
function hangingOn(
  records: OutboxRecord[],
  isRoot: (record: OutboxRecord) => boolean,
  needs: (record: OutboxRecord) => string[],
): Map<string, OutboxRecord> {
  const [withheld, found] = [new Map<string, OutboxRecord>(), new Map<string, OutboxRecord>()];
  for (const record of records) {
    const root = withheld.size
      ? needs(record).reduce<OutboxRecord | undefined>((first, need) => first ?? withheld.get(need), undefined)
      : undefined;
    if (root) found.set(recordId(record), root);
    if (root || isRoot(record)) for (const thing of gives(record)) withheld.set(thing, root ?? record);
  }
  return found;
}

/** By id, the records that wait, each with the red record that it waits for. */
export function waitingRecords(records: OutboxRecord[]): Map<string, OutboxRecord> {
  return hangingOn(
    records,
    (record) => record.refusal !== undefined,
    (record) => (record.stored_rev === undefined ? [...names(record), ...lacks(record)] : []),
  );
}

/** The records that can never be stored without this one: they name it, or the batch that it starts. */
export function recordsBuiltOn(records: OutboxRecord[], id: string): OutboxRecord[] {
  const built = hangingOn(records, (record) => recordId(record) === id, names);
  return records.filter((record) => built.has(recordId(record)));
}

/** The records to send, in order. One in doubt goes even while it waits, since only its verdict ends the doubt. */
export function dueRecords(records: OutboxRecord[]): OutboxRecord[] {
  const waiting = waitingRecords(records);
  return records.filter(
    (record) => !record.refusal && record.stored_rev === undefined && (record.sent || !waiting.has(recordId(record))),
  );
}

export interface Standing {
  record: OutboxRecord;
  status: 'red' | 'waiting' | 'pending';
  /** For a waiting record, the red one in its way. */
  waitsFor?: OutboxRecord;
}

/** How each record stands that the server has not stored. */
export function standingsOf(records: OutboxRecord[]): Standing[] {
  const waiting = waitingRecords(records);
  return records
    .filter((record) => record.stored_rev === undefined)
    .map((record) => {
      const waitsFor = waiting.get(recordId(record));
      return waitsFor
        ? { record, status: 'waiting', waitsFor }
        : { record, status: record.refusal ? 'red' : 'pending' };
    });
}

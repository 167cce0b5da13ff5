import {
  MAX_SYNC_RECORDS,
  Refusal,
  fields,
  invalid,
  problem,
  type SyncPath,
  type SyncResult,
  type User,
} from '@aquafarm/domain';
import { deletionRecords, eventRecords } from '../batches/eventRecords';
import type { Context } from '../context';
import { stockMoveRecords } from '../feed/stockMoveRecords';
import { readingRecords } from '../water/readingRecords';
import { orRefusal, submitAll, type RecordKind, type Stored, type Submission } from './submit';

export const RECORD_KINDS = new Map<SyncPath, RecordKind<unknown>>([
  ['/events', eventRecords],
  ['/event-deletions', deletionRecords],
  ['/readings', readingRecords],
  ['/stock-moves', stockMoveRecords],
]);

function readRecord(record: unknown): Submission {
  const { path, body } = (record ?? {}) as { path: SyncPath; body: unknown };
  const kind = RECORD_KINDS.get(path);
  if (!kind) throw invalid('path', problem('one_of', [...RECORD_KINDS.keys()].join(', ')));
  return { kind, input: kind.parse(body) };
}

export async function sync(context: Context, user: User, body: unknown): Promise<{ results: SyncResult[] }> {
  const { records } = (body ?? {}) as { records: unknown };
  if (!Array.isArray(records)) throw invalid('records', records === undefined ? fields.REQUIRED : problem('not_list'));
  if (records.length > MAX_SYNC_RECORDS) {
    throw new Refusal('too_large', `A sync takes at most ${MAX_SYNC_RECORDS} records.`, { field: 'records' });
  }
  const read = await Promise.all(records.map((record) => orRefusal(() => readRecord(record))));
  const wellFormed = read.filter((item): item is Submission => !(item instanceof Refusal));
  const verdicts = (await submitAll(context, user, wellFormed)).values();
  const results = read.map((item): SyncResult => {
    const result = item instanceof Refusal ? item : (verdicts.next().value as Stored | Refusal);
    return result instanceof Refusal
      ? { status: result.status, error: result.body }
      : { status: result.status, rev: result.rev };
  });
  return { results };
}

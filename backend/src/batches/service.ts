import {
  Refusal,
  isStocked,
  notFound,
  viewBatch,
  type Ability,
  type Batch,
  type BatchView,
  type Indices,
  type Instant,
  type Period,
  type PastBatch,
  type User,
} from '@aquafarm/domain';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToRow, type Access } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import { UnitLookup } from '../farms/units';
import { LedgerStore } from './ledgerStore';
import { getBatch, stateAt } from './queries';
import { batchIndices } from './report';
import { pastBatchAt } from './past';

/** Checks access to a batch, then runs reads that all see the same moment. */
export function readBatch<Result>(
  context: Context,
  user: User,
  id: string,
  ability: Ability,
  reads: (db: Db, batch: Batch, access: Access) => Promise<Result>,
): Promise<Result> {
  return inSnapshot(context.db, async (db) => {
    const access = await accessToRow(db, user, 'batches', id, ability);
    return reads(db, await getBatch(db, id), access);
  });
}

function notBegun(batch: Batch): Refusal {
  return new Refusal('before_start', 'The batch had not begun at that time.', { started_at: batch.state.start.at });
}

export function reportOnBatch(context: Context, user: User, id: string, period: Period): Promise<Indices> {
  return readBatch(context, user, id, 'manage_batches', async (db, batch, { tz }) => {
    const indices = await batchIndices(db, batch, period, tz);
    if (!indices) throw notBegun(batch);
    return indices;
  });
}

export function showBatch(context: Context, user: User, id: string, asOf?: Instant): Promise<BatchView> {
  return readBatch(context, user, id, 'see_records', async (db, batch, { tz, farmId }) => {
    const state = asOf ? await stateAt(db, batch, asOf, tz) : undefined;
    if (state === null) throw notBegun(batch);
    return { ...viewBatch(batch, asOf ?? context.now(), tz, state), farm_id: farmId };
  });
}

export function showPast(context: Context, user: User, id: string, asOf: Instant): Promise<PastBatch> {
  return readBatch(context, user, id, 'see_records', async (db, batch, { tz }) => {
    const past = await pastBatchAt(db, batch, asOf, tz);
    if (!past) throw notBegun(batch);
    return past;
  });
}

export async function setClosed(
  context: Context,
  user: User,
  id: string,
  closed: boolean,
  confirm?: boolean,
): Promise<BatchView> {
  const { farmId } = await accessToRow(context.db, user, 'batches', id, 'administer');
  return lockFarm(context, farmId, async (write) => {
    const store = write.part(LedgerStore);
    const before = await store.batch(id);
    if (!before || before.removed) throw notFound('batch');
    if (closed && isStocked(before) && !confirm) {
      const available = before.state.count;
      throw new Refusal('needs_confirmation', `The batch still has ${available} fish. Send confirm to close it.`, {
        available,
      });
    }
    const batch = { ...before, closed };
    store.put(batch);
    if (isStocked(batch)) await write.part(UnitLookup).restore(batch.state.unit_id);
    return viewBatch(batch, write.now, write.tz);
  });
}

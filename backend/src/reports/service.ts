import {
  comparedBatch,
  farmIndices,
  startOfFarmDay,
  type Batch,
  type BatchPeriod,
  type BatchState,
  type ComparedBatch,
  type FarmReport,
  type Instant,
  type Period,
  type ReportRow,
  type User,
} from '@aquafarm/domain';
import { getBatches, linksFrom, stateAt } from '../batches/queries';
import { batchPeriod, periodEnd } from '../batches/report';
import { batchOfRow } from '../batches/rows';
import { readBatch } from '../batches/service';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToFarm } from '../farms/access';
import { showGrowth } from '../lineage/service';

async function batchesIn(db: Db, farmId: string, period: Period, tz: string): Promise<Batch[]> {
  const until = periodEnd(period, tz);
  let query = db
    .selectFrom('batches')
    .select('record')
    .where('farm_id', '=', farmId)
    .where('status', '!=', 'removed')
    .where('started_at', '<=', until);
  if (period.from) {
    const since = startOfFarmDay(period.from, tz);
    query = query.where(({ eb, and, or, exists, selectFrom }) => {
      // A batch closed with its fish has no last day, and a late harvest can leave feedings behind one.
      const laterEvents = selectFrom('events')
        .select('events.id')
        .whereRef('batch_id', '=', 'batches.id')
        .where('is_feeding', 'in', [0, 1])
        .where('at', '>=', since)
        .where('deleted_at', 'is', null);
      const hasFish = and([eb('emptied_at', 'is', null), eb('status', '=', 'active')]);
      return or([hasFish, eb('emptied_at', '>=', since), exists(laterEvents)]);
    });
  }
  return (await query.orderBy('started_at', 'desc').orderBy('created_rev', 'desc').execute()).map(batchOfRow);
}

/** The states at `until` of the other batches in these batches' lineages. */
async function relativesOf(db: Db, batches: Batch[], until: Instant, tz: string): Promise<BatchState[]> {
  const ids = new Set(batches.map(({ id }) => id));
  const linked = (await linksFrom(db, [...ids], 'both')).flatMap(({ from, to }) => [from, to]);
  const others = linked.filter((id) => !ids.has(id));
  const states: BatchState[] = [];
  for (const batch of (await getBatches(db, others)).values()) {
    const state = await stateAt(db, batch, until, tz);
    if (state) states.push(state);
  }
  return states;
}

export function reportOnFarm(context: Context, user: User, farmId: string, period: Period): Promise<FarmReport> {
  return inSnapshot(context.db, async (db) => {
    const { tz } = await accessToFarm(db, user, farmId, 'manage_batches');
    const batches = await batchesIn(db, farmId, period, tz);
    const parts: BatchPeriod[] = [];
    const rows: ReportRow[] = [];
    for (const batch of batches) {
      const part = await batchPeriod(db, batch, period, tz);
      if (!part) continue;
      parts.push(part);
      rows.push({ batch_id: batch.id, code: batch.code, species: batch.state.species, ...part.indices });
    }
    const relatives = period.from ? await relativesOf(db, batches, periodEnd(period, tz), tz) : [];
    return { totals: farmIndices(parts, relatives, tz), batches: rows };
  });
}

export async function compareBatches(
  context: Context,
  user: User,
  ids: string[],
): Promise<{ series: ComparedBatch[] }> {
  const series: ComparedBatch[] = [];
  for (const id of ids) {
    const { batch, tz } = await readBatch(context, user, id, 'manage_batches', async (_db, batch, { tz }) => ({
      batch,
      tz,
    }));
    series.push(comparedBatch(batch, (await showGrowth(context, user, id)).weighings, tz));
  }
  return { series };
}

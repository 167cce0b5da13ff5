import { randomUUID } from 'node:crypto';
import {
  filletYield,
  notFound,
  type HarvestView,
  type LedgerEvent,
  type Page,
  type PlantResult,
  type PlantResultInput,
  type User,
} from '@aquafarm/domain';
import { eventsFrom, getBatches, placeIs } from '../batches/queries';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { liveHarvests } from './queries';

function toResult({ farm_id, ...row }: Tables['plant_results']): PlantResult {
  return { ...row, yield_pct: filletYield(row) };
}

async function viewHarvests(db: Db, events: LedgerEvent[]): Promise<HarvestView[]> {
  if (events.length === 0) return [];
  const [ids, batchIds] = [events.map(({ id }) => id), events.map(({ batch_id }) => batch_id)];
  const batches = await getBatches(db, batchIds);
  const rows = await db.selectFrom('plant_results').selectAll().where('harvest_event_id', 'in', ids).execute();
  const results = new Map(rows.map((row) => [row.harvest_event_id, toResult(row)]));
  return events.flatMap((event) => {
    const { id, at, batch_id, hold_breach = false } = event;
    const batch = batches.get(batch_id);
    if (!batch || event.type !== 'harvest') return [];
    const { count, total_kg } = event.payload;
    const fish = { batch_id, batch_code: batch.code, species: batch.state.species, count, total_kg };
    return { id, at, ...fish, hold_breach, result: results.get(id) ?? null };
  });
}

async function getHarvest(db: Db, id: string): Promise<HarvestView> {
  const [harvest] = await viewHarvests(db, await eventsFrom(liveHarvests(db).where('id', '=', id)));
  if (!harvest) throw notFound('harvest');
  return harvest;
}

export async function listHarvests(
  { db }: Context,
  user: User,
  filter: PageQuery & { farm_id: string },
): Promise<Page<HarvestView>> {
  await accessToFarm(db, user, filter.farm_id, 'plant_work');
  let query = liveHarvests(db).where('farm_id', '=', filter.farm_id);
  const after = readCursor(filter.cursor, ['at', 0]);
  if (after) query = query.where(placeIs('<', { at: after[0], seq: after[1] }));
  query = query.orderBy('at', 'desc').orderBy('seq', 'desc');
  const events = await eventsFrom(query.limit(filter.limit + 1));
  const { items, next } = toPage(events, filter.limit, ({ at, seq }) => [at, seq]);
  return { items: await viewHarvests(db, items), next };
}

export async function showHarvest({ db }: Context, user: User, id: string): Promise<HarvestView> {
  await accessToRow(db, user, 'events', id, 'plant_work');
  return getHarvest(db, id);
}

/** A harvest has one result. Entering another corrects it. */
export async function savePlantResult(
  context: Context,
  user: User,
  input: PlantResultInput,
): Promise<{ result: PlantResult; isNew: boolean }> {
  const { harvest_event_id, received_kg, gutted_kg = null, fillet_kg, rejects_kg = null, grade = null } = input;
  const { farmId } = await accessToRow(context.db, user, 'events', harvest_event_id, 'plant_work');
  return lockFarm(context, farmId, async ({ db, now }) => {
    const { result: earlier } = await getHarvest(db, harvest_event_id);
    const entered = { received_kg, gutted_kg, fillet_kg, rejects_kg, grade, user_id: user.id, entered_at: now };
    const row = await db
      .insertInto('plant_results')
      .values({ id: randomUUID(), farm_id: farmId, harvest_event_id, ...entered })
      .onConflict((conflict) => conflict.column('harvest_event_id').doUpdateSet(entered))
      .returningAll()
      .executeTakeFirstOrThrow();
    return { result: toResult(row), isNew: !earlier };
  });
}

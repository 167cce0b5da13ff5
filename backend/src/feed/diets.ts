import { randomUUID } from 'node:crypto';
import {
  byWeight,
  coversFor,
  farmDay,
  foldText,
  growthWindowOpens,
  invalid,
  isStocked,
  notFound,
  problem,
  projectDays,
  recentGrowth,
  tableFor,
  type FeedTable,
  type FeedTableInput,
  type Page,
  type Projection,
  type User,
} from '@aquafarm/domain';
import { stateAt } from '../batches/queries';
import { readBatch } from '../batches/service';
import type { Context } from '../context';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm, type FarmWrite } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { farmCover, feedTablesOf } from './queries';
import { tableOfRow } from './rows';
import type { FeedTableRow } from './tables';

/** Refuses a species that has another table. */
async function rowToKeep(write: FarmWrite, id: string, { species, rows }: FeedTableInput): Promise<FeedTableRow> {
  const { db, farmId: farm_id, rev } = write;
  const taken = tableFor(await feedTablesOf(db, farm_id), species);
  if (taken && taken.id !== id) throw invalid('species', problem('has_table'));
  return { id, farm_id, species, species_key: foldText(species), bands: JSON.stringify(byWeight(rows)), rev };
}

export async function createTable(
  context: Context,
  user: User,
  farmId: string,
  input: FeedTableInput,
): Promise<FeedTable> {
  await accessToFarm(context.db, user, farmId, 'administer');
  return lockFarm(context, farmId, async (write) => {
    const row = await rowToKeep(write, randomUUID(), input);
    await write.db.insertInto('feed_tables').values(row).execute();
    return tableOfRow(row);
  });
}

export async function replaceTable(
  context: Context,
  user: User,
  id: string,
  input: FeedTableInput,
): Promise<FeedTable> {
  const { farmId } = await accessToRow(context.db, user, 'feed_tables', id, 'administer');
  return lockFarm(context, farmId, async (write) => {
    const row = await write.db
      .updateTable('feed_tables')
      .set(await rowToKeep(write, id, input))
      .where('id', '=', id)
      .where('species_key', 'is not', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('feed table'));
    return tableOfRow(row);
  });
}

export async function deleteTable(context: Context, user: User, id: string): Promise<void> {
  const { farmId } = await accessToRow(context.db, user, 'feed_tables', id, 'administer');
  await lockFarm(context, farmId, ({ db, rev }) =>
    db.updateTable('feed_tables').set({ species_key: null, rev }).where('id', '=', id).execute(),
  );
}

export async function listTables(
  { db }: Context,
  user: User,
  { farm_id, cursor, limit }: PageQuery & { farm_id: string },
): Promise<Page<FeedTable>> {
  await accessToFarm(db, user, farm_id, 'see_records');
  const [after = ''] = readCursor(cursor, ['id']) ?? [];
  const tables = (await feedTablesOf(db, farm_id)).filter(({ id }) => id > after);
  tables.sort((a, b) => (a.id < b.id ? -1 : 1));
  return toPage(tables, limit, (table) => [table.id]);
}

/** A batch that is empty or closed needs no feed, and has no days. */
export function projectBatch(context: Context, user: User, id: string, days: number): Promise<Projection> {
  return readBatch(context, user, id, 'manage_batches', async (db, batch, { farmId, tz }) => {
    const { state } = batch;
    const today = farmDay(context.now(), tz);
    const growth = recentGrowth(await stateAt(db, batch, growthWindowOpens(state, tz), tz), state, tz);
    const items = projectDays(await feedTablesOf(db, farmId), state, growth, today, isStocked(batch) ? days : 0);
    const covers = coversFor(items, await farmCover(db, farmId, today));
    const first = items[0]?.product ? covers[0] : undefined;
    return { items, growth, cover_days: first?.cover_days ?? null, covers };
  });
}

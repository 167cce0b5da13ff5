import {
  beganWithStocking,
  spanOfDay,
  stockCover,
  type Batch,
  type Cover,
  type Day,
  type FeedTable,
} from '@aquafarm/domain';
import type { SelectQueryBuilder } from 'kysely';
import { batchOfRow } from '../batches/rows';
import { compiledOnce } from '../db/compiled';
import type { Db, Tables } from '../db/schema';
import { lotOfRow, tableOfRow } from './rows';

const liveTables = compiledOnce((db, farmId: string) =>
  db.selectFrom('feed_tables').selectAll().where('farm_id', '=', farmId).where('species_key', 'is not', null),
);

export async function feedTablesOf(db: Db, farmId: string): Promise<FeedTable[]> {
  return (await liveTables(db, farmId)).map(tableOfRow);
}

function stockedBatches(db: Db, farmId: string): SelectQueryBuilder<Tables, 'batches', { record: string }> {
  const query = db.selectFrom('batches').select('record').where('batches.farm_id', '=', farmId);
  return query.where('status', '=', 'active').where('emptied_at', 'is', null);
}

/** The cover of each product that is in stock or eaten, the shortest first. */
export async function farmCover(db: Db, farmId: string, today: Day): Promise<Cover[]> {
  const lots = await db
    .selectFrom('feed_lots')
    .selectAll()
    .where('farm_id', '=', farmId)
    .where('expiry', '>=', today)
    .where('on_hand_g', '>', 0)
    .execute();
  const batches = await stockedBatches(db, farmId).execute();
  return stockCover(lots.map(lotOfRow), await feedTablesOf(db, farmId), batches.map(batchOfRow), today);
}

/**
 * The batches that have fish now, had begun by the end of that farm day, and have no feeding on it. Fish split off that
 * day are left out: their morning feed stands in their parent's record.
 */
export async function unfedBatches(db: Db, farmId: string, day: Day, tz: string): Promise<Batch[]> {
  const [from, until] = spanOfDay(day, tz);
  const rows = await stockedBatches(db, farmId)
    .where('started_at', '<=', until)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('events')
            .select('events.id')
            .whereRef('events.batch_id', '=', 'batches.id')
            .where('is_feeding', '=', 1)
            .where('at', '>=', from)
            .where('at', '<=', until)
            .where('deleted_at', 'is', null),
        ),
      ),
    )
    .execute();
  return rows.map(batchOfRow).filter(({ state }) => beganWithStocking(state) || state.start.at < from);
}

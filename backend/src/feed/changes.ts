import type { FarmChanges } from '@aquafarm/domain';
import type { Db } from '../db/schema';
import { lotOfRow, tableOfRow } from './rows';

export async function changedFeed(
  db: Db,
  farmId: string,
  since: number,
): Promise<Pick<FarmChanges, 'feed_lots' | 'feed_tables'>> {
  const lots = db.selectFrom('feed_lots').selectAll().where('farm_id', '=', farmId).where('rev', '>', since);
  const tables = db.selectFrom('feed_tables').selectAll().where('farm_id', '=', farmId).where('rev', '>', since);
  return { feed_lots: (await lots.execute()).map(lotOfRow), feed_tables: (await tables.execute()).map(tableOfRow) };
}

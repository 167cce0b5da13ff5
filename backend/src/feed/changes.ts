import type { FarmChanges } from '@aquafarm/domain';
import type { Db } from '../db/schema';

export async function changedFeed(
  _db: Db,
  _farmId: string,
  _since: number,
): Promise<Pick<FarmChanges, 'feed_lots' | 'feed_tables'>> {
  return { feed_lots: [], feed_tables: [] };
}

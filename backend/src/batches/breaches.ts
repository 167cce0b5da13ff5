import { breachesAmong, comparePlaces, type BreachedHarvest } from '@aquafarm/domain';
import type { Db } from '../db/schema';
import { eventsFrom, liveEvents } from './queries';

/** The harvests of these batches that fell inside a hold, oldest first. */
export async function breachesOf(db: Db, batchIds: string[]): Promise<BreachedHarvest[]> {
  if (!batchIds.length) return [];
  // "Is not null" is what lets both engines use the small index of harvests.
  const harvests = liveEvents(db).where('hold_breach', 'is not', null).where('batch_id', 'in', batchIds);
  return breachesAmong(await eventsFrom(harvests)).sort(comparePlaces);
}

import { liveEvents } from '../batches/queries';
import type { Db } from '../db/schema';

/** Only harvests have a `hold_breach`, and their indexes are built on that condition. */
export function liveHarvests(db: Db): ReturnType<typeof liveEvents> {
  return liveEvents(db).where('hold_breach', 'is not', null);
}

import { tally, toGrams, type Batch, type Instant, type PastBatch } from '@aquafarm/domain';
import type { Db } from '../db/schema';
import { eventsFrom, liveEvents, stateAt } from './queries';
import { feedBetween } from './report';

/** A batch's state, feed and deaths by cause at an instant, or null if it had not begun. */
export async function pastBatchAt(db: Db, batch: Batch, at: Instant, tz: string): Promise<PastBatch | null> {
  const state = await stateAt(db, batch, at, tz);
  if (!state) return null;
  const own = liveEvents(db).where('batch_id', '=', batch.id).where('is_feeding', '=', 0);
  const laterDeaths = await eventsFrom(own.where('at', '>', at).where('type', '=', 'mortality'));
  const { deaths } = laterDeaths.reduce((tallies, event) => tally(tallies, event, -1), batch.tallies);
  const { feed_kg, feed_cost } = await feedBetween(db, batch, batch.state.start.at, at);
  return { state, tallies: { feed_g: toGrams(feed_kg), feed_cost, deaths } };
}

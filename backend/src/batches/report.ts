import {
  endOfFarmDay,
  farmDay,
  lifeIndices,
  periodIndices,
  shiftDay,
  startOfFarmDay,
  type Batch,
  type Feed,
  type Indices,
  type Instant,
  type Period,
} from '@aquafarm/domain';
import type { Db } from '../db/schema';
import { feedingsOf, stateAt } from './queries';

export async function feedBetween(db: Db, batchId: string, from: Instant, until: Instant): Promise<Feed> {
  const { grams, cost } = await feedingsOf(db, batchId)
    .clearSelect()
    .select(({ fn }) => [fn.sum<number | null>('feed_g').as('grams'), fn.sum<number | null>('cost').as('cost')])
    .where('at', '>=', from)
    .where('at', '<=', until)
    .executeTakeFirstOrThrow();
  return { feed_kg: (grams ?? 0) / 1000, feed_cost: cost ?? 0 };
}

/** A batch's indices for a period, or null if it began after the period. */
export async function batchIndices(db: Db, batch: Batch, period: Period, tz: string): Promise<Indices | null> {
  if (!period.from && !period.to) return lifeIndices(batch, tz);
  const { from = farmDay(batch.state.start.at, tz), to = '2999-12-31' } = period;
  const afterLastDay = await stateAt(db, batch, endOfFarmDay(to, tz), tz);
  if (!afterLastDay) return null;
  const beforeFirstDay = await stateAt(db, batch, endOfFarmDay(shiftDay(from, -1), tz), tz);
  const afterFirstDay = await stateAt(db, batch, endOfFarmDay(from, tz), tz);
  const feed = await feedBetween(db, batch.id, startOfFarmDay(from, tz), endOfFarmDay(to, tz));
  return periodIndices({ beforeFirstDay, afterFirstDay, afterLastDay }, feed, tz);
}

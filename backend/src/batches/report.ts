import {
  LAST_PLACE,
  endOfFarmDay,
  farmDay,
  lifeIndices,
  periodIndices,
  shiftInstant,
  startOfFarmDay,
  type Batch,
  type BatchPeriod,
  type Feed,
  type Indices,
  type Instant,
  type Period,
} from '@aquafarm/domain';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/schema';
import { feedingsOf, stateAt } from './queries';

const feedSums = compiledOnce((db, batchId: string, from: Instant, until: Instant) =>
  feedingsOf(db, batchId)
    .clearSelect()
    .select(({ fn }) => [fn.sum<number | null>('feed_g').as('grams'), fn.sum<number | null>('cost').as('cost')])
    .where('at', '>=', from)
    .where('at', '<=', until),
);
const feedingsAfter = compiledOnce((db, batchId: string, at: Instant) =>
  feedingsOf(db, batchId).clearSelect().select('id').where('at', '>', at).limit(1),
);

export async function feedBetween(db: Db, batch: Batch, from: Instant, until: Instant): Promise<Feed> {
  const { id, state, tallies } = batch;
  // Most batches of a long period lie wholly inside it.
  const isAllFeed = from <= state.start.at && !(await feedingsAfter(db, id, until)).length;
  const [sums] = isAllFeed ? [{ grams: tallies.feed_g, cost: tallies.feed_cost }] : await feedSums(db, id, from, until);
  return { feed_kg: (sums?.grams ?? 0) / 1000, feed_cost: sums?.cost ?? 0 };
}

export function periodEnd({ to }: Period, tz: string): Instant {
  return to ? endOfFarmDay(to, tz) : LAST_PLACE.at;
}

/** A batch's indices for a period and its state at the period's end, or null if it began after the period. */
export async function batchPeriod(db: Db, batch: Batch, period: Period, tz: string): Promise<BatchPeriod | null> {
  if (!period.from && !period.to) return { indices: lifeIndices(batch, tz), end: batch.state };
  const from = period.from ?? farmDay(batch.state.start.at, tz);
  const [since, until] = [startOfFarmDay(from, tz), periodEnd(period, tz)];
  const afterLastDay = await stateAt(db, batch, until, tz);
  if (!afterLastDay) return null;
  const beforeFirstDay = await stateAt(db, batch, shiftInstant(since, -1), tz);
  const afterFirstDay = await stateAt(db, batch, endOfFarmDay(from, tz), tz);
  const feed = await feedBetween(db, batch, since, until);
  return { indices: periodIndices({ beforeFirstDay, afterFirstDay, afterLastDay }, feed, tz), end: afterLastDay };
}

export async function batchIndices(db: Db, batch: Batch, period: Period, tz: string): Promise<Indices | null> {
  return (await batchPeriod(db, batch, period, tz))?.indices ?? null;
}

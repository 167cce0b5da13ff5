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
  const feed = await feedBetween(db, batch.id, since, until);
  return { indices: periodIndices({ beforeFirstDay, afterFirstDay, afterLastDay }, feed, tz), end: afterLastDay };
}

export async function batchIndices(db: Db, batch: Batch, period: Period, tz: string): Promise<Indices | null> {
  return (await batchPeriod(db, batch, period, tz))?.indices ?? null;
}

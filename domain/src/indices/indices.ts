import type { InferType } from 'yup';
import { farmDaysBetween, type Instant } from '../days';
import { day, record } from '../input/fields';
import { problem } from '../input/problems';
import { biomassOf, type Batch, type BatchState, type Totals, type Weighing } from '../ledger/batch';

export interface Feed {
  feed_kg: number;
  feed_cost: number;
}

export interface GrowthRates {
  adg_g_day: number | null;
  sgr_pct_day: number | null;
  /** The two weighings that the rates compare. */
  weighings: { at: Instant; weight_g: number }[];
}

export interface Indices extends Feed, GrowthRates {
  gain_kg: number;
  dead_kg: number;
  fcr: number | null;
  economic_fcr: number | null;
  survival_pct: number | null;
}

/** A batch's states around a period. The first two are null if it had not begun by then. */
export interface PeriodStates {
  beforeFirstDay: BatchState | null;
  afterFirstDay: BatchState | null;
  afterLastDay: BatchState;
}

/** A gain under a milligram is what floating point leaves of none. */
const LEAST_GAIN_KG = 1e-6;

function gainSoFar(state: BatchState | null): number {
  if (!state) return 0;
  const { harvested_kg, dead_kg, moved_out_kg, moved_in_kg, stocked_kg } = state.totals;
  return biomassOf(state) + harvested_kg + dead_kg + moved_out_kg - moved_in_kg - stocked_kg;
}

export function conversionRatios(
  feed_kg: number,
  gain_kg: number,
  dead_kg: number,
): Pick<Indices, 'fcr' | 'economic_fcr'> {
  const ratio = (gain: number): number | null => (feed_kg > 0 && gain > LEAST_GAIN_KG ? feed_kg / gain : null);
  return { fcr: ratio(gain_kg), economic_fcr: ratio(gain_kg - dead_kg) };
}

export function growthRates(first: Weighing, last: Weighing, tz: string): GrowthRates {
  const weighings = [first, last].map(({ at, weight_g }) => ({ at, weight_g }));
  const days = farmDaysBetween(first.at, last.at, tz);
  if (days <= 0) return { adg_g_day: null, sgr_pct_day: null, weighings };
  const grams = last.weight_g - first.weight_g - (last.merges.g - first.merges.g);
  const log = Math.log(last.weight_g / first.weight_g) - (last.merges.log - first.merges.log);
  return { adg_g_day: grams / days, sgr_pct_day: (100 * log) / days, weighings };
}

export function survivalOf(
  count: number,
  totals: Pick<Totals, 'harvested' | 'moved_out' | 'stocked' | 'moved_in'>,
): number | null {
  const entered = totals.stocked + totals.moved_in;
  return entered > 0 ? (100 * (count + totals.harvested + totals.moved_out)) / entered : null;
}

interface Opening {
  state: BatchState | null;
  weighing: Weighing;
  /** What samplings on the first day revealed, which grew before the period. */
  revealed_kg: number;
}

function indicesFrom(opening: Opening, end: BatchState, feed: Feed, tz: string): Indices {
  const gain_kg = gainSoFar(end) - gainSoFar(opening.state) - opening.revealed_kg;
  const dead_kg = end.totals.dead_kg - (opening.state?.totals.dead_kg ?? 0);
  return {
    ...feed,
    gain_kg,
    dead_kg,
    ...conversionRatios(feed.feed_kg, gain_kg, dead_kg),
    ...growthRates(opening.weighing, end.latest, tz),
    survival_pct: survivalOf(end.count, end.totals),
  };
}

export function periodIndices(states: PeriodStates, feed: Feed, tz: string): Indices {
  const { beforeFirstDay, afterFirstDay, afterLastDay } = states;
  const revealed_kg = (afterFirstDay?.totals.sampled_kg ?? 0) - (beforeFirstDay?.totals.sampled_kg ?? 0);
  const weighing = afterFirstDay?.latest ?? afterLastDay.start;
  return indicesFrom({ state: beforeFirstDay, weighing, revealed_kg }, afterLastDay, feed, tz);
}

/** The indices over the batch's life. They need none of its history. */
export function lifeIndices({ state, tallies }: Batch, tz: string): Indices {
  const { latest = state.start, sampled_kg = 0 } = state.first_day ?? {};
  const feed = { feed_kg: tallies.feed_g / 1000, feed_cost: tallies.feed_cost };
  return indicesFrom({ state: null, weighing: latest, revealed_kg: sampled_kg }, state, feed, tz);
}

/** Whole farm days, both ends included. An end that is left out is open. */
export const periodSchema = record({
  from: day(),
  to: day().test('order', problem('before_start'), (to, { parent }) => !to || !(to < parent.from)),
});
export type Period = InferType<typeof periodSchema>;

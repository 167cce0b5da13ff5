import type { Instant } from '../days';
import type { CarriedRecord, HealthRecord } from '../holds/holds';
import type { Place } from './place';

export interface Totals {
  stocked: number;
  stocked_kg: number;
  moved_in: number;
  moved_in_kg: number;
  moved_out: number;
  moved_out_kg: number;
  dead: number;
  dead_kg: number;
  harvested: number;
  harvested_kg: number;
  count_difference: number;
  /** The biomass that samplings revealed. */
  sampled_kg: number;
}

export interface Origin {
  batch_id: string;
  hatchery: string;
  share_pct: number;
}

/** The sum of the steps that merges caused in the average weight, in grams and in its logarithm. */
export interface MergeSteps {
  g: number;
  log: number;
}

export interface Weighing {
  at: Instant;
  weight_g: number;
  merges: MergeSteps;
}

/** What a batch's events add up to at one place in its ledger. */
export interface BatchState {
  species: string;
  unit_id: string;
  count: number;
  avg_weight_g: number;
  /** When these fish were last weighed, in this batch or an earlier one. */
  weighed_at: Instant;
  /** Day 0 of culture. A child has its parent's. */
  stocked_at: Instant;
  emptied_at: Instant | null;
  totals: Totals;
  origins: Origin[];
  merges: MergeSteps;
  start: Weighing;
  latest: Weighing;
  /** How the batch's first day ended, if it was weighed again that day. */
  first_day?: { latest: Weighing; sampled_kg: number };
  /** How many events, feedings aside, are in this sum. */
  lines: number;
}

/** The fish of a split or merge: all that the receiving batch needs to know of their past. */
export interface Parcel extends Pick<
  BatchState,
  'species' | 'count' | 'avg_weight_g' | 'weighed_at' | 'stocked_at' | 'origins'
> {
  health: HealthRecord[];
}

export interface Stay {
  unit_id: string;
  since: Place;
}

/** Sums that do not depend on the order of events. */
export interface Tallies {
  feed_g: number;
  feed_cost: number;
  deaths: { cause: string; count: number }[];
}

/** A batch at the end of its ledger. */
export interface Batch {
  id: string;
  code: string;
  closed: boolean;
  /** Its stocking or split was deleted. */
  removed: boolean;
  /** The last suffix given to a child. */
  children: number;
  state: BatchState;
  /** No event but a feeding stands behind this place. */
  last: Place;
  health: CarriedRecord[];
  stays: Stay[];
  tallies: Tallies;
}

export const BATCH_STATUSES = ['active', 'harvested', 'closed'] as const;
export type BatchStatus = (typeof BATCH_STATUSES)[number];

export function kilograms(count: number, weight_g: number): number {
  return (count * weight_g) / 1000;
}

export function biomassOf(state: BatchState): number {
  return kilograms(state.count, state.avg_weight_g);
}

export function statusOf({ closed, state }: Pick<Batch, 'closed' | 'state'>): BatchStatus {
  if (closed) return 'closed';
  return state.count === 0 && state.totals.harvested > 0 ? 'harvested' : 'active';
}

/** False for a batch that was split off another. */
export function beganWithStocking(state: BatchState): boolean {
  return state.totals.stocked > 0;
}

/** Whether the batch takes up its unit and needs feeding. */
export function isStocked(batch: Batch): boolean {
  return !batch.removed && !batch.closed && batch.state.count > 0;
}

/** The unit that held the batch at an instant, or null before its start and after it was emptied. */
export function unitAt({ stays, state }: Batch, at: Instant): string | null {
  if (state.emptied_at && state.emptied_at < at) return null;
  return stays.findLast((stay) => stay.since.at <= at)?.unit_id ?? null;
}

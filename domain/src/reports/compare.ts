import { farmDaysBetween } from '../days';
import { REQUIRED, id, list, record } from '../input/fields';
import { problem } from '../input/problems';
import type { Batch } from '../ledger/batch';
import type { GrowthPoint } from '../lineage/growth';

export const MIN_COMPARED = 2;
export const MAX_COMPARED = 5;

export const compareSchema = record({
  batch_ids: list(id().required(REQUIRED), MAX_COMPARED)
    .transform((given: unknown) => (typeof given === 'string' ? [...new Set(given.toLowerCase().split(','))] : given))
    .min(MIN_COMPARED, problem('too_few', MIN_COMPARED)),
});

export interface ComparedBatch {
  batch_id: string;
  code: string;
  species: string;
  /** `day` is the day in culture, and a split's child begins with its parent's weighings. */
  points: { day: number; weight_g: number }[];
}

/** Of several weighings on one day, the last stands. */
export function comparedBatch(
  { id: batch_id, code, state }: Batch,
  weighings: GrowthPoint[],
  tz: string,
): ComparedBatch {
  const byDay = new Map(weighings.map(({ at, weight_g }) => [farmDaysBetween(state.stocked_at, at, tz), weight_g]));
  return { batch_id, code, species: state.species, points: [...byDay].map(([day, weight_g]) => ({ day, weight_g })) };
}

import type { InferType, NumberSchema } from 'yup';
import type { Instant } from '../days';
import { REQUIRED, id, measure, name, record } from '../input/fields';
import { problem } from '../input/problems';

const MAX_KG = 1e8;
const MIN_RECEIVED_KG = 0.001;

/** A limit that is missing or itself invalid is no limit, so that the error names the field at fault. */
function isWithin(kg: number | undefined, limit: unknown, leastLimit: number): boolean {
  return kg === undefined || typeof limit !== 'number' || !(limit >= leastLimit) || kg <= limit;
}

function withinReceived(): NumberSchema {
  return measure(0, MAX_KG).test('received', problem('above_received'), (kg, { parent }) =>
    isWithin(kg, parent.received_kg, MIN_RECEIVED_KG),
  );
}

export const plantWeightsSchema = record({
  received_kg: measure(MIN_RECEIVED_KG, MAX_KG).required(REQUIRED),
  gutted_kg: withinReceived(),
  fillet_kg: withinReceived()
    .required(REQUIRED)
    .test('gutted', problem('above_gutted'), (kg, { parent }) => isWithin(kg, parent.gutted_kg, 0)),
  rejects_kg: withinReceived(),
  grade: name(),
});

export const plantResultSchema = plantWeightsSchema.shape({ harvest_event_id: id().required(REQUIRED) });

export type PlantResultInput = InferType<typeof plantResultSchema>;

export interface PlantResult {
  id: string;
  harvest_event_id: string;
  received_kg: number;
  gutted_kg: number | null;
  fillet_kg: number;
  rejects_kg: number | null;
  grade: string | null;
  yield_pct: number;
  /** Who entered or last corrected it, and when. */
  user_id: string;
  entered_at: Instant;
}

/** A harvest as the plant sees it. Its id is the harvest event's. */
export interface HarvestView {
  id: string;
  at: Instant;
  batch_id: string;
  batch_code: string;
  species: string;
  count: number;
  total_kg: number;
  hold_breach: boolean;
  result: PlantResult | null;
}

export function filletYield({ fillet_kg, received_kg }: Pick<PlantResult, 'fillet_kg' | 'received_kg'>): number {
  return (100 * fillet_kg) / received_kg;
}

import type { NumberSchema } from 'yup';
import type { Instant } from '../days';
import { REQUIRED, id, instant, measure, record } from '../input/fields';
import { invalid } from '../input/parse';
import { problem } from '../input/problems';
import { parseQuickly } from '../input/quickPass';

export const WATER_PARAMS = ['temp_c', 'do_mgl', 'ph', 'nh3_mgl', 'hardness_mgl', 'saturation_pct', 'depth_m'] as const;
export type WaterParam = (typeof WATER_PARAMS)[number];
export type WaterValues = Partial<Record<WaterParam, number>>;
export type ReadingSource = 'manual' | 'sensor' | 'usgs';

/** No litre holds more of anything than its own weight. */
const MG_IN_A_LITRE = 1_000_000;

/** What is physically possible, both ends included. */
export const WATER_BOUNDS: Record<WaterParam, [min: number, max: number]> = {
  temp_c: [-2, 45],
  do_mgl: [0, MG_IN_A_LITRE],
  ph: [0, 14],
  nh3_mgl: [0, MG_IN_A_LITRE],
  hardness_mgl: [0, MG_IN_A_LITRE],
  saturation_pct: [0, 300],
  depth_m: [0, 100],
};

export interface ReadingInput extends WaterValues {
  client_id: string;
  unit_id: string;
  at: Instant;
}

/** A manual reading's id is its `client_id`. */
export interface WaterReading extends Record<WaterParam, number | null> {
  id: string;
  unit_id: string;
  at: Instant;
  source: ReadingSource;
  sensor_id: string | null;
  user_id: string | null;
}

export function byParam<Value>(valueOf: (param: WaterParam) => Value): Record<WaterParam, Value> {
  return Object.fromEntries(WATER_PARAMS.map((param) => [param, valueOf(param)])) as Record<WaterParam, Value>;
}

/** The parameters that were measured, with their values. */
export function measuredIn(values: Partial<Record<WaterParam, number | null>>): [WaterParam, number][] {
  return WATER_PARAMS.flatMap((param): [WaterParam, number][] => {
    const value = values[param];
    return typeof value === 'number' ? [[param, value]] : [];
  });
}

export function possibleValue(param: WaterParam): NumberSchema {
  return measure(...WATER_BOUNDS[param]);
}

export const readingSchema = record({
  client_id: id().required(REQUIRED),
  unit_id: id().required(REQUIRED),
  at: instant().required(REQUIRED),
  ...byParam(possibleValue),
});

export function parseReading(body: unknown): ReadingInput {
  const reading = parseQuickly(readingSchema, body);
  if (!measuredIn(reading).length) throw invalid('body', problem('no_values'));
  return reading;
}

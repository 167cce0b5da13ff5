import type { InferType } from 'yup';
import { MINUTE_MS, type Instant } from '../days';
import { REQUIRED, id, instant, list, measure, name, record } from '../input/fields';
import { invalid, parse } from '../input/parse';
import { problem } from '../input/problems';
import { WATER_BOUNDS, byParam, measuredIn, type WaterParam, type WaterValues } from './readings';

const STALE_AFTER_MS = 120 * MINUTE_MS;
const MAX_POSTED_READINGS = 1000;

export type SensorStatus = 'ok' | 'stale' | 'revoked';

/** A value that cannot be true. */
export interface Discard {
  field: WaterParam;
  value: number;
}

export interface Sensor {
  id: string;
  unit_id: string;
  name: string;
  created_at: Instant;
  last_seen: Instant | null;
  status: SensorStatus;
  /** How many of its values have been discarded, and the last of them. */
  discards: number;
  last_discard: Discard | null;
}

export const sensorSchema = record({ unit_id: id().required(REQUIRED), name: name().required(REQUIRED) });
export type SensorInput = InferType<typeof sensorSchema>;

export function sensorStatus(revoked: boolean, silentSince: Instant, now: Instant): SensorStatus {
  if (revoked) return 'revoked';
  return Date.parse(now) - Date.parse(silentSince) > STALE_AFTER_MS ? 'stale' : 'ok';
}

export interface PostedReading extends WaterValues {
  at?: Instant;
}

const postedSchema = record({ at: instant(), ...byParam(() => measure(-Infinity, Infinity)) });
const backlogSchema = record({ readings: list(postedSchema, MAX_POSTED_READINGS) });

/** Reads one reading, or `{readings}`. A post with no value at all has most likely misnamed its fields. */
export function parseSensorPost(body: unknown): PostedReading[] {
  const isBacklog = typeof body === 'object' && body !== null && 'readings' in body;
  const readings = isBacklog ? parse(backlogSchema, body).readings : [parse(postedSchema, body)];
  if (readings.some((reading) => measuredIn(reading).length)) return readings;
  throw invalid(isBacklog ? 'readings' : 'body', problem('no_values'));
}

/** Parts the possible values from the rest. */
export function sift(reading: WaterValues): { kept: WaterValues; discards: Discard[] } {
  const kept: WaterValues = {};
  const discards: Discard[] = [];
  for (const [field, value] of measuredIn(reading)) {
    const [min, max] = WATER_BOUNDS[field];
    if (value >= min && value <= max) kept[field] = value;
    else discards.push({ field, value });
  }
  return { kept, discards };
}

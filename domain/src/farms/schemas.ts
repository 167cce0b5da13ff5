import type { InferType } from 'yup';
import { isTimeZone, type Instant } from '../days';
import { REQUIRED, choice, measure, name, record } from '../input/fields';
import { problem } from '../input/problems';

export const UNIT_TYPES = ['pond', 'cage', 'lake'] as const;
export type UnitType = (typeof UNIT_TYPES)[number];

export const farmSchema = record({
  name: name().required(REQUIRED),
  country: name().required(REQUIRED),
  region: name(),
  tz: name()
    .required(REQUIRED)
    .test('zone', problem('not_zone'), (zone) => !zone || isTimeZone(zone)),
});

export const unitSchema = record({
  name: name().required(REQUIRED),
  type: choice(UNIT_TYPES).required(REQUIRED),
  area_m2: measure(0.01, 1e12),
  volume_m3: measure(0.01, 1e14),
  lat: measure(-90, 90),
  lon: measure(-180, 180),
  usgs_site: name(),
});

export type FarmInput = InferType<typeof farmSchema>;
export type UnitInput = InferType<typeof unitSchema>;

export interface Farm {
  id: string;
  name: string;
  country: string;
  region: string | null;
  tz: string;
  created_at: Instant;
  /** When the server was last restored from a backup. A phone's copy from before then is void. */
  restored_at?: Instant | null;
}

export interface Unit {
  id: string;
  farm_id: string;
  name: string;
  type: UnitType;
  area_m2: number | null;
  volume_m3: number | null;
  lat: number | null;
  lon: number | null;
  usgs_site: string | null;
  /** A deleted unit stays, so that past records keep its name. */
  deleted_at: Instant | null;
}

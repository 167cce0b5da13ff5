import type { AlertRule, Episode, Sensor, WaterParam, WaterReading } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface SensorRow extends Omit<Sensor, 'status' | 'last_discard'> {
  farm_id: string;
  key_hash: string;
  revoked: Flag;
  last_discard: string | null;
}

/** The lowest, highest and last value of each parameter in one hour or one day. */
export interface RollupRow {
  farm_id: string;
  unit_id: string;
  span_ms: number;
  start_ms: number;
  /** A sensor's id, or the source of readings that have no sensor. */
  origin: string;
  /** `PointsByParam`, as JSON. */
  points: string;
}

export interface WaterTables {
  sensors: SensorRow;
  readings: WaterReading & { farm_id: string };
  water_rollups: RollupRow;
  alert_rules: Omit<AlertRule, 'active'> & { active: Flag };
  water_episodes: Episode & { farm_id: string; unit_id: string; param: WaterParam };
}

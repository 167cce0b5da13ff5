import type { Instant } from '../days';

export const WATER_PARAMS = ['temp_c', 'do_mgl', 'ph', 'nh3_mgl', 'hardness_mgl', 'saturation_pct', 'depth_m'] as const;
export type WaterParam = (typeof WATER_PARAMS)[number];

export interface ReadingInput extends Partial<Record<WaterParam, number>> {
  client_id: string;
  unit_id: string;
  at: Instant;
}

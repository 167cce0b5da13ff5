import type { WaterParam } from '@aquafarm/domain';
import type { IconName } from '@/components';
import type { Format } from '@/i18n/format';

const MOST_DECIMALS = 6;

export const MEASURES: Record<WaterParam, { unit?: string; icon: IconName; decimals: number }> = {
  temp_c: { unit: '°C', icon: 'thermometer-outline', decimals: 2 },
  do_mgl: { unit: 'mg/L', icon: 'water-outline', decimals: 2 },
  ph: { icon: 'flask-outline', decimals: 2 },
  nh3_mgl: { unit: 'mg/L', icon: 'beaker-outline', decimals: 4 },
  hardness_mgl: { unit: 'mg/L', icon: 'diamond-outline', decimals: 1 },
  saturation_pct: { unit: '%', icon: 'speedometer-outline', decimals: 1 },
  depth_m: { unit: 'm', icon: 'arrow-down-outline', decimals: 2 },
};

/** A value with its unit, such as "3.1 mg/L". It is never rounded onto a `limit` that it has passed. */
export function formatMeasure(format: Format, param: WaterParam, value: number, limit?: number): string {
  const { unit, decimals } = MEASURES[param];
  const isNearLimit = format.number(value, decimals) === format.number(limit, decimals);
  return format.number(value, isNearLimit ? MOST_DECIMALS : decimals) + (unit ? `\u00a0${unit}` : '');
}

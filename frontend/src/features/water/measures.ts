import type { WaterParam } from '@aquafarm/domain';
import type { IconName } from '@/components';
import type { Format } from '@/i18n/format';

export const MEASURES: Record<WaterParam, { unit?: string; icon: IconName; decimals: number }> = {
  temp_c: { unit: '°C', icon: 'thermometer-outline', decimals: 2 },
  do_mgl: { unit: 'mg/L', icon: 'water-outline', decimals: 2 },
  ph: { icon: 'flask-outline', decimals: 2 },
  nh3_mgl: { unit: 'mg/L', icon: 'beaker-outline', decimals: 3 },
  hardness_mgl: { unit: 'mg/L', icon: 'diamond-outline', decimals: 1 },
  saturation_pct: { unit: '%', icon: 'speedometer-outline', decimals: 1 },
  depth_m: { unit: 'm', icon: 'arrow-down-outline', decimals: 2 },
};

/** A value with its unit, such as "3.1 mg/L". */
export function formatMeasure(format: Format, param: WaterParam, value: number): string {
  const { unit, decimals } = MEASURES[param];
  return format.number(value, decimals) + (unit ? `\u00a0${unit}` : '');
}

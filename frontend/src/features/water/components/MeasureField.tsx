import { WATER_BOUNDS, type WaterParam } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { NumberField } from '@/components/forms';
import { MEASURES } from '../measures';

export function MeasureField({ param, name, label }: { param: WaterParam; name: string; label: string }): ReactElement {
  const [lowest] = WATER_BOUNDS[param];
  return <NumberField name={name} label={label} unit={MEASURES[param].unit} meaning="measure" signed={lowest < 0} />;
}

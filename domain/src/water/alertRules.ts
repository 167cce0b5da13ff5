import type { InferType, NumberSchema } from 'yup';
import { REQUIRED, choice, flag, measure, record } from '../input/fields';
import { problem } from '../input/problems';
import { WATER_PARAMS, possibleValue, type WaterParam } from './readings';

export interface AlertRule {
  id: string;
  farm_id: string;
  param: WaterParam;
  min: number | null;
  max: number | null;
  active: boolean;
}

/** The values that raise no alert, both ends included. */
export type SafeRange = Pick<AlertRule, 'min' | 'max'>;

export interface Breach {
  side: 'low' | 'high';
  limit: number;
}

/** A limit that no possible value can pass would never fire. */
function limit(): NumberSchema {
  return measure(-Infinity, Infinity).when('param', ([param], anyNumber) =>
    WATER_PARAMS.includes(param) ? anyNumber.concat(possibleValue(param)) : anyNumber,
  );
}

export const alertRuleSchema = record({
  param: choice(WATER_PARAMS).required(REQUIRED),
  min: limit().test('either', problem('no_values'), (min, { parent }) => (min ?? parent.max) !== undefined),
  max: limit().test('order', (max, { parent: { min }, createError }) =>
    max !== undefined && max <= min ? createError({ message: problem('above', min) }) : true,
  ),
  active: flag().default(true),
});

export type AlertRuleInput = InferType<typeof alertRuleSchema>;

/** The range that satisfies every active rule on a parameter. */
export function safeRange(rules: AlertRule[], param: WaterParam): SafeRange {
  const applying = rules.filter((rule) => rule.active && rule.param === param);
  const [mins, maxes] = [applying.flatMap(({ min }) => min ?? []), applying.flatMap(({ max }) => max ?? [])];
  return { min: mins.length ? Math.max(...mins) : null, max: maxes.length ? Math.min(...maxes) : null };
}

export function breachOf({ min, max }: SafeRange, value: number): Breach | null {
  if (min !== null && value < min) return { side: 'low', limit: min };
  return max !== null && value > max ? { side: 'high', limit: max } : null;
}

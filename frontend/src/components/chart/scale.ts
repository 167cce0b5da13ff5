export interface Scale {
  /** From the lowest up. */
  ticks: number[];
  /** How many steps a value lies above the lowest tick. */
  stepsTo(value: number): number;
}

/** About `sections` round steps that take in all the values. */
export function roundScale(values: number[], sections: number): Scale {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const roughStep = (high - low || Math.abs(high) || 1) / sections;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  // 146 steps of 0.1 are a hair over 14.6, and a point below the lowest tick makes the library shift every label.
  const inSteps = (value: number): number => Number((value / step).toFixed(6));
  // A dot on the lowest tick is cut in half, so only a zero stands there.
  const first = low === 0 ? 0 : Math.ceil(inSteps(low)) - 1;
  const last = Math.max(Math.ceil(inSteps(high)), first + 1);
  const ticks = Array.from({ length: last - first + 1 }, (_, n) => (first + n) * step);
  return { ticks, stepsTo: (value) => inSteps(value) - first };
}

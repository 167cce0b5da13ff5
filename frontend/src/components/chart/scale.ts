export interface Scale {
  min: number;
  max: number;
  ticks: number[];
}

/** About `sections` round steps that take in all the values. */
export function roundScale(values: number[], sections: number): Scale {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const roughStep = (high - low || Math.abs(high) || 1) / sections;
  const magnitude = 10 ** Math.floor(Math.log10(roughStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= roughStep) ?? 10);
  const first = Math.floor(low / step);
  const last = Math.max(Math.ceil(high / step), first + 1);
  const ticks = Array.from({ length: last - first + 1 }, (_, n) => (first + n) * step);
  return { min: first * step, max: last * step, ticks };
}

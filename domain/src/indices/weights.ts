import type { Payloads } from '../ledger/events';

export function sampleAverage({ total_weight_g, sample_count }: Payloads['sampling']): number {
  return total_weight_g / sample_count;
}

/** Several weighed scoops as one sampling. */
export function sumOfScoops(scoops: Payloads['sampling'][]): Payloads['sampling'] {
  const grams = scoops.reduce((sum, scoop) => sum + scoop.total_weight_g, 0);
  return {
    sample_count: scoops.reduce((sum, scoop) => sum + scoop.sample_count, 0),
    // 0.1 and 0.2 must make 0.3.
    total_weight_g: Number(grams.toPrecision(15)),
  };
}

export function gramsEach({ total_kg, count }: Payloads['harvest']): number {
  return (total_kg * 1000) / count;
}

/** The count of a harvest that was only weighed. */
export function estimatedCount(total_kg: number, sample_g: number): number {
  return Math.max(1, Math.round((total_kg * 1000) / sample_g));
}

/** The sample weight is not stored. This is the shortest one that gives the same count again. */
export function sampleBehind(harvest: Payloads['harvest']): number {
  const exact = gramsEach(harvest);
  const rounded = [0, 1, 2, 3, 4].map((decimals) => Number(exact.toFixed(decimals)));
  return rounded.find((grams) => estimatedCount(harvest.total_kg, grams) === harvest.count) ?? exact;
}

/** Gives a number from `low` up to `high`. */
export type Random = (low: number, high: number) => number;

/** The Park–Miller generator, so that the demo has the same figures on every machine. */
export function seeded(seed: number): Random {
  let state = seed;
  return (low, high) => {
    state = (state * 48271) % 2147483647;
    return low + ((high - low) * state) / 2147483647;
  };
}

export const rounded = (value: number, digits: number = 0): number => Number(value.toFixed(digits));

// Sums of fractions depend on the order in which they were added.
const TOLERANCE = 1e-9;

const isObject = (value: unknown): value is Record<string, unknown> => typeof value === 'object' && value !== null;
const shown = (value: unknown): string => JSON.stringify(value) ?? 'nothing';

function agree(a: unknown, b: unknown): boolean {
  if (typeof a !== 'number' || typeof b !== 'number' || (Number.isInteger(a) && Number.isInteger(b))) return a === b;
  return Math.abs(a - b) <= TOLERANCE * Math.max(1, Math.abs(a));
}

/** One line for each stored value that is not what the records add up to, named by its path. */
export function differences(stored: unknown, replayed: unknown, path: string = ''): string[] {
  if (isObject(stored) && isObject(replayed)) {
    const keys = new Set([...Object.keys(stored), ...Object.keys(replayed)]);
    return [...keys].flatMap((key) => differences(stored[key], replayed[key], path ? `${path}.${key}` : key));
  }
  return agree(stored, replayed) ? [] : [`${path} is ${shown(stored)}, but the records give ${shown(replayed)}`];
}

const LONGEST_WHOLE = 16;
const LEAST_TAIL = 8;

/** Relatives differ at the end of their codes, so a long one keeps its end, unless another ends the same way. */
export function shortCode(code: string, family: string[]): string {
  if (code.length <= LONGEST_WHOLE) return code;
  const tail = code.slice(code.lastIndexOf('-', code.length - LEAST_TAIL) + 1);
  return tail === code || family.some((other) => other !== code && other.endsWith(tail)) ? code : `…${tail}`;
}

export type TypedNumber =
  | { kind: 'empty' }
  | { kind: 'number'; value: number }
  | { kind: 'ambiguous'; asDecimal: number; asThousands: number }
  | { kind: 'unreadable' };

const GROUPED = /^[1-9]\d{0,2}([ ,.'])\d{3}(?:\1\d{3})*$/;
const WITH_FRACTION = /^(.*)([.,])(\d*)$/;

function readDigits(text: string): number | null {
  return /^\d+$/.test(text) || GROUPED.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function readFraction(text: string): number | null {
  const [, whole = '', mark = '', fraction = ''] = WITH_FRACTION.exec(text) ?? [];
  if (!mark || whole.includes(mark) || !(whole || fraction)) return null;
  const digits = readDigits(whole || '0');
  return digits === null ? null : Number(`${digits}.${fraction}`);
}

/**
 * Reads a number as people type it, with either decimal mark and any thousands mark.
 * "1,250" is a thousand and more when fish are counted; as a measure it could be either.
 */
export function readTypedNumber(typed: string, meaning: 'count' | 'measure'): TypedNumber {
  const tidy = typed.normalize('NFKC').replace(/\s+/g, ' ').replace(/’/g, "'").trim();
  if (!tidy) return { kind: 'empty' };
  const sign = /^[-−–]/.test(tidy) ? -1 : 1;
  const text = tidy.replace(/^[-−–+] ?/, '');
  const [whole, decimal] = [readDigits(text), readFraction(text)];
  if (whole !== null && decimal !== null && meaning === 'measure') {
    return { kind: 'ambiguous', asDecimal: sign * decimal, asThousands: sign * whole };
  }
  const value = whole ?? decimal;
  return value === null ? { kind: 'unreadable' } : { kind: 'number', value: sign * value || 0 };
}

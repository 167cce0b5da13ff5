import { farmDay, farmTime, type Day, type Instant } from '@aquafarm/domain';
import { format as formatDate } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { fr } from 'date-fns/locale/fr';
import { parseISO } from 'date-fns/parseISO';

const NONE = '—';
const NO_BREAK = '\u00a0';

type Figure = number | null | undefined;

/** Figures and dates in the reader's language and the farm's zone. A missing figure is a dash. */
export interface Format {
  /** With up to `decimals` decimals, none by default. */
  number(value: Figure, decimals?: number): string;
  /** With exactly `decimals` decimals. */
  fixed(value: Figure, decimals: number): string;
  /** For an input: no thousands mark, and empty when there is no figure. */
  typed(value: Figure): string;
  kg(value: Figure): string;
  /** Kg to the gram. Rounded, a lot of 19.96 kg would offer 20 kg and then refuse them. */
  stock(value: Figure): string;
  grams(value: Figure): string;
  percent(value: Figure, decimals?: number): string;
  /** "6 Jan 2027", or by a date-fns pattern. */
  day(day: Day, pattern?: string): string;
  dayOf(at: Instant, pattern?: string): string;
  time(at: Instant): string;
  moment(at: Instant): string;
}

// Making one is slow, and every row of a list asks.
const formats = new Map<string, Intl.NumberFormat>();

export function createFormat(language: string, tz: string): Format {
  const digits = (value: Figure, least: number, most: number, unit: string = ''): string => {
    if (value === null || value === undefined) return NONE;
    const key = `${language} ${least} ${most}`;
    const format =
      formats.get(key) ??
      new Intl.NumberFormat(language, { minimumFractionDigits: least, maximumFractionDigits: most });
    formats.set(key, format);
    // What rounds to nothing has no sign.
    return format.format(Math.abs(value) < 0.5 / 10 ** most ? 0 : value) + (unit && NO_BREAK + unit);
  };
  const weight = (value: Figure, unit: string): string => {
    const size = Math.abs(value ?? 0);
    return digits(value, 0, size < 1 ? 3 : size < 10 ? 2 : 1, unit);
  };
  const day: Format['day'] = (given, pattern = 'd MMM yyyy') =>
    formatDate(parseISO(given), pattern, { locale: language === 'fr' ? fr : enGB });
  return {
    number: (value, decimals = 0) => digits(value, 0, decimals),
    fixed: (value, decimals) => digits(value, decimals, decimals),
    typed: (value) =>
      Number.isFinite(value)
        ? new Intl.NumberFormat(language, { useGrouping: false, maximumFractionDigits: 6 }).format(value as number)
        : '',
    kg: (value) => weight(value, 'kg'),
    stock: (value) => digits(value, 0, 3, 'kg'),
    grams: (value) => weight(value, 'g'),
    percent: (value, decimals = 1) => digits(value, 0, decimals, '%'),
    day,
    dayOf: (at, pattern) => day(farmDay(at, tz), pattern),
    time: (at) => farmTime(at, tz),
    moment: (at) => `${day(farmDay(at, tz))}, ${farmTime(at, tz)}`,
  };
}

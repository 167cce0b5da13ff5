import type { FarmIndices, Period } from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import type { Figure } from '@/components';
import type { Format } from '@/i18n/format';

/** A report's figures in the order shown, each with its decimals. */
export const DECIMALS = {
  fcr: 2,
  economic_fcr: 2,
  adg_g_day: 2,
  sgr_pct_day: 2,
  survival_pct: 1,
  gain_kg: 1,
  feed_kg: 1,
  feed_cost: 2,
} as const satisfies Partial<Record<keyof FarmIndices, number>>;

export type FigureName = keyof typeof DECIMALS;
export const FIGURE_NAMES = Object.keys(DECIMALS) as FigureName[];

export interface Wording {
  t: TFunction;
  format: Format;
}

export function figuresOf(indices: FarmIndices, names: FigureName[], { t, format }: Wording): Figure[] {
  // A rate keeps one decimal even when it is whole: "1.0 g/day".
  const rate = (value: number | null, unit: string): string => {
    if (value === null) return format.number(value);
    return `${format.fixed(value, Math.round(value * 100) % 10 ? 2 : 1)}\u00a0${unit}`;
  };
  const values: Record<FigureName, string> = {
    fcr: format.number(indices.fcr, DECIMALS.fcr),
    economic_fcr: format.number(indices.economic_fcr, DECIMALS.economic_fcr),
    adg_g_day: rate(indices.adg_g_day, t('reports.gramsADay')),
    sgr_pct_day: rate(indices.sgr_pct_day, t('reports.percentADay')),
    survival_pct: format.percent(indices.survival_pct, DECIMALS.survival_pct),
    gain_kg: format.kg(indices.gain_kg),
    feed_kg: format.kg(indices.feed_kg),
    feed_cost: format.fixed(indices.feed_cost, DECIMALS.feed_cost),
  };
  return names.map((name) => ({ label: t(`reports.figure.${name}`), value: values[name] }));
}

export function describePeriod({ from, to }: Period, { t, format }: Wording): string {
  if (from && to) return `${format.day(from)} – ${format.day(to)}`;
  if (from) return t('reports.since', { day: format.day(from) });
  return to ? t('reports.until', { day: format.day(to) }) : t('reports.allTime');
}

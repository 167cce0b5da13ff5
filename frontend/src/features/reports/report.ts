import type { FarmIndices, Period, ReportRow } from '@aquafarm/domain';
import type { Wording } from './figures';

/** What is on screen, and what an export holds. */
export interface Report {
  period: Period;
  totals: FarmIndices;
  rows: ReportRow[];
  /** Set when the report is on one batch, which is then its only row. */
  batch?: ReportRow;
}

/** Says where the report's ADG and SGR come from. */
export function explainRates({ batch }: Report, { t, format }: Wording): string {
  if (!batch) return t('reports.farmRates');
  const [first, last] = batch.weighings.map(({ at, weight_g }) =>
    t('reports.weighing', { weight: format.grams(weight_g), day: format.dayOf(at) }),
  );
  return batch.adg_g_day === null ? t('reports.oneWeighing', { last }) : t('reports.twoWeighings', { first, last });
}

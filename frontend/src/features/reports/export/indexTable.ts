import { farmDay, type Farm, type FarmIndices, type ReportRow } from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import { DECIMALS, FIGURE_NAMES } from '../figures';
import type { Report } from '../report';
import { tableOf, type Table } from './table';

type Line = FarmIndices & Partial<ReportRow>;

/** A line for each batch and, in a farm's report, one for the whole farm. */
export function indexTable({ period, totals, rows, batch }: Report, farm: Farm, t: TFunction): Table {
  const lines: Line[] = batch ? rows : [...rows, { ...totals, code: t('reports.wholeFarm') }];
  const weighingColumns = (['first', 'last'] as const).flatMap((which, n) => [
    {
      label: t(`reports.column.${which}Weighing`),
      csvOnly: true,
      cell: ({ weighings }: Line) => weighings?.[n] && farmDay(weighings[n].at, farm.tz),
    },
    {
      label: t(`reports.column.${which}Weight`),
      csvOnly: true,
      cell: ({ weighings }: Line) => weighings?.[n]?.weight_g,
    },
  ]);
  const table = tableOf(t('reports.byBatch'), lines, [
    { label: t('reports.column.farm'), csvOnly: true, cell: () => farm.name },
    { label: t('reports.from'), csvOnly: true, cell: () => period.from },
    { label: t('reports.to'), csvOnly: true, cell: () => period.to },
    { label: t('common.batch'), cell: ({ code }) => code },
    { label: t('reports.column.species'), cell: ({ species }) => species },
    ...FIGURE_NAMES.map((name) => ({
      label: t(`reports.column.${name}`),
      decimals: DECIMALS[name],
      cell: (line: Line) => line[name],
    })),
    ...weighingColumns,
  ]);
  return { ...table, hasTotal: !batch };
}

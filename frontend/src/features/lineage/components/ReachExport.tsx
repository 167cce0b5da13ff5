import { farmDay, type FarmCopy, type Reach } from '@aquafarm/domain';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { toCsv } from '@/features/reports/export/csv';
import { tableOf, type Table } from '@/features/reports/export/table';
import { useHandOver } from '@/hooks/useHandOver';
import { now } from '@/services/clock';
import { fileName, outlet } from '@/services/share';
import { useFarm } from '@/store/hooks';

function tablesOf({ harvests, batches }: Reach, { farm, units }: FarmCopy, t: TFunction): Table[] {
  const [batch, fish, kg] = [t('common.batch'), t('lineage.recall.column.fish'), t('lineage.recall.column.kg')];
  const yes = t('lineage.recall.column.yes');
  return [
    tableOf(t('lineage.recall.harvests'), harvests, [
      { label: t('common.eventType.harvest'), cell: ({ at }) => farmDay(at, farm.tz) },
      { label: batch, cell: ({ code }) => code },
      { label: fish, cell: ({ count }) => count },
      { label: kg, cell: ({ total_kg }) => total_kg },
      { label: t('lineage.recall.buyer'), cell: ({ buyer }) => buyer },
      { label: t('lineage.recall.column.breach'), cell: ({ hold_breach }) => (hold_breach ? yes : null) },
    ]),
    tableOf(t('lineage.recall.batches'), batches, [
      { label: t('lineage.recall.column.since'), cell: ({ reached_at }) => farmDay(reached_at, farm.tz) },
      { label: batch, cell: ({ code }) => code },
      { label: t('lineage.recall.onFarm'), cell: ({ count_current }) => count_current },
      { label: kg, cell: ({ biomass_kg }) => biomass_kg },
      { label: t('common.unit'), cell: ({ unit_id }) => units[unit_id]?.name },
      { label: t('lineage.recall.column.via'), cell: ({ via_code }) => via_code },
    ]),
  ];
}

/** A recall is acted on by buyers and inspectors, who have no account. */
export function ReachExport({ reach, title }: { reach: Reach; title: string }): ReactElement {
  const { t, i18n } = useTranslation();
  const copy = useFarm();
  const handOver = useHandOver();
  const share = (): Promise<void> => {
    const name = fileName(t('screens.Recall'), title, farmDay(now(), copy.farm.tz));
    return outlet.shareFile(name, 'csv', toCsv(tablesOf(reach, copy, t), i18n.language));
  };
  return (
    <Button kind="outline" icon="share-outline" label={t('lineage.recall.share')} onPress={() => handOver(share)} />
  );
}

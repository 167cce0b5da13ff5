import type { BatchView, Period } from '@aquafarm/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Empty, ListCard, ListScreen, QueryView } from '@/components';
import { Field, Select } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { toFailure } from '@/services/http';
import { useFarm } from '@/store/hooks';
import { PeriodPicker } from '../components/PeriodPicker';
import { ReportSummary } from '../components/ReportSummary';
import { WithBatches } from '../components/WithBatches';
import { figuresOf } from '../figures';
import { useReportOnBatchQuery, useReportOnFarmQuery } from '../store/reportApi';

const WHOLE_FARM = 'farm';

function BatchSummary({ batch: { id, code, species }, period }: { batch: BatchView; period: Period }): ReactElement {
  const { t } = useTranslation();
  const query = useReportOnBatchQuery({ id, period });
  if (query.error && !query.isFetching && toFailure(query.error).code === 'before_start') {
    return <Empty icon="calendar-outline" title={t('reports.noFish')} hint={t('reports.notBegun', { code })} />;
  }
  return (
    <QueryView query={query}>
      {(indices) => {
        const batch = { ...indices, batch_id: id, code, species };
        return <ReportSummary report={{ period, totals: indices, rows: [batch], batch }} />;
      }}
    </QueryView>
  );
}

interface ReportsProps {
  batches: BatchView[];
  batchId?: string;
  onChoose(batchId: string | undefined): void;
}

function Reports({ batches, batchId, onChoose }: ReportsProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { farm } = useFarm();
  const [period, setPeriod] = useState<Period>({});
  const batch = batches.find(({ id }) => id === batchId);
  const farmQuery = useReportOnFarmQuery(batch ? skipToken : { id: farm.id, period });
  const options = [
    { value: WHOLE_FARM, label: t('reports.wholeFarm') },
    ...batches.map(({ id, code, species }) => ({ value: id, label: `${code} · ${species}` })),
  ];
  const header = (
    <>
      <Field label={t('reports.subject')}>
        <Select
          label={t('reports.subject')}
          options={options}
          value={batch?.id ?? WHOLE_FARM}
          onChange={(value) => onChoose(value === WHOLE_FARM ? undefined : value)}
        />
      </Field>
      <PeriodPicker period={period} onChange={setPeriod} />
      {batch ? (
        <BatchSummary batch={batch} period={period} />
      ) : (
        <QueryView query={farmQuery}>
          {({ totals, batches: rows }) => <ReportSummary report={{ period, totals, rows }} />}
        </QueryView>
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      data={batch ? [] : farmQuery.currentData?.batches}
      keyExtractor={(row) => row.batch_id}
      renderItem={({ item }) => (
        <ListCard
          title={item.code}
          subtitle={item.species}
          icon="fish-outline"
          columns={figuresOf(item, ['fcr', 'adg_g_day', 'survival_pct', 'feed_kg'], { t, format })}
          onPress={() => onChoose(item.batch_id)}
        />
      )}
    />
  );
}

export function ReportsScreen({ route, navigation }: ScreenProps<'Reports'>): ReactElement {
  const { t } = useTranslation();
  return (
    <WithBatches least={1} tooFew={{ title: t('reports.noBatches'), hint: t('reports.noBatchesHint') }}>
      {(batches) => (
        <Reports
          batches={batches}
          batchId={route.params?.batchId}
          onChoose={(batchId) => navigation.setParams({ batchId })}
        />
      )}
    </WithBatches>
  );
}

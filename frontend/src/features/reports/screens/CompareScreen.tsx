import { MAX_COMPARED, MIN_COMPARED, foldText, type BatchView, type ComparedBatch } from '@aquafarm/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Fact, Heading, Icon, LineChart, ListScreen, QueryView, Text } from '@/components';
import { Input, TickCard } from '@/components/forms';
import { useFormat } from '@/hooks/useFormat';
import { showToast } from '@/services/toast';
import { WithBatches } from '../components/WithBatches';
import { useComparisonQuery } from '../store/reportApi';

const LIMITS = { least: MIN_COMPARED, most: MAX_COMPARED };
const MOST_WITHOUT_SEARCH = 8;

function GrowthLines({ series }: { series: ComparedBatch[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <LineChart
        summary={t('reports.compare.summary', { codes: series.map(({ code }) => code).join(', ') })}
        series={series.map(({ code, points }) => ({
          label: code,
          points: points.map(({ day, weight_g }) => ({ x: day, y: weight_g })),
        }))}
        formatX={(day) => t('reports.compare.day', { day: format.number(day) })}
        coverX={[0]}
        coverY={[0]}
      />
      {series.map(({ batch_id, code, points }) => {
        const last = points.at(-1);
        const weighing = { weight: format.grams(last?.weight_g), day: format.number(last?.day) };
        return <Fact key={batch_id} label={code} value={t('reports.compare.last', weighing)} />;
      })}
    </>
  );
}

function Comparison({ ids }: { ids: string[] }): ReactElement {
  const query = useComparisonQuery(ids);
  // The last chart stays while the next one loads, so the list under it does not jump.
  const currentData = query.isFetching ? query.data : query.currentData;
  return <QueryView query={{ ...query, currentData }}>{({ series }) => <GrowthLines series={series} />}</QueryView>;
}

function Compare({ batches }: { batches: BatchView[] }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [ticked, setTicked] = useState<string[]>([]);
  const [search, setSearch] = useState('');
  const chosen = ticked.filter((id) => batches.some((batch) => batch.id === id));
  const found = batches.filter(({ code, species }) => foldText(`${code} ${species}`).includes(foldText(search)));

  const toggle = (id: string): void => {
    if (chosen.includes(id)) setTicked(chosen.filter((other) => other !== id));
    else if (chosen.length < MAX_COMPARED) setTicked([...chosen, id]);
    else showToast(t('reports.compare.full', LIMITS), 'info');
  };

  const header = (
    <>
      <Card title={t('reports.compare.title')}>
        <View className="min-h-72 justify-center gap-2">
          {chosen.length >= MIN_COMPARED ? (
            <Comparison ids={chosen} />
          ) : (
            <View className="items-center gap-3 px-6">
              <Icon name="analytics-outline" size={64} color="muted" />
              <Text tone="muted" className="text-center">
                {t('reports.compare.hint', LIMITS)}
              </Text>
            </View>
          )}
        </View>
      </Card>
      <Heading className="mt-2">{t('reports.compare.chosen', { chosen: chosen.length, ...LIMITS })}</Heading>
      {batches.length > MOST_WITHOUT_SEARCH && (
        <Input
          icon="search"
          label={t('reports.compare.search')}
          placeholder={t('reports.compare.search')}
          value={search}
          onChangeText={setSearch}
        />
      )}
    </>
  );
  return (
    <ListScreen
      header={header}
      data={found}
      keyExtractor={({ id }) => id}
      renderItem={({ item: { id, code, species, stocked_at } }) => (
        <TickCard
          role="checkbox"
          label={code}
          detail={t('reports.compare.stocked', { species, day: format.day(stocked_at) })}
          checked={chosen.includes(id)}
          onPress={() => toggle(id)}
        />
      )}
      ListEmptyComponent={<Text tone="muted">{t('reports.compare.noMatch')}</Text>}
    />
  );
}

export function CompareScreen(): ReactElement {
  const { t } = useTranslation();
  const tooFew = { title: t('reports.compare.tooFew'), hint: t('reports.compare.tooFewHint') };
  return (
    <WithBatches least={MIN_COMPARED} tooFew={tooFew}>
      {(batches) => <Compare batches={batches} />}
    </WithBatches>
  );
}

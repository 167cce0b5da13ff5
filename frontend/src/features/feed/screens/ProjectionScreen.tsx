import { MAX_PROJECTION_DAYS, isStocked, type Growth, type Projection } from '@aquafarm/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Empty, Figures, Notice, Pills, QueryView, Screen, Text } from '@/components';
import { Field } from '@/components/forms';
import { useBatches } from '@/hooks/useFarmLists';
import { useFormat } from '@/hooks/useFormat';
import type { ScreenProps } from '@/navigation/routes';
import { BatchSelect } from '../components/BatchSelect';
import { CoverCard } from '../components/CoverCard';
import { NoBand } from '../components/NoBand';
import { NothingStocked } from '../components/NothingStocked';
import { TableRow } from '../components/TableRow';
import { useProjectionQuery } from '../store/feedApi';

const HORIZONS = [7, 14, 30, 60, MAX_PROJECTION_DAYS].map(String);

function GrowthNote({ growth }: { growth: Growth }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [first, last] = (growth.weighings ?? []).map(({ at, weight_g }) =>
    t('feed.projection.weighing', { weight: format.grams(weight_g), day: format.dayOf(at, 'd MMM') }),
  );
  const rate = format.percent(growth.sgr_pct_day, 2);
  return (
    <Text variant="small" tone="muted">
      {t(first ? 'feed.projection.measured' : 'feed.projection.assumed', { rate, first, last })}
    </Text>
  );
}

function ProjectedDays({ projection, species }: { projection: Projection; species: string }): ReactElement {
  const { items, growth, covers } = projection;
  const { t } = useTranslation();
  const format = useFormat();
  if (!items.length) return <Empty icon="fish-outline" title={t('feed.noFish')} />;
  const unfed = items.filter(({ kg }) => kg === null);
  if (unfed.length === items.length) return <NoBand species={species} />;

  const total = items.reduce((sum, { kg }) => sum + (kg ?? 0), 0);
  const [gap] = unfed;
  return (
    <>
      <Card>
        <Figures
          figures={[
            { value: format.kg(total), label: t('feed.projection.total') },
            { value: format.grams(items.at(-1)?.avg_weight_g), label: t('feed.projection.endWeight') },
          ]}
        />
        <GrowthNote growth={growth} />
      </Card>
      {gap && (
        <Notice
          tone="warning"
          text={t('feed.projection.gap', {
            count: unfed.length,
            day: format.day(gap.date),
            weight: format.grams(gap.avg_weight_g),
          })}
        />
      )}
      {covers.length > 0 && <CoverCard covers={covers} />}
      <Card title={t('feed.projection.byDay')}>
        <View>
          <TableRow isHead cells={[t('feed.projection.day'), t('feed.product'), t('feed.projection.feed')]} />
          {items.map(({ date, product, kg }, n) => (
            <TableRow
              key={date}
              cells={[`${n + 1} · ${format.day(date, 'd MMM')}`, product ?? t('feed.projection.noRow'), format.kg(kg)]}
            />
          ))}
        </View>
      </Card>
    </>
  );
}

export function ProjectionScreen({ route }: ScreenProps<'Projection'>): ReactElement {
  const { t } = useTranslation();
  const batches = useBatches().filter(isStocked);
  const [chosenId, choose] = useState(route.params?.batchId);
  const [days, setDays] = useState('14');
  const batchId = chosenId ?? batches[0]?.id;
  const query = useProjectionQuery(batchId ? { batchId, days: Number(days) } : skipToken);
  const species = batches.find(({ id }) => id === batchId)?.state.species ?? '';
  if (!batchId) return <NothingStocked />;
  return (
    <Screen>
      <BatchSelect batches={batches} value={batchId} onChange={choose} />
      <Field label={t('feed.projection.horizon')}>
        <Pills
          wrap
          label={t('feed.projection.horizon')}
          options={HORIZONS.map((value) => ({ value, label: value }))}
          value={days}
          onChange={setDays}
        />
      </Field>
      <QueryView query={query}>{(projection) => <ProjectedDays projection={projection} species={species} />}</QueryView>
    </Screen>
  );
}

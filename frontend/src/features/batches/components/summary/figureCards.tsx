import {
  daysBetween,
  densityIn,
  farmDay,
  gramsEach,
  lifeIndices,
  sharesByHatchery,
  type Batch,
  type BatchState,
  type BatchView,
  type Day,
} from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Card, Fact, Figures, Text, type Figure } from '@/components';
import { useFormat, useZone } from '@/hooks/useFormat';
import { useFarm } from '@/store/hooks';
import { statusShown } from '../marks';

interface StockCardProps {
  view: BatchView;
  state: BatchState;
  day: Day;
  isToday: boolean;
}

export function StockCard({ view, state, day, isToday }: StockCardProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const tz = useZone();
  const unit = useFarm().units[view.unit_id];
  const density = densityIn(state, unit);
  const age = Math.max(0, daysBetween(farmDay(view.weighed_at, tz), day));
  const status = statusShown(view);
  const { harvested, harvested_kg } = view.totals;

  const count = { label: t('batches.figure.count'), value: format.number(view.count_current) };
  const days = { label: t('batches.figure.days'), value: format.number(view.days_in_culture) };
  const landed = { label: t('batches.figure.harvested'), value: format.kg(harvested_kg) };
  const inTheWater: Figure[] = [
    count,
    { label: t('batches.figure.biomass'), value: format.kg(view.biomass_kg) },
    {
      label: t('batches.figure.weight'),
      value: format.grams(view.avg_weight_g),
      hint: t(isToday ? 'batches.summary.weighedAgo' : 'batches.summary.weighedBefore', { count: age }),
    },
    {
      label: t('batches.figure.density'),
      value: density ? `${format.number(density.kg, density.kg < 1 ? 3 : 1)}\u00a0kg/${density.per}` : format.kg(null),
      hint: density
        ? t('batches.summary.fishPer', { fish: format.number(density.fish, 1), per: density.per })
        : t('batches.summary.noSize'),
    },
    days,
    landed,
  ];
  const harvest: Figure[] = harvested
    ? [
        { ...landed, hint: t('common.fish', { count: harvested }) },
        {
          label: t('batches.figure.harvestWeight'),
          value: format.grams(gramsEach({ total_kg: harvested_kg, count: harvested })),
        },
      ]
    : [];
  const figures = state.emptied_at
    ? [...harvest, { ...count, hint: t('batches.summary.emptySince', { day: format.dayOf(state.emptied_at) }) }, days]
    : inTheWater;
  return (
    <Card
      title={[view.species, unit?.name].filter(Boolean).join(' · ')}
      action={<Badge tone={status === 'active' ? 'green' : 'neutral'} label={t(`batches.status.${status}`)} />}
    >
      <Figures figures={figures} />
    </Card>
  );
}

export function IndicesCard({ batch, isFeedKnown }: { batch: Batch; isFeedKnown: boolean }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const indices = lifeIndices(batch, useZone());
  const ofFeed = (value: number | null): number | null => (isFeedKnown ? value : null);
  const perDay = (value: number | null, unit: string): string =>
    format.fixed(value, 2) + (value === null ? '' : `\u00a0${t('batches.summary.perDay', { unit })}`);
  const [first, last] = indices.weighings.map(({ at, weight_g }) =>
    t('batches.summary.weighing', { weight: format.grams(weight_g), day: format.dayOf(at) }),
  );

  const figures: Figure[] = [
    { label: t('batches.figure.fcr'), value: format.fixed(ofFeed(indices.fcr), 2) },
    { label: t('batches.figure.economicFcr'), value: format.fixed(ofFeed(indices.economic_fcr), 2) },
    { label: t('batches.figure.adg'), value: perDay(indices.adg_g_day, 'g') },
    { label: t('batches.figure.sgr'), value: perDay(indices.sgr_pct_day, '%') },
    { label: t('batches.figure.survival'), value: format.percent(indices.survival_pct) },
    { label: t('batches.figure.feed'), value: format.kg(ofFeed(indices.feed_kg)) },
  ];
  const growth =
    indices.adg_g_day === null ? t('batches.summary.oneWeighing') : t('batches.summary.weighings', { first, last });
  const conversion = !isFeedKnown
    ? t('batches.summary.feedNeedsSignal')
    : indices.fcr === null
      ? t(indices.feed_kg ? 'batches.summary.noGain' : 'batches.summary.noFeed')
      : t('batches.summary.conversion', { gain: format.kg(indices.gain_kg), dead: format.kg(indices.dead_kg) });

  return (
    <Card title={t('batches.summary.indices')}>
      <Figures figures={figures} />
      {[growth, conversion].map((remark) => (
        <Text key={remark} variant="small" tone="muted">
          {remark}
        </Text>
      ))}
    </Card>
  );
}

export function AboutCard({ view }: { view: BatchView }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const hatcheries = sharesByHatchery(view.origins).map((share) => share.hatchery);
  return (
    <Card title={t('batches.summary.about')}>
      <Fact label={t('events.field.code')} value={view.code} />
      <Fact label={t('batches.figure.status')} value={t(`batches.status.${statusShown(view)}`)} />
      <Fact label={t('batches.figure.stockedOn')} value={format.day(view.stocked_at)} />
      <Fact label={t('batches.figure.hatchery', { count: hatcheries.length })} value={hatcheries.join(', ')} />
      {view.count_current > 0 && <Fact label={t('batches.figure.weighedOn')} value={format.dayOf(view.weighed_at)} />}
    </Card>
  );
}

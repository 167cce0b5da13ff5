import type { GrowthCurve, GrowthMark, GrowthPoint } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LineChart, type IconName, type Series } from '@/components';
import { EVENT_ICONS } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';

export const markIcon = ({ kind }: GrowthMark): IconName => EVENT_ICONS[kind === 'harvest' ? 'harvest' : 'transfer'];

const toPoints = (weighings: GrowthPoint[]): Series['points'] =>
  weighings.map(({ at, weight_g }) => ({ x: Date.parse(at), y: weight_g }));

export function GrowthChart({ curve, code }: { curve: GrowthCurve; code: string }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { weighings, marks } = curve;
  const [first, last] = [weighings[0], weighings.at(-1)] as [GrowthPoint, GrowthPoint];
  const inherited = weighings.filter((point) => point.inherited);
  const earlierCodes = [...new Set(inherited.map((point) => point.code))].join(', ');
  const own: Series = { label: code, points: toPoints(weighings.slice(inherited.length)), color: colors.green };
  // It runs on to the batch's first own weighing, so that the curve has no gap.
  const earlier: Series = {
    label: t('lineage.growth.earlierIn', { codes: earlierCodes }),
    points: toPoints(weighings.slice(0, inherited.length + 1)),
    color: colors.muted,
    dashed: true,
  };
  const reading = ({ at, weight_g }: GrowthPoint): string => `${format.grams(weight_g)}, ${format.dayOf(at)}`;
  return (
    <LineChart
      summary={t('lineage.growth.summary', { first: reading(first), last: reading(last) })}
      series={inherited.length ? [earlier, own] : [own]}
      marks={marks.map((mark) => ({ x: Date.parse(mark.at), icon: markIcon(mark) }))}
      coverY={[0]}
      height={200}
      formatX={(x) => format.dayOf(new Date(x).toISOString())}
    />
  );
}

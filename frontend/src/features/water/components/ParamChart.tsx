import { DAY_MS, breachOf, safeRange, type WaterLine, type WaterParam, type WaterSeries } from '@aquafarm/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Card, Heading, LineChart, Text, type Series } from '@/components';
import { colors, seriesColors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { formatMeasure } from '../measures';

const originOf = (line: WaterLine): string => line.sensor_id ?? line.source;
const toInstant = (ms: number): string => new Date(ms).toISOString();

/** A source has the same colour on every chart. */
function colorOf(line: WaterLine, { lines }: WaterSeries): string | undefined {
  return seriesColors[[...new Set(['manual', ...lines.map(originOf)])].indexOf(originOf(line)) % seriesColors.length];
}

/** From the unit's first reading in the period, so that a young farm's year is not one smear at the right edge. */
function timeAxis({ lines, to }: WaterSeries): [from: number, to: number] {
  const end = Date.parse(to);
  return [Math.min(end - DAY_MS, ...lines.map(({ points }) => points[0]?.[0] ?? end)), end];
}

function axisPattern(spanMs: number): string {
  return spanMs < 2 * DAY_MS ? 'EEE' : spanMs < 90 * DAY_MS ? 'd MMM' : 'MMM yyyy';
}

/** One parameter: its latest value, then a line for each source between the limits of the alert rules. */
export function ParamChart({ param, water }: { param: WaterParam; water: WaterSeries }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const title = t(`water.param.${param}`);
  const sources = water.lines
    .filter((line) => line.param === param)
    .map((line): Series => ({
      label: t(`water.source.${line.source}`, { name: line.sensor_name ?? '' }),
      color: colorOf(line, water),
      points: line.points.map(([x, y]) => ({ x, y })),
    }));
  const points = sources.flatMap(({ label, points: own }) => own.map((point) => ({ ...point, label })));
  if (!points.length) {
    return (
      <Card title={title}>
        <Text variant="small" tone="muted">
          {t('water.notMeasured')}
        </Text>
      </Card>
    );
  }

  const show = (value: number): string => formatMeasure(format, param, value);
  const latest = points.reduce((newest, point) => (point.x > newest.x ? point : newest));
  const values = points.map(({ y }) => y);
  const extremes = { low: show(Math.min(...values)), high: show(Math.max(...values)) };
  const range = safeRange(water.rules, param);
  const breach = breachOf(range, latest.y);
  const [from, to] = timeAxis(water);
  const limits = (['min', 'max'] as const).flatMap((end): Series[] => {
    const y = range[end];
    if (y === null) return [];
    const ends = [from, to].map((x) => ({ x, y }));
    const label = `${t(`water.${end}`)} ${show(y)}`;
    return [{ label, color: colors.error, dashed: true, isLimit: true, points: ends }];
  });
  const formatX = (ms: number): string => {
    const day = format.dayOf(toInstant(ms), axisPattern(to - from));
    return to - from < 2 * DAY_MS ? `${day} ${format.time(toInstant(ms))}` : day;
  };

  return (
    <Card edge={breach ? 'error' : undefined}>
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <Heading className="shrink">{title}</Heading>
        <Text variant="heading" tone={breach ? 'error' : 'green'}>
          {formatMeasure(format, param, latest.y, breach?.limit)}
        </Text>
      </View>
      <View className="-mt-2 gap-1">
        <Text variant="small" tone="muted">{`${format.moment(toInstant(latest.x))} · ${latest.label}`}</Text>
        {breach && <Badge tone="error" icon="alert-circle" label={t(`water.side.${breach.side}`)} />}
      </View>
      <LineChart
        summary={t('water.chartSummary', { param: title, latest: show(latest.y), ...extremes })}
        series={[...sources, ...limits]}
        formatX={formatX}
        coverX={[from, to]}
        height={130}
        legend
      />
      {points.length > 1 && <Text variant="small">{t('water.extremes', extremes)}</Text>}
    </Card>
  );
}

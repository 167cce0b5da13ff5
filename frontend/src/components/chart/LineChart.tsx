import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { LineChart as GiftedLineChart, type DataSet } from 'react-native-gifted-charts';
import { colors, fonts, seriesColors } from '@/constants/theme';
import { useFormat } from '@/hooks/useFormat';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { roundScale, type Scale } from './scale';

const Y_LABEL_WIDTH = 44;
const EDGE = 10;
const MOST_DOTS = 40;
const MARK_SIZE = 16;

export interface Series {
  label: string;
  /** In the order of `x`. */
  points: { x: number; y: number }[];
  color?: string;
  dashed?: boolean;
  /** Nobody measured a limit, so it has no dots. */
  isLimit?: boolean;
}

interface Mark {
  x: number;
  icon: IconName;
}

interface LineChartProps {
  /** What the chart shows, for a screen reader. */
  summary: string;
  series: Series[];
  formatX(x: number): string;
  /** Upright lines, each under an icon. */
  marks?: Mark[];
  /** Values that each axis must take in, beside those of the points. */
  coverX?: number[];
  coverY?: number[];
  height?: number;
  /** By default, when there are several series. */
  legend?: boolean;
}

const colorOf = (series: Series, n: number): string =>
  series.color ?? (seriesColors[n % seriesColors.length] as string);

/** The library has no x axis: each point gives the gap to the next, behind an unseen point at the left edge. */
function toDataSet(series: Series, n: number, toLeft: (x: number) => number, scale: Scale): DataSet {
  const { points, dashed, isLimit } = series;
  const lefts = [0, ...points.map(({ x }) => toLeft(x))];
  const values = points.map(({ y }) => scale.stepsTo(y));
  const data = lefts.map((left, i) => ({
    value: values[Math.max(0, i - 1)],
    // The drawing ends with the last gap, so without one the last dot is cut in half.
    spacing: (lefts[i + 1] ?? left + EDGE) - left,
    hideDataPoint: i === 0 || isLimit || points.length > MOST_DOTS,
  }));
  const color = colorOf(series, n);
  return {
    data,
    color,
    dataPointsColor: color,
    dataPointsRadius: 3,
    thickness: 2,
    startIndex: 1,
    strokeDashArray: dashed ? [5, 4] : undefined,
  };
}

/** A mark too near the one before it keeps its line and loses its icon. */
function placeMarks(marks: Mark[], toLeft: (x: number) => number): { left: number; icon?: IconName }[] {
  let free = -Infinity;
  return [...marks]
    .sort((a, b) => a.x - b.x)
    .map(({ x, icon }) => {
      const left = toLeft(x);
      if (left < free) return { left };
      free = left + MARK_SIZE - 3;
      return { left, icon };
    });
}

export function LineChart(props: LineChartProps): ReactElement {
  const {
    summary,
    series,
    formatX,
    marks = [],
    coverX = [],
    coverY = [],
    height = 180,
    legend = series.length > 1,
  } = props;
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const points = series.flatMap((line) => line.points);
  const xs = [...points.map(({ x }) => x), ...marks.map(({ x }) => x), ...coverX];
  const [firstX, lastX] = [Math.min(...xs), Math.max(...xs)];
  const y = roundScale([...points.map((point) => point.y), ...coverY], 5);
  const plotWidth = width - Y_LABEL_WIDTH;
  const toLeft = (x: number): number =>
    EDGE + (plotWidth - 2 * EDGE) * (lastX > firstX ? (x - firstX) / (lastX - firstX) : 0.5);
  const dataSet = series.map((line, n) => toDataSet(line, n, toLeft, y)).filter(({ data }) => data.length > 1);
  const xLabels = [...new Set([firstX, (firstX + lastX) / 2, lastX].map(formatX))];

  return (
    <View className="gap-2">
      <View
        accessible
        role="img"
        aria-label={summary}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        className={marks.length ? 'pt-5' : ''}
      >
        <View aria-hidden pointerEvents="none" className="overflow-hidden" style={{ height: height + 22 }}>
          {width > 0 && points.length > 0 && (
            <GiftedLineChart
              // The library moves its dots when `dataSet` changes, but keeps its old lines.
              key={JSON.stringify(dataSet)}
              dataSet={dataSet}
              width={plotWidth}
              height={height}
              initialSpacing={0}
              endSpacing={0}
              disableScroll
              maxValue={y.ticks.length - 1}
              noOfSections={y.ticks.length - 1}
              yAxisLabelTexts={y.ticks.map((tick) => format.number(tick, 4))}
              yAxisLabelWidth={Y_LABEL_WIDTH}
              yAxisTextStyle={{ color: colors.muted, fontFamily: fonts.regular, fontSize: 12 }}
              yAxisThickness={0}
              xAxisColor={colors.line}
              rulesColor={colors.divider}
              rulesType="solid"
            />
          )}
        </View>
        {width > 0 &&
          placeMarks(marks, toLeft).map(({ left, icon }, n) => (
            <View key={n} className="absolute top-1 w-4 items-center" style={{ left: Y_LABEL_WIDTH + left - 8 }}>
              <View className="h-4">{icon && <Icon name={icon} size={MARK_SIZE} color="muted" />}</View>
              <View className="w-px bg-muted/30" style={{ height: height + 10 }} />
            </View>
          ))}
        <View
          className={`flex-row ${xLabels.length > 1 ? 'justify-between' : 'justify-center'}`}
          style={{ marginLeft: Y_LABEL_WIDTH }}
        >
          {points.length > 0 &&
            xLabels.map((label) => (
              <Text key={label} variant="caption" tone="muted">
                {label}
              </Text>
            ))}
        </View>
      </View>
      {legend && (
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {series.map((line, n) => (
            <View key={n} className="max-w-full flex-row items-center gap-1.5">
              <View className="h-1 w-4 rounded-full" style={{ backgroundColor: colorOf(line, n) }} />
              <Text variant="caption" className="shrink">
                {line.label}
              </Text>
            </View>
          ))}
        </View>
      )}
    </View>
  );
}

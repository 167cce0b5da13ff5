import type { ReactElement } from 'react';
import Svg, { Circle, Line, Path, Rect } from 'react-native-svg';
import { colors } from '@/constants/theme';
import type { Geometry } from './geometry';
import type { Kinship, Row, Strand } from './layout';

/** The height of a row's mark, level with the first line of its label. */
const Y = 18;
const BEND = 12;

export const KINSHIP_COLORS: Record<Kinship, string> = { own: colors.deep, kin: colors.bright, other: '#94a3b8' };
export const HOLD_COLOR = '#fcd34d';
export const KINSHIP_WEIGHTS: Record<Kinship, number> = { own: 4, kin: 2.5, other: 1.5 };

/** A row's own link and mark stand out from the lanes that only pass it. */
const EVENT_COLORS: Record<Kinship, string> = { ...KINSHIP_COLORS, other: colors.muted };

interface Props {
  row: Row;
  geometry: Geometry;
}

const strokeOf = (kinship: Kinship, { gap }: Geometry): { stroke: string; strokeWidth: number } => ({
  stroke: KINSHIP_COLORS[kinship],
  strokeWidth: KINSHIP_WEIGHTS[kinship] * Math.min(1, 0.4 + gap / 16),
});

/** Where fish leave a lane in this row, and where they go. */
function branchOf({ row, geometry }: Props): { lane: number; from: number; to: number } | undefined {
  const { laneX, exitX } = geometry;
  if (row.fromLane !== undefined) return { lane: row.fromLane, from: laneX(row.fromLane), to: laneX(row.lane) };
  return row.moment.kind === 'harvest' ? { lane: row.lane, from: laneX(row.lane), to: exitX } : undefined;
}

function Lanes(props: Props): ReactElement {
  const { row, geometry } = props;
  const turning = branchOf(props)?.lane;
  const endsInBranch = (lane: number): boolean => lane === turning && !row.below.some((each) => each.lane === lane);
  const halves = [
    ...row.above.map((strand) => ({ strand, y1: 0, y2: endsInBranch(strand.lane) ? Y - BEND : Y })),
    ...row.below.map((strand) => ({ strand, y1: Y, y2: '100%' })),
  ];
  const ends = ({ lane }: Strand): object => ({ x1: geometry.laneX(lane), x2: geometry.laneX(lane) });
  const bandWidth = Math.min(12, geometry.gap + 0.5);
  return (
    <>
      {halves.map(
        ({ strand, ...span }, n) =>
          strand.held && <Line key={n} {...ends(strand)} {...span} stroke={HOLD_COLOR} strokeWidth={bandWidth} />,
      )}
      {halves.map(({ strand, ...span }, n) => (
        <Line key={n} {...ends(strand)} {...span} {...strokeOf(strand.kinship, geometry)} />
      ))}
    </>
  );
}

function Branch(props: Props): ReactElement | null {
  const branch = branchOf(props);
  if (!branch) return null;
  const { from, to } = branch;
  const bendEnd = from + Math.sign(to - from) * Math.min(BEND, Math.abs(to - from));
  const { kinship } = props.row;
  const strokeWidth = Math.max(1.5, strokeOf(kinship, props.geometry).strokeWidth);
  return (
    <>
      {/* A white edge lifts the link over the lanes that it crosses. */}
      <Line x1={bendEnd} x2={to} y1={Y} y2={Y} stroke={colors.white} strokeWidth={strokeWidth + 4} />
      <Path
        d={`M${from} ${Y - BEND} Q${from} ${Y} ${bendEnd} ${Y} H${to}`}
        fill="none"
        stroke={EVENT_COLORS[kinship]}
        strokeWidth={strokeWidth}
      />
    </>
  );
}

interface MarkProps {
  kind: Row['moment']['kind'];
  x: number;
  y: number;
  color: string;
  size?: number;
  /** Which way a merge's arrow points. */
  heading?: number;
}

export function Mark({ kind, x, y, color, size = 6, heading = 1 }: MarkProps): ReactElement {
  const solid = { fill: color, stroke: colors.white, strokeWidth: 1.5 };
  const hollow = { fill: colors.white, stroke: color, strokeWidth: 2 };
  const reach = size + 1.5;
  switch (kind) {
    case 'stocking':
      return <Circle cx={x} cy={y} r={reach} {...solid} />;
    case 'split':
      return <Circle cx={x} cy={y} r={size - 1} {...hollow} />;
    case 'merge':
      return <Path d={`M${x} ${y} l${-heading * 1.7 * size} ${-size} v${2 * size} z`} fill={color} />;
    case 'move':
      return <Path d={`M${x} ${y - size} l${size} ${size} l${-size} ${size} l${-size} ${-size} z`} {...hollow} />;
    case 'health':
      return (
        <>
          <Circle cx={x} cy={y} r={size + 1} fill={colors.white} stroke={color} strokeWidth={1.5} />
          <Path d={`M${x - size / 1.7} ${y} h${size / 0.85} M${x} ${y - size / 1.7} v${size / 0.85}`} {...hollow} />
        </>
      );
    case 'harvest':
      return <Rect x={x - 6} y={y - 6} width={12} height={12} rx={2} fill={color} />;
    case 'emptied':
      return <Line x1={x - size} x2={x + size} y1={y} y2={y} stroke={color} strokeWidth={3} />;
    case 'today':
      return <Path d={`M${x} ${y + size} l${-size} ${-1.6 * size} h${2 * size} z`} fill={color} />;
  }
}

function markColor({ moment, kinship }: Row): string {
  if (moment.kind !== 'harvest') return EVENT_COLORS[kinship];
  if (moment.harvest.hold_breach) return colors.error;
  return kinship === 'other' ? colors.muted : colors.ink;
}

/** One row's slice of the picture. It stretches to the height of the row's label. */
export function RowDrawing(props: Props): ReactElement {
  const { row, geometry } = props;
  const branch = branchOf(props);
  const x = branch?.to ?? geometry.laneX(row.lane);
  const leader = { x1: Math.max(x, branch?.from ?? x), x2: geometry.width, y1: Y, y2: Y };
  return (
    <Svg width={geometry.width} height="100%">
      <Line {...leader} stroke={KINSHIP_COLORS.other} strokeWidth={1} strokeDasharray="1 3" />
      <Lanes {...props} />
      <Branch {...props} />
      <Mark
        kind={row.moment.kind}
        x={x}
        y={Y}
        color={markColor(row)}
        size={geometry.gap < 12 ? 4.5 : 6}
        heading={branch && Math.sign(branch.to - branch.from)}
      />
    </Svg>
  );
}

import type { Row } from './layout';

const WIDEST_GAP = 22;
const MARGIN = 22;
/** Between the last lane and the column in which harvests end. */
const EXIT_GAP = 16;
const EXIT_RADIUS = 7;
/** The labels keep the rest. */
const MOST_OF_THE_WIDTH = 0.54;
/** Labels move sideways in steps of about this much, so that their edge stays calm. */
const LABEL_STEP = 66;

export interface Geometry {
  /** Where the row's label begins. */
  width: number;
  /** The space between two lanes. */
  gap: number;
  laneX(lane: number): number;
  exitX: number;
}

/** Fits a picture's lanes beside their labels, with no sideways scrolling. A row with few lanes has a wider label. */
export function geometryOf(row: Row, lanes: number, rowWidth: number): Geometry {
  const room = rowWidth * MOST_OF_THE_WIDTH - MARGIN - EXIT_GAP - EXIT_RADIUS;
  const gap = Math.min(WIDEST_GAP, room / Math.max(1, lanes - 1));
  const laneX = (lane: number): number => MARGIN + lane * gap;
  const lastInUse = Math.max(row.lane, row.fromLane ?? 0, ...[...row.above, ...row.below].map(({ lane }) => lane));
  const step = Math.max(1, Math.round(LABEL_STEP / gap));
  const exitX = laneX(Math.min(lanes - 1, Math.max(1, Math.ceil(lastInUse / step)) * step)) + EXIT_GAP;
  return { width: exitX + EXIT_RADIUS, gap, laneX, exitX };
}

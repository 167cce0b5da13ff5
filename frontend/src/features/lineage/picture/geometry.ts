const WIDEST_GAP = 22;
const MARGIN = 16;
/** Between the last lane and the column in which harvests end. */
const EXIT_GAP = 16;
const EXIT_RADIUS = 7;
/** The labels keep the rest. */
const MOST_OF_THE_WIDTH = 0.52;

export interface Geometry {
  width: number;
  /** The space between two lanes. */
  gap: number;
  laneX(lane: number): number;
  exitX: number;
}

/** Fits the lanes beside their labels. However many there are, they never scroll sideways. */
export function geometryOf(lanes: number, rowWidth: number): Geometry {
  const room = rowWidth * MOST_OF_THE_WIDTH - MARGIN - EXIT_GAP - EXIT_RADIUS;
  const gap = Math.min(WIDEST_GAP, room / Math.max(1, lanes - 1));
  const laneX = (lane: number): number => MARGIN + lane * gap;
  const exitX = laneX(lanes - 1) + EXIT_GAP;
  return { width: exitX + EXIT_RADIUS, gap, laneX, exitX };
}

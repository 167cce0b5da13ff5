import type { Instant } from '../days';
import type { AlertRule } from './alertRules';
import type { ReadingSource, WaterParam } from './readings';

/** A line has at most three points for each slice of the time that it covers. */
const SLICES = 48;

/** Milliseconds since 1970, and the value. */
export type WaterPoint = [ms: number, value: number];

/** One parameter, as one sensor or the farm's people measured it. */
export interface WaterLine {
  param: WaterParam;
  source: ReadingSource;
  sensor_id: string | null;
  sensor_name: string | null;
  /** Oldest first. */
  points: WaterPoint[];
}

/** The answer of `GET /units/:id/water`. */
export interface WaterSeries {
  from: Instant;
  to: Instant;
  lines: WaterLine[];
  /** The time of the unit's newest reading, even if that is before the period. */
  last_at: Instant | null;
  rules: AlertRule[];
}

const inTimeOrder = (points: WaterPoint[]): WaterPoint[] => [...points].sort((a, b) => a[0] - b[0]);

/** The lowest, highest and last of some points. Doing it in parts first gives the same three. */
export function landmarks(points: WaterPoint[]): WaterPoint[] {
  const ordered = inTimeOrder(points);
  if (ordered.length <= 2) return ordered;
  const low = ordered.reduce((best, point) => (point[1] < best[1] ? point : best));
  const high = ordered.reduce((best, point) => (point[1] > best[1] ? point : best));
  return ordered.filter((point, n) => point === low || point === high || n === ordered.length - 1);
}

/** Thins a long line to real readings, so that a ten-minute oxygen crash still shows in a year's chart. */
export function thin(points: WaterPoint[]): WaterPoint[] {
  const ordered = inTimeOrder(points);
  if (ordered.length <= SLICES * 3) return ordered;
  const [[firstMs], [lastMs]] = [ordered[0], ordered.at(-1)] as [WaterPoint, WaterPoint];
  const sliceMs = (lastMs - firstMs + 1) / SLICES;
  const slices = Array.from({ length: SLICES }, (): WaterPoint[] => []);
  for (const point of ordered) slices[Math.floor((point[0] - firstMs) / sliceMs)]?.push(point);
  return slices.flatMap(landmarks);
}

import {
  DAY_MS,
  MINUTE_MS,
  WATER_PARAMS,
  landmarks,
  measuredIn,
  type WaterParam,
  type WaterPoint,
  type WaterReading,
} from '@aquafarm/domain';
import { inChunks } from '../db/helpers';
import type { FarmWrite } from '../farms/farmWrite';
import type { RollupRow } from './tables';

export const HOUR_MS = 60 * MINUTE_MS;

export type PointsByParam = Partial<Record<WaterParam, WaterPoint[]>>;

export const startOfSpan = (ms: number, spanMs: number): number => Math.floor(ms / spanMs) * spanMs;

export const originOf = (reading: WaterReading): string => reading.sensor_id ?? reading.source;

export function pointsOf(reading: WaterReading): PointsByParam {
  const ms = Date.parse(reading.at);
  return Object.fromEntries(measuredIn(reading).map(([param, value]) => [param, [[ms, value]]]));
}

export function addPoints(into: PointsByParam, more: PointsByParam): void {
  for (const param of WATER_PARAMS) if (more[param]) (into[param] ??= []).push(...more[param]);
}

interface Draft extends Pick<RollupRow, 'start_ms' | 'origin'> {
  points: PointsByParam;
}

const keyOf = ({ start_ms, origin }: Pick<RollupRow, 'start_ms' | 'origin'>): string => `${start_ms} ${origin}`;

function draftsOf(readings: WaterReading[], spanMs: number): Draft[] {
  const drafts = new Map<string, Draft>();
  for (const reading of readings) {
    const place = { start_ms: startOfSpan(Date.parse(reading.at), spanMs), origin: originOf(reading) };
    const draft = drafts.get(keyOf(place)) ?? { ...place, points: {} };
    addPoints(draft.points, pointsOf(reading));
    drafts.set(keyOf(place), draft);
  }
  return [...drafts.values()];
}

async function mergeDrafts(
  { db, farmId }: FarmWrite,
  unit_id: string,
  span_ms: number,
  drafts: Draft[],
): Promise<void> {
  const starts = drafts.map((draft) => draft.start_ms);
  const stored = await db
    .selectFrom('water_rollups')
    .select(['start_ms', 'origin', 'points'])
    .where('unit_id', '=', unit_id)
    .where('span_ms', '=', span_ms)
    .where('start_ms', 'in', starts)
    .execute();
  const storedPoints = new Map(stored.map((row) => [keyOf(row), row.points]));
  const rows = drafts.map((draft): RollupRow => {
    const points: PointsByParam = JSON.parse(storedPoints.get(keyOf(draft)) ?? '{}');
    addPoints(points, draft.points);
    const kept = Object.fromEntries(Object.entries(points).map(([param, all]) => [param, landmarks(all)]));
    return { ...draft, farm_id: farmId, unit_id, span_ms, points: JSON.stringify(kept) };
  });
  await db
    .insertInto('water_rollups')
    .values(rows)
    .onConflict((conflict) =>
      conflict
        .columns(['unit_id', 'span_ms', 'start_ms', 'origin'])
        .doUpdateSet((row) => ({ points: row.ref('excluded.points') })),
    )
    .execute();
}

/** Folds one unit's new readings into its hours and days, so that a chart never has to read them all. */
export async function rollUp(write: FarmWrite, unitId: string, readings: WaterReading[]): Promise<void> {
  for (const spanMs of [HOUR_MS, DAY_MS]) {
    for (const drafts of inChunks(draftsOf(readings, spanMs))) await mergeDrafts(write, unitId, spanMs, drafts);
  }
}

import {
  DAY_MS,
  WATER_PARAMS,
  thin,
  type Page,
  type ReadingSource,
  type User,
  type WaterLine,
  type WaterReading,
  type WaterSeries,
} from '@aquafarm/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import { accessToRow } from '../farms/access';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { rulesOf } from './alertRules';
import { HOUR_MS, addPoints, originOf, pointsOf, startOfSpan, type PointsByParam } from './rollups';

/** A period with more readings than this is drawn from its rollups. */
const MAX_RAW_READINGS = 300;
const MAX_DAYS_BY_HOUR = 14;

function newestReadings(db: Db, unitId: string): SelectQueryBuilder<Tables, 'readings', WaterReading> {
  return db
    .selectFrom('readings')
    .selectAll()
    .where('unit_id', '=', unitId)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
}

export async function listReadings(
  { db }: Context,
  user: User,
  query: PageQuery & { unit_id: string },
): Promise<Page<WaterReading>> {
  await accessToRow(db, user, 'units', query.unit_id, 'see_records');
  const after = readCursor(query.cursor, ['at', 'id']);
  let page = newestReadings(db, query.unit_id).limit(query.limit + 1);
  if (after) page = page.where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(...after)));
  return toPage(await page.execute(), query.limit, ({ at, id }) => [at, id]);
}

async function pointsByOrigin(
  db: Db,
  unitId: string,
  fromMs: number,
  spanMs: number,
): Promise<Map<string, PointsByParam>> {
  const byOrigin = new Map<string, PointsByParam>();
  const add = (origin: string, points: PointsByParam): void => {
    const known = byOrigin.get(origin);
    if (known) addPoints(known, points);
    else byOrigin.set(origin, points);
  };
  const inPeriod = newestReadings(db, unitId).where('at', '>=', new Date(fromMs).toISOString());
  const readings = await inPeriod.limit(MAX_RAW_READINGS + 1).execute();
  if (readings.length <= MAX_RAW_READINGS) {
    for (const reading of readings) add(originOf(reading), pointsOf(reading));
    return byOrigin;
  }
  const rollups = await db
    .selectFrom('water_rollups')
    .select(['origin', 'points'])
    .where('unit_id', '=', unitId)
    .where('span_ms', '=', spanMs)
    .where('start_ms', '>=', fromMs)
    .execute();
  for (const { origin, points } of rollups) add(origin, JSON.parse(points));
  return byOrigin;
}

/** A unit's last `days`, stretched back to a whole hour or UTC day so that no rollup is cut in two. */
export async function waterSeries(
  { db, now }: Context,
  user: User,
  unitId: string,
  days: number,
): Promise<WaterSeries> {
  const { farmId } = await accessToRow(db, user, 'units', unitId, 'see_records');
  const last = await newestReadings(db, unitId).limit(1).executeTakeFirst();
  const [nowMs, spanMs] = [Date.parse(now()), days > MAX_DAYS_BY_HOUR ? DAY_MS : HOUR_MS];
  // A device's clock may run a few minutes ahead.
  const [fromMs, toMs] = [startOfSpan(nowMs - days * DAY_MS, spanMs), Math.max(nowMs, last ? Date.parse(last.at) : 0)];
  const sensors = await db
    .selectFrom('sensors')
    .select(['id', 'name'])
    .where('farm_id', '=', farmId)
    .where('unit_id', '=', unitId)
    .execute();

  const origins = [...(await pointsByOrigin(db, unitId, fromMs, spanMs))].sort(([a], [b]) => a.localeCompare(b));
  const lines = origins.flatMap(([origin, points]) => {
    const sensor = sensors.find(({ id }) => id === origin);
    const source = sensor ? 'sensor' : (origin as ReadingSource);
    const label = { source, sensor_id: sensor?.id ?? null, sensor_name: sensor?.name ?? null };
    return WATER_PARAMS.flatMap((param): WaterLine[] =>
      points[param] ? [{ param, ...label, points: thin(points[param]) }] : [],
    );
  });
  const [from, to] = [new Date(fromMs).toISOString(), new Date(toMs).toISOString()];
  return { from, to, lines, last_at: last?.at ?? null, rules: await rulesOf(db, farmId) };
}

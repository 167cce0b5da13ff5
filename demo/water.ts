import { randomUUID } from 'node:crypto';
import {
  MINUTE_MS,
  farmDay,
  farmInstant,
  farmTime,
  shiftDay,
  shiftInstant,
  type Instant,
  type WaterValues,
} from '@aquafarm/domain';
import { Caller, type FarmCaller } from '../backend/testing/client';
import { rounded, seeded, type Random } from './random';
import { FARM, UNITS, type UnitName } from './site';
import { syncAll } from './syncAll';

const RULES = [
  { param: 'do_mgl', min: 4 },
  { param: 'ph', min: 6.5, max: 9 },
  { param: 'nh3_mgl', max: 0.1 },
];

/** Ponds are warm, and their algae swing the oxygen through the day. The cages lie in a cold reservoir. */
const WATERS = {
  pond: { temp_c: 26, do_mgl: 6.6, swing: 1.7, saturated_mgl: 7.2, ph: 7.7, hardness_mgl: 110, depth_m: 0.5 },
  cage: { temp_c: 15, do_mgl: 8, swing: 0.4, saturated_mgl: 8.6, ph: 7.2, hardness_mgl: 60, depth_m: 2 },
};

const DAYS_BY_HAND = 45;
const SENSOR_HOURS = 10 * 24;
/** The oxygen of the last hours in the pond whose aerator has stopped, newest first. */
const FALLING_OXYGEN = [3.4, 3.8, 4.3, 4.9];

function probe(unit: UnitName, at: Instant, random: Random, oxygen?: number): WaterValues {
  const water = WATERS[UNITS[unit].type];
  const hour = Number(farmTime(at, FARM.tz).slice(0, 2));
  // Highest in mid-afternoon, lowest before dawn.
  const sun = Math.cos(((hour - 16) / 24) * 2 * Math.PI);
  const do_mgl = oxygen ?? rounded(water.do_mgl + water.swing * sun + random(-0.3, 0.3), 1);
  return {
    temp_c: rounded(water.temp_c + water.swing * sun + random(-0.3, 0.3), 1),
    do_mgl,
    saturation_pct: rounded((100 * do_mgl) / water.saturated_mgl),
    ph: rounded(water.ph + 0.25 * water.swing * sun + random(-0.1, 0.1), 1),
    depth_m: water.depth_m,
  };
}

function morningReadings(units: Record<UnitName, string>, now: Instant, random: Random): object[] {
  const mornings = Array.from({ length: DAYS_BY_HAND }, (_, n) =>
    farmInstant(shiftDay(farmDay(now, FARM.tz), n + 1 - DAYS_BY_HAND), '07:00', FARM.tz),
  );
  return (Object.keys(UNITS) as UnitName[]).flatMap((unit) =>
    mornings
      .filter((at) => at <= now)
      .map((at) => ({
        client_id: randomUUID(),
        unit_id: units[unit],
        at,
        ...probe(unit, at, random),
        nh3_mgl: rounded(random(0.01, 0.05), 2),
        hardness_mgl: rounded(WATERS[UNITS[unit].type].hardness_mgl * random(0.95, 1.05)),
      })),
  );
}

/** Alert rules, a reading by hand each morning, and two sensors, of which one raises an alert. */
export async function addWater(
  { admin, feeder }: Record<'admin' | 'feeder', FarmCaller>,
  units: Record<UnitName, string>,
  now: Instant,
): Promise<void> {
  const random = seeded(77_003);
  for (const rule of RULES) await admin.post('/alert-rules', { farm_id: admin.id, ...rule });
  await syncAll(feeder, '/readings', morningReadings(units, now, random));

  for (const unit of ['Pond 4', 'Cage C'] as const) {
    const { key } = await admin.post('/sensors', { unit_id: units[unit], name: `${unit} oxygen probe` });
    const readings = Array.from({ length: SENSOR_HOURS }, (_, hoursAgo) => {
      const at = shiftInstant(now, -hoursAgo * 60 * MINUTE_MS);
      return { at, ...probe(unit, at, random, unit === 'Pond 4' ? FALLING_OXYGEN[hoursAgo] : undefined) };
    });
    const answer = await new Caller(admin.urls).call(
      'POST',
      '/sensors/readings',
      { readings },
      { 'x-sensor-key': key },
    );
    if (answer.status >= 300) throw new Error(`The server refused a sensor's readings: ${JSON.stringify(answer.body)}`);
  }
}

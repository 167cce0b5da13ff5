import { farmDay, type Profile } from '@aquafarm/domain';
import { Caller, PASSWORD, type FarmCaller } from '../backend/testing/client';
import { addPlantResults } from './plant';
import { Simulation, type Entry } from './simulation';
import { FARM, UNITS, type UnitName } from './site';
import { liveTheYear } from './story';
import { syncAll } from './syncAll';
import { addFeedTables, fillWarehouse } from './warehouse';
import { addWater } from './water';

export const DEMO_PASSWORD = PASSWORD;
export const demoEmail = (profile: Profile): string => `${profile}@example.com`;

export interface Demo {
  /** A signed-in client for each profile. */
  staff: Record<Profile, FarmCaller>;
  /** Ids by name and by code. */
  units: Record<UnitName, string>;
  batches: Record<string, string>;
  /** The public page behind a QR code. */
  originPath: string;
}

async function hireStaff(url: string): Promise<Demo['staff']> {
  const admin = await (await new Caller([url]).signUp(demoEmail('admin'))).newFarm(FARM);
  const hire = (profile: Profile): Promise<FarmCaller> => admin.join(profile, demoEmail(profile));
  return { admin, technician: await hire('technician'), feeder: await hire('feeder'), plant: await hire('plant') };
}

async function addUnits(admin: FarmCaller): Promise<Demo['units']> {
  const ids: Record<string, string> = {};
  for (const [name, unit] of Object.entries(UNITS))
    ids[name] = await admin.addUnit({ area_m2: undefined, name, ...unit });
  return ids as Demo['units'];
}

/** Sends the entries in order, each by the person whose job it is. */
async function enterAll(entries: Entry[], { feeder, technician }: Demo['staff']): Promise<void> {
  const runs: { by: FarmCaller; bodies: Entry[] }[] = [];
  for (const entry of entries) {
    const by = ['feeding', 'mortality'].includes(entry.type) && !entry.replaces ? feeder : technician;
    const run = runs.at(-1);
    if (run?.by === by) run.bodies.push(entry);
    else runs.push({ by, bodies: [entry] });
  }
  for (const { by, bodies } of runs) await syncAll(by, '/events', bodies);
}

/** Builds the demo farm through the API of a server on this machine that does not have it yet. */
export async function buildDemo(url: string): Promise<Demo> {
  if (!['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname)) {
    throw new Error(`The demo's password is public, so it is only built on this machine, not at ${url}.`);
  }
  const now = new Date().toISOString();
  const today = farmDay(now, FARM.tz);
  const staff = await hireStaff(url);
  const units = await addUnits(staff.admin);

  const year = new Simulation(today, units);
  liveTheYear(year);
  const entries = year.entries.filter(({ at }) => at <= now).sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  const warehouse = await fillWarehouse(staff, entries, today);
  await enterAll(entries.map(warehouse.withLot), staff);
  await warehouse.clearOldLots();
  await addFeedTables(staff.admin);
  await addWater(staff, units, now);
  await addPlantResults(staff.plant, entries, [...year.shoals.values()]);

  const batches = Object.fromEntries([...year.shoals].map(([code, { id }]) => [code, id]));
  await staff.admin.post(`/batches/${batches['TIL-01-1']}/close`);
  const { token } = await staff.technician.post('/trace-codes', { batch_id: batches['TIL-02-1'] });
  return { staff, units, batches, originPath: `/t/${token}` };
}

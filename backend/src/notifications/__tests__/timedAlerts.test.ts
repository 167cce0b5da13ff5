import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { farmInstant } from '@aquafarm/domain';
import { ago, dayAgo, type FarmCaller } from '../../../testing/client';
import { serveForTests } from '../../../testing/server';
import { addLot, addTable, moveInput } from '../../feed/__tests__/fixtures';
import { addProbe } from '../../water/__tests__/probe';
import { checkFarms, startAlertClock } from '../alertClock';

const { anonymous, newFarm, clock, contexts } = serveForTests();

const TZ = 'America/Bogota';
const DAYS = Array.from({ length: 9 }, (_, n) => dayAgo(-n - 1));
const log = { error: (details: any) => assert.ifError(details.err) };

const on = (day: number, time: string) => farmInstant(DAYS[day]!, time, TZ);
const setClock = (day: number, time: string) => (clock.aheadMs = Date.parse(on(day, time)) - Date.now());

/** Every server checks at once, twice over. */
async function checkAt(day: number, time: string) {
  setClock(day, time);
  await Promise.all([...contexts, ...contexts].map((context) => checkFarms(context, log)));
}

async function told(farm: FarmCaller, kind: string) {
  const all = await farm.all('/notifications');
  return all.filter((item) => item.farm_id === farm.id && item.kind === kind).reverse();
}

beforeEach(() => void setClock(0, '07:00'));

test('a batch not fed by 18:00 farm time is told once, to Feeders too, but not fish split off that day', async () => {
  const farm = await newFarm({ tz: TZ });
  const feeder = await farm.join('feeder');
  const [fed, unfed] = [await farm.stock(ago(9), 1000, 5), await farm.stock(ago(9), 1000, 5, { code: 'HUNGRY' })];
  await farm.enter(fed, 'feeding', on(0, '06:30'), { feed_lot_id: await addLot(farm, 50), kg: 1 }, { confirm: true });
  await farm.split(fed, on(0, '06:45'), 400);
  await checkAt(0, '17:55');
  assert.deepEqual(await told(feeder, 'missed_feeding'), []);
  await checkAt(0, '18:01');
  await farm.stock(on(0, '00:00'), 1000, 5);
  await checkAt(0, '23:00');
  assert.deepEqual(
    (await told(feeder, 'missed_feeding')).map(({ ref_id, facts }) => [ref_id, facts]),
    [[unfed, { batch_code: 'HUNGRY', unit_name: 'Pond 2', day: DAYS[0] }]],
  );
});

test('an evening of missed feedings does not bury an oxygen alert', async () => {
  const farm = await (await anonymous.signUp()).newFarm({ tz: TZ });
  const probe = await addProbe(farm);
  for (let n = 0; n < 12; n++) await farm.stock(ago(9), 1000, 5, { unit_id: probe.unit_id });
  await farm.post('/alert-rules', { farm_id: farm.id, param: 'do_mgl', min: 4 });
  setClock(0, '17:55');
  await probe.post({ do_mgl: 2 });
  await checkAt(0, '18:01');
  const { count, items } = await farm.get('/notifications/unread');
  assert.deepEqual([count, items.map(({ kind }: any) => kind)], [13, [...Array(10).fill('missed_feeding'), 'water']]);
});

test('a server that was down catches up as soon as it starts', async () => {
  const farm = await newFarm({ tz: TZ });
  const batch = await farm.stock(ago(9), 1000, 5);
  await farm.enter(batch, 'health', ago(1), {
    kind: 'treatment',
    product: 'Salt',
    start: dayAgo(2),
    end: DAYS[1],
    withdrawal_days: 0,
  });
  await checkAt(0, '08:00');
  setClock(3, '09:00');
  const stop = startAlertClock(contexts[0]!, log);
  for (let tries = 0; tries < 500 && !(await told(farm, 'treatment_end')).length; tries++);
  await stop();
  assert.deepEqual((await told(farm, 'missed_feeding')).map(({ facts }) => facts.day).sort(), DAYS.slice(0, 3));
  assert.equal((await told(farm, 'treatment_end')).length, 1);
});

test("a treatment's end is told once on its last morning, though split and corrected", async () => {
  const farm = await newFarm({ tz: TZ });
  const batch = await farm.stock(ago(60), 1000, 5, { code: 'A' });
  const treatment = { kind: 'treatment', product: 'Florfenicol', start: dayAgo(4), end: DAYS[1], withdrawal_days: 5 };
  await farm.enter(batch, 'health', ago(40), { ...treatment, start: dayAgo(40), end: dayAgo(30) });
  await farm.enter(batch, 'health', ago(4), { ...treatment, kind: 'quarantine', product: 'None' });
  const id = await farm.enter(batch, 'health', ago(4), treatment);
  await farm.split(batch, ago(2), 400);
  await checkAt(1, '05:55');
  assert.deepEqual(await told(farm, 'treatment_end'), []);
  await checkAt(1, '06:01');
  await farm.enter(batch, 'health', ago(4), { ...treatment, dose: '10 mg/kg' }, { replaces: id, reason: 'Dose' });
  await checkAt(2, '09:00');
  assert.deepEqual(
    (await told(farm, 'treatment_end')).map(({ ref_id, facts }) => [ref_id, facts]),
    [[id, { batch_id: batch, batch_code: 'A', product: 'Florfenicol', end: DAYS[1], release: DAYS[6] }]],
  );
});

test('low stock is told once, and again only after it has recovered', async () => {
  const farm = await newFarm({ tz: TZ });
  await addTable(farm);
  await farm.stock(ago(9), 10_000, 5);
  const lot = await addLot(farm, 17.5);
  const coverAfter = async (kg: number, time: string) => {
    if (kg) await farm.post('/stock-moves', moveInput(lot, kg, { kind: 'adjust', reason: 'Count' }));
    await checkAt(0, time);
    return (await told(farm, 'low_stock')).map(({ facts }) => facts.cover_days);
  };
  assert.deepEqual(await coverAfter(0, '08:00'), []);
  assert.deepEqual(await coverAfter(-2.5, '09:00'), [6]);
  assert.deepEqual(await coverAfter(-5, '10:00'), [6]);
  assert.deepEqual(await coverAfter(40, '11:00'), [6]);
  assert.deepEqual(await coverAfter(-45, '12:00'), [6, 2]);
});

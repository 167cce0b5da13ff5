import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ago, eventInput, type FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addLot, moveInput, onHand } from '../../feed/__tests__/fixtures';

const { newFarm } = serveForTests();

const deaths = (batch: string, count: number) => ({
  path: '/events',
  body: eventInput(batch, 'mortality', ago(1), { count }),
});

async function verdicts(farm: FarmCaller, records: unknown[]) {
  const { results } = await farm.post('/sync', { records });
  return results.map(({ status, error }: any) => error?.code ?? status);
}

test('a queue of every kind is judged in order, and sending it again changes nothing', async () => {
  const farm = await newFarm();
  const [batch, unit_id, lot] = [await farm.stock(ago(9), 1000, 5), await farm.addUnit(), await addLot(farm, 0)];
  const slip = deaths(batch, 100);
  const records = [
    { path: '/stock-moves', body: moveInput(lot, 10) },
    { path: '/events', body: eventInput(batch, 'feeding', ago(2), { feed_lot_id: lot, kg: 4 }) },
    { path: '/readings', body: { client_id: randomUUID(), unit_id, at: ago(1), ph: 7 } },
    slip,
    deaths(batch, 901),
    { path: '/event-deletions', body: { event_id: slip.body.client_id } },
    deaths(batch, 150),
  ];
  assert.deepEqual(await verdicts(farm, records), [201, 201, 201, 201, 'exceeds_count', 200, 201]);
  assert.deepEqual(await verdicts(farm, records), [200, 200, 200, 200, 'exceeds_count', 200, 200]);
  assert.deepEqual([(await farm.batch(batch)).count_current, await onHand(farm, lot)], [850, 6]);
  assert.equal((await farm.all(`/readings?unit_id=${unit_id}`)).length, 1);
});

test('the same queue sent four times at once is stored once', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(9), 1000, 5);
  const records = Array.from({ length: 30 }, () => deaths(batch, 1));
  const all = (await Promise.all([1, 2, 3, 4].map(() => verdicts(farm, records)))).flat();
  assert.deepEqual(
    [all.filter((status) => status === 201).length, all.filter((status) => status === 200).length],
    [30, 90],
  );
  assert.equal((await farm.batch(batch)).count_current, 970);
});

test('a malformed record, or one of a stranger’s farm, gets its own refusal and stops no other', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(9), 1000, 5);
  const foreign = await (await (await farm.signUp()).newFarm()).stock(ago(9), 10, 5);
  const records = [null, 7, { path: '/units', body: {} }, { path: '/events' }, deaths(batch, -1), deaths(foreign, 1)];
  assert.deepEqual(await verdicts(farm, [deaths(batch, 1), ...records, deaths(batch, 2)]), [
    201,
    ...Array(5).fill('invalid'),
    'not_found',
    201,
  ]);
  assertRefused(await farm.call('POST', '/sync', { records: Array(1001).fill(null) }), 413, 'too_large');
  assert.equal(assertRefused(await farm.call('POST', '/sync', {}), 400, 'invalid').field, 'records');
});

test('a queue may go back and forth between two farms, and name batches that it made or that nobody has', async () => {
  const [one, two] = [await newFarm(), await newFarm()];
  const [old, made] = [await one.stock(ago(9), 1000, 5), randomUUID()];
  const fish = { unit_id: await two.addUnit(), species: 'Tilapia', hatchery: 'Sanaga', count: 50, avg_weight_g: 5 };
  const stocking = { path: '/events', body: eventInput(made, 'stocking', ago(9), fish) };
  const records = [deaths(old, 1), deaths(made, 1), stocking, deaths(old, 2), deaths(made, 4), deaths(randomUUID(), 1)];
  const expected = [201, 'not_found', 201, 201, 201, 'not_found', 201];
  assert.deepEqual(await verdicts(one, [...records, deaths(old, 8)]), expected);
  assert.deepEqual([(await one.batch(old)).count_current, (await two.batch(made)).count_current], [989, 46]);
});

test('a stored record’s revision is the first at which the changes include it', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(9), 1000, 5);
  const records = [deaths(batch, 1), deaths(batch, 2)];
  const revs = async () => (await farm.post('/sync', { records })).results.map(({ rev }: any) => rev);
  const [first, second] = await revs();
  assert.deepEqual(await revs(), [first, second]);
  const booksSince = async (rev: number) => (await farm.get(`/farms/${farm.id}/changes?since=${rev}`)).books.length;
  assert.deepEqual([second - first, await booksSince(first), await booksSince(second)], [1, 1, 0]);
});

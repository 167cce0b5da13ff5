import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago, dayAgo } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { newFarm } = serveForTests();
const WEIGHTS = { received_kg: 1000, gutted_kg: 880, fillet_kg: 520, rejects_kg: 15, grade: 'A' };

test('a plant operator pages through harvests, and sees breaches and results but no buyer', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(90), 3000, 500, { code: 'T-1' });
  const harvest = (days: number) =>
    farm.enter(batch, 'harvest', ago(days), { count: 500, total_kg: 250, buyer: 'Mbarga' });
  const [first, second, deleted, third] = [await harvest(20), await harvest(20), await harvest(10), await harvest(3)];
  await farm.must('DELETE', `/events/${deleted}`);
  await farm.enter(batch, 'health', ago(6), {
    kind: 'treatment',
    product: 'Florfenicol',
    start: dayAgo(6),
    end: dayAgo(5),
    withdrawal_days: 10,
  });
  const plant = await farm.join('plant');
  await plant.post('/plant-results', { harvest_event_id: first, received_kg: 250, fillet_kg: 100 });

  const [newest, ...older] = await plant.all(`/harvests?farm_id=${farm.id}`, 1);
  const fish = { batch_id: batch, batch_code: 'T-1', species: 'Tilapia', count: 500, total_kg: 250 };
  assert.deepEqual(newest, { id: third, at: ago(3), ...fish, hold_breach: true, result: null });
  assert.deepEqual(
    older.map(({ id, hold_breach, result }) => [id, hold_breach, result?.yield_pct]),
    [
      [second, false, undefined],
      [first, false, 40],
    ],
  );
  assertRefused(await plant.call('GET', `/harvests/${deleted}`), 404, 'not_found');
  assertRefused(await plant.call('GET', `/harvests?farm_id=${(await newFarm()).id}`), 404, 'not_found');
});

test('a second result corrects the first, which outlasts a correction of the harvest and a closed batch', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(90), 2000, 500);
  const harvest = await farm.enter(batch, 'harvest', ago(1), { count: 2000, total_kg: 1000 });
  const answers = await Promise.all(
    [1, 2].map(() => farm.call('POST', '/plant-results', { harvest_event_id: harvest, ...WEIGHTS })),
  );
  assert.deepEqual(answers.map(({ status, body }) => [status, body.yield_pct]).sort(), [
    [200, 52],
    [201, 52],
  ]);

  assertRefused(await farm.call('DELETE', `/events/${harvest}`), 409, 'has_plant_result');
  const corrected = await farm.enter(batch, 'harvest', ago(1), { count: 2000, total_kg: 1010 }, { replaces: harvest });
  assert.equal((await farm.get(`/harvests/${corrected}`)).result.yield_pct, 52);

  await farm.post(`/batches/${batch}/close`);
  await farm.post('/plant-results', { harvest_event_id: corrected, received_kg: 1000, fillet_kg: 450 });
  const { result } = await farm.get(`/harvests/${corrected}`);
  assert.deepEqual([result.id, result.yield_pct, result.grade], [answers[0]?.body.id, 45, null]);
});

test('a result needs a harvest, sound weights and a profile that does plant work', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(90), 2000, 500);
  const death = await farm.enter(batch, 'mortality', ago(2), { count: 1 });
  const body = { harvest_event_id: await farm.enter(batch, 'harvest', ago(1), { count: 9, total_kg: 4 }), ...WEIGHTS };
  assertRefused(await farm.call('POST', '/plant-results', { ...body, harvest_event_id: death }), 404, 'not_found');
  const { message } = assertRefused(
    await farm.call('POST', '/plant-results', { ...body, fillet_kg: 900 }),
    400,
    'invalid',
  );
  assert.equal(message, 'fillet_kg must not be more than gutted_kg.');
  const feeder = await farm.join('feeder');
  assertRefused(await feeder.call('POST', '/plant-results', body), 403, 'forbidden');
  assertRefused(await feeder.call('GET', `/harvests?farm_id=${farm.id}`), 403, 'forbidden');
});

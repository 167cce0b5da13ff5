import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago, dayAgo } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { GROWER, STARTER, addLot, addTable } from './fixtures';

const { newFarm } = serveForTests();

const sample = (grams: number) => ({ sample_count: 10, total_weight_g: 10 * grams });
const near = (actual: number, expected: number) => assert.ok(Math.abs(actual - expected) < 1e-9, `${actual}`);

test('a species has one table, until that is deleted', async () => {
  const farm = await newFarm();
  const body = { farm_id: farm.id, species: ' TILAPIA', rows: [GROWER, STARTER] };
  const answers = await Promise.all([1, 2].map(() => farm.call('POST', '/feed-tables', body)));
  const [made, second] = answers.sort((a, b) => a.status - b.status);
  assert.equal(assertRefused(second!, 400, 'invalid').field, 'species');
  assert.deepEqual(made!.body.rows, [STARTER, GROWER]);

  const path = `/feed-tables/${made!.body.id}`;
  assert.deepEqual((await farm.must('PUT', path, { species: 'Tilapia', rows: [GROWER] })).rows, [GROWER]);
  const { rev } = await farm.get(`/farms/${farm.id}/changes`);
  await farm.must('DELETE', path);
  assert.equal((await farm.get(`/farms/${farm.id}/changes?since=${rev}`)).feed_tables[0].deleted, true);
  assertRefused(await farm.call('PUT', path, body), 404, 'not_found');
  const tables = [await addTable(farm), await addTable(farm, [GROWER], 'Trout')];
  assert.deepEqual(new Set(await farm.all(`/feed-tables?farm_id=${farm.id}`, 1)), new Set(tables));
});

test('the projection grows at the rate of the last 14 days weighed, through the bands and out of them', async () => {
  const farm = await newFarm();
  await addTable(farm);
  const batch = await farm.stock(ago(60), 1000, 1);
  await farm.enter(batch, 'sampling', ago(16), sample(4));
  await farm.enter(batch, 'sampling', ago(9), sample(7));
  await farm.enter(batch, 'sampling', ago(2), sample(8));
  const { items, growth } = await farm.get(`/batches/${batch}/projection?days=90`);
  near(growth.sgr_pct_day, (100 * Math.LN2) / 14);
  near(items[0].kg, 0.4);
  near(items[14].kg, 0.48);
  assert.deepEqual([items[4].product, items[5].product, items[89].kg], ['Starter', 'Grower', null]);
  assertRefused(await farm.call('GET', `/batches/${batch}/projection?days=91`), 400, 'invalid');
});

test('cover counts every batch that eats the product, no expired lot, and feed that is yet to be bought', async () => {
  const farm = await newFarm();
  await addTable(farm);
  const batch = await farm.stock(ago(3), 10_000, 5);
  await farm.stock(ago(3), 6000, 5, { species: 'tilapia' });
  await farm.stock(ago(3), 6000, 50);
  await addTable(farm, [STARTER, { ...GROWER, product: 'Finisher' }], 'Trout');
  await addLot(farm, 20);
  await addLot(farm, 4, { product: 'STARTER' });
  await addLot(farm, 500, { expiry: dayAgo(1) });
  const { cover_days, covers, growth } = await farm.get(`/batches/${batch}/projection?days=7`);
  assert.equal(cover_days, 6);
  assert.deepEqual(covers, [{ product: 'Starter', kg_on_hand: 24, daily_kg: 4, cover_days: 6, low: true }]);
  assert.deepEqual(growth, { sgr_pct_day: 1, weighings: null });
  const later = (await farm.get(`/batches/${await farm.stock(ago(3), 10, 9, { species: 'Trout' })}/projection`)).covers;
  assert.deepEqual(later[1], { product: 'Finisher', kg_on_hand: 0, daily_kg: 0, cover_days: null, low: false });
});

test('an emptied batch needs no feed', async () => {
  const farm = await newFarm();
  await addTable(farm);
  const batch = await farm.stock(ago(3), 10, 5);
  await farm.enter(batch, 'mortality', ago(1), { count: 10 });
  const { items, cover_days } = await farm.get(`/batches/${batch}/projection`);
  assert.deepEqual([items, cover_days], [[], null]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago, dayAgo } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addLot } from './lots';

const { newFarm } = serveForTests();

const pick = (items: any[], ...keys: string[]) => items.map((item) => keys.map((key) => item[key]));

/** A leaves A-1 early and A-2 late. A-2 is mixed into B between B's two harvests. */
async function mixedFarm() {
  const farm = await newFarm();
  const a = await farm.stock(ago(60), 1000, 5, { code: 'A', seed_lot: 'S-7' });
  const b = await farm.stock(ago(59), 700, 5, { code: 'B', hatchery: 'Wouri' });
  const early = await farm.split(a, ago(50), 100);
  const late = await farm.split(a, ago(30), 200);
  const before = await farm.enter(b, 'harvest', ago(25), { count: 100, total_kg: 30, buyer: 'Market' });
  await farm.enter(late, 'transfer', ago(20), { mode: 'merge', target_batch_id: b });
  const after = await farm.enter(b, 'harvest', ago(15), { count: 300, total_kg: 120, buyer: 'Hotel' });
  await farm.enter(b, 'harvest', ago(5), { count: 100, total_kg: 45, buyer: ' hotel' });
  return { farm, a, b, early, late, before, after };
}

test('a treatment reaches neither the fish that left before it, nor a harvest ahead of the mixing', async () => {
  const { farm, a } = await mixedFarm();
  const payload = { kind: 'treatment', product: 'Oxy', start: dayAgo(40), end: dayAgo(35), withdrawal_days: 25 };
  const recall = await farm.get(`/events/${await farm.enter(a, 'health', ago(1), payload)}/recall`);

  assert.deepEqual(pick(recall.batches, 'code', 'via_code', 'reached_at', 'count_current'), [
    ['A', null, ago(40, '00:00'), 700],
    ['A-2', 'A', ago(30), 0],
    ['B', 'A-2', ago(20), 400],
  ]);
  assert.deepEqual(pick(recall.harvests, 'code', 'at', 'total_kg', 'hold_breach'), [
    ['B', ago(15), 120, true],
    ['B', ago(5), 45, false],
  ]);
  assert.deepEqual(recall.buyers, [{ buyer: 'Hotel', harvests: 2, total_kg: 165 }]);
  assert.deepEqual(recall.totals, { on_farm: 1100, on_farm_kg: 5.5, harvested: 400, harvested_kg: 165 });
});

test('a harvest names its origins as they stood then', async () => {
  const { farm, before, after } = await mixedFarm();
  const originsOf = async (id: string) =>
    pick((await farm.get(`/events/${id}/recall`)).origins, 'code', 'hatchery', 'seed_lot', 'share_pct');
  assert.deepEqual(await originsOf(before), [['B', 'Wouri', null, 100]]);
  assert.deepEqual(await originsOf(after), [
    ['B', 'Wouri', null, 75],
    ['A', 'Sanaga', 'S-7', 25],
  ]);
  assert.deepEqual(pick((await farm.get(`/events/${after}/recall`)).units, 'code', 'from', 'until'), [
    ['A', ago(60), ago(30)],
    ['B', ago(59), ago(15)],
    ['A-2', ago(30), ago(20)],
  ]);
});

test('a feed lot is followed from its first feeding that still stands', async () => {
  const { farm, a } = await mixedFarm();
  const feed_lot_id = await addLot(farm);
  const reached = async () => pick((await farm.get(`/feed-lots/${feed_lot_id}/recall`)).batches, 'code').flat();
  assert.deepEqual(await reached(), []);
  await farm.enter(a, 'feeding', ago(10), { feed_lot_id, kg: 1 });
  assert.deepEqual(await reached(), ['A']);
  const late = await farm.enter(a, 'feeding', ago(40), { feed_lot_id, kg: 1 });
  assert.deepEqual(await reached(), ['A', 'A-2', 'B']);
  await farm.must('DELETE', `/events/${late}`);
  assert.deepEqual(await reached(), ['A']);
});

test('the lineage has every start, link and harvest, and nothing deleted', async () => {
  const { farm, a, early, before } = await mixedFarm();
  await farm.enter(early, 'transfer', ago(45), { mode: 'whole', target_unit_id: await farm.addUnit() });
  await farm.must('DELETE', `/events/${before}`);
  await farm.stock(ago(3), 10, 5, { code: 'Stranger' });
  const family = await farm.get(`/batches/${early}/lineage`);

  assert.deepEqual(pick(family.batches, 'code', 'started_at', 'emptied_at'), [
    ['A', ago(60), null],
    ['B', ago(59), null],
    ['A-1', ago(50), null],
    ['A-2', ago(30), ago(20)],
  ]);
  assert.equal(family.batches[2].stays[1].since.at, ago(45));
  assert.deepEqual(pick(family.links, 'mode', 'count').flat(), ['split', 100, 'split', 200, 'merge', 200]);
  assert.deepEqual(pick(family.stockings, 'batch_id', 'count')[0], [a, 1000]);
  assert.deepEqual(pick(family.harvests, 'total_kg').flat(), [120, 45]);
});

test('strangers and other profiles are refused, and so is what cannot be recalled', async () => {
  const { farm, a, before, after } = await mixedFarm();
  const [plant, feeder, stranger] = [await farm.join('plant'), await farm.join('feeder'), await farm.signUp()];
  const ofBatch = ['lineage', 'growth', 'recall'].map((call) => `/batches/${a}/${call}`);
  for (const path of [...ofBatch, `/events/${after}/recall`, `/feed-lots/${await addLot(farm)}/recall`]) {
    assertRefused(await stranger.call('GET', path), 404, 'not_found');
    assertRefused(await plant.call('GET', path), 403, 'forbidden');
    assert.equal((await feeder.call('GET', path)).status, path.endsWith('recall') ? 403 : 200);
  }
  await farm.must('DELETE', `/events/${before}`);
  for (const id of [before, await farm.enter(a, 'mortality', ago(1), { count: 1 }), 'nonsense']) {
    assertRefused(await farm.call('GET', `/events/${id}/recall`), 404, 'not_found');
  }
});

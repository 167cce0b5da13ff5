import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ago, dayAgo, type FarmCaller } from '../../../testing/client';
import { feedFromNewLot } from '../../../testing/feeding';
import { assertRefused, serveForTests } from '../../../testing/server';

const { newFarm } = serveForTests();

function assertFigures(actual: Record<string, number>, expected: Record<string, number>): void {
  for (const [key, value] of Object.entries(expected)) {
    assert.ok(Math.abs((actual[key] ?? NaN) - value) < 1e-9, `${key} is ${actual[key]}, not ${value}`);
  }
}

const weigh = (farm: FarmCaller, batch: string, at: string, grams: number) =>
  farm.enter(batch, 'sampling', at, { sample_count: 10, total_weight_g: 10 * grams });

function report(farm: FarmCaller, from?: number, to?: number) {
  return farm.get(`/farms/${farm.id}/report?from=${from ? dayAgo(from) : ''}&to=${to ? dayAgo(to) : ''}`);
}

test('a farm’s FCR is its total feed over its total gain, and each row is that batch’s own report', async () => {
  const farm = await newFarm();
  const [fast, slow] = [await farm.stock(ago(20), 10_000, 5), await farm.stock(ago(21), 5000, 10)];
  await feedFromNewLot(farm, fast, ago(15), 30, { cost_per_kg: 2 });
  await feedFromNewLot(farm, slow, ago(15), 60, { cost_per_kg: 1 });
  await weigh(farm, fast, ago(10), 15);
  await weigh(farm, slow, ago(1), 20);

  const { totals, batches } = await report(farm);
  assertFigures(totals, { feed_kg: 90, feed_cost: 120, gain_kg: 150, fcr: 0.6, adg_g_day: 0.75, survival_pct: 100 });
  assertFigures(batches[0], { fcr: 0.3, adg_g_day: 1 });
  assert.deepEqual((await report(farm, 30, -1)).totals, totals);

  const period = await report(farm, 16, 10);
  assertFigures(period.totals, { feed_kg: 90, gain_kg: 100, fcr: 0.9, adg_g_day: 1 });
  for (const { batch_id, code, species, ...indices } of period.batches) {
    assert.deepEqual(indices, await farm.get(`/batches/${batch_id}/report?from=${dayAgo(16)}&to=${dayAgo(10)}`));
  }
});

test('moves drop out of survival, also when the parent ended before the period', async () => {
  const farm = await newFarm();
  const parent = await farm.stock(ago(60), 1000, 100);
  await farm.enter(parent, 'mortality', ago(55), { count: 100 });
  const child = await farm.split(parent, ago(50), 500);
  await farm.enter(parent, 'harvest', ago(40), { count: 400, total_kg: 40 });
  await farm.enter(child, 'mortality', ago(10), { count: 50 });

  assertFigures((await report(farm)).totals, { survival_pct: 85, gain_kg: 0 });
  assertFigures((await report(farm, 45, 20)).totals, { survival_pct: 90 });
  const recent = await report(farm, 20);
  assert.deepEqual(
    recent.batches.map((row: any) => [row.batch_id, row.survival_pct]),
    [[child, 90]],
  );
  assertFigures(recent.totals, { survival_pct: 85 });
});

test('a graded split and a merge inside the period add nothing to the farm’s gain', async () => {
  const farm = await newFarm();
  const [parent, other] = [await farm.stock(ago(60), 1000, 50), await farm.stock(ago(60), 500, 80)];
  await feedFromNewLot(farm, parent, ago(31), 70);
  await weigh(farm, parent, ago(30), 100);
  const child = await farm.split(parent, ago(25), 400, { avg_weight_g: 130 });
  await feedFromNewLot(farm, child, ago(22), 90);
  await farm.enter(child, 'mortality', ago(21), { count: 100 });
  await farm.enter(child, 'transfer', ago(20), { mode: 'merge', target_batch_id: other });
  await weigh(farm, parent, ago(10), 110);
  await weigh(farm, other, ago(10), 150);
  await weigh(farm, other, ago(9), 170);

  // From 100 + 40 kg to 66 + 120 kg, and 13 kg died.
  const expected = { gain_kg: 59, feed_kg: 90, fcr: 90 / 59, economic_fcr: 90 / 46, survival_pct: 1400 / 15 };
  assertFigures((await report(farm, 30, 10)).totals, expected);
});

test('a period leaves out deleted, closed and future batches, but no feed', async () => {
  const farm = await newFarm();
  const [deleted, closed, ended] = [
    await farm.stock(ago(60), 9, 9),
    await farm.stock(ago(60), 9, 9),
    await farm.stock(ago(60), 900, 90),
  ];
  await farm.stock(ago(2), 9, 9);
  await farm.must('DELETE', `/events/${(await farm.timeline(deleted))[0].id}`);
  await farm.post(`/batches/${closed}/close`, { confirm: true });
  await feedFromNewLot(farm, ended, ago(10), 2);
  await farm.enter(ended, 'harvest', ago(30), { count: 900, total_kg: 90 });

  const { totals, batches } = await report(farm, 20, 5);
  assert.deepEqual([batches.map((row: any) => row.batch_id), totals.feed_kg, totals.fcr], [[ended], 2, null]);
  const before = await report(farm, 90, 80);
  assert.deepEqual([before.batches, before.totals.survival_pct, before.totals.adg_g_day], [[], null, null]);
  const backwards = await farm.call('GET', `/farms/${farm.id}/report?from=${dayAgo(1)}&to=${dayAgo(2)}`);
  assert.equal(assertRefused(backwards, 400, 'invalid').field, 'to');
});

test('compare gives weight by day in culture, and a child carries on its parent’s line', async () => {
  const farm = await newFarm();
  const parent = await farm.stock(ago(60), 1000, 5);
  await weigh(farm, parent, ago(40), 19);
  await weigh(farm, parent, ago(40, '15:00'), 20);
  await farm.enter(parent, 'mortality', ago(35), { count: 5 });
  const child = await farm.split(parent, ago(30), 500, { avg_weight_g: 30 });
  await farm.enter(child, 'harvest', ago(10), { count: 500, total_kg: 40 });

  const { series } = await farm.get(`/compare?batch_ids=${parent},${child}`);
  const points = series.map((batch: any) => batch.points.map(({ day, weight_g }: any) => `${day}: ${weight_g}`));
  assert.deepEqual(points, [
    ['0: 5', '20: 20'],
    ['0: 5', '20: 20', '30: 30', '50: 80'],
  ]);
  for (const ids of [[], [parent, parent], [parent, 'x'], Array.from({ length: 6 }, () => randomUUID())]) {
    assertRefused(await farm.call('GET', `/compare?batch_ids=${ids}`), 400, 'invalid');
  }
  const feeder = await farm.join('feeder');
  assertRefused(await feeder.call('GET', `/compare?batch_ids=${parent},${child}`), 403, 'forbidden');
  assertRefused(await feeder.call('GET', `/farms/${farm.id}/report`), 403, 'forbidden');
  assertRefused(await feeder.call('GET', `/farms/${(await newFarm()).id}/report`), 404, 'not_found');
});

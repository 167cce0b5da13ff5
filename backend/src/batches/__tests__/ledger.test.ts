import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ago, dayAgo } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { newFarm, anonymous } = serveForTests();

test('late deaths in any order give the same running counts, across checkpoints', async () => {
  const days = Array.from({ length: 60 }, (_, n) => n + 1);
  const property = fc.asyncProperty(fc.shuffledSubarray(days, { minLength: 60 }), async (order) => {
    const farm = await newFarm();
    const id = await farm.stock(ago(70), 1000, 5);
    for (const day of order) await farm.enter(id, 'mortality', ago(day), { count: 2 });
    const counts = (await farm.all(`/batches/${id}/timeline`, 7)).map((entry) => entry.count_after);
    assert.deepEqual(counts, [...days.map((day) => 878 + 2 * day), 1000]);
    assert.equal((await farm.batch(id)).totals.dead, 120);
  });
  await fc.assert(property, { seed: 1, numRuns: 3 });
});

test('a late entry that would overdraw a later split names it', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 5);
  await farm.split(id, ago(10), 900);
  const refusal = assertRefused(await farm.offer(id, 'mortality', ago(20), { count: 101 }), 409, 'breaks_later_event');
  assert.equal(refusal.event_id, (await farm.timeline(id))[0].id);
});

test('a treatment entered late holds the fish that were split off', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 400);
  const child = await farm.split(id, ago(10), 400);
  await farm.enter(id, 'health', ago(15), {
    kind: 'treatment',
    start: dayAgo(15),
    end: dayAgo(12),
    withdrawal_days: 20,
  });
  const answer = await farm.offer(child, 'harvest', ago(1), { count: 10, total_kg: 4 });
  assert.equal(assertRefused(answer, 409, 'harvest_hold').allowed_on, dayAgo(-8));
});

test('strangers, feeders and malformed input are refused', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 5);
  assertRefused(await (await anonymous.signUp()).call('GET', `/batches/${id}`), 404, 'not_found');
  assertRefused(await (await farm.join('feeder')).offer(id, 'recount', ago(1), { count: 5 }), 403, 'forbidden');
  assert.equal(assertRefused(await farm.offer(id, 'mortality', ago(1), { count: '5' }), 400, 'invalid').field, 'count');
});

test('lineage lists a split, and a feeding needs a lot of the farm', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 5, { code: 'T27' });
  const child = await farm.split(id, ago(10), 400);
  const { batches, links } = await farm.get(`/batches/${child}/lineage`);
  assert.deepEqual(batches.map((batch) => batch.code).sort(), ['T27', 'T27-1']);
  assert.deepEqual(
    links.map(({ from, to, count }) => [from, to, count]),
    [[id, child, 400]],
  );
  assertRefused(await farm.offer(id, 'feeding', ago(1), { feed_lot_id: id, kg: 1 }), 404, 'not_found');
});

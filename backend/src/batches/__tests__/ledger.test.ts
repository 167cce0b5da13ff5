import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { ago, dayAgo, eventInput } from '../../../testing/client';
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

test('a client_id is stored once, also when sent at once or after its deletion, and a refusal leaves it free', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 5);
  const deaths = eventInput(id, 'mortality', ago(1), { count: 10 });
  assertRefused(await farm.call('POST', '/events', { ...deaths, payload: { count: 1001 } }), 409, 'exceeds_count');
  const answers = await Promise.all([1, 2, 3].map(() => farm.call('POST', '/events', deaths)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal((await farm.batch(id)).count_current, 990);

  await farm.must('DELETE', `/events/${deaths.client_id}`);
  const { event, batch } = await farm.post('/events', deaths);
  assert.deepEqual([event.deleted, batch.count_current], [true, 1000]);
});

test('of entries that race for the last fish, only those that fit are taken', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 100, 5);
  const answers = await Promise.all(
    Array.from({ length: 8 }, () => farm.offer(id, 'mortality', ago(1), { count: 30 })),
  );
  assert.equal(answers.filter(({ status }) => status === 201).length, 3);
  assert.equal((await farm.batch(id)).count_current, 10);
});

test('of two corrections of one event, the second is refused and names the first', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 5);
  const replaces = await farm.enter(id, 'mortality', ago(5), { count: 100 });
  const first = await farm.enter(id, 'mortality', ago(5), { count: 10 }, { replaces, reason: 'A zero too many' });
  const second = await farm.offer(id, 'mortality', ago(5), { count: 20 }, { replaces });
  assert.equal(assertRefused(second, 409, 'already_replaced').event_id, first);
  assert.equal((await farm.batch(id)).count_current, 990);
});

test('a late treatment marks the harvest that it covers and tells the Admins, as a refused harvest does', async () => {
  const farm = await newFarm();
  const id = await farm.stock(ago(30), 1000, 400);
  const child = await farm.split(id, ago(10), 400);
  const harvest = await farm.enter(child, 'harvest', ago(5), { count: 100, total_kg: 40 });
  await farm.enter(id, 'health', ago(12), {
    kind: 'treatment',
    start: dayAgo(12),
    end: dayAgo(11),
    withdrawal_days: 20,
  });
  assert.equal((await farm.timeline(child))[0].hold_breach, true);
  assertRefused(await farm.offer(child, 'harvest', ago(1), { count: 1, total_kg: 1 }), 409, 'harvest_hold');

  const told = (await farm.all('/notifications')).map(({ kind, ref_id }) => [kind, ref_id]);
  assert.deepEqual(told.filter(([, ref]) => ref === harvest || ref === child).sort(), [
    ['harvest_refused', child],
    ['hold_breach', harvest],
  ]);
});

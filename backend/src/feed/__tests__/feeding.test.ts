import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago, dayAgo, eventInput } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { unfedBatches } from '../queries';
import { addLot, addTable, moveInput, onHand } from './fixtures';

const { newFarm, contexts } = serveForTests();

/** 50 kg of fish, which the usual table feeds 2.5 kg a day. */
async function pond(lotKg: number, farmFields?: object) {
  const farm = await newFarm(farmFields);
  const [batch, lot] = [await farm.stock(ago(30), 10_000, 5), await addLot(farm, lotKg)];
  const input = (at: string, kg: number, more?: object, feed_lot_id = lot) =>
    eventInput(batch, 'feeding', at, { feed_lot_id, kg }, more);
  const feed = (...args: Parameters<typeof input>) => farm.call('POST', '/events', input(...args));
  const sync = async (bodies: any[]) => {
    const records = bodies.map((body) => ({ path: body.type ? '/events' : '/stock-moves', body }));
    return (await farm.post('/sync', { records })).results.map((result: any) => result.error?.code ?? result.status);
  };
  return { farm, batch, lot, input, feed, sync };
}

test('a feeding over the stock is refused, and can be sent again after a receipt', async () => {
  const { farm, lot, input } = await pond(20);
  const body = input(ago(1), 25, { confirm: true });
  assert.equal(assertRefused(await farm.call('POST', '/events', body), 409, 'insufficient_stock').available_kg, 20);
  assert.equal(await onHand(farm, lot), 20);
  await farm.post('/stock-moves', moveInput(lot, 5));
  assert.equal((await farm.call('POST', '/events', body)).status, 201);
  assert.equal((await farm.call('POST', '/events', body)).status, 200);
  assert.equal(await onHand(farm, lot), 0);
  const [fed, received] = await farm.all(`/stock-moves?feed_lot_id=${lot}`);
  assert.deepEqual([fed.fed_at, received.fed_at], [ago(1), undefined]);
});

test('people who feed from one lot at once never take more than it holds', async () => {
  const { farm, lot } = await pond(10);
  const batches = [await farm.stock(ago(9), 100, 5), await farm.stock(ago(9), 100, 5)];
  const answers = await Promise.all(
    Array.from({ length: 20 }, (_, n) => farm.offer(batches[n % 2]!, 'feeding', ago(1), { feed_lot_id: lot, kg: 1.3 })),
  );
  assert.equal(answers.filter(({ status }) => status === 201).length, 7);
  assert.equal(answers.filter(({ body }) => body.error?.code === 'insufficient_stock').length, 13);
  assert.equal(await onHand(farm, lot), 0.9);
});

test('deletions and corrections that race return the feed once', async () => {
  const { farm, lot, feed } = await pond(10);
  const deleted = (await feed(ago(2), 4)).body.event.id;
  await Promise.all([1, 2, 3, 4].map(() => farm.must('DELETE', `/events/${deleted}`)));
  assert.equal(await onHand(farm, lot), 10);
  const replaces = (await feed(ago(1), 4)).body.event.id;
  const answers = await Promise.all([1, 2, 3].map(() => feed(ago(1), 1, { replaces })));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409, 409]);
  assert.equal(await onHand(farm, lot), 9);
});

test('a correction may use what it returns, and a refused one changes nothing', async () => {
  const { farm, batch, lot, feed } = await pond(10);
  const first = (await feed(ago(1), 8)).body.event.id;
  assert.equal(assertRefused(await feed(ago(1), 11, { replaces: first }), 409, 'insufficient_stock').available_kg, 10);
  assert.equal(await onHand(farm, lot), 2);
  const second = (await feed(ago(1), 10, { replaces: first })).body.event.id;
  const other = await addLot(farm, 5, { cost_per_kg: 3 });
  await feed(ago(1), 4, { replaces: second }, other);
  assert.deepEqual([await onHand(farm, lot), await onHand(farm, other)], [10, 1]);
  const { feed_kg, feed_cost } = await farm.get(`/batches/${batch}/report`);
  assert.deepEqual([feed_kg, feed_cost], [4, 12]);
  const moves = await farm.all(`/stock-moves?feed_lot_id=${lot}`, 1);
  assert.equal(moves.map(({ kg, kg_after }) => `${kg}:${kg_after}`).join(' '), '10:10 -10:0 8:10 -8:2 10:10');
  assert.equal(moves[0].batch_code, (await farm.batch(batch)).code);
});

test('a new price leaves past feedings and their corrections alone', async () => {
  const { farm, lot, feed } = await pond(10);
  const replaces = (await feed(ago(2), 1)).body.event.id;
  await farm.must('PUT', `/feed-lots/${lot}`, { product: 'Starter', pellet_mm: 1, cost_per_kg: 5, expiry: dayAgo(-9) });
  assert.equal((await feed(ago(2), 2, { replaces })).body.event.cost, 4);
  assert.equal((await feed(ago(1), 2)).body.event.cost, 10);
});

test("the 50 % rule adds up the farm's day", async () => {
  const { farm, feed } = await pond(50, { tz: 'America/Bogota' });
  await addTable(farm);
  assert.equal((await feed(ago(3, '14:00'), 2)).status, 201);
  assert.equal((await feed(ago(2, '04:00'), 1.75)).status, 201, 'exactly half as much again');
  assert.equal(assertRefused(await feed(ago(2, '04:59'), 0.001), 409, 'needs_confirmation').projected_kg, 2.5);
  assert.equal((await feed(ago(2, '05:00'), 3)).status, 201, 'the next day');
});

test('a late feeding is compared with the fish of its time, and with no band nothing is asked', async () => {
  const { farm, batch, feed } = await pond(500);
  await addTable(farm);
  await farm.enter(batch, 'sampling', ago(10), { sample_count: 10, total_weight_g: 500 });
  await farm.enter(batch, 'sampling', ago(3), { sample_count: 10, total_weight_g: 1010 });
  assert.equal(assertRefused(await feed(ago(11), 15), 409, 'needs_confirmation').projected_kg, 2.5);
  assert.equal((await feed(ago(9), 15)).status, 201);
  assert.equal((await feed(ago(1), 400)).status, 201);
});

test('a correction is asked about only when it adds feed', async () => {
  const { farm, feed } = await pond(50);
  await addTable(farm);
  const first = (await feed(ago(1), 6, { confirm: true })).body.event.id;
  const replaces = (await feed(ago(1), 5, { replaces: first })).body.event.id;
  assertRefused(await feed(ago(1), 5.5, { replaces }), 409, 'needs_confirmation');
  assertRefused(await feed(ago(2), 5, { replaces }), 409, 'needs_confirmation');
});

test('a lot asks first once its expiry day is over', async () => {
  const { farm, feed } = await pond(0);
  const old = await addLot(farm, 9, { expiry: dayAgo(2) });
  assert.equal((await feed(ago(2), 1, {}, old)).status, 201);
  assert.equal(assertRefused(await feed(ago(1), 1, {}, old), 409, 'needs_confirmation').expired_on, dayAgo(2));
  assert.equal((await feed(ago(1), 1, { confirm: true }, old)).status, 201);
});

test('one sync counts its own receipts, feedings and corrections as it goes', async () => {
  const { farm, lot, input, feed, sync } = await pond(3);
  await addTable(farm);
  await feed(ago(1), 1);
  const [big, receipt] = [input(ago(1), 2, { confirm: true }), moveInput(lot, 10)];
  const smaller = input(ago(1), 0.5, { replaces: big.client_id });
  const results = await sync([big, input(ago(2), 1), receipt, receipt, input(ago(1), 1), smaller, input(ago(1), 2)]);
  assert.deepEqual(results, [201, 'insufficient_stock', 201, 200, 'needs_confirmation', 201, 201]);
  assert.equal(await onHand(farm, lot), 9.5);
});

test('1,000 feedings in one sync empty a lot to the gram', async () => {
  const { farm, lot, input, sync } = await pond(99.9);
  await addTable(farm);
  const results = await sync(Array.from({ length: 1000 }, (_, n) => input(ago(1 + (n % 28)), 0.1)));
  assert.deepEqual(results, [...Array(999).fill(201), 'insufficient_stock']);
  assert.equal(await onHand(farm, lot), 0);
});

test("another farm's lot is not found", async () => {
  const { feed } = await pond(1);
  assertRefused(await feed(ago(1), 1, {}, (await pond(5)).lot), 404, 'not_found');
});

test('unfed batches are those with fish and no feeding that day', async () => {
  const { farm, batch, feed } = await pond(10);
  const [hungry, emptied] = [await farm.stock(ago(9), 10, 5), await farm.stock(ago(9), 10, 5)];
  await farm.enter(emptied, 'mortality', ago(5), { count: 10 });
  await farm.stock(ago(1), 10, 5);
  const feeding = (await feed(ago(2), 1)).body.event.id;
  const unfed = async () => (await unfedBatches(contexts[0]!.db, farm.id, dayAgo(2), 'UTC')).map(({ id }) => id).sort();
  assert.deepEqual(await unfed(), [hungry]);
  await farm.must('DELETE', `/events/${feeding}`);
  assert.deepEqual(await unfed(), [batch, hungry].sort());
});

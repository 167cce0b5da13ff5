import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ago, dayAgo } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { STARTER, addLot, addTable, moveInput, onHand } from './fixtures';

const { newFarm, anonymous } = serveForTests();

const LOT = { product: 'Starter', pellet_mm: 1, cost_per_kg: 2, expiry: dayAgo(-30) };

test('a move counts once, however often and however fast it is sent', async () => {
  const farm = await newFarm();
  const lot = await addLot(farm, 0.1);
  const body = moveInput(lot, 0.2);
  const answers = await Promise.all([1, 2, 3].map(() => farm.call('POST', '/stock-moves', body)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 200, 201]);
  assert.equal(await onHand(farm, lot), 0.3);
});

test('an adjustment needs a reason, and cannot take more than there is', async () => {
  const farm = await newFarm();
  const lot = await addLot(farm, 5);
  const adjust = (kg: unknown, reason?: string) =>
    farm.call('POST', '/stock-moves', moveInput(lot, kg, { kind: 'adjust', reason }));
  assert.equal(assertRefused(await adjust(-1, ' '), 400, 'invalid').field, 'reason');
  for (const kg of [0, 0.0001, '2', null])
    assert.equal(assertRefused(await adjust(kg, 'Wet'), 400, 'invalid').field, 'kg');
  assertRefused(await farm.call('POST', '/stock-moves', moveInput(lot, -1)), 400, 'invalid');
  assert.equal(assertRefused(await adjust(-5.001, 'Wet'), 409, 'insufficient_stock').available_kg, 5);
  assert.equal((await adjust(-5, 'Wet')).body.kg_after, 0);
});

test('a lot sent twice is one lot, and lots come in pages', async () => {
  const farm = await newFarm();
  const body = { ...LOT, farm_id: farm.id, client_id: randomUUID() };
  assert.equal((await farm.call('POST', '/feed-lots', body)).status, 201);
  assert.equal((await farm.call('POST', '/feed-lots', body)).status, 200);
  assertRefused(await farm.call('POST', '/feed-lots', { ...body, farm_id: (await newFarm()).id }), 404, 'not_found');
  const ids = [body.client_id, await addLot(farm, 1), await addLot(farm, 1)];
  assert.deepEqual((await farm.all(`/feed-lots?farm_id=${farm.id}`, 1)).map(({ id }) => id).sort(), ids.sort());
});

test('a feeder keeps the stock but no tables, and a stranger sees none of it', async () => {
  const farm = await newFarm();
  const [feeder, stranger] = await Promise.all([farm.join('feeder'), anonymous.signUp()]);
  const [lot, table, batch] = [await addLot(feeder, 3), await addTable(farm), await farm.stock(ago(2), 10, 5)];
  const diet = { farm_id: farm.id, species: 'Trout', rows: [STARTER] };
  const guarded: [string, string, object?][] = [
    ['PUT', `/feed-lots/${lot}`, LOT],
    ['POST', '/feed-tables', diet],
    ['PUT', `/feed-tables/${table.id}`, diet],
    ['DELETE', `/feed-tables/${table.id}`],
    ['GET', `/batches/${batch}/projection`],
  ];
  const open: typeof guarded = [
    ['GET', `/feed-lots?farm_id=${farm.id}`],
    ['POST', '/feed-lots', { ...LOT, farm_id: farm.id }],
    ['GET', `/stock-moves?feed_lot_id=${lot}`],
    ['POST', '/stock-moves', moveInput(lot, 1)],
    ['GET', `/feed-tables?farm_id=${farm.id}`],
  ];
  for (const call of guarded) assertRefused(await feeder.call(...call), 403, 'forbidden');
  for (const call of [...guarded, ...open]) assertRefused(await stranger.call(...call), 404, 'not_found');
  for (const call of open) await feeder.must(...call);
});

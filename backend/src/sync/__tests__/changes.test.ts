import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, postLines, withChanges, type FarmCopy } from '@aquafarm/domain';
import { ago, eventInput, type FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addLot, moveInput } from '../../feed/__tests__/fixtures';

const { newFarm, clock } = serveForTests();

const changes = (farm: FarmCaller, query: Record<string, any> = {}) =>
  farm.get(`/farms/${farm.id}/changes?${new URLSearchParams(query)}`);
const idsOf = ({ books }: any) => books.map((book: any) => book.batch.id);

async function catchUp(farm: FarmCaller, copy: FarmCopy | null, limit = 2): Promise<FarmCopy> {
  const answer = await changes(farm, { since: copy?.rev ?? 0, limit });
  const next = withChanges(copy, answer);
  return answer.rev < answer.head ? catchUp(farm, next, limit) : next;
}

test('only what changed is sent, and an answer with no news is small', async () => {
  const farm = await newFarm();
  const [quiet, busy] = [await farm.stock(ago(9), 100, 5), await farm.stock(ago(9), 100, 5)];
  const first = await changes(farm);
  assert.deepEqual([idsOf(first), first.units.length, first.profile], [[quiet, busy], 2, 'admin']);
  assert.ok(JSON.stringify(await changes(farm, { since: first.rev })).length < 400);
  await farm.enter(busy, 'mortality', ago(1), { count: 3 });
  const next = await changes(farm, { since: first.rev });
  assert.deepEqual([idsOf(next), next.units, next.books[0].batch.state.count], [[busy], [], 97]);
});

test('a page never parts the two sides of a transfer', async () => {
  const farm = await newFarm();
  const parent = await farm.stock(ago(9), 100, 5);
  const child = await farm.split(parent, ago(8), 40);
  const other = await farm.stock(ago(9), 100, 5);
  const page = await changes(farm, { limit: 1 });
  assert.deepEqual(idsOf(page).sort(), [parent, child].sort());
  assert.deepEqual(idsOf(await changes(farm, { since: page.rev, first: page.head, limit: 1 })), [other]);
});

test('pulls among concurrent commits miss nothing, and each sees the farm at one moment', async () => {
  const farm = await newFarm();
  const [hub, lot] = [await farm.stock(ago(9), 1000, 5), await addLot(farm, 0)];
  const ponds = await Promise.all(Array.from({ length: 24 }, () => farm.stock(ago(9), 1000, 5)));
  let isWriting = true;
  const follow = async () => {
    let copy = await catchUp(farm, null);
    while (isWriting) {
      copy = await catchUp(farm, copy);
      assert.equal(
        Object.values(copy.books).reduce((sum, { batch }) => sum + batch.state.count, 0),
        25_000,
      );
    }
    return catchUp(farm, copy);
  };
  const followers = Promise.all([follow(), follow()]);
  // Each pond changes once, so that no later change can cover up for a missed one.
  const write = async (own: string[]) => {
    for (const pond of own) {
      await farm.enter(pond, 'transfer', ago(1), { mode: 'merge', target_batch_id: hub, count: 10 });
      await Promise.all([farm.addUnit(), farm.post('/stock-moves', moveInput(lot, 1))]);
    }
  };
  await Promise.all([0, 6, 12, 18].map((n) => write(ponds.slice(n, n + 6)))).finally(() => (isWriting = false));

  const fresh = await catchUp(farm, null, 40);
  assert.deepEqual([fresh.books[hub].batch.state.count, fresh.feed_lots[lot].kg_on_hand], [1240, 24]);
  for (const copy of await followers) assert.deepEqual({ ...copy, witness: null }, { ...fresh, witness: null });
});

test('a first copy leaves out batches that ended long ago, and the book call still has them', async (t) => {
  const farm = await newFarm();
  const [ended, running] = [await farm.stock(ago(9), 100, 5), await farm.stock(ago(9), 100, 5)];
  await farm.enter(ended, 'harvest', ago(5), { count: 100, total_kg: 1 });
  assert.deepEqual(idsOf(await changes(farm)), [running, ended]);
  // In two steps, since a session lapses after 60 days unused.
  t.after(() => (clock.aheadMs = 0));
  clock.aheadMs = 45 * DAY_MS;
  await changes(farm);
  clock.aheadMs = 90 * DAY_MS;
  assert.deepEqual(idsOf(await changes(farm)), [running]);
  assert.equal((await farm.get(`/batches/${ended}/book`)).lines.length, 2);
});

test('a long ledger comes as an opening and its recent lines, or from any time on request', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(300), 1000, 5);
  const body = (n: number) => eventInput(batch, 'mortality', ago(260 - n), { count: 1 });
  await farm.post('/sync', {
    records: Array.from({ length: 260 }, (_, n) => ({ path: '/events', body: body(n - 1) })),
  });
  const [recent] = (await changes(farm)).books;
  assert.deepEqual([recent.lines.length, postLines(recent, 'UTC').at(-1)!.after], [86, recent.batch.state]);
  const whole = await farm.get(`/batches/${batch}/book?from=${ago(300)}`);
  assert.deepEqual([whole.opening, whole.lines.length], [null, 261]);
});

test('a copy from another history, or for another profile, is replaced', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(9), 100, 5);
  const { rev: since, witness } = await catchUp(farm, null);
  const known = { since, witness: witness!.id, witness_at: witness!.entered_at, profile: 'feeder' };
  assert.equal((await changes(farm, known)).reset, false);
  for (const other of [{ since: since + 1 }, { witness: randomUUID() }, { witness_at: ago(1) }, { profile: 'plant' }]) {
    const answer = await changes(farm, { ...known, ...other });
    assert.deepEqual([answer.reset, idsOf(answer)], [true, [batch]]);
  }
});

test('a plant operator gets no batches, a stranger nothing, and a bad query its field', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(9), 100, 5);
  const plant = await farm.join('plant');
  assert.deepEqual(idsOf(await changes(plant)), []);
  assertRefused(await plant.call('GET', `/batches/${batch}/book`), 403, 'forbidden');
  const stranger = await farm.signUp();
  for (const path of [`/farms/${farm.id}/changes`, `/farms/${farm.id}/standing`, `/batches/${batch}/book`]) {
    assertRefused(await stranger.call('GET', path), 404, 'not_found');
  }
  assert.equal(
    assertRefused(await farm.call('GET', `/farms/${farm.id}/changes?since=x`), 400, 'invalid').field,
    'since',
  );
});

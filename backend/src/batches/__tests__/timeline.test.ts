import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, test } from 'node:test';
import { lifeIndices } from '@aquafarm/domain';
import { ago, dayAgo, eventInput, type FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addLot } from '../../feed/__tests__/fixtures';

const { newFarm } = serveForTests();

const die = (farm: FarmCaller, batch: string, days: number, count: number, more: any = {}) =>
  farm.enter(batch, 'mortality', ago(days), { count, cause: more.cause }, more);

const treatment = (start: number, end: number, withdrawal_days = 0) => ({
  kind: 'treatment',
  start: dayAgo(start),
  end: dayAgo(end),
  withdrawal_days,
});

const brief = (entries: any[]) => entries.map((entry) => `${entry.type} ${entry.seen_in_code} ${entry.count_after}`);
const ids = (entries: any[]) => entries.map((entry) => entry.id);

/** 400 fish leave T1 for ten days, and 390 of them come back. */
async function splitOffAndMixedBack() {
  const farm = await newFarm();
  const parent = await farm.stock(ago(60), 1000, 5, { code: 'T1' });
  await die(farm, parent, 50, 100);
  const child = await farm.split(parent, ago(40), 400);
  await die(farm, parent, 36, 20);
  await die(farm, child, 35, 5);
  await farm.enter(child, 'transfer', ago(30), { mode: 'merge', target_batch_id: parent, count: 390 });
  await die(farm, child, 20, 1);
  return { farm, parent, child };
}

describe('the timeline', () => {
  test('has what the fish lived through in earlier batches, up to when they left', async () => {
    const { farm, child } = await splitOffAndMixedBack();
    const entries = await farm.timeline(child);
    assert.deepEqual(brief(entries), [
      'mortality T1-1 4',
      'transfer T1-1 5',
      'mortality T1-1 395',
      'transfer T1-1 400',
      'mortality T1 900',
      'stocking T1 1000',
    ]);
    assert.deepEqual(
      entries.map((entry) => entry.inherited),
      [false, false, false, false, true, true],
    );
  });

  test('has each event once when fish are split off and mixed back, at any page size', async () => {
    const { farm, parent } = await splitOffAndMixedBack();
    for (const limit of [1, 2, 3, 500]) {
      assert.deepEqual(brief(await farm.all(`/batches/${parent}/timeline`, limit)), [
        'transfer T1 870',
        'mortality T1-1 395',
        'mortality T1 480',
        'transfer T1 500',
        'mortality T1 900',
        'stocking T1 1000',
      ]);
    }
  });

  test('has a treatment that the fish carried, even if entered after they left, and no later one', async () => {
    const { farm, parent, child } = await splitOffAndMixedBack();
    const carried = await farm.enter(parent, 'health', ago(2), treatment(45, 44));
    await farm.enter(parent, 'health', ago(45), treatment(39, 38));
    const timely = await farm.enter(parent, 'health', ago(48), treatment(48, 47));
    const entries = await farm.timeline(child, '?types=health');
    assert.deepEqual(ids(entries), [carried, timely]);
    assert.deepEqual(brief(entries), ['health T1 null', 'health T1 900']);
  });

  test('filters by type, and keeps the running count', async () => {
    const { farm, parent } = await splitOffAndMixedBack();
    const feed = { feed_lot_id: await addLot(farm, 50), kg: 2 };
    await farm.enter(parent, 'feeding', ago(45), feed, { confirm: true });
    assert.deepEqual(brief(await farm.timeline(parent, '?types=feeding')), ['feeding T1 900']);
    assert.deepEqual(brief(await farm.timeline(parent, '?types=transfer,stocking')), [
      'transfer T1 870',
      'transfer T1 500',
      'stocking T1 1000',
    ]);
    assertRefused(await farm.call('GET', `/batches/${parent}/timeline?types=spawning`), 400, 'invalid');
  });

  test('has deleted and replaced entries only when asked, with no count, across pages', async () => {
    const farm = await newFarm();
    const batch = await farm.stock(ago(10), 1000, 5, { code: 'T1' });
    const [twice, misread] = [await die(farm, batch, 8, 7), await die(farm, batch, 6, 120)];
    await farm.must('DELETE', `/events/${twice}?reason=Twice`);
    const corrected = await die(farm, batch, 6, 12, { replaces: misread, reason: 'A zero too many' });
    assert.deepEqual(brief(await farm.timeline(batch)), ['mortality T1 988', 'stocking T1 1000']);

    const entries = (await farm.all(`/batches/${batch}/timeline?deleted=true`, 1)).slice(0, 3);
    assert.deepEqual(
      entries.map(({ id, deleted_reason, count_after }) => [id, deleted_reason, count_after]),
      [
        [corrected, undefined, 988],
        [misread, 'A zero too many', null],
        [twice, 'Twice', null],
      ],
    );
  });

  test('pages through events of one instant without losing any', async () => {
    const farm = await newFarm();
    const batch = await farm.stock(ago(10), 100, 5);
    const deaths = Array.from({ length: 30 }, () => eventInput(batch, 'mortality', ago(5), { count: 1 }));
    await farm.post('/sync', { records: deaths.map((body) => ({ path: '/events', body })) });
    const counts = (await farm.all(`/batches/${batch}/timeline`, 4)).map((entry) => entry.count_after);
    assert.deepEqual(
      counts,
      Array.from({ length: 31 }, (_, n) => 70 + n),
    );
  });

  test('reads one stretch again, with what was entered into it since', async () => {
    const { farm, parent } = await splitOffAndMixedBack();
    const path = `/batches/${parent}/timeline`;
    const first = await farm.get(`${path}?limit=2`);
    const second = await farm.get(`${path}?limit=2&cursor=${first.next}`);
    await die(farm, parent, 38, 3);
    await die(farm, parent, 1, 1);
    const again = await farm.get(`${path}?cursor=${first.next}&until=${second.next}`);
    assert.deepEqual(brief(again.items), ['mortality T1 477', 'mortality T1 497', 'transfer T1 500']);
    assert.equal(again.next, null);
  });
});

describe('a batch in the past', () => {
  test('has the count, weight, hold, feed and deaths of that instant', async () => {
    const farm = await newFarm();
    const batch = await farm.stock(ago(30), 10_000, 5);
    const feed_lot_id = await addLot(farm, 100);
    await farm.enter(batch, 'feeding', ago(25), { feed_lot_id, kg: 30 }, { confirm: true });
    await farm.enter(batch, 'sampling', ago(20), { sample_count: 10, total_weight_g: 150 });
    await die(farm, batch, 19, 40, { cause: 'disease' });
    await farm.enter(batch, 'health', ago(19), treatment(19, 18, 5));
    await farm.enter(batch, 'feeding', ago(10), { feed_lot_id, kg: 45 }, { confirm: true });
    await die(farm, batch, 9, 60, { cause: 'Disease' });
    await die(farm, batch, 8, 5, { cause: 'predation' });

    const then = await farm.get(`/batches/${batch}?as_of=${ago(15)}`);
    assert.deepEqual(
      [then.count_current, then.avg_weight_g, then.days_in_culture, then.hold.allowed_on],
      [9960, 15, 15, dayAgo(13)],
    );
    assert.equal((await farm.batch(batch)).hold, null);

    const past = await farm.get(`/batches/${batch}/past?as_of=${ago(15)}`);
    assert.deepEqual(past.tallies, { feed_g: 30_000, feed_cost: 60, deaths: [{ cause: 'disease', count: 40 }] });
    assert.deepEqual(lifeIndices(past, 'UTC'), await farm.get(`/batches/${batch}/report?to=${dayAgo(15)}`));
  });

  test('is refused before the batch began', async () => {
    const farm = await newFarm();
    const batch = await farm.stock(ago(30), 100, 5);
    for (const path of [`/batches/${batch}`, `/batches/${batch}/past`]) {
      const refusal = assertRefused(await farm.call('GET', `${path}?as_of=${ago(31)}`), 409, 'before_start');
      assert.equal(refusal.started_at, ago(30));
    }
  });
});

describe('an event', () => {
  test('has all its versions from any of them, with their authors and reasons', async () => {
    const farm = await newFarm();
    const feeder = await farm.join('feeder');
    const batch = await farm.stock(ago(10), 1000, 5);
    const first = await die(feeder, batch, 5, 120);
    const second = await die(farm, batch, 5, 21, { replaces: first, reason: 'Misread' });
    const third = await die(farm, batch, 4, 12, { replaces: second, reason: 'Wrong day' });
    await farm.must('DELETE', `/events/${third}?reason=Other+pond`);

    for (const id of [first, second, third]) {
      const { versions, people, ...event } = await feeder.get(`/events/${id}`);
      assert.deepEqual([event.id, event.deleted], [id, true]);
      assert.deepEqual(
        versions.map((version: any) => [version.payload.count, people[version.user_id], version.deleted_reason]),
        [
          [120, feeder.session.user.email, 'Misread'],
          [21, farm.session.user.email, 'Wrong day'],
          [12, farm.session.user.email, 'Other pond'],
        ],
      );
    }
    assertRefused(await farm.call('GET', `/events/${randomUUID()}`), 404, 'not_found');
  });

  test('names the batch of a deleted split, which is in no list', async () => {
    const farm = await newFarm();
    const parent = await farm.stock(ago(10), 1000, 5, { code: 'T1' });
    const child = await farm.split(parent, ago(5), 400);
    const [{ id }] = await farm.timeline(child);
    await farm.must('DELETE', `/events/${id}`);
    assert.deepEqual((await farm.get(`/events/${id}`)).codes, { [parent]: 'T1', [child]: 'T1-1' });
    assert.deepEqual(ids(await farm.all(`/batches?farm_id=${farm.id}`)), [parent]);
  });
});

test('a closed batch is read-only until it is reopened, and one with fish must be confirmed', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(10), 1000, 5);
  const death = await die(farm, batch, 5, 10);
  const refusal = assertRefused(await farm.call('POST', `/batches/${batch}/close`, {}), 409, 'needs_confirmation');
  assert.equal(refusal.available, 990);

  assert.equal((await farm.post(`/batches/${batch}/close`, { confirm: true })).status, 'closed');
  assertRefused(await farm.offer(batch, 'mortality', ago(1), { count: 1 }), 409, 'batch_closed');
  assertRefused(await farm.call('DELETE', `/events/${death}`), 409, 'batch_closed');
  assert.equal((await farm.get(`/events/${death}`)).locked, true);

  assert.equal((await farm.post(`/batches/${batch}/reopen`)).status, 'active');
  await farm.must('DELETE', `/events/${death}`);
  assert.equal((await farm.batch(batch)).count_current, 1000);
});

test('the list is searched by code, species and unit, and marks a breached harvest', async () => {
  const farm = await newFarm();
  const unit_id = await farm.addUnit({ name: 'Étang du Nord' });
  const carp = await farm.stock(ago(30), 100, 500, { code: 'C_1', species: 'Carpe commune', unit_id });
  const tilapia = await farm.stock(ago(30), 100, 500, { code: 'T1' });
  await farm.enter(carp, 'harvest', ago(10), { count: 100, total_kg: 50 });
  const listed = (query: string) => farm.all(`/batches?farm_id=${farm.id}&${query}`, 1);

  for (const query of ['search=ETANG', 'search=carpé', 'search=_', 'species=CARPE COMMUNE', 'empty=true']) {
    assert.deepEqual(ids(await listed(query)), [carp], query);
  }
  assert.deepEqual(ids(await listed('search=%25')), []);
  assert.deepEqual(ids(await listed('status=active')), [tilapia]);

  const marks = async () => (await listed('')).map((batch) => batch.hold_breach);
  const late = await farm.enter(carp, 'health', ago(15), treatment(15, 14, 10));
  assert.deepEqual(await marks(), [false, true]);
  await farm.must('DELETE', `/events/${late}`);
  assert.deepEqual(await marks(), [false, false]);
});

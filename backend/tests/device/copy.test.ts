import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { DAY_MS, recordId, standingsOf } from '@aquafarm/domain';
import { pauseAfter } from '../../../frontend/src/features/sync/device/pacing';
import { ago, eventInput, newEmail, type FarmCaller } from '../../testing/client';
import { startStandIn, type StandIn } from '../../testing/standIn';
import { NO_ANSWER, Phone, deaths, refusalOf } from './phone';

let server: StandIn;
before(async () => (server = await startStandIn()));
after(() => server.close());

const newFarm = async () => (await server.signIn()).newFarm();

async function pond(days = 0) {
  const farm = await newFarm();
  const batch = await farm.stock(ago(300), 1000, 5);
  const body = (n: number) => eventInput(batch, 'mortality', ago(days + 3 - n), { count: 1 });
  await farm.post('/sync', { records: Array.from({ length: days }, (_, n) => ({ path: '/events', body: body(n) })) });
  return { farm, batch, phone: await Phone.of(farm) };
}

async function changeMember(farm: FarmCaller, member: FarmCaller, change: object) {
  const members = await farm.all(`/memberships?farm_id=${farm.id}`);
  await farm.must(
    'PATCH',
    `/memberships/${members.find(({ user_id }) => user_id === member.session.user.id).id}`,
    change,
  );
}

/** Takes a backup of the stand-in's database, and gives what puts it back, as copying its file would. */
async function backUp() {
  const { db } = server.context;
  const tables = await Promise.all(
    (['farms', 'batches', 'events'] as const).map(
      async (name) => [name, await db.selectFrom(name).selectAll().execute()] as const,
    ),
  );
  return async () => {
    await db.deleteFrom('events').execute();
    for (const [name, rows] of tables)
      for (const row of rows) await db.insertInto(name).orReplace().values(row).execute();
  };
}

test('the farm opens with no signal, with the time of its last sync', async () => {
  const { phone, batch } = await pond(10);
  const before = phone.device.state;
  phone.hasSignal = false;
  await (await phone.start()).sync();
  assert.deepEqual(phone.device.state, { ...before, failure: NO_ANSWER });
  assert.equal(phone.count(batch), 990);
});

test('a round with no news tells the app nothing and writes nothing, with or without a signal', async () => {
  const { phone } = await pond();
  const now = Date.now();
  for (const hasSignal of [true, false]) {
    // The time of the last sync is shown by the minute, so these rounds begin with one.
    phone.aheadMs = 60_000 - (now % 60_000);
    await phone.signal(hasSignal);
    const [shown, disk] = [phone.shown.length, new Map(phone.disk.values)];
    await phone.sync();
    await phone.sync();
    assert.deepEqual([phone.shown.length, phone.disk.values], [shown, disk]);
  }
});

test('rounds come every 4 s, and ever more rarely while they fail', () => {
  assert.deepEqual(
    [0, 1, 2, 3, 4, 5, 5000].map((failed) => pauseAfter(failed, 0) / 1000),
    [4, 2, 4, 8, 16, 30, 30],
  );
  assert.equal(pauseAfter(5, 1), 22_500);
});

test('a first copy cut short is never shown, and goes on from where it stopped', async () => {
  const farm = await newFarm();
  const unit_id = await farm.addUnit();
  for (let n = 0; n < 45; n += 1) await farm.stock(ago(9), 10, 5, { unit_id });
  const phone = await new Phone(farm).start();
  phone.network = (call, send) => (phone.calls.length === 2 ? Promise.reject(NO_ANSWER) : send(call));
  await phone.sync();
  assert.equal(phone.farm, null);
  await phone.sync();
  assert.deepEqual([Object.keys(phone.farm.books).length, phone.calls.length], [45, 3]);
});

test('a copy that cannot be written blocks no record', async () => {
  const { farm, phone, batch } = await pond();
  phone.disk.refuses = (key) => key.includes('/copy/');
  assert.deepEqual(await phone.enter(deaths(batch, ago(1), 10)), { status: 'stored' });
  assert.deepEqual([phone.device.state.failure, phone.disk.keys('outbox')], [null, []]);
  phone.disk.refuses = () => false;
  await farm.enter(batch, 'mortality', ago(1), { count: 1 });
  await phone.sync();
  assert.equal((await phone.start()).count(batch), 989);
});

test('on a full disk the copy is shortened, then dropped, before a record is refused; and sending goes on', async () => {
  const { farm, phone, batch } = await pond(70);
  await phone.signal(false);
  const { disk } = phone;
  const room = disk.size();
  disk.refuses = (key, value) => disk.size() + key.length + value.length - (disk.values.get(key)?.length ?? 0) > room;
  const enter = () => phone.enter(deaths(batch, ago(1), 1));
  assert.deepEqual(await enter(), { status: 'pending' });
  await phone.start();
  assert.deepEqual([phone.count(batch), phone.farm.books[batch].lines.length], [929, 1]);

  let last;
  while ((last = await enter()).status === 'pending');
  const queued = phone.records.length;
  assert.deepEqual(
    [refusalOf(last)?.code, disk.keys('/copy/'), disk.keys('outbox').length],
    ['storage_full', [], queued],
  );
  disk.refuses = () => true;
  await phone.signal(true);
  assert.deepEqual([(await farm.batch(batch)).count_current, phone.records], [930 - queued, []]);
});

test('entries that fit the disk only in part are not queued at all', async () => {
  const { phone, batch } = await pond();
  const [fits, doesNot] = [deaths(batch, ago(1), 1), deaths(batch, ago(1), 2)];
  phone.disk.refuses = (key) => key.includes(recordId(doesNot));
  assert.equal(refusalOf(await phone.enter(fits, doesNot))?.code, 'storage_full');
  assert.deepEqual([phone.records, phone.disk.keys('outbox')], [[], []]);
});

test('a batch leaves the disk 90 days after it was emptied, and can still be fetched', async () => {
  const { farm, phone, batch } = await pond();
  await farm.enter(batch, 'harvest', ago(80), { count: 1000, total_kg: 5 });
  await phone.sync();
  assert.equal(phone.disk.keys(batch).length, 1);
  phone.aheadMs = 11 * DAY_MS;
  await farm.addUnit();
  await phone.sync();
  assert.deepEqual([phone.disk.keys(batch), (await phone.start()).farm.books], [[], {}]);
  await phone.device.fetchBook(batch);
  assert.equal(phone.farm.books[batch].lines.length, 2);
});

test('an entry older than the phone’s book is queued unjudged, or judged once the book is fetched', async () => {
  const { phone, batch } = await pond(150);
  const late = deaths(batch, ago(200), 900);
  assert.equal(phone.device.preview([late])[0].outcome, 'unknown');
  await phone.signal(false);
  await phone.enter(late);
  assert.deepEqual([phone.count(batch), phone.device.isCounted(recordId(late))], [850, false]);
  await phone.device.discard([recordId(late)]);
  await phone.signal(true);
  await phone.device.fetchBook(batch, ago(200));
  assert.equal(refusalOf(phone.device.preview([late])[0])?.code, 'breaks_later_event');
});

test('a book that another tab left stale, or that is damaged, is pulled again', async () => {
  const { farm, phone, batch } = await pond();
  const [key] = phone.disk.keys(batch);
  const stale = phone.disk.values.get(key)!;
  await farm.enter(batch, 'mortality', ago(1), { count: 1 });
  await phone.sync();
  for (const value of [stale, stale.slice(0, 40), '{"v":2}']) {
    phone.disk.values.set(key, value);
    await (await phone.start()).sync();
    assert.equal(phone.count(batch), 999);
  }
});

test('a changed profile gains and loses the batches', async () => {
  const { farm, batch } = await pond();
  const member = await farm.join('plant');
  const phone = await Phone.of(member);
  for (const [profile, count] of [
    ['feeder', 1000],
    ['plant', undefined],
  ]) {
    await changeMember(farm, member, { profile });
    await phone.sync();
    assert.deepEqual(
      [phone.farm.profile, phone.count(batch), (await phone.start()).count(batch)],
      [profile, count, count],
    );
  }
});

test('a lost membership clears the copy and keeps the records pending, and they go if it returns', async () => {
  const { farm, batch } = await pond();
  const member = await farm.join('feeder', newEmail());
  const phone = await Phone.of(member);
  await phone.signal(false);
  await phone.enter(deaths(batch, ago(1), 10));
  await changeMember(farm, member, { active: false });
  await phone.signal(true);
  assert.deepEqual(
    [phone.device.state.failure?.code, phone.disk.keys('/copy/'), standingsOf(phone.records)[0].status],
    ['not_found', [], 'pending'],
  );
  await changeMember(farm, member, { active: true });
  await (await phone.start()).sync();
  assert.deepEqual([phone.count(batch), phone.records], [990, []]);
});

test('a server put back to a backup is noticed, even once it has counted past the phone again', async () => {
  const { farm, phone, batch } = await pond();
  const other = await farm.stock(ago(9), 50, 5);
  const restore = await backUp();
  await phone.enter(deaths(batch, ago(2), 100));
  // This one's "yes" arrives, and then the signal goes before the pull.
  phone.network = (call, send) => (call.url.endsWith('/changes') ? Promise.reject(NO_ANSWER) : send(call));
  await phone.enter(deaths(batch, ago(1), 7));
  await restore();
  for (let n = 0; n < 3; n += 1) await farm.enter(other, 'mortality', ago(1), { count: 1 });
  phone.network = (call, send) => send(call);
  await phone.sync();
  await phone.sync();
  assert.deepEqual([phone.count(batch), phone.count(other), (await farm.batch(batch)).count_current], [993, 47, 993]);
});

test('the restore command’s mark replaces the copy too', async () => {
  const { farm, phone } = await pond();
  const lost = await farm.addUnit();
  await phone.sync();
  const { db } = server.context;
  await db.deleteFrom('units').where('id', '=', lost).execute();
  await db
    .updateTable('farms')
    .set({ restored_at: ago(0) })
    .where('id', '=', farm.id)
    .execute();
  await phone.sync();
  assert.equal(phone.farm.units[lost], undefined);
});

test('at another address the copy starts anew, and the records follow the user', async () => {
  const { phone, batch } = await pond();
  await phone.signal(false);
  await phone.enter(deaths(batch, ago(1), 10));
  phone.server = 'http://127.0.0.1:1';
  await phone.start();
  assert.deepEqual([phone.farm, phone.records.length], [null, 1]);
  await phone.signal(true);
  assert.deepEqual([phone.count(batch), phone.records], [990, []]);
});

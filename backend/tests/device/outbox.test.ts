import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, test } from 'node:test';
import { Refusal, recordId, recordsBuiltOn, standingsOf, type Entry } from '@aquafarm/domain';
import { addLot, moveInput, onHand } from '../../src/feed/__tests__/fixtures';
import { Caller, ago, dayAgo } from '../../testing/client';
import { startStandIn, type StandIn } from '../../testing/standIn';
import {
  NO_ANSWER,
  Phone,
  changed,
  correction,
  deaths,
  deletion,
  event,
  recordsIn,
  refusalOf,
  split,
  stocking,
} from './phone';

let server: StandIn;
before(async () => (server = await startStandIn()));
afterEach(() => server.mend());
after(() => server.close());

/** A new farm with 1,000 fish, and a phone that has it. */
async function pond() {
  const farm = await (await server.signIn()).newFarm();
  const [batch, unit] = [await farm.stock(ago(30), 1000, 5), await farm.addUnit()];
  const stored = async (id = batch) => (await farm.batch(id)).count_current;
  return { farm, batch, unit, stored, phone: await Phone.of(farm) };
}

const statuses = (phone: Phone) => standingsOf(phone.records).map(({ status }) => status);

test('the stand-in lets anyone in with a fixed token, and delays when told to', async () => {
  const signIn = (password: string) => new Caller([server.url]).post('/auth/signin', { email: 'a@b.cm', password });
  const session = await signIn('x');
  assert.deepEqual([session.token, session.memberships[0].profile], ['stand-in-a@b.cm', 'admin']);
  assert.deepEqual(await signIn('y'), session);

  const { phone, batch, stored } = await pond();
  server.delay(2200, { path: '/sync', times: 1 });
  assert.deepEqual(await phone.enter(deaths(batch, ago(1), 5)), { status: 'pending' });
  await phone.sync();
  assert.deepEqual([await stored(), phone.count(batch)], [995, 995]);
});

test('online, an entry is stored before its form closes, and a refused one is not kept', async () => {
  const { farm, phone, batch, stored } = await pond();
  assert.deepEqual(await phone.enter(deaths(batch, ago(2), 10)), { status: 'stored' });
  await farm.enter(batch, 'mortality', ago(2), { count: 900 });
  assert.equal(refusalOf(await phone.enter(deaths(batch, ago(1), 500)))?.code, 'exceeds_count');
  assert.deepEqual([await stored(), phone.count(batch), phone.disk.keys('outbox')], [90, 90, []]);
});

test('a form closes on the verdict of one call, and a phone that has been quiet first asks its standing', async () => {
  const { phone, batch } = await pond();
  const callsFor = async (entry: Entry) => {
    phone.calls.length = 0;
    assert.deepEqual(await phone.device.enter([entry]), { status: 'stored' });
    assert.deepEqual([phone.records.length, phone.line(batch, recordId(entry)).pending], [1, false]);
    const calls = phone.calls.map(({ url }) => url.split('/').at(-1));
    await phone.sync();
    return calls;
  };
  assert.deepEqual(await callsFor(deaths(batch, ago(2), 10)), ['sync', 'changes']);
  phone.aheadMs = 60_000;
  assert.deepEqual(await callsFor(deaths(batch, ago(1), 5)), ['standing', 'sync', 'changes']);
  assert.deepEqual([phone.count(batch), phone.records], [985, []]);
});

test('a chain entered with no signal counts at once, outlives a restart, and is stored once', async () => {
  const { farm, phone, unit, stored } = await pond();
  await phone.signal(false);
  const [start, child] = [stocking(unit, ago(9), 500), randomUUID()];
  const parent = start.body.batch_id;
  await phone.enter(start);
  await phone.enter(split(parent, ago(8), unit, 200, child));
  const sampling = event(child, 'sampling', ago(7), { sample_count: 10, total_weight_g: 80 });
  assert.deepEqual(await phone.enter(sampling), { status: 'pending' });
  assert.equal(refusalOf(await phone.enter(deaths(child, ago(6), 201)))?.code, 'exceeds_count');

  await phone.start();
  assert.deepEqual([phone.count(parent), phone.count(child), phone.records.length], [300, 200, 3]);
  assert.equal(phone.line(child, recordId(sampling)).pending, true);
  await phone.signal(true);
  assert.deepEqual([await stored(parent), (await farm.batch(child)).avg_weight_g, phone.records], [300, 8, []]);
  assert.equal(phone.line(child, recordId(sampling)).pending, undefined);
});

test('a pending treatment holds a harvest on the spot', async () => {
  const { phone, batch } = await pond();
  await phone.signal(false);
  await phone.enter(
    event(batch, 'health', ago(3), { kind: 'treatment', start: dayAgo(3), end: dayAgo(2), withdrawal_days: 10 }),
  );
  const entered = await phone.enter(event(batch, 'harvest', ago(1), { count: 5, total_kg: 1 }));
  assert.equal(refusalOf(entered)?.allowed_on, dayAgo(-8));
});

test('after a lost reply nothing is doubled, on the server or at any moment on the screen', async () => {
  const { farm, phone, batch, stored } = await pond();
  const lot = await addLot(farm, 20);
  await phone.sync();
  server.dropReply({ path: '/sync', times: 2 });
  const loss = deaths(batch, ago(1), 10);
  assert.deepEqual(await phone.enter(loss, { path: '/stock-moves', body: moveInput(lot, 5) } as Entry), {
    status: 'pending',
  });
  assert.deepEqual([await stored(), statuses(phone)], [990, ['pending', 'pending']]);
  assert.equal(refusalOf(await phone.enter(changed(loss, { count: 11 })))?.code, 'already_replaced');
  await (await phone.start()).sync();
  await phone.sync();
  assert.deepEqual([await stored(), await onHand(farm, lot), phone.records], [990, 25, []]);
  const seen = phone.shown.map(
    ({ farm }) => `${farm?.books[batch].batch.state.count} ${farm?.feed_lots[lot]?.kg_on_hand}`,
  );
  assert.deepEqual([...new Set(seen)].slice(-2), ['1000 20', '990 25']);
});

test('saving one form twice records once, and its preview does not count it twice', async () => {
  const { phone, batch, stored } = await pond();
  await phone.signal(false);
  const loss = deaths(batch, ago(1), 600);
  await Promise.all([phone.enter(loss), phone.enter(loss)]);
  const [trial] = phone.device.preview([loss]);
  assert.equal(trial.outcome === 'fits' && trial.after.books[batch].batch.state.count, 400);
  await phone.signal(true);
  assert.deepEqual([await phone.enter(loss), await stored()], [{ status: 'stored' }, 400]);
});

test('what depends on a red record waits and goes once it is mended, while the rest goes on', async () => {
  const { farm, phone, batch, unit, stored } = await pond();
  await phone.signal(false);
  const child = randomUUID();
  const tooMany = split(batch, ago(5), unit, 800, child);
  for (const entry of [tooMany, deaths(child, ago(4), 3), deaths(batch, ago(3), 7)]) await phone.enter(entry);
  await farm.enter(batch, 'mortality', ago(6), { count: 500 });
  await phone.signal(true);
  await (await phone.start()).sync();
  assert.deepEqual([statuses(phone), await stored(), phone.count(batch)], [['red', 'waiting'], 493, 493]);
  assert.equal(phone.records[0].refusal?.available, 500);
  assert.deepEqual(recordsBuiltOn(phone.records, recordId(tooMany)), [phone.records[1]]);

  assert.deepEqual(await phone.enter(changed(tooMany, { count: 400 })), { status: 'stored' });
  assert.deepEqual([await stored(), await stored(child), phone.records], [93, 397, []]);
});

test('a red record sent again goes behind the recount that makes it fit', async () => {
  const { farm, phone, batch, stored } = await pond();
  await phone.signal(false);
  const harvest = event(batch, 'harvest', ago(2), { count: 900, total_kg: 90 });
  await phone.enter(harvest);
  await farm.enter(batch, 'mortality', ago(6), { count: 500 });
  await phone.signal(true);
  await phone.signal(false);
  await phone.enter(event(batch, 'recount', ago(3), { count: 950 }));
  await phone.device.resend([recordId(harvest)]);
  await phone.signal(true);
  assert.deepEqual([await stored(), phone.records], [50, []]);
});

test('a feeding that lacks the stock of a red receipt waits for it', async () => {
  const { farm, phone, batch } = await pond();
  const lot = await addLot(farm, 0);
  await phone.sync();
  await phone.signal(false);
  const receipt = { path: '/stock-moves', body: moveInput(lot, 9, { reason: 'x'.repeat(2001) }) } as Entry & {
    path: '/stock-moves';
  };
  await phone.enter(receipt, event(batch, 'feeding', ago(1), { feed_lot_id: lot, kg: 2 }));
  await phone.signal(true);
  assert.deepEqual(statuses(phone), ['red', 'waiting']);
  await phone.enter({ ...receipt, body: { ...receipt.body, reason: 'Delivery' } });
  assert.deepEqual([await onHand(farm, lot), phone.records], [7, []]);
});

test('a feeder corrects and deletes entries that have not left the phone, and the server sees no slip', async () => {
  const { farm, batch } = await pond();
  const phone = await Phone.of(await farm.join('feeder'));
  await phone.signal(false);
  const [typo, twice, edited] = [deaths(batch, ago(3), 700), deaths(batch, ago(2), 9), deaths(batch, ago(1), 200)];
  await phone.enter(typo, twice, edited);
  await phone.enter(changed(edited, { count: 290 }));
  await phone.enter(correction(phone.line(batch, recordId(typo)), { count: 7 }));
  await phone.enter(deletion(phone.line(batch, recordId(twice))));
  assert.deepEqual([phone.count(batch), phone.records.length], [703, 2]);
  await phone.signal(true);
  const timeline = await farm.timeline(batch, '?deleted=true');
  assert.deepEqual(
    timeline.map(({ payload }) => payload.count),
    [290, 7, 1000],
  );
});

test('a pending entry cannot be changed so that a later pending one breaks', async () => {
  const { phone, unit } = await pond();
  await phone.signal(false);
  const start = stocking(unit, ago(9), 500);
  const batch = start.body.batch_id;
  await phone.enter(start, deaths(batch, ago(8), 400));
  const line = phone.line(batch, recordId(start));
  for (const entry of [changed(start, { count: 300 }), correction(line, { count: 300 }), deletion(line)]) {
    assert.equal(refusalOf(await phone.enter(entry))?.code, 'breaks_later_event');
  }
  assert.equal(phone.count(batch), 100);
});

test('the correction of an entry whose reply was lost follows it as a correction', async () => {
  const { farm, phone, batch, stored } = await pond();
  const loss = deaths(batch, ago(1), 70);
  server.dropReply({ path: '/sync' });
  await phone.enter(loss);
  await phone.signal(false);
  await phone.enter(correction(phone.line(batch, recordId(loss)), { count: 7 }));
  assert.equal(phone.count(batch), 993);
  server.mend();
  await phone.signal(true);
  assert.deepEqual([await stored(), (await farm.timeline(batch, '?deleted=true')).length], [993, 3]);
});

test('a failing server or a 401 leaves records pending, and an error of the call turns none red', async () => {
  const { phone, batch, stored } = await pond();
  await phone.signal(false);
  await phone.enter(deaths(batch, ago(1), 1), deaths(batch, ago(1), 2));
  for (const code of ['unavailable', 'unauthorized', 'too_fast', 'internal'] as const) {
    server.fail({ path: '/sync' }, new Refusal(code, 'No.'));
    await phone.signal(true);
    assert.deepEqual([phone.device.state.failure?.code, statuses(phone)], [code, ['pending', 'pending']]);
    server.mend();
  }
  await phone.sync();
  assert.equal(await stored(), 997);
});

test('a queue over 2 MB goes in several calls', async () => {
  const { phone, batch, stored } = await pond();
  await phone.signal(false);
  const wordy = () => event(batch, 'mortality', ago(1), { count: 1, cause: 'disease', note: '魚'.repeat(2000) });
  await phone.enter(...Array.from({ length: 400 }, wordy));
  await phone.signal(true);
  assert.deepEqual([phone.syncSizes(), await stored()], [[321, 79], 600]);
});

test('a weak signal makes the calls smaller until they get through', async () => {
  const { phone, batch, stored } = await pond();
  await phone.signal(false);
  await phone.enter(...Array.from({ length: 200 }, () => deaths(batch, ago(1), 1)));
  phone.network = (call, send) => (recordsIn(call) > 60 ? Promise.reject(NO_ANSWER) : send(call));
  for (let round = 0; round < 6; round += 1) await phone.signal(true);
  assert.deepEqual([await stored(), phone.records], [800, []]);
});

test('a record that is malformed, too large, damaged or makes the server fail blocks no other', async () => {
  const { phone, batch, stored } = await pond();
  await phone.signal(false);
  const noted = (note: string) => event(batch, 'mortality', ago(1), { count: 100, cause: 'disease', note });
  assert.equal(refusalOf(await phone.enter(noted('x'.repeat(3e6))))?.code, 'too_large');
  const [huge, shapeless, cut] = [noted('huge'), noted('shapeless'), noted('cut')];
  await phone.enter(huge, shapeless, cut, noted('poison'), deaths(batch, ago(1), 1), deaths(batch, ago(1), 2));
  const damage = (entry: Entry, change: (text: string) => string) => {
    const [key] = phone.disk.keys(recordId(entry));
    phone.disk.values.set(key, change(phone.disk.values.get(key)!));
  };
  damage(huge, (text) => text.replace('huge', 'x'.repeat(3e6)));
  damage(shapeless, (text) => text.replace('"mortality"', '"health"'));
  damage(cut, (text) => text.slice(0, 50));
  const failure = { code: 'internal', message: 'The server failed.' };
  phone.network = (call, send) => {
    const body = JSON.stringify(call.body ?? '');
    if (body.length > 2 ** 21) return Promise.reject({ code: 'too_large', message: 'Too large.' });
    return body.includes('poison') ? Promise.reject(failure) : send(call);
  };
  await phone.start();
  for (let round = 0; round < 5; round += 1) await phone.signal(true);
  assert.deepEqual(
    phone.records.map(({ refusal }) => refusal?.code),
    ['too_large', 'invalid', 'internal'],
  );
  assert.deepEqual([await stored(), phone.count(batch)], [997, 997]);
});

test('two tabs keep each other’s records, and what one discards or changes stays so', async () => {
  const { farm, phone: one, batch, stored } = await pond();
  const two = await Phone.of(farm, one.disk);
  await Promise.all([one.signal(false), two.signal(false)]);
  const [dropped, edited] = [deaths(batch, ago(1), 100), deaths(batch, ago(1), 50)];
  await Promise.all([one.enter(dropped, edited), two.enter(deaths(batch, ago(1), 2))]);
  await two.device.rereadOutbox();
  await two.device.discard([recordId(dropped)]);
  await two.enter(changed(edited, { count: 5 }));
  await one.signal(true);
  await two.signal(true);
  assert.deepEqual([await stored(), one.disk.keys('outbox'), one.records, two.records], [993, [], [], []]);
});

test('a refusal that arrives after another tab discarded the record does not bring it back', async () => {
  const { farm, phone: one, batch } = await pond();
  const two = await Phone.of(farm, one.disk);
  await one.signal(false);
  const loss = deaths(batch, ago(1), 600);
  await one.enter(loss);
  await farm.enter(batch, 'mortality', ago(2), { count: 600 });
  one.network = (call, send) => send(call).finally(() => call.body && two.device.discard([recordId(loss)]));
  await one.signal(true);
  assert.deepEqual([one.records, one.disk.keys('outbox')], [[], []]);
});

test('one user’s records are neither shown to nor sent by the next user of the phone', async () => {
  const { farm, phone, batch, stored } = await pond();
  await phone.signal(false);
  await phone.enter(deaths(batch, ago(1), 10));
  const next = await Phone.of(await farm.join('technician'), phone.disk);
  assert.deepEqual([next.records, next.count(batch), await stored()], [[], 1000, 1000]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, type FarmChanges, type SharedBook } from '@aquafarm/domain';
import Sqlite from 'better-sqlite3';
import { addLot, addTable } from '../../src/feed/__tests__/fixtures';
import { ago, eventInput } from '../../testing/client';
import { startStandIn } from '../../testing/standIn';
import { Disk, Phone, deaths, event } from './phone';

const MB = 1024 * 1024;
const [UNITS, DAYS, QUEUED] = [200, 365, 5000];
const IDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;
const TIMES = /T\d\d:\d\d:\d\d\.\d{3}Z/g;

/** AsyncStorage as Android keeps it: one SQLite table that may grow to 6 MB. */
class AndroidDisk extends Disk {
  private readonly db = new Sqlite(':memory:');

  constructor() {
    super();
    this.db.exec(
      `create table storage (key text primary key, value text not null); pragma max_page_count = ${(6 * MB) / 4096}`,
    );
    const [put, drop] = ['insert or replace into storage values (?, ?)', 'delete from storage where key = ?'].map(
      (text) => this.db.prepare(text),
    );
    const { multiSet, multiRemove } = this;
    this.multiSet = async (pairs) => {
      this.db.transaction(() => pairs.forEach((pair) => put.run(...pair)))();
      await multiSet(pairs);
    };
    this.multiRemove = (keys) => multiRemove(keys.filter((key) => drop.run(key)));
  }

  bytes = () => (this.db.pragma('page_count', { simple: true }) as number) * 4096;
}

/** Another pond's book: the same shape with ids of its own, and times as uneven as people's. */
function likeness(book: SharedBook, shared: string[]): SharedBook {
  const ids = new Map(shared.map((id) => [id, id]));
  const text = JSON.stringify(book).replace(IDS, (id) => ids.get(id) ?? ids.set(id, randomUUID()).get(id)!);
  const copy: SharedBook = JSON.parse(text);
  const anyTime = () => new Date(Math.random() * DAY_MS).toISOString().slice(10);
  for (const line of copy.lines) {
    line.entered_at = `${line.at.slice(0, 10)}${anyTime()}`;
    if (line.type === 'mortality') line.at = line.at.replace(TIMES, `${anyTime().slice(0, 6)}:00.000Z`);
    line.seq = line.seq * 1000 + Math.floor(Math.random() * 1000);
  }
  return copy;
}

test('200 units with a year of records, and 5,000 more queued, fit Android’s storage', async (t) => {
  const server = await startStandIn();
  t.after(() => server.close());
  const farm = await server.signIn();
  const [model, lot] = [await farm.stock(ago(DAYS + 20), 900_000, 5), await addLot(farm, 1e6)];
  await addTable(farm);
  // 374 lines end just short of a checkpoint, which is when a book is at its longest.
  const year = Array.from({ length: DAYS + 8 }, (_, n) => DAYS + 18 - n).flatMap((day) => [
    eventInput(model, 'mortality', ago(day, '06:00'), {
      count: 1 + (day % 23),
      cause: ['disease', 'unknown'][day % 2],
    }),
    ...['07:00', '12:00', '17:00'].map((time) =>
      eventInput(model, 'feeding', ago(day, time), { feed_lot_id: lot, kg: 2 + day / 100 }),
    ),
  ]);
  for (const some of [year.slice(0, 1000), year.slice(1000)]) {
    await farm.post('/sync', { records: some.map((body) => ({ path: '/events', body })) });
  }

  // The server's real answer for one pond, widened to 200: entering 300,000 events would take a minute.
  const disk = new AndroidDisk();
  const phone = await new Phone(farm, disk).start();
  phone.network = async (call, send) => {
    const changes = await send<FarmChanges>(call);
    const books = Array.from({ length: UNITS }, () => likeness(changes.books[0], [lot, farm.session.user.id]));
    const units = books.map(({ batch }, n) => ({ ...changes.units[0], id: batch.state.unit_id, name: `Pond ${n}` }));
    return { ...changes, books, units };
  };
  await phone.sync();
  const [copyBytes, batches] = [disk.bytes(), Object.keys(phone.farm.books)];
  assert.deepEqual([batches.length, phone.farm.books[batches[0]].lines.length], [UNITS, 99 + 21]);

  await phone.signal(false);
  for (let round = 0; round < QUEUED / UNITS; round += 1) {
    const at = ago(8 - Math.floor(round / 4), `1${round % 4}:00`);
    const entries = batches.map((id) =>
      round % 4 ? event(id, 'feeding', at, { feed_lot_id: lot, kg: 2.75 }) : deaths(id, at, 12),
    );
    assert.deepEqual(await phone.enter(...entries), { status: 'pending' });
  }
  t.diagnostic(`copy ${(copyBytes / MB).toFixed(2)} MB, with the queue ${(disk.bytes() / MB).toFixed(2)} MB`);
  assert.ok(Math.max(...[...disk.values.values()].map(({ length }) => length)) < 2 * MB);

  const shown = phone.farm;
  await phone.start();
  assert.equal(phone.records.length, QUEUED);
  assert.deepEqual(phone.farm.books[batches[7]], shown.books[batches[7]]);
  assert.equal(phone.farm.books[batches[7]].lines.length, 120 + QUEUED / UNITS, 'nothing was evicted');

  // Laying a record makes new books, so one that is still the same object was not laid again.
  const before = phone.farm;
  const entry = deaths(batches[0], ago(1), 1);
  await phone.enter(entry);
  phone.device.preview([entry]);
  await phone.sync();
  assert.deepEqual(
    batches.filter((id) => phone.farm.books[id] !== before.books[id]),
    [batches[0]],
  );
});

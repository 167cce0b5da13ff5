import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Caller, PASSWORD, ago } from '../testing/client';
import { oneDeath } from '../testing/history';
import { assertRefused } from '../testing/server';
import { aquafarm, serve, until } from './testing/command';
import { NEEDS_POSTGRES, connect, emptyPostgres, ownPostgres } from './testing/engines';
import { assertNoneLostOrDoubled, startWriters } from './testing/writers';

test('PostgreSQL going away under writers gives 503, and the same server recovers', NEEDS_POSTGRES, async (t) => {
  const farm = await (await serve(t, await emptyPostgres())).newFarm();
  const batch = await farm.stock(ago(30), 10_000, 5);
  const writers = startWriters(farm, batch);
  await until(() => writers.acknowledged.size >= 30);

  const postgres = await ownPostgres();
  postgres.stop();
  try {
    await writers.ended;
    const credentials = { email: farm.session.user.email, password: PASSWORD };
    assertRefused(await farm.call('GET', '/health'), 503, 'unavailable');
    // Never 401, which would sign the phone out.
    assertRefused(await farm.call('POST', '/auth/refresh'), 503, 'unavailable');
    assertRefused(await farm.call('POST', '/auth/signin', credentials), 503, 'unavailable');
    assertRefused(await farm.call('POST', '/events', oneDeath(batch)), 503, 'unavailable');
  } finally {
    postgres.start();
  }
  await assertNoneLostOrDoubled(farm, batch, writers);
});

test('two servers started at once share one database, and never overdraw a batch', NEEDS_POSTGRES, async (t) => {
  const settings = await emptyPostgres();
  const servers = await Promise.all([serve(t, settings), serve(t, settings)]);
  const farm = await (await new Caller(servers.flatMap(({ urls }) => urls)).signUp()).newFarm();
  const batch = await farm.stock(ago(30), 10, 5);

  // Each death goes to both servers.
  const deaths = Array.from({ length: 15 }, () => oneDeath(batch)).flatMap((death) => [death, death]);
  const answers = await Promise.all(deaths.map((death) => farm.call('POST', '/events', death)));
  const countOf = (wanted: number) => answers.filter(({ status }) => status === wanted).length;
  assert.deepEqual([countOf(201), countOf(200), countOf(409)], [10, 10, 10]);
  assert.equal((await farm.batch(batch)).count_current, 0);
  assert.equal((await aquafarm(['verify'], settings)).code, 0);
});

test('a long write in one farm, with 30 more behind it, holds up no other farm', NEEDS_POSTGRES, async (t) => {
  const settings = await emptyPostgres();
  const busy = await (await serve(t, settings)).newFarm();
  const other = await busy.newFarm();
  const [busyBatch, otherBatch] = [await busy.stock(ago(30), 1000, 5), await other.stock(ago(30), 1000, 5)];

  const longWrite = await connect(settings.DATABASE_URL);
  t.after(() => longWrite.end());
  await longWrite.query('begin');
  await longWrite.query('update farms set rev = rev + 1 where id = $1', [busy.id]);
  let answered = 0;
  const waiting = Array.from({ length: 30 }, () => busy.post('/events', oneDeath(busyBatch)).then(() => answered++));
  await until(async () => (await longWrite.query('select 1 from pg_locks where not granted')).rowCount);

  for (let n = 0; n < 5; n++) await other.post('/events', oneDeath(otherBatch));
  assert.equal((await busy.batch(busyBatch)).count_current, 1000, 'the busy farm can be read');
  assert.equal(answered, 0);

  await longWrite.query('commit');
  await Promise.all(waiting);
  assert.equal((await busy.batch(busyBatch)).count_current, 970);
});

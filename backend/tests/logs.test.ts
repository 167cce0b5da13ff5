import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../testing/client';
import { enterEverything } from '../testing/history';
import { assertRefused } from '../testing/server';
import { serve } from './testing/command';
import { NEEDS_POSTGRES, connect, emptyPostgres } from './testing/engines';

test('the fullest log holds no token, key or password, even when a query fails', NEEDS_POSTGRES, async (t) => {
  const settings = await emptyPostgres();
  const DATABASE_URL = settings.DATABASE_URL.replace('@', ':database-secret@');
  const server = await serve(t, { DATABASE_URL, LOG_LEVEL: 'debug' });
  const farm = await server.newFarm();
  const { sensor, trace, invite } = await enterEverything(farm);
  const { token, user } = farm.session;

  await farm.call('POST', '/auth/signin', { email: user.email, password: `${PASSWORD}?` });
  await farm.call('POST', '/auth/signin', `{"password": ${PASSWORD}}`);
  await farm.call('POST', '/sensors/readings', { ph: 99, do_mgl: 6 }, { 'x-sensor-key': sensor.key });
  for (const path of [`/t/${trace.token}`, `/t/${trace.token}%`, `/nowhere?token=${token}`, `/app/t/${trace.token}`]) {
    await farm.call('GET', path);
  }
  // PostgreSQL's error then quotes the new row, with its password's hash.
  const database = await connect(settings.DATABASE_URL);
  await database
    .query('alter table users add constraint no_more check (false) not valid')
    .finally(() => database.end());
  const failed = await farm.call('POST', '/auth/invite/accept', { ...invite, password: PASSWORD });
  assert.doesNotMatch(assertRefused(failed, 500, 'internal').message, /no_more/);

  server.child.kill();
  const { stdout, stderr } = await server.ended;
  for (const told of ['"url":"/t/*"', 'discarded impossible sensor values', 'no_more'])
    assert.ok(stdout.includes(told), told);
  const secrets = [PASSWORD.slice(0, 9), token, sensor.key, trace.token, invite.code, 'scrypt$', 'database-secret'];
  for (const secret of secrets)
    assert.deepEqual(
      (stdout + stderr).split('\n').filter((line) => line.includes(secret)),
      [],
    );
});

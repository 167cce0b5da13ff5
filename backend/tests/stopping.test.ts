import assert from 'node:assert/strict';
import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { test } from 'node:test';
import { ago } from '../testing/client';
import { oneDeath } from '../testing/history';
import { aquafarm, scratchFolder, serve, until } from './testing/command';
import { ENGINES } from './testing/engines';
import { assertNoneLostOrDoubled, startWriters } from './testing/writers';

for (const { name, options, empty } of ENGINES) {
  test(
    `a server killed under writers loses no acknowledged record and doubles none, on ${name}`,
    options,
    async (t) => {
      const settings = await empty();
      const server = await serve(t, settings);
      const farm = await server.newFarm();
      const batch = await farm.stock(ago(30), 10_000, 5);

      const writers = startWriters(farm, batch);
      await until(() => writers.acknowledged.size >= 60);
      server.child.kill('SIGKILL');
      await Promise.all([writers.ended, server.ended]);
      assert.ok(writers.sent.length > writers.acknowledged.size, 'calls were under way');

      await serve(t, settings, server.urls);
      await assertNoneLostOrDoubled(farm, batch, writers);
      assert.match((await aquafarm(['verify'], settings)).stdout, /^Batches replayed: 1\..* Differences: 0\./);
    },
  );
}

test('SIGTERM answers the call under way, takes no new one, and exits by itself', { timeout: 60_000 }, async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  const server = await serve(t, settings);
  const farm = await server.newFarm();
  const batch = await farm.stock(ago(30), 1000, 5);

  // The server's "continue" shows that it has the call, whose body is still to come.
  const headers = {
    authorization: `Bearer ${farm.session.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const slowCall = request(`${server.urls[0]}/events`, {
    method: 'POST',
    headers,
    agent: new Agent({ keepAlive: true }),
  });
  await once(slowCall, 'continue');
  server.child.kill('SIGTERM');
  await until(() =>
    farm.call('GET', '/health').then(
      () => false,
      () => true,
    ),
  );

  const [answer] = await once(slowCall.end(JSON.stringify(oneDeath(batch))), 'response');
  assert.equal(answer.resume().statusCode, 201);
  assert.equal((await server.ended).code, 0);

  await serve(t, settings, server.urls);
  assert.equal((await farm.batch(batch)).count_current, 999);
});

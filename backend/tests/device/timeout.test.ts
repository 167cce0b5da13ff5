import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ago } from '../../testing/client';
import { startStandIn } from '../../testing/standIn';
import { Phone, deaths } from './phone';

test('a call that outlasts the timeout leaves its record queued, and it is stored once', async (t) => {
  const server = await startStandIn();
  t.after(() => server.close());
  const farm = await (await server.signIn()).newFarm();
  const batch = await farm.stock(ago(30), 1000, 5);
  const phone = await Phone.of(farm);

  server.delay(17_000, { path: '/sync', times: 1 });
  await phone.enter(deaths(batch, ago(1), 5));
  while (!phone.device.state.failure && phone.records.length) await new Promise((resolve) => setTimeout(resolve, 50));
  assert.deepEqual([phone.device.state.failure?.code, phone.records.length], ['unreachable', 1]);

  await phone.sync();
  assert.deepEqual([(await farm.batch(batch)).count_current, phone.records.length], [995, 0]);
});

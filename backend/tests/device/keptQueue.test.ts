// The queue that a phone of each release left on its disk must still open and send. Never edit a kept queue.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { recordId, standingsOf } from '@aquafarm/domain';
import { addLot, onHand } from '../../src/feed/__tests__/fixtures';
import { startStandIn } from '../../testing/standIn';
import { Phone, changed, type EventEntry } from './phone';

test('a queue kept by release 0.1.0 opens, counts, and is sent', async (t) => {
  const server = await startStandIn();
  t.after(() => server.close());
  const farm = await server.signIn();
  const [unit, lot, user] = [await farm.addUnit(), await addLot(farm, 0), farm.session.user.id];
  const phone = await Phone.of(farm);
  // The ids that the server makes stand in the file by name.
  const ids: Record<string, string> = { USER: user, FARM: farm.id, UNIT: unit, LOT: lot };
  const kept = readFileSync('backend/tests/device/queue-0.1.0.json', 'utf8')
    .replace(/SHORT_(USER|FARM)/g, (_, name) => ids[name].slice(-12))
    .replace(/USER|UNIT|LOT/g, (name) => ids[name]);
  for (const [key, value] of Object.entries(JSON.parse(kept))) phone.disk.values.set(key, JSON.stringify(value));

  await phone.start();
  const batch = (phone.records[0] as EventEntry).body.batch_id;
  const statuses = standingsOf(phone.records).map(({ status }) => status);
  assert.deepEqual(statuses, [...Array(7).fill('pending'), 'red', 'waiting']);
  assert.deepEqual([phone.count(batch), phone.farm.feed_lots[lot].kg_on_hand], [1000, 22.5]);

  await phone.sync();
  const [red, waiting] = phone.records as EventEntry[];
  await phone.enter(changed(red, { count: 400 }));
  assert.deepEqual([(await farm.batch(batch)).count_current, await onHand(farm, lot), phone.records], [600, 22.5, []]);
  assert.equal((await farm.timeline(waiting.body.batch_id))[0].id, recordId(waiting));
  assert.equal((await farm.all(`/readings?unit_id=${unit}`))[0].do_mgl, 6.2);
});

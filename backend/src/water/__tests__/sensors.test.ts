import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '@aquafarm/domain';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addProbe, minutesAgo } from './probe';

const { newFarm, anonymous, clock, contexts, urls } = serveForTests();

test('impossible values are discarded and counted, and the rest is kept', async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const { status, body } = await probe.post({ temp_c: -2, do_mgl: -0.1, ph: 14.1, saturation_pct: 300, depth_m: null });
  assert.deepEqual([status, body], [201, { stored: 1, discarded: ['do_mgl', 'ph'] }]);
  assert.deepEqual((await probe.post({ temp_c: 85 })).body, { stored: 0, discarded: ['temp_c'] });
  const readings = (await probe.readings()).map((r) => [
    r.source,
    r.sensor_id,
    r.temp_c,
    r.do_mgl,
    r.ph,
    r.saturation_pct,
  ]);
  assert.deepEqual(readings, [['sensor', probe.id, -2, null, null, 300]]);
  await probe.post({ temp_c: 25 });
  const [sensor] = await farm.all(`/sensors?farm_id=${farm.id}`);
  assert.deepEqual([sensor.discards, sensor.last_discard], [3, { field: 'temp_c', value: 85 }]);
});

test('a malformed post names its fault and stores nothing', async () => {
  const probe = await addProbe(await newFarm());
  const fieldOf = async (body: unknown) => assertRefused(await probe.post(body), 400, 'invalid').field;
  assert.equal(await fieldOf({ oxygen: 3 }), 'body');
  assert.equal(await fieldOf([{ ph: 7 }]), 'body');
  assert.equal(await fieldOf({ ph: '7' }), 'ph');
  assert.equal(await fieldOf({ readings: [{ ph: 7 }, { ph: 7, at: 'noon' }] }), 'readings[1].at');
  assert.equal(await fieldOf({ readings: Array(1001).fill({ ph: 7 }) }), 'readings');
  assertRefused(await probe.post({ readings: [{ ph: 7 }, { ph: 7, at: minutesAgo(-30) }] }), 409, 'in_future');
  assert.deepEqual(await probe.readings(), []);
});

test('a repeat with the same time is stored once, also when sent at once or in another offset', async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const reading = { at: '2026-01-05T09:00:00Z', ph: 7, temp_c: 85 };
  await Promise.all([probe.post(reading), probe.post(reading), probe.post({ readings: [reading, reading] })]);
  assert.equal((await probe.post({ at: '2026-01-05T10:00:00+01:00', ph: 7 })).status, 200);
  assert.equal((await probe.readings()).length, 1);
  assert.equal((await farm.all(`/sensors?farm_id=${farm.id}`))[0].discards, 1);
  await (await addProbe(farm, probe.unit_id)).post(reading);
  assert.equal((await probe.readings()).length, 2);
});

test('a sensor goes stale after 2 hours of silence, and a revoked key gets 401', async (t) => {
  t.after(() => (clock.aheadMs = 0));
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const statusIn = async (minutes: number) => {
    clock.aheadMs = minutes * MINUTE_MS;
    return (await farm.all(`/sensors?farm_id=${farm.id}`))[0].status;
  };
  await probe.post({ ph: 7 });
  assert.deepEqual([await statusIn(115), await statusIn(121)], ['ok', 'stale']);
  await probe.post({ ph: 7 });
  assert.equal(await statusIn(122), 'ok');
  await farm.must('DELETE', `/sensors/${probe.id}`);
  assert.equal(await statusIn(122), 'revoked');
  assertRefused(await probe.post({ ph: 7 }), 401, 'unauthorized');
  assertRefused(await anonymous.call('POST', '/sensors/readings', { ph: 7 }), 401, 'unauthorized');
});

test('the key is neither stored nor listed, and only an Admin of the farm manages sensors', async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const rows = await contexts[0]!.db.selectFrom('sensors').selectAll().execute();
  assert.ok(!JSON.stringify(rows).includes(probe.key));
  assert.doesNotMatch(JSON.stringify(await farm.all(`/sensors?farm_id=${farm.id}`)), /key/);
  assertRefused(await (await farm.join('technician')).call('DELETE', `/sensors/${probe.id}`), 403, 'forbidden');
  assertRefused(await (await anonymous.signUp()).call('DELETE', `/sensors/${probe.id}`), 404, 'not_found');
});

test("a post leaves the farm's revision alone, so phones have nothing to fetch", async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const head = async () => (await farm.get(`/farms/${farm.id}/changes`)).head;
  const before = await head();
  await probe.post({ ph: 7 });
  assert.equal(await head(), before);
});

test('a key that posts too fast is slowed, and its neighbour is not', async () => {
  const farm = await newFarm();
  const [hasty, calm] = [await addProbe(farm, undefined, [urls[0]!]), await addProbe(farm, undefined, [urls[0]!])];
  for (let round = 0; round < 30; round++) await Promise.all(Array.from({ length: 20 }, () => hasty.post({})));
  assertRefused(await hasty.post({ ph: 7 }), 429, 'too_fast');
  assert.equal((await calm.post({ ph: 7 })).status, 201);
});

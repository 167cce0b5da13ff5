import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addProbe, minutesAgo } from './probe';

const { newFarm } = serveForTests();

const reading = (unit_id: string, values: object, at = minutesAgo(5)) => ({
  client_id: randomUUID(),
  unit_id,
  at,
  ...values,
});

test('a known client_id is ignored, alone or twice in one sync', async () => {
  const farm = await newFarm();
  const unit = await farm.addUnit();
  const [first, second] = [reading(unit, { do_mgl: 0 }, minutesAgo(9)), reading(unit, { ph: 7.5 })];
  assert.equal((await farm.call('POST', '/readings', first)).status, 201);
  const again = await farm.call('POST', '/readings', { ...first, do_mgl: 9 });
  assert.deepEqual([again.status, again.body.do_mgl, again.body.source], [200, 0, 'manual']);
  const records = [first, second, reading(unit, { ph: 15 }), second].map((body) => ({ path: '/readings', body }));
  const { results } = await farm.post('/sync', { records });
  assert.deepEqual(
    results.map((result: any) => result.status),
    [200, 201, 400, 200],
  );
  assert.deepEqual(
    (await farm.all(`/readings?unit_id=${unit}`, 1)).map(({ id }) => id),
    [second.client_id, first.client_id],
  );
});

test('a manual reading is refused when impossible, empty, ahead of time, or not for this user or unit', async () => {
  const [farm, other] = [await newFarm(), await newFarm()];
  const [unit, gone] = [await farm.addUnit(), await farm.addUnit()];
  await farm.must('DELETE', `/units/${gone}`);
  const send = (body: object, as = farm) => as.call('POST', '/readings', body);
  assert.equal(assertRefused(await send(reading(unit, { temp_c: 46 })), 400, 'invalid').field, 'temp_c');
  assertRefused(await send(reading(unit, {})), 400, 'invalid');
  assertRefused(await send(reading(unit, { ph: 7 }, minutesAgo(-20))), 409, 'in_future');
  assertRefused(await send(reading(gone, { ph: 7 })), 404, 'not_found');
  assertRefused(await send(reading(unit, { ph: 7 }), await farm.join('plant')), 403, 'forbidden');
  const { client_id } = await other.post('/readings', reading(await other.addUnit(), { ph: 6 }));
  assertRefused(await send({ ...reading(unit, { ph: 7 }), client_id }), 404, 'not_found');
  assert.deepEqual(await farm.all(`/readings?unit_id=${unit}`), []);
});

test('a long series is thinned, and keeps a short crash, a peak and the manual readings', async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  const all = Array.from({ length: 2000 }, (_, n) => ({ at: minutesAgo(5 * n + 1), do_mgl: 6 + (n % 7) / 10 }));
  Object.assign(all[701]!, { do_mgl: 1.2 });
  Object.assign(all[1404]!, { do_mgl: 14 });
  // Odd and even apart, so that each hour is written twice.
  for (const half of [0, 1]) await probe.post({ readings: all.filter((_, n) => n % 2 === half) });
  const manual = await farm.post('/readings', reading(probe.unit_id, { do_mgl: 6.25 }, minutesAgo(3000)));

  for (const days of [7, 365]) {
    const { lines, last_at } = await farm.get(`/units/${probe.unit_id}/water?days=${days}`);
    const [bySensor, byHand] = ['sensor', 'manual'].map((source) => lines.find((line: any) => line.source === source));
    assert.deepEqual([lines.length, bySensor.param, bySensor.sensor_name, last_at], [2, 'do_mgl', 'Probe', all[0]!.at]);
    assert.ok(bySensor.points.length <= 144);
    for (const { at, do_mgl } of [all[701]!, all[1404]!, all[0]!]) {
      assert.deepEqual(
        bySensor.points.find(([ms]: number[]) => ms === Date.parse(at)),
        [Date.parse(at), do_mgl],
      );
    }
    assert.deepEqual(byHand.points, [[Date.parse(manual.at), 6.25]]);
  }
});

test('a short series is whole, and holds only its period', async () => {
  const farm = await newFarm();
  const probe = await addProbe(farm);
  await probe.post({
    readings: [3000, 4, 3, 2, 1].map((minutes) => ({ at: minutesAgo(minutes), ph: 7 + (minutes % 5) })),
  });
  const { lines } = await farm.get(`/units/${probe.unit_id}/water?days=1`);
  assert.deepEqual(
    lines[0].points.map(([, value]: number[]) => value),
    [11, 10, 9, 8],
  );
});

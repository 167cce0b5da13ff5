import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { ago } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { newFarm } = serveForTests();
const stocking = (unit_id: string) => ({
  unit_id,
  species: 'Tilapia',
  hatchery: 'Sanaga',
  count: 100,
  avg_weight_g: 5,
});

test('a unit is kept as typed, and an edit replaces all of it', async () => {
  const farm = await newFarm();
  const name = `Étang "3"; <b>'--`;
  const id = await farm.addUnit({ name: ` ${name} `, lat: 0, lon: -9.5 });
  const listed = async () =>
    (await farm.all(`/units?farm_id=${farm.id}`)).map((u) => [
      u.id,
      u.name,
      u.type,
      u.area_m2,
      u.volume_m3,
      u.lat,
      u.lon,
    ]);
  assert.deepEqual(await listed(), [[id, name, 'pond', 800, null, 0, -9.5]]);
  await farm.must('PUT', `/units/${id}`, { name: 'Cage A', type: 'cage', volume_m3: 62.5 });
  assert.deepEqual(await listed(), [[id, 'Cage A', 'cage', null, 62.5, null, null]]);
});

test('a bad unit or farm names its field', async () => {
  const farm = await newFarm();
  const unit = { farm_id: farm.id, name: 'Pond', type: 'pond', area_m2: 800 };
  for (const [field, value] of Object.entries({
    name: ' ',
    type: 'tank',
    area_m2: 0,
    volume_m3: '5',
    lat: 91,
    lon: -181,
  })) {
    assert.equal(
      assertRefused(await farm.call('POST', '/units', { ...unit, [field]: value }), 400, 'invalid').field,
      field,
    );
  }
  assert.deepEqual(await farm.all(`/units?farm_id=${farm.id}`), []);
  const nowhere = await farm.call('POST', '/farms', { name: 'Farm', country: 'Chad', tz: 'Africa/Atlantis' });
  assert.equal(assertRefused(nowhere, 400, 'invalid').field, 'tz');
});

test('pages list each unit once', async () => {
  const farm = await newFarm();
  const ids = await Promise.all(Array.from({ length: 7 }, () => farm.addUnit()));
  const listed = await farm.all(`/units?farm_id=${farm.id}`, 2);
  assert.deepEqual(listed.map(({ id }) => id).sort(), ids.sort());
});

test('a unit is deleted only once its fish are gone, and takes none afterwards', async () => {
  const farm = await newFarm();
  const unit_id = await farm.addUnit();
  const batch = await farm.stock(ago(30), 100, 400, { unit_id });
  assert.equal(assertRefused(await farm.call('DELETE', `/units/${unit_id}`), 409, 'unit_in_use').batch_id, batch);

  await farm.enter(batch, 'harvest', ago(1), { count: 100, total_kg: 41 });
  await farm.must('DELETE', `/units/${unit_id}`);
  await farm.must('DELETE', `/units/${unit_id}`);
  assert.deepEqual(await farm.all(`/units?farm_id=${farm.id}`), []);
  assert.equal((await farm.get(`/farms/${farm.id}/changes`)).units[0].name, 'Pond 1', 'past records keep its name');
  assertRefused(await farm.offer(randomUUID(), 'stocking', ago(1), stocking(unit_id)), 404, 'not_found');
  assertRefused(
    await farm.call('PUT', `/units/${unit_id}`, { name: 'Back', type: 'pond', area_m2: 1 }),
    404,
    'not_found',
  );
});

test('a deleted unit comes back when its harvest is deleted', async () => {
  const farm = await newFarm();
  const unit_id = await farm.addUnit();
  const batch = await farm.stock(ago(30), 100, 400, { unit_id });
  const harvest = await farm.enter(batch, 'harvest', ago(1), { count: 100, total_kg: 41 });
  await farm.must('DELETE', `/units/${unit_id}`);
  await farm.must('DELETE', `/events/${harvest}?reason=Wrong+pond`);
  assert.equal((await farm.all(`/units?farm_id=${farm.id}`))[0].id, unit_id);
});

test('of a stocking and its unit’s deletion sent at once, one wins', async () => {
  const farm = await newFarm();
  for (let round = 0; round < 8; round++) {
    const unit = await farm.addUnit();
    const answers = await Promise.all([
      farm.offer(randomUUID(), 'stocking', ago(1), stocking(unit)),
      farm.call('DELETE', `/units/${unit}`),
    ]);
    assert.match(answers.map(({ status }) => status).join(' '), /^(201 409|404 200)$/);
  }
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import type { FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { addProbe, minutesAgo } from '../../water/__tests__/probe';

const { newFarm, anonymous, contexts } = serveForTests();

const alertsOf = async (member: FarmCaller) =>
  (await member.all('/notifications')).filter(({ farm_id }) => farm_id === member.id);

async function watch(farm: FarmCaller) {
  const rule = await farm.post('/alert-rules', { farm_id: farm.id, param: 'do_mgl', min: 4 });
  return { farm, rule, probe: await addProbe(farm) };
}

test('low oxygen tells the active Admins, Technicians and Feeders once', async () => {
  const { farm, probe } = await watch(await newFarm());
  const [feeder, plant, former] = [await farm.join('feeder'), await farm.join('plant'), await farm.join('technician')];
  await Promise.all([3.1, 3.1, 3.1, 3.1].map((do_mgl) => probe.post({ do_mgl })));
  assert.deepEqual(
    await Promise.all([farm, feeder, plant, former].map(async (member) => (await alertsOf(member)).length)),
    [1, 1, 0, 1],
  );
  const [{ kind, title, facts, read, ref_id, farm_name }] = await alertsOf(feeder);
  assert.deepEqual([kind, title, read, farm_name], ['water', 'Pond 1: do_mgl is 3.1, below 4', false, 'Lake Side']);
  assert.deepEqual([facts.unit_id, facts.side, facts.limit], [probe.unit_id, 'low', 4]);
  assert.ok((await probe.readings()).some(({ id }) => id === ref_id));

  await contexts[0]!.db
    .updateTable('memberships')
    .set({ active: 0 })
    .where('user_id', '=', former.session.user.id)
    .execute();
  assert.deepEqual([await alertsOf(former), (await former.get('/notifications/unread')).count], [[], 0]);
});

test('a backlog is followed in time order, and what is over a day old raises nothing', async () => {
  const { farm, probe } = await watch(await newFarm());
  const values = { 10: 2.5, 20: 5, 30: 2.4, 100: 2.3, 400: 2.2, 500: 2.1, 1500: 1 };
  await probe.post({
    readings: Object.entries(values).map(([minutes, do_mgl]) => ({ at: minutesAgo(+minutes), do_mgl })),
  });
  assert.deepEqual((await alertsOf(farm)).map(({ facts }) => facts.value).sort(), [2.1, 2.3, 2.5]);
});

test('each unit has its own episode, and manual readings count', async () => {
  const { farm, probe } = await watch(await newFarm());
  await probe.post({ do_mgl: 3 });
  for (const unit_id of [probe.unit_id, await farm.addUnit()]) {
    await farm.post('/readings', { client_id: randomUUID(), unit_id, at: minutesAgo(0), do_mgl: 2 });
  }
  assert.deepEqual((await alertsOf(farm)).map(({ facts }) => facts.unit_name).sort(), ['Pond 1', 'Pond 2']);
});

test('a paused or deleted rule is silent, and a changed one judges afresh', async () => {
  const { farm, probe, rule } = await watch(await newFarm());
  const alertsAfter = async (method: string, change?: object) => {
    await farm.must(method, `/alert-rules/${rule.id}`, change && { ...rule, ...change });
    await probe.post({ do_mgl: 3 });
    return (await alertsOf(farm)).length;
  };
  assert.equal(await alertsAfter('PUT', { active: false }), 0);
  assert.equal(await alertsAfter('PUT', { min: 3 }), 0);
  assert.equal(await alertsAfter('PUT', { min: 5 }), 1);
  assert.deepEqual(await farm.all(`/alert-rules?farm_id=${farm.id}`), [{ ...rule, min: 5 }]);
  assertRefused(await (await farm.join('technician')).call('PUT', `/alert-rules/${rule.id}`, rule), 403, 'forbidden');
  assert.equal(await alertsAfter('DELETE'), 1);
});

test('a user marks only their own as read, and "all" spares what came later', async () => {
  const { farm, probe } = await watch(await (await anonymous.signUp()).newFarm());
  const feeder = await farm.join('feeder');
  for (const do_mgl of [1, 5, 2, 5, 3]) await probe.post({ do_mgl });
  const [, middle, oldest] = await farm.all('/notifications', 2);
  const unread = async (member: FarmCaller) => {
    const { count, items } = await member.get('/notifications/unread');
    return [count, items.map(({ facts }: any) => facts.value)];
  };
  assertRefused(await feeder.call('POST', `/notifications/${oldest.id}/read`), 404, 'not_found');
  await farm.post(`/notifications/${oldest.id}/read`);
  assert.deepEqual(await unread(farm), [2, [3, 2]]);
  await farm.post('/notifications/read', { up_to: middle.at });
  assert.deepEqual(
    [await unread(farm), await unread(feeder)],
    [
      [1, [3]],
      [3, [3, 2, 1]],
    ],
  );
});

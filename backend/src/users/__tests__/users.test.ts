import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@aquafarm/domain';
import { PASSWORD, ago, newEmail, type FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { anonymous, clock, newFarm } = serveForTests();

async function pathOf(admin: FarmCaller, member: FarmCaller): Promise<string> {
  const members = await admin.all(`/memberships?farm_id=${admin.id}`, 1);
  return `/memberships/${members.find(({ user_id }) => user_id === member.session.user.id).id}`;
}

test('a new profile reaches the phone, and deactivation the next call', async () => {
  const farm = await newFarm();
  const batch = await farm.stock(ago(5), 100, 5);
  const member = await farm.join('plant');
  const path = await pathOf(farm, member);
  assertRefused(await member.call('GET', `/memberships?farm_id=${farm.id}`), 403, 'forbidden');
  assertRefused(await member.call('PATCH', path, { profile: 'admin' }), 403, 'forbidden');
  const { rev } = await member.get(`/farms/${farm.id}/changes?since=0`);

  const changed = await farm.must('PATCH', path, { profile: 'feeder' });
  assert.deepEqual([changed.email, changed.profile, changed.active], [member.session.user.email, 'feeder', true]);
  const pulled = await member.get(`/farms/${farm.id}/changes?since=${rev}`);
  assert.deepEqual([pulled.profile, pulled.rev > rev], ['feeder', true]);

  await farm.must('PATCH', path, { active: false });
  assertRefused(await member.call('GET', `/batches/${batch}`), 404, 'not_found');
  assertRefused(await member.call('PATCH', path, { active: true }), 404, 'not_found');
  assert.equal((await farm.must('PATCH', path, { active: true })).profile, 'feeder');
  assert.equal((await member.batch(batch)).count_current, 100);
  assert.equal(assertRefused(await farm.call('PATCH', path, { active: 'no' }), 400, 'invalid').field, 'active');
});

test('the last Admin stays, also when two step down or remove each other at once', async () => {
  const first = await newFarm();
  const firstPath = await pathOf(first, first);
  for (const change of [{ profile: 'technician' }, { active: false }]) {
    assertRefused(await first.call('PATCH', firstPath, change), 409, 'last_admin');
  }
  const second = await first.join('admin');
  const secondPath = await pathOf(first, second);

  const [a, b] = await Promise.all([
    first.call('PATCH', firstPath, { profile: 'feeder' }),
    second.call('PATCH', secondPath, { profile: 'feeder' }),
  ]);
  assert.deepEqual([a.status, b.status].sort(), [200, 409]);
  await (a.status === 200 ? second : first).must('PATCH', a.status === 200 ? firstPath : secondPath, {
    profile: 'admin',
  });

  const crossed = await Promise.all([
    first.call('PATCH', secondPath, { active: false }),
    second.call('PATCH', firstPath, { active: false }),
  ]);
  assert.deepEqual(crossed.map(({ status }) => status).sort(), [200, 404]);
});

test('pending invites are listed without their codes until used, withdrawn or expired', async (t) => {
  const farm = await newFarm();
  const invite = (email: string) => farm.post('/invites', { farm_id: farm.id, email, profile: 'feeder' });
  const pending = () => farm.all(`/invites?farm_id=${farm.id}`, 1);
  const [kept, withdrawn] = [await invite(newEmail()), await invite(newEmail())];
  const feeder = await farm.join('feeder');
  assert.equal((await pending()).length, 2);
  assertRefused(await feeder.call('GET', `/invites?farm_id=${farm.id}`), 403, 'forbidden');
  assertRefused(await feeder.call('DELETE', `/invites/${kept.id}`), 403, 'forbidden');

  await farm.must('DELETE', `/invites/${withdrawn.id}`);
  const acceptance = { code: withdrawn.code, email: withdrawn.email, password: PASSWORD };
  assertRefused(await anonymous.call('POST', '/auth/invite/accept', acceptance), 409, 'invite_invalid');
  assert.deepEqual(await pending(), [
    { id: kept.id, email: kept.email, profile: 'feeder', expires_at: kept.expires_at },
  ]);

  clock.aheadMs = 8 * DAY_MS;
  t.after(() => (clock.aheadMs = 0));
  assert.deepEqual(await pending(), []);
});

test('a new password ends the other sessions and keeps this one', async () => {
  const here = await anonymous.signUp();
  const { email } = here.session.user;
  const elsewhere = await anonymous.post('/auth/signin', { email, password: PASSWORD });
  const change = (current_password: string, new_password: string) =>
    here.call('POST', '/auth/password', { current_password, new_password });

  assert.equal(
    assertRefused(await change('a wrong one', 'a fresh password'), 400, 'invalid').field,
    'current_password',
  );
  assert.equal(assertRefused(await change(PASSWORD, 'short'), 400, 'invalid').field, 'new_password');
  assert.equal((await change(PASSWORD, 'a fresh password')).status, 200);

  await here.post('/auth/refresh');
  const stale = await anonymous.call('POST', '/auth/refresh', {}, { authorization: `Bearer ${elsewhere.token}` });
  assertRefused(stale, 401, 'unauthorized');
  assertRefused(await anonymous.call('POST', '/auth/signin', { email, password: PASSWORD }), 401, 'wrong_credentials');
  await anonymous.post('/auth/signin', { email, password: 'a fresh password' });
});

test('a farm changes field by field, and its zone only until the first event', async () => {
  const farm = await newFarm({ region: 'Littoral' });
  const path = `/farms/${farm.id}`;
  const moved = await farm.must('PATCH', path, { tz: 'Africa/Douala' });
  assert.deepEqual(
    [moved.name, moved.region, moved.tz, moved.zone_locked],
    ['Lake Side', 'Littoral', 'Africa/Douala', false],
  );
  for (const [body, field] of [
    [{ tz: 'Mars/Gale' }, 'tz'],
    [{ name: ' ' }, 'name'],
    [[], 'body'],
  ]) {
    assert.equal(assertRefused(await farm.call('PATCH', path, body), 400, 'invalid').field, field);
  }

  await farm.stock(ago(5), 100, 5);
  assertRefused(await farm.call('PATCH', path, { tz: 'UTC' }), 409, 'zone_locked');
  await farm.must('PATCH', path, { name: 'Étang Vert', region: null, tz: 'Africa/Douala' });
  const technician = await farm.join('technician');
  const seen = await technician.get(path);
  assert.deepEqual([seen.name, seen.region, seen.zone_locked], ['Étang Vert', null, true]);
  assertRefused(await technician.call('PATCH', path, { name: 'Mine' }), 403, 'forbidden');
  assertRefused(await technician.call('GET', `/farms/${(await newFarm()).id}`), 404, 'not_found');
});

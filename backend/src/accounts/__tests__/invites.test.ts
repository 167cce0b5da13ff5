import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@aquafarm/domain';
import { PASSWORD, newEmail, type FarmCaller } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { anonymous, newFarm, clock } = serveForTests();

const invite = async (farm: FarmCaller, email: string, profile = 'feeder'): Promise<string> =>
  (await farm.post('/invites', { farm_id: farm.id, email, profile })).code;
const accept = (code: string, email: string, password = PASSWORD) =>
  anonymous.call('POST', '/auth/invite/accept', { code, email, password });

test('a code works once, for its address alone, however it is typed', async () => {
  const [farm, email] = [await newFarm(), newEmail()];
  const code = await invite(farm, email.toUpperCase(), 'technician');
  assertRefused(await accept(code, newEmail()), 409, 'invite_invalid');
  assertRefused(await accept('AAAA-BBBB-CCCC', email), 409, 'invite_invalid');
  const { body } = await accept(code.toLowerCase().replaceAll('-', ' '), email);
  assert.deepEqual(body.memberships, [{ farm_id: farm.id, farm_name: 'Lake Side', profile: 'technician' }]);
  assert.equal(body.joined_farm_id, farm.id);
  assertRefused(await accept(code, email), 409, 'invite_invalid');
});

test('an account that exists joins with its own password, once if it sends twice', async () => {
  const farm = await newFarm();
  const { user } = (await anonymous.signUp()).session;
  const code = await invite(farm, user.email);
  assertRefused(await accept(code, user.email, 'a new password'), 401, 'wrong_credentials');
  const answers = await Promise.all([accept(code, user.email), accept(code, user.email)]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 409]);
  assert.equal(answers.find(({ status }) => status === 200)?.body.user.id, user.id);
});

test('a code lapses after 7 days, and makes no account then', async (t) => {
  t.after(() => (clock.aheadMs = 0));
  const email = newEmail();
  const code = await invite(await newFarm(), email);
  clock.aheadMs = 7.01 * DAY_MS;
  assertRefused(await accept(code, email), 409, 'invite_invalid');
  assert.equal((await anonymous.call('POST', '/auth/signup', { email, password: PASSWORD })).status, 201);
});

test('a new invite takes the place of the earlier one, and a member gets none', async () => {
  const [farm, email] = [await newFarm(), newEmail()];
  const [mistaken, meant] = [await invite(farm, email, 'admin'), await invite(farm, email, 'plant')];
  assertRefused(await accept(mistaken, email), 409, 'invite_invalid');
  assert.equal((await accept(meant, email)).body.memberships[0].profile, 'plant');
  assertRefused(
    await farm.call('POST', '/invites', { farm_id: farm.id, email, profile: 'admin' }),
    409,
    'already_member',
  );
});

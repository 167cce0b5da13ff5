import assert from 'node:assert/strict';
import { test } from 'node:test';
import { DAY_MS } from '@aquafarm/domain';
import { Caller, PASSWORD, newEmail } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';

const { anonymous, urls, clock, contexts } = serveForTests();
const signIn = (email: string, password = PASSWORD) => anonymous.call('POST', '/auth/signin', { email, password });

test('an address signs up once, and signs in whatever its letter case', async () => {
  const { status, body } = await anonymous.call('POST', '/auth/signup', {
    email: ' Awa@Example.com ',
    password: PASSWORD,
  });
  assert.deepEqual([status, body.user.email, body.memberships], [201, 'awa@example.com', []]);
  const again = await anonymous.call('POST', '/auth/signup', {
    email: 'AWA@example.com',
    password: 'another password',
  });
  assertRefused(again, 409, 'email_taken');

  const farm = await new Caller(urls, body).newFarm();
  const session = (await signIn('awa@EXAMPLE.com')).body;
  assert.deepEqual(session.user, body.user);
  assert.deepEqual(session.memberships, [{ farm_id: farm.id, farm_name: 'Lake Side', profile: 'admin' }]);
  assert.notEqual(session.token, body.token);
});

test('of two sign-ups at once with one address, one wins', async () => {
  const credentials = { email: newEmail(), password: PASSWORD };
  const answers = await Promise.all([1, 2].map(() => anonymous.call('POST', '/auth/signup', credentials)));
  assert.deepEqual(answers.map(({ status }) => status).sort(), [201, 409]);
});

test('a bad sign-up names its field', async () => {
  for (const [field, credentials] of [
    ['email', { email: 'awa at example.com', password: PASSWORD }],
    ['password', { email: newEmail(), password: '7 chars' }],
    ['password', { email: newEmail(), password: 12345678 }],
    ['password', { email: newEmail() }],
  ] as const) {
    assert.equal(assertRefused(await anonymous.call('POST', '/auth/signup', credentials), 400, 'invalid').field, field);
  }
});

test('a password keeps its spaces and case, however its accents were typed', async () => {
  const email = newEmail();
  await anonymous.post('/auth/signup', { email, password: ' \u00c9tang numéro 3 ' });
  assert.equal((await signIn(email, ' E\u0301tang numéro 3 ')).status, 200);
  const wrong = assertRefused(await signIn(email, '\u00c9tang numéro 3'), 401, 'wrong_credentials');
  assert.deepEqual((await signIn(newEmail())).body.error, wrong, 'an unknown address looks the same');
});

test('refresh lists new farms, and signing out ends that session alone', async () => {
  const phone = await anonymous.signUp();
  const tablet = new Caller(urls, (await signIn(phone.session.user.email)).body);
  const farm = await phone.newFarm();
  await phone.post('/auth/signout');
  assertRefused(await phone.call('POST', '/auth/refresh'), 401, 'unauthorized');
  const { token, memberships } = await tablet.must('POST', '/auth/refresh', '');
  assert.deepEqual([token, memberships[0].farm_id], [tablet.session.token, farm.id]);
  for (const authorization of ['', 'Bearer', 'Bearer nonsense', `Basic ${token}`, token]) {
    assertRefused(await anonymous.call('POST', '/auth/refresh', {}, { authorization }), 401, 'unauthorized');
  }
});

test('a session lasts 60 days from its last use', async (t) => {
  t.after(() => (clock.aheadMs = 0));
  const user = await anonymous.signUp();
  const statusOnDay = async (day: number) => {
    clock.aheadMs = day * DAY_MS;
    return (await user.call('POST', '/auth/refresh')).status;
  };
  assert.deepEqual([await statusOnDay(59.9), await statusOnDay(119.8), await statusOnDay(179.9)], [200, 200, 401]);

  await signIn(user.session.user.email);
  const kept = await contexts[0].db
    .selectFrom('sessions')
    .selectAll()
    .where('user_id', '=', user.session.user.id)
    .execute();
  assert.equal(kept.length, 1, 'signing in clears lapsed sessions');
});

test('the database holds no password, token or invite code', async () => {
  const farm = await (await anonymous.signUp()).newFarm();
  const { code } = await farm.post('/invites', { farm_id: farm.id, email: newEmail(), profile: 'feeder' });
  const [users, ...others] = await Promise.all(
    (['users', 'sessions', 'invites'] as const).map((table) => contexts[0].db.selectFrom(table).selectAll().execute()),
  );
  const stored = JSON.stringify([users, others]);
  for (const secret of [PASSWORD, farm.session.token, code, code.replaceAll('-', '')])
    assert.ok(!stored.includes(secret));
  const hashes = users.map((user) => user.password_hash);
  assert.ok(hashes.every((hash) => hash.startsWith('scrypt$8192$8$10$')));
  assert.equal(new Set(hashes).size, hashes.length, 'equal passwords are salted apart');
});

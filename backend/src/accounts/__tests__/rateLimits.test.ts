import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { Refusal } from '@aquafarm/domain';
import { Caller, PASSWORD } from '../../../testing/client';
import { assertRefused, serveForTests } from '../../../testing/server';
import { createSignInGuard } from '../signInGuard';

// Each server keeps its own counts, so these tests call the first one alone.
function callFor(urls: string[], forwardedFor: string, path: string, body: object = {}) {
  return new Caller(urls.slice(0, 1)).call('POST', path, body, { 'x-forwarded-for': forwardedFor });
}

describe('with no proxy', () => {
  const { urls } = serveForTests({ AUTH_RATE_LIMIT: '' });

  test('/auth takes 60 calls a minute, whatever address a caller claims', async () => {
    for (let n = 0; n < 60; n++) {
      const { status } = await callFor(urls, `192.0.2.${n}`, n % 2 ? '/auth/refresh' : '/auth/signin');
      assert.equal(status, n % 2 ? 401 : 400);
    }
    const refused = await callFor(urls, '192.0.2.200', '/auth/signup');
    assertRefused(refused, 429, 'too_fast');
    assert.ok(Number(refused.headers.get('retry-after')) > 0);
    assert.equal((await callFor(urls, '192.0.2.200', '/farms')).status, 401);
  });
});

describe('behind a trusted proxy', () => {
  const { urls, anonymous } = serveForTests({ TRUST_PROXY: '127.0.0.1', AUTH_RATE_LIMIT: '15' });

  test('each client has its own limit, and cannot name another address', async () => {
    for (let n = 0; n < 15; n++) await callFor(urls, '192.0.2.1', '/auth/signin');
    assertRefused(await callFor(urls, '192.0.2.1', '/auth/signin'), 429, 'too_fast');
    // The proxy adds the address that it saw behind whatever the client sent.
    assertRefused(await callFor(urls, '192.0.2.9, 192.0.2.1', '/auth/signin'), 429, 'too_fast');
    assertRefused(await callFor(urls, '192.0.2.2', '/auth/signin'), 400, 'invalid');
  });

  test('10 wrong passwords, even at once, shut that address out of that account alone', async () => {
    const { email } = (await anonymous.signUp()).session.user;
    const signIn = (from: string, password: string) => callFor(urls, from, '/auth/signin', { email, password });
    const guesses = await Promise.all(Array.from({ length: 11 }, (_, n) => signIn('192.0.2.3', `guess ${n}`)));
    assert.deepEqual(guesses.map(({ status }) => status).sort(), [...Array(10).fill(401), 429]);
    assertRefused(await signIn('192.0.2.3', PASSWORD), 429, 'too_fast');
    assert.equal((await signIn('192.0.2.4', PASSWORD)).status, 200);
  });
});

describe('the sign-in guard', () => {
  const wrong = () => Promise.reject(new Refusal('wrong_credentials', 'No.'));
  const right = async () => 'in';

  test('takes an IPv6 network for one address', async () => {
    const guard = createSignInGuard();
    for (let n = 1; n <= 10; n++) await assert.rejects(guard('a@example.com', `2001:db8::${n}`, wrong));
    await assert.rejects(guard('a@example.com', '2001:db8::99', right), { code: 'too_fast' });
    assert.equal(await guard('a@example.com', '2001:db8:1::1', right), 'in');
    assert.equal(await guard('b@example.com', '2001:db8::99', right), 'in');
  });

  test('does not count tries while the database is down', async () => {
    const guard = createSignInGuard();
    const down = () => Promise.reject(new Error('Connection terminated'));
    for (let n = 0; n < 12; n++) await assert.rejects(guard('a@example.com', '192.0.2.1', down), /terminated/);
    assert.equal(await guard('a@example.com', '192.0.2.1', right), 'in');
  });
});

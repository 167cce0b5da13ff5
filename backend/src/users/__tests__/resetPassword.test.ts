import assert from 'node:assert/strict';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { signIn, signUp } from '../../accounts/service';
import { userOfToken } from '../../accounts/sessions';
import { openContext } from '../../cli/openContext';
import { resetPassword } from '../../cli/resetPassword';

test('reset-password prints a password that works, and signs the account out', async (t) => {
  const dataDir = mkdtempSync(join(tmpdir(), 'aquafarm-'));
  Object.assign(process.env, { DATA_DIR: dataDir, DATABASE_URL: '' });
  const context = await openContext();
  t.after(() => context.db.destroy().then(() => rmSync(dataDir, { recursive: true })));
  const email = 'ana@example.com';
  const { token } = await signUp(context, { email, password: 'a forgotten one' });
  const printed = t.mock.method(console, 'log', () => undefined);

  await assert.rejects(resetPassword('anna@example.com'), /No account has the address anna@example.com/);
  await resetPassword(' Ana@Example.com');

  const password = String(printed.mock.calls[0]?.arguments[0]).split(': ')[1] ?? '';
  assert.equal((await signIn(context, { email, password })).user.email, email);
  await assert.rejects(signIn(context, { email, password: 'a forgotten one' }), { code: 'wrong_credentials' });
  await assert.rejects(userOfToken(context, token), { code: 'unauthorized' });
});

import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { get } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';
import { serveForTests } from '../../../testing/server';
import { buildApp } from '../../app';

const { contexts } = serveForTests();

test('each screen’s address is the one page, and no file outside the build is served', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'aquafarm-web-'));
  mkdirSync(join(folder, 'web'));
  writeFileSync(join(folder, 'web/index.html'), 'the app');
  writeFileSync(join(folder, 'private.txt'), 'private');
  const app = buildApp(contexts[0], join(folder, 'web'));
  t.after(() => app.close().then(() => rmSync(folder, { recursive: true })));
  const { port } = new URL(await app.listen({ host: '127.0.0.1', port: 0 }));
  // Not fetch, which would tidy the paths.
  const ask = (path: string) =>
    new Promise<[number, string]>((resolve) =>
      get({ host: '127.0.0.1', port, path }, async (answer) =>
        resolve([answer.statusCode, answer.headers.location ?? (await text(answer))]),
      ),
    );

  assert.deepEqual(await ask('/'), [302, '/app/']);
  for (const path of ['/app', '/app/', '/app/batches/7?tab=health'])
    assert.deepEqual(await ask(path), [200, 'the app'], path);
  assert.deepEqual(await ask('/app/_expo/static/js/old.js'), [404, '']);
  for (const path of ['../private.txt', '..%2fprivate.txt', '%2e%2e/private.txt', '%00', '%', 'x'.repeat(5000)]) {
    const [status, body] = await ask(`/app/${path}`);
    assert.ok(status < 500 && body !== 'private', `${path.slice(0, 30)}: ${status}`);
  }
});

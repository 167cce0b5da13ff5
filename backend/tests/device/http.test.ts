import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test } from 'node:test';
import { createSend } from '../../../frontend/src/services/http';

test('only the server’s own 401 is one: a Wi-Fi sign-in page or a proxy counts as no signal', async (t) => {
  const server = createServer(({ url }, reply) => {
    if (url === '/ours') reply.writeHead(401).end(JSON.stringify({ error: { code: 'unauthorized' } }));
    else reply.writeHead(Number(url!.slice(1))).end('<html>Welcome to the guest network</html>');
  }).listen(0, '127.0.0.1');
  t.after(() => server.close().closeAllConnections());
  await once(server, 'listening');
  const send = createSend(`http://127.0.0.1:${(server.address() as AddressInfo).port}`, 'token');
  const codes = ['/ours', '/200', '/401', '/404', '/502', '/413'].map((url) => send({ url }).catch(({ code }) => code));
  assert.deepEqual(await Promise.all(codes), ['unauthorized', ...Array(4).fill('unreachable'), 'too_large']);
});

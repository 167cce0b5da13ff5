import { execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** @returns {string | undefined} The folder of PostgreSQL's server programs. */
export function findPostgres() {
  const debian = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).map((name) => join(DEBIAN_HOME, name, 'bin')) : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find((folder) => existsSync(join(folder, 'initdb')));
}

/** @returns {Promise<number>} */
export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Starts a throwaway PostgreSQL on loopback. It is removed when this process ends. */
export async function startPostgres() {
  const [programs, port, folder] = [findPostgres(), await freePort(), mkdtempSync(join(tmpdir(), 'aquafarm-pg-'))];
  // PostgreSQL refuses to run as root.
  const nobody = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : undefined;
  if (nobody) chownSync(folder, nobody.uid, nobody.gid);
  const call = (name, args) =>
    execFileSync(join(programs, name), ['-D', folder, ...args], { ...nobody, cwd: folder, stdio: 'ignore' });
  const start = () => call('pg_ctl', ['-w', '-o', `-p ${port} -h 127.0.0.1 -k ${folder} -N 300`, 'start']);
  const stop = () => existsSync(join(folder, 'postmaster.pid')) && call('pg_ctl', ['-m', 'immediate', 'stop']);

  call('initdb', ['-U', 'aquafarm', '-A', 'trust', '-E', 'UTF8', '--no-sync']);
  start();
  process.on('exit', () => {
    stop();
    rmSync(folder, { recursive: true, force: true });
  });
  return { url: `postgres://aquafarm@127.0.0.1:${port}/postgres`, start, stop };
}

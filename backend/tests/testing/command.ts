// Runs the built `aquafarm` command, on folders and ports of the test's own.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import type { TestContext } from 'node:test';
import { setTimeout } from 'node:timers/promises';
import { Caller } from '../../testing/client';

const BIN = resolve('bin/aquafarm.mjs');

const scratch = mkdtempSync(join(tmpdir(), 'aquafarm-test-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

export const scratchFolder = () => mkdtempSync(join(scratch, 'case-'));

/** It inherits no setting, so a developer's own DATABASE_URL is never touched. */
export function launch(args: string[], settings: NodeJS.ProcessEnv, stdout: 'pipe' | number = 'pipe') {
  const env = { PATH: process.env.PATH, PORT: '0', ...settings };
  const child = spawn(process.execPath, [BIN, ...args], {
    env,
    cwd: scratchFolder(),
    stdio: ['ignore', stdout, 'pipe'],
  });
  const output = { stdout: '', stderr: '' };
  for (const name of ['stdout', 'stderr'] as const) child[name]?.on('data', (chunk) => (output[name] += chunk));
  const ended = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, ended };
}

export const aquafarm = (args: string[], settings: NodeJS.ProcessEnv = {}) => launch(args, settings).ended;

/** Asks again until the answer is truthy. The limit only ends a test that would hang. */
export async function until<Value>(ask: () => Value | Promise<Value>): Promise<NonNullable<Value>> {
  for (const limit = Date.now() + 60_000; Date.now() < limit; await setTimeout(20)) {
    const value = await ask();
    if (value) return value;
  }
  throw new Error(`Never came true: ${ask}`);
}

export const addressIn = (log: string) => /running at (http:\S+)\/app\//.exec(log)?.[1];

/** Serves until the test ends. Pass an earlier server's `urls` to send its callers to the new one. */
export async function serve(t: TestContext, settings: NodeJS.ProcessEnv, urls: string[] = []) {
  const server = launch(['serve'], settings);
  t.after(() => server.child.kill('SIGKILL'));
  urls[0] = await until(() => {
    if (server.child.exitCode !== null) throw new Error(server.output.stderr);
    return addressIn(server.output.stdout);
  });
  return { ...server, urls, newFarm: async () => (await new Caller(urls).signUp()).newFarm() };
}

export function assertOneLine({ code, stderr }: { code: number; stderr: string }, cause: RegExp) {
  assert.equal(code, 1);
  assert.match(stderr, /^aquafarm: .+\n$/);
  assert.match(stderr, cause);
}

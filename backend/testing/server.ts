import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, before } from 'node:test';
import { sql } from 'kysely';
import { buildApp } from '../src/app';
import type { Context } from '../src/context';
import { openPostgres, openSqlite } from '../src/db/connection';
import { migrate } from '../src/db/migrate';
import { readSettings } from '../src/settings';
import { Caller, type Answer } from './client';

/** One in-memory SQLite; or, with TEST_DATABASE_URL, two connections to one new PostgreSQL database. */
async function openScratchDatabases() {
  if (!process.env.TEST_DATABASE_URL) return [openSqlite(':memory:')];
  const [admin, url] = [openPostgres(process.env.TEST_DATABASE_URL), new URL(process.env.TEST_DATABASE_URL)];
  const name = `test_${randomUUID().slice(0, 8)}`;
  await sql`create database ${sql.id(name)}`.execute(admin);
  await admin.destroy();
  url.pathname = name;
  return [openPostgres(url.href), openPostgres(url.href)];
}

/**
 * Serves the API for the tests of one file. On PostgreSQL there are two servers, and calls go to them in turn.
 * Set `clock.aheadMs` to move the servers' time.
 */
export function serveForTests(env: NodeJS.ProcessEnv = {}) {
  const [clock, urls, contexts] = [{ aheadMs: 0 }, [] as string[], [] as Context[]];
  const apps: ReturnType<typeof buildApp>[] = [];
  const anonymous = new Caller(urls);
  let owner: Promise<Caller>;

  before(async () => {
    const settings = readSettings({ AUTH_RATE_LIMIT: '100000', LOG_LEVEL: 'error', ...env });
    for (const db of await openScratchDatabases()) {
      await migrate(db);
      contexts.push({ db, settings, now: () => new Date(Date.now() + clock.aheadMs).toISOString() });
      apps.push(buildApp(contexts.at(-1)!));
      urls.push(await apps.at(-1)!.listen({ host: '127.0.0.1', port: 0 }));
    }
  });
  after(async () => {
    for (const app of apps) await app.close();
    for (const { db } of contexts) await db.destroy();
  });

  /** A new farm. All of a file's farms have one owner, since signing up is slow by design. */
  const newFarm = async (fields?: object) => (await (owner ??= anonymous.signUp())).newFarm(fields);
  return { clock, urls, contexts, apps, anonymous, newFarm };
}

/** Asserts a refusal, and gives its details. */
export function assertRefused({ status, body }: Answer, expectedStatus: number, code: string) {
  assert.deepEqual([status, body.error?.code], [expectedStatus, code], JSON.stringify(body));
  return body.error;
}

// npm run build && npx tsx backend/tests/releases/make.ts
// Keeps a small database of this version, with a row in every table. Once a version is released, its file never changes.
import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gzipSync } from 'node:zlib';
import Sqlite from 'better-sqlite3';
import { version } from '../../../package.json';
import { Caller } from '../../testing/client';
import { enterEverything } from '../../testing/history';
import { aquafarm, scratchFolder, serve, until } from '../testing/command';

test(`make the database of ${version}`, async (t) => {
  const [settings, file] = [{ DATA_DIR: scratchFolder() }, join(scratchFolder(), 'backup')];
  const { urls } = await serve(t, settings);
  await enterEverything(await (await new Caller(urls).signUp('owner@example.com')).newFarm());

  // A server checks the timed alerts as it starts.
  await serve(t, settings);
  const live = new Sqlite(join(settings.DATA_DIR, 'aquafarm.sqlite'), { readonly: true });
  await until(() => live.prepare('select 1 from alert_checks').get());
  assert.equal((await aquafarm(['backup', file], settings)).code, 0);

  const sqlite = new Sqlite(file, { readonly: true });
  const tables = sqlite.prepare("select name from sqlite_master where type = 'table'").pluck().all();
  const empty = tables.filter((table) => !sqlite.prepare(`select 1 from ${table}`).get());
  assert.deepEqual(empty, [], 'enterEverything must fill these tables');
  writeFileSync(new URL(`${version}.sqlite.gz`, import.meta.url), gzipSync(readFileSync(file)));
});

import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { openSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { DAY_MS } from '@aquafarm/domain';
import { sql } from 'kysely';
import { Caller, ago } from '../testing/client';
import { asRecords, oneDeath } from '../testing/history';
import { assertRefused, serveForTests } from '../testing/server';
import { addressIn, aquafarm, launch, scratchFolder, until } from './testing/command';
import { assertNoneLostOrDoubled, startWriters } from './testing/writers';

const NEEDS_PRLIMIT = { skip: spawnSync('prlimit', ['--version']).status !== 0 && 'prlimit is not installed' };

test('a disk that fills up, log and all, gives 503 until there is room again', NEEDS_PRLIMIT, async (t) => {
  const settings = { DATA_DIR: scratchFolder() };
  const log = join(settings.DATA_DIR, 'server.log');
  const { child } = launch(['serve'], settings, openSync(log, 'a'));
  t.after(() => child.kill('SIGKILL'));
  const limitFiles = (bytes: number | string) => execFileSync('prlimit', [`--pid=${child.pid}`, `--fsize=${bytes}:`]);
  const url = await until(() => addressIn(readFileSync(log, 'utf8')));
  const farm = await (await new Caller([url]).signUp()).newFarm();
  const batch = await farm.stock(ago(30), 10_000, 5);

  // The room runs out in the middle of a page.
  limitFiles(statSync(join(settings.DATA_DIR, 'aquafarm.sqlite-wal')).size + 300_001);
  const writers = startWriters(farm, batch);
  await writers.ended;
  assert.ok(writers.acknowledged.size > 0);
  assert.match(readFileSync(log, 'utf8'), /"msg":"request failed"/);

  limitFiles(0);
  assertRefused(await farm.call('POST', '/events', oneDeath(batch)), 503, 'unavailable');
  assertRefused(await farm.call('POST', '/sync', asRecords([oneDeath(batch)])), 503, 'unavailable');
  assert.equal((await farm.batch(batch)).totals.dead, writers.acknowledged.size);

  limitFiles('unlimited');
  await assertNoneLostOrDoubled(farm, batch, writers);
  assert.equal((await aquafarm(['verify'], settings)).code, 0);
});

describe('SQLite’s own refusals', () => {
  const { newFarm, contexts, clock } = serveForTests({ LOG_LEVEL: 'silent' });
  const pragma = (setting: string) => sql.raw(`pragma ${setting}`).execute(contexts[0].db);

  for (const [fault, begin, end] of [
    ['full', 'max_page_count = 1', 'max_page_count = 1000000'],
    ['read-only', 'query_only = on', 'query_only = off'],
  ]) {
    test(`a ${fault} database refuses a whole sync with 503, can still be read, and recovers`, async () => {
      const farm = await newFarm();
      const batch = await farm.stock(ago(30), 1000, 5);
      const queue = asRecords(Array.from({ length: 100 }, () => oneDeath(batch)));

      await pragma(begin);
      // The session is then due to be renewed, which is a write.
      clock.aheadMs += DAY_MS;
      assertRefused(await farm.call('POST', '/sync', queue), 503, 'unavailable');
      assert.equal((await farm.batch(batch)).count_current, 1000);

      await pragma(end);
      await farm.post('/sync', queue);
      assert.equal((await farm.batch(batch)).count_current, 900);
    });
  }
});

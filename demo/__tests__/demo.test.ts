import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test, type TestContext } from 'node:test';
import { farmDay } from '@aquafarm/domain';
import { openSqlite, sqliteFile } from '../../backend/src/db/connection';
import { migrate } from '../../backend/src/db/migrate';
import { farmCover } from '../../backend/src/feed/queries';
import { serveForTests } from '../../backend/testing/server';
import { buildDemo } from '../buildDemo';
import { builtOn, markBuilt, startAfresh } from '../folder';
import { FARM } from '../site';

const { urls, contexts } = serveForTests();

function newFolder(t: TestContext): string {
  const folder = mkdtempSync(join(tmpdir(), 'aquafarm-'));
  t.after(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('the demo farm is accepted whole, and its figures are believable', async () => {
  const { staff, batches, originPath } = await buildDemo(urls[0]!);
  const { admin } = staff;
  for (const code of ['TIL-01', 'TIL-02', 'TIL-03', 'TRT-01', 'TRT-02']) {
    const { fcr, survival_pct } = await admin.get(`/batches/${batches[code]}/report`);
    assert.ok(fcr > 1.1 && fcr < 1.7 && survival_pct > 85, `${code}: ${fcr}, ${survival_pct}`);
  }
  const held = (await admin.all(`/batches?farm_id=${admin.id}`)).filter((batch) => batch.hold);
  assert.deepEqual(held.map((batch) => batch.code).sort(), ['TRT-02', 'TRT-02-1']);
  const { db, now } = contexts[0]!;
  const low = (await farmCover(db, admin.id, farmDay(now(), FARM.tz))).filter((cover) => cover.low);
  assert.deepEqual(
    low.map((cover) => cover.product),
    ['Trout grower'],
  );
  assert.match(await admin.get(originPath), /Nile tilapia/);
});

test('a folder with other data is refused', (t) => {
  const folder = newFolder(t);
  writeFileSync(sqliteFile(folder), 'real');
  assert.throws(() => builtOn(folder), /not the demo's/);
});

test('a demo is reused once finished, and never wiped once it has a second farm', async (t) => {
  const folder = newFolder(t);
  await startAfresh(folder);
  const db = openSqlite(sqliteFile(folder));
  await migrate(db);
  assert.equal(builtOn(folder), null);
  markBuilt(folder, '2026-03-01');
  assert.equal(builtOn(folder), '2026-03-01');

  const farms = ['demo', 'real'].map((id) => ({ ...FARM, id, created_at: '2026-03-01T00:00:00.000Z', rev: 0 }));
  await db.insertInto('farms').values(farms).execute();
  await db.destroy();
  await assert.rejects(startAfresh(folder), /left alone/);
  assert.ok(readdirSync(folder).includes('aquafarm.sqlite'));
});

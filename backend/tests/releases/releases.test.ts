import assert from 'node:assert/strict';
import { readFileSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import { sql } from 'kysely';
import { openSqlite, sqliteFile } from '../../src/db/connection';
import { migrate } from '../../src/db/migrate';
import { Caller, FarmCaller, PASSWORD } from '../../testing/client';
import { aquafarm, scratchFolder, serve } from '../testing/command';

const HERE = 'backend/tests/releases';

function unpack(name: string) {
  const DATA_DIR = scratchFolder();
  writeFileSync(sqliteFile(DATA_DIR), gunzipSync(readFileSync(join(HERE, name))));
  return { DATA_DIR };
}

async function schemaOnceMigrated(file: string) {
  const db = openSqlite(file);
  await migrate(db);
  const { rows } = await sql`select name, sql from sqlite_master order by name`.execute(db);
  await db.destroy();
  return rows;
}

for (const name of readdirSync(HERE).filter((file) => file.endsWith('.sqlite.gz'))) {
  test(`${name} migrates to the schema of a new database`, async () => {
    assert.deepEqual(
      await schemaOnceMigrated(sqliteFile(unpack(name).DATA_DIR)),
      await schemaOnceMigrated(join(scratchFolder(), 'new.sqlite')),
      'A migration was edited. Add a new one instead; or, if this version is not released, run make.ts again.',
    );
  });

  test(`${name} verifies, reads as it was entered, and takes a late entry`, async (t) => {
    const settings = unpack(name);
    const { stdout } = await aquafarm(['verify'], settings);
    assert.equal(stdout, 'Batches replayed: 4. Feed lots replayed: 1. Differences: 0.\n');

    const { urls } = await serve(t, settings);
    const session = await new Caller(urls).post('/auth/signin', { email: 'owner@example.com', password: PASSWORD });
    const farm = new FarmCaller(urls, session, session.memberships[0].farm_id);
    const list = (path: string) => farm.all(`${path}?farm_id=${farm.id}`);

    const batches = (await list('/batches')).sort((a, b) => a.code.localeCompare(b.code));
    assert.deepEqual(
      batches.map(({ code, count_current, status }) => [code, count_current, status]),
      [
        ['T1', 8055, 'active'],
        ['T1-1', 1400, 'active'],
        ['T2', 0, 'harvested'],
      ],
    );
    const [parent, child, harvested] = batches;
    const harvest = (await farm.timeline(child.id)).find(({ type }) => type === 'harvest');
    assert.equal(harvest.hold_breach, true);
    assert.equal((await farm.get(`/harvests/${harvest.id}`)).result.yield_pct, 50);
    assert.equal((await farm.get(`/batches/${parent.id}/report`)).feed_kg, 55);
    assert.equal((await list('/feed-lots'))[0].kg_on_hand, 443);
    assert.equal((await list('/feed-tables'))[0].rows[0].rate_pct, 5);
    assert.equal((await list('/sensors'))[0].name, 'Buoy');
    const readings = await farm.all(`/readings?unit_id=${parent.unit_id}`);
    assert.deepEqual(
      readings.map(({ do_mgl, ph }) => do_mgl ?? ph),
      [3.1, 7.2],
    );
    assert.ok((await farm.all('/notifications')).some(({ kind }) => kind === 'hold_breach'));
    const [{ token }] = await farm.all(`/trace-codes?batch_id=${harvested.id}`);
    assert.match(await new Caller(urls).get(`/t/${token}`), /Tilapia/);

    await farm.enter(parent.id, 'mortality', harvest.at, { count: 55 });
    assert.equal((await farm.batch(parent.id)).count_current, 8000);
  });
}

import assert from 'node:assert/strict';
import { readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { ago, type FarmCaller } from '../testing/client';
import { enterHistory, oneDeath } from '../testing/history';
import { aquafarm, assertOneLine, scratchFolder, serve, until } from './testing/command';
import { ENGINES } from './testing/engines';

async function readFarm(farm: FarmCaller) {
  const { farm: about, ...copy } = await farm.get(`/farms/${farm.id}/changes`);
  const timelines = await Promise.all(
    (await farm.all(`/batches?farm_id=${farm.id}`)).map(({ id }) => farm.timeline(id, '?deleted=true')),
  );
  return { restored_at: about.restored_at, records: { copy, timelines } };
}

for (const { name, options, empty } of ENGINES) {
  test(`a backup made under writes restores the same farm, on ${name}`, options, async (t) => {
    const [live, restored, file] = [await empty(), await empty(), join(scratchFolder(), 'farm backup')];
    const server = await serve(t, live);
    const farm = await server.newFarm();
    await enterHistory(farm);
    const before = await readFarm(farm);

    const busy = await farm.newFarm();
    const batch = await busy.stock(ago(30), 100_000, 5);
    await busy.post('/events', oneDeath(batch));
    let backedUp;
    void aquafarm(['backup', file], live).then((result) => (backedUp = result));
    await until(() => busy.post('/events', oneDeath(batch)).then(() => backedUp));
    assert.deepEqual(backedUp, { code: 0, stdout: `Backed up to ${file}.\n`, stderr: '' });
    assert.deepEqual([readdirSync(dirname(file)), statSync(file).mode & 0o777], [['farm backup'], 0o600]);

    assertOneLine(await aquafarm(['restore', file], live), /Cannot restore .*(has a database|already exists)/);
    assert.equal((await aquafarm(['restore', file], restored)).code, 0);
    const [verified] = await Promise.all([aquafarm(['verify'], restored), serve(t, restored, server.urls)]);
    assert.equal(verified.stdout, 'Batches replayed: 5. Feed lots replayed: 1. Differences: 0.\n');

    const after = await readFarm(farm);
    assert.deepEqual(after.records, before.records);
    assert.deepEqual([before.restored_at, typeof after.restored_at], [null, 'string'], 'phones learn of the restore');
    assert.ok((await busy.post('/events', oneDeath(batch))).batch.totals.dead >= 2);
  });
}

test('a backup overwrites nothing, a damaged one is refused, and verify fails on a tampered copy', async (t) => {
  const [live, copy, file] = [{ DATA_DIR: scratchFolder() }, { DATA_DIR: scratchFolder() }, join(scratchFolder(), 'a')];
  const batch = await (await (await serve(t, live)).newFarm()).stock(ago(30), 1000, 5, { code: 'T9' });
  await aquafarm(['backup', file], live);
  assertOneLine(await aquafarm(['backup', file], live), /exists. A backup never overwrites/);

  writeFileSync(`${file}.cut`, readFileSync(file).subarray(0, 30_000));
  assertOneLine(await aquafarm(['restore', `${file}.cut`], copy), /Cannot restore .*malformed/);
  assert.deepEqual(readdirSync(copy.DATA_DIR), []);

  new Sqlite(file).exec(`update batches set record = replace(record, '"count":1000', '"count":1200')`).close();
  await aquafarm(['restore', file], copy);
  const { code, stdout } = await aquafarm(['verify'], copy);
  assert.deepEqual(
    [code, stdout.split('\n')[0]],
    [1, `Lake Side, batch T9 (${batch}): state.count is 1200, but the records give 1000`],
  );
});

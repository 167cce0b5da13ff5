import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { serveForTests } from '../../../testing/server';
import { enterHistory } from '../../../testing/history';
import { verifyBatch } from '../verifyBatch';
import { verifyAll } from '../verify';
import { verifyDraws, verifyFeedLot } from '../verifyFeed';

const { newFarm, contexts } = serveForTests();

test('verify finds nothing in a true history, and names each figure that was tampered with', async (t) => {
  const { db } = contexts[0];
  const farm = await newFarm();
  const { lot, parent, child, harvest, health, death } = await enterHistory(farm);
  assert.deepEqual(await verifyAll(db), { batches: 4, feedLots: 1, findings: [] });

  const [ofParent, ofChild] = [parent, child].map((id) => (copy) => verifyBatch(copy, id, 'UTC'));
  const ofLot = (copy) => verifyFeedLot(copy, lot);
  const edit = (table: string, column: string, from: string, to: string) =>
    `update ${table} set ${column} = replace(${column}, '${from}', '${to}')`;
  const TAMPERINGS = [
    [
      edit('batches', 'record', '"count":8055', '"count":8000'),
      ofParent,
      /^state.count is 8000, but the records give 8055$/,
    ],
    [edit('batches', 'record', '"feed_g":55000', '"feed_g":55001'), ofParent, /^tallies.feed_g is 55001, .* 55000$/],
    [`update batches set status = 'harvested'`, ofParent, /^status is "harvested", .* "active"$/],
    [
      edit('checkpoints', 'state', '"stocked":10000', '"stocked":9'),
      ofParent,
      /^checkpoints.0.state.totals.stocked is 9,/,
    ],
    ['delete from checkpoints', ofParent, /^checkpoints.0 is nothing/],
    [`delete from events where id = '${death}'`, ofParent, /^state.count is 8055, .* 8060$/m],
    [
      `delete from events where id = '${health}'`,
      ofParent,
      /^transfer .*: parcel.health.0 is .*Florfenicol.* nothing$/m,
    ],
    [`update events set hold_breach = 0 where id = '${harvest}'`, ofChild, /^harvest .*: hold_breach is 0, .* 1$/],
    ['update feed_lots set on_hand_g = 7', ofLot, /^on_hand_g is 7, but the records give 443000$/],
    ['update stock_moves set after_g = 1 where grams = -2000', ofLot, /^move .*: after_g is 1, .* 443000$/],
    ['update events set feed_g = 29000 where feed_g = 30000', ofLot, /^feeding .*: drawn_g is 30000, .* 29000$/],
    [
      'delete from stock_moves where grams = -30000',
      (copy) => verifyDraws(copy, farm.id),
      /^feeding .* has no stock move$/,
    ],
  ] as const;

  for (const [statement, verify, finding] of TAMPERINGS) {
    await t.test(statement.replace(/'[\da-f-]{36}'/, '…'), async () => {
      const copy = await db.startTransaction().execute();
      try {
        await sql.raw(statement).execute(copy);
        assert.match((await verify(copy)).join('\n'), finding);
      } finally {
        await copy.rollback().execute();
      }
    });
  }

  await sql.raw(`${edit('events', 'payload', '"count":5', '"count":50000')} where id = '${death}'`).execute(db);
  assert.match((await verifyAll(db)).findings.join('\n'), /^Lake Side, batch T1 \(.*cannot be replayed.* not 50000\.$/);
});

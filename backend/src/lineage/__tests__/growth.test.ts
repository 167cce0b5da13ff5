import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LAST_PLACE, growthInBook, type GrowthCurve } from '@aquafarm/domain';
import { sql, type KyselyPlugin, type RootOperationNode } from 'kysely';
import { ago } from '../../../testing/client';
import { serveForTests } from '../../../testing/server';
import { milestonesOf } from '../queries';

const { newFarm, contexts } = serveForTests();

const sampled = (weight_g: number) => ({ sample_count: 10, total_weight_g: weight_g * 10 });
const pointsOf = ({ weighings }: Pick<GrowthCurve, 'weighings'>) =>
  weighings.map(({ code, inherited, source, weight_g, adg_g_day }) => [code, inherited, source, weight_g, adg_g_day]);

test('a grandchild has the weighings of its line up to each split, and not what befell the fish left behind', async () => {
  const farm = await newFarm();
  const a = await farm.stock(ago(60), 1000, 5, { code: 'A' });
  await farm.enter(a, 'sampling', ago(50), sampled(15));
  await farm.enter(a, 'harvest', ago(48), { count: 10, total_kg: 1 });
  const child = await farm.split(a, ago(45), 400, { avg_weight_g: 30 });
  await farm.enter(a, 'sampling', ago(45), sampled(12));
  const grandchild = await farm.split(child, ago(40), 200);
  await farm.enter(grandchild, 'sampling', ago(35), sampled(50));
  await farm.enter(grandchild, 'harvest', ago(30), { count: 50, total_kg: 9 });
  await farm.enter(grandchild, 'harvest', ago(25), { count: 100, total_kg: 8, final: true });
  const growth: GrowthCurve = await farm.get(`/batches/${grandchild}/growth`);

  assert.deepEqual(pointsOf(growth), [
    ['A', true, 'stocking', 5, null],
    ['A', true, 'sampling', 15, 1],
    ['A-1', true, 'grading', 30, null],
    ['A-1-1', false, 'sampling', 50, 2],
    ['A-1-1', false, 'harvest', 80, 3],
  ]);
  assert.deepEqual(
    growth.marks.map(({ kind, count, other_id }) => [kind, count, other_id && growth.codes[other_id]]),
    [
      ['split_in', 400, 'A'],
      ['split_in', 200, 'A-1'],
      ['harvest', 50, null],
      ['harvest', 100, null],
    ],
  );
  assert.deepEqual(pointsOf(growthInBook(await farm.get(`/batches/${grandchild}/book`), 'UTC')), [
    ['A-1-1', false, 'earlier', 30, null],
    ['A-1-1', false, 'sampling', 50, 4],
    ['A-1-1', false, 'harvest', 80, 3],
  ]);
});

test('the step that a merge causes is not growth, on either side of a split', async () => {
  const farm = await newFarm();
  const [a, b] = [await farm.stock(ago(30), 100, 10), await farm.stock(ago(30), 100, 30)];
  await farm.enter(b, 'transfer', ago(25), { mode: 'merge', target_batch_id: a });
  const child = await farm.split(a, ago(22), 50);
  await farm.enter(child, 'harvest', ago(21), { count: 5, total_kg: 1 });
  for (const id of [a, child]) {
    await farm.enter(id, 'sampling', ago(20), sampled(25));
    assert.equal((await farm.get(`/batches/${id}/growth`)).weighings.at(-1).adg_g_day, 0.5);
  }
});

test('weighings are found by an index that holds no deaths or feedings', async (t) => {
  if (process.env.TEST_DATABASE_URL) return t.skip('The plan is read from SQLite.');
  const { db } = contexts[0]!;
  const asked: RootOperationNode[] = [];
  const listener: KyselyPlugin = {
    transformQuery: ({ node }) => (asked.push(node), node),
    transformResult: async ({ result }) => result,
  };
  await milestonesOf(db.withPlugin(listener), 'batch', LAST_PLACE);
  const plans = [];
  for (const node of asked) {
    const query = db.getExecutor().compileQuery(node, sql``.compile(db).queryId);
    const { rows } = await db.executeQuery<{ detail: string }>({ ...query, sql: `explain query plan ${query.sql}` });
    plans.push(rows[0]?.detail.match(/INDEX (\w+)/)?.[1]);
  }
  assert.deepEqual(plans, ['events_milestones', 'events_received']);
});

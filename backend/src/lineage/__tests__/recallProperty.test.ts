import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { farmInstant, startOfFarmDay, type Provenance, type Reach } from '@aquafarm/domain';
import fc from 'fast-check';
import { dayAgo, eventInput, type FarmCaller } from '../../../testing/client';
import { serveForTests } from '../../../testing/server';
import { FishModel } from './fishModel';
import { addLot } from './lots';

const { newFarm } = serveForTests();

const KINDS = ['stock', 'split', 'split', 'merge', 'merge', 'merge', 'harvest', 'harvest', 'treat', 'feed'] as const;
const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  pick: fc.nat(),
  other: fc.nat(),
  share: fc.constantFrom(0.2, 0.5, 0.5, 1),
  /** Steps with no day between them happen at one instant, so only their arrival orders them. */
  nextDay: fc.boolean(),
});
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

async function play(farm: FarmCaller, tz: string, steps: Step[], lots: string[]) {
  const [model, unit_id] = [new FishModel(), await farm.addUnit()];
  const [events, lateRecords]: [any[], any[]] = [[], []];
  let daysAgo = 100;
  for (const { kind, pick, other, share, nextDay } of steps) {
    if (nextDay || kind === 'treat') daysAgo -= 1;
    const [day, stocked] = [dayAgo(daysAgo), [...model.batches.keys()].filter((id) => model.fishOf(id).length)];
    const at = farmInstant(day, '00:00', tz);
    const id = stocked[pick % stocked.length];
    const target = stocked.filter((each) => each !== id)[other % (stocked.length - 1)];
    if (!id || kind === 'stock') {
      const payload = { unit_id, species: 'Trout', count: 40, avg_weight_g: 5, hatchery: 'Springs' };
      events.push(eventInput(model.stock(40), 'stocking', at, payload));
      continue;
    }
    const count = Math.ceil(model.fishOf(id).length * share);
    if (kind === 'treat') {
      // Entered last and dated today, so that it takes effect by its start alone.
      const payload = { kind: 'treatment', start: day, end: day, withdrawal_days: 2 };
      lateRecords.push(eventInput(id, 'health', startOfFarmDay(dayAgo(2), tz), payload));
      model.give(id, lateRecords.at(-1).client_id);
    } else if (kind === 'feed') {
      const feed_lot_id = lots[other % lots.length] as string;
      events.push(eventInput(id, 'feeding', at, { feed_lot_id, kg: 0.01 }));
      model.give(id, feed_lot_id);
    } else if (kind === 'harvest') {
      events.push(eventInput(id, 'harvest', at, { count, total_kg: count / 2 }));
      model.harvest(id, events.at(-1).client_id, count);
    } else if (kind === 'merge' && target) {
      events.push(eventInput(id, 'transfer', at, { mode: 'merge', target_batch_id: target, count }));
      model.move(id, target, count);
    } else {
      const child_batch_id = randomUUID();
      events.push(eventInput(id, 'transfer', at, { mode: 'split', child_batch_id, target_unit_id: unit_id, count }));
      model.move(id, child_batch_id, count);
    }
  }
  const records = [...events, ...lateRecords].map((body) => ({ path: '/events', body }));
  for (const result of (await farm.post('/sync', { records })).results) assert.equal(result.error, undefined);
  return { model, treatments: lateRecords.map((record) => record.client_id as string) };
}

function assertReach(reach: Reach, model: FishModel, subject: string) {
  const harvests = reach.harvests.map((harvest) => harvest.event_id).sort();
  const batches = model.batchesReached(subject);
  assert.deepEqual(reach.batches.map((batch) => batch.id).sort(), batches);
  assert.deepEqual(
    harvests,
    model.harvestsWhere((fish) => fish.mayHaveHad.has(subject)),
  );
  for (const id of model.harvestsWhere((fish) => fish.had.has(subject))) assert.ok(harvests.includes(id));
  const suspects = (groups: FishModel['batches']) =>
    [...groups.values()].flat().filter((fish) => fish.mayHaveHad.has(subject)).length;
  assert.deepEqual([reach.totals.on_farm, reach.totals.harvested], [suspects(model.batches), suspects(model.harvests)]);
}

test('a recall reaches the very fish that a model of individual fish cannot rule out', async () => {
  const zones = fc.constantFrom('UTC', 'Pacific/Auckland', 'America/Santiago');
  const property = fc.asyncProperty(zones, fc.array(step, { minLength: 12, maxLength: 30 }), async (tz, steps) => {
    const farm = await newFarm({ tz });
    const lots = [await addLot(farm), await addLot(farm)];
    const { model, treatments } = await play(farm, tz, steps, lots);

    for (const id of model.batches.keys()) assertReach(await farm.get(`/batches/${id}/recall`), model, id);
    for (const id of treatments) assertReach(await farm.get(`/events/${id}/recall`), model, id);
    for (const id of lots) assertReach(await farm.get(`/feed-lots/${id}/recall`), model, id);
    for (const [id, [fish]] of model.harvests) {
      const { origins, health, units }: Provenance = await farm.get(`/events/${id}/recall`);
      const met = (subjects: string[]) => subjects.filter((subject) => fish?.mayHaveHad.has(subject)).sort();
      const batchIds = [...model.batches.keys()];
      assert.deepEqual(
        origins.map((origin) => `stocking ${origin.batch_id}`).sort(),
        met(batchIds.map((batchId) => `stocking ${batchId}`)),
      );
      assert.ok(Math.abs(origins.reduce((sum, origin) => sum + origin.share_pct, 0) - 100) < 1e-9);
      assert.deepEqual(health.map((record) => record.id).sort(), met(treatments));
      assert.deepEqual(units.map((spell) => spell.batch_id).sort(), met(batchIds));
    }
  });
  await fc.assert(property, { seed: 7, numRuns: 25 });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { DAY_MS, shiftInstant } from '@aquafarm/domain';
import fc from 'fast-check';
import { moves, play } from '../../../../domain/testing/randomFarm';
import { eventInput } from '../../../testing/client';
import { subjectOf } from '../../../testing/ledgerSubject';
import { serveForTests } from '../../../testing/server';
import { addLot, addTable, onHand } from '../../feed/__tests__/fixtures';
import { UUID } from '../../http/__tests__/requests';
import { verifyAll } from '../../maintenance/verify';

const { newFarm, contexts } = serveForTests();
const tz = 'Europe/Oslo';

async function fedFarm() {
  const farm = await newFarm({ tz });
  await addTable(farm);
  return { farm, lot: await addLot(farm, 1000), subject: await subjectOf(farm, tz) };
}
type FedFarm = Awaited<ReturnType<typeof fedFarm>>;

/** A random script of entries, corrections and deletions, with feedings among them. */
async function recordsOf(script: Parameters<typeof play>[1], { subject, lot }: FedFarm) {
  const records: { path: string; body: object }[] = [];
  const enter = (body: any) => {
    records.push({ path: '/events', body });
    const at = shiftInstant(body.at, (records.length % 5) * DAY_MS);
    const feeding = eventInput(body.batch_id, 'feeding', at, { feed_lot_id: lot, kg: 0.1 });
    // The player's plain model knows no feedings, so they go only into the script.
    if (records.length % 3 === 0) records.push({ path: '/events', body: feeding });
    return subject.enter(body);
  };
  const remove = (event_id: string) => {
    records.push({ path: '/event-deletions', body: { event_id } });
    return subject.remove(event_id);
  };
  await play({ ...subject, enter, remove }, script, Infinity);
  return records;
}

/** The same records for another farm. */
function copyFor(to: FedFarm, from: FedFarm, records: object[]): { path: string; body: object }[] {
  const twins = new Map([
    [from.lot, to.lot],
    ...from.subject.units.map((unit, n) => [unit, to.subject.units[n]] as const),
  ]);
  const twinOf = (id: string) => twins.get(id) ?? twins.set(id, randomUUID()).get(id)!;
  return JSON.parse(JSON.stringify(records).replace(UUID, twinOf));
}

async function figuresOf({ farm, lot }: FedFarm) {
  const batches = await farm.all(`/batches?farm_id=${farm.id}`);
  return [await onHand(farm, lot), batches.map((batch) => [batch.code, batch.avg_weight_g, batch.totals])];
}

// A queue is judged on what its transaction holds in memory, and a single call on what is stored.
test('one queue of random late entries, corrections and deletions ends as its single calls do', async () => {
  const property = fc.asyncProperty(moves(160), async (script) => {
    const [author, single, queued] = [await fedFarm(), await fedFarm(), await fedFarm()];
    const records = await recordsOf(script, author);
    const verdicts = [];
    for (const { path, body } of copyFor(single, author, records)) {
      verdicts.push((await single.farm.call('POST', path, body)).body.error?.code);
    }
    const { results } = await queued.farm.post('/sync', { records: copyFor(queued, author, records) });
    assert.deepEqual(
      results.map(({ error }: any) => error?.code),
      verdicts,
    );
    assert.deepEqual(await figuresOf(queued), await figuresOf(single));
  });
  await fc.assert(property, { seed: 1, numRuns: Number(process.env.PROPERTY_RUNS ?? 1), endOnFailure: true });
  assert.deepEqual((await verifyAll(contexts[0].db)).findings, []);
});

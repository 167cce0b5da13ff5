import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { MemoryLedger } from '../../../testing/memoryLedger';
import { ZONES, assertAgrees, moves, play } from '../../../testing/randomFarm';
import { LAST_PLACE } from '../place';
import { stateBefore } from '../book';

for (const [seed, tz] of ZONES.entries()) {
  test(`in ${tz}, counts balance and holds follow the fish through entries, corrections and deletions`, async () => {
    const property = fc.asyncProperty(moves(70), async (script) => {
      const ledger = new MemoryLedger(tz);
      await play(ledger, script, 5);
      for (const book of Object.values(ledger.books).filter(({ batch }) => !batch.removed)) {
        assert.deepEqual(book.batch.state, stateBefore(book, LAST_PLACE, tz), 'the cache equals a full replay');
      }
    });
    await fc.assert(property, { seed, numRuns: Number(process.env.PROPERTY_RUNS ?? 12), endOnFailure: true });
  });
}

test('events at distinct times give one state in any accepted order of arrival', async () => {
  let accepted = 0;
  const property = fc.asyncProperty(moves(30), fc.infiniteStream(fc.noBias(fc.nat())), async (script, dice) => {
    const first = new MemoryLedger('Europe/Oslo');
    const distinct = script.map((move, n) => ({ ...move, verb: 'enter' as const, hour: move.hour + (n + 1) / 60 }));
    const events = await play(first, distinct, 99);

    const second = new MemoryLedger(first.tz, first.units);
    let waiting = events
      .map((event) => [dice.next().value, event])
      .sort((a, b) => a[0] - b[0])
      .map(([, event]) => event);
    // What is refused for want of an event that has not arrived yet is sent again.
    for (let left = Infinity; waiting.length < left;) {
      left = waiting.length;
      const refusals = await Promise.all(waiting.map(second.enter));
      waiting = waiting.filter((_, n) => refusals[n]);
    }
    if (waiting.length) return;
    accepted += 1;
    await assertAgrees(second, events);
    for (const [id, { batch }] of Object.entries(first.books))
      assert.deepEqual(second.books[id].batch.state, batch.state);
  });
  await fc.assert(property, { seed: 7, numRuns: 60, endOnFailure: true });
  assert.ok(accepted > 20, `only ${accepted} orders were accepted whole`);
});

import { test } from 'node:test';
import fc from 'fast-check';
import { moves, play } from '../../../../domain/testing/randomFarm';
import { subjectOf } from '../../../testing/ledgerSubject';
import { serveForTests } from '../../../testing/server';

const { newFarm } = serveForTests();

for (const [seed, tz] of ['Pacific/Auckland', 'America/Santiago'].entries()) {
  test(`in ${tz}, the stored ledger agrees with the plain model across checkpoints`, async () => {
    const property = fc.asyncProperty(moves(220), async (script) => {
      await play(await subjectOf(await newFarm({ tz }), tz), script, 60);
    });
    await fc.assert(property, { seed, numRuns: Number(process.env.PROPERTY_RUNS ?? 1), endOnFailure: true });
  });
}

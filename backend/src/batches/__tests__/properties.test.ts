import { test } from 'node:test';
import fc from 'fast-check';
import { moves, play, type Subject } from '../../../../domain/testing/randomFarm';
import { serveForTests } from '../../../testing/server';

const { newFarm } = serveForTests();

for (const [seed, tz] of ['Pacific/Auckland', 'America/Santiago'].entries()) {
  test(`in ${tz}, the stored ledger agrees with the plain model across checkpoints`, async () => {
    const property = fc.asyncProperty(moves(220), async (script) => {
      const farm = await newFarm({ tz });
      const subject: Subject = {
        tz,
        units: [await farm.addUnit(), await farm.addUnit(), await farm.addUnit()],
        enter: async (input) => (await farm.call('POST', '/events', input)).body.error?.code,
        remove: async (id) => (await farm.call('DELETE', `/events/${id}`)).body.error?.code,
        batch: farm.batch,
        breachedHarvests: async (id) =>
          (await farm.timeline(id, '?types=harvest'))
            .filter((entry) => entry.hold_breach && !entry.inherited)
            .map((entry) => entry.id),
      };
      await play(subject, script, 60);
    });
    await fc.assert(property, { seed, numRuns: Number(process.env.PROPERTY_RUNS ?? 1), endOnFailure: true });
  });
}

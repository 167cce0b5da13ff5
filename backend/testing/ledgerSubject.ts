import type { Subject } from '../../domain/testing/randomFarm';
import type { FarmCaller } from './client';

/** A farm on the real API, for the random player. */
export async function subjectOf(farm: FarmCaller, tz: string): Promise<Subject> {
  return {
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
}

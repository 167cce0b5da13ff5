import type { FarmCaller } from '../backend/testing/client';
import { rounded, seeded } from './random';
import type { Entry, Shoal } from './simulation';
import { SPECIES } from './site';

/** The latest harvests are left for the plant operator to enter. */
const AWAITING_RESULT = 2;

export async function addPlantResults(plant: FarmCaller, entries: Entry[], shoals: Shoal[]): Promise<void> {
  const random = seeded(5113);
  const harvests = entries.filter(({ type }) => type === 'harvest').slice(0, -AWAITING_RESULT);
  for (const { client_id, batch_id, payload } of harvests) {
    const { species } = shoals.find(({ id }) => id === batch_id) as Shoal;
    const received_kg = rounded(Number(payload.total_kg) * random(0.985, 1));
    const rejected = random(0.005, 0.03);
    await plant.post('/plant-results', {
      harvest_event_id: client_id,
      received_kg,
      gutted_kg: rounded(received_kg * random(0.85, 0.88)),
      fillet_kg: rounded(received_kg * SPECIES[species].filletShare * random(0.95, 1.05)),
      rejects_kg: rounded(received_kg * rejected),
      grade: rejected < 0.022 ? 'A' : 'B',
    });
  }
}

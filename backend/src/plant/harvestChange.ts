import { Refusal, type Change } from '@aquafarm/domain';
import type { FarmWrite } from '../farms/farmWrite';

export async function requireNoPlantResultLost({ db }: FarmWrite, { add, remove }: Change): Promise<void> {
  if (add || remove?.type !== 'harvest') return;
  if (await db.selectFrom('plant_results').select('id').where('harvest_event_id', '=', remove.id).executeTakeFirst()) {
    throw new Refusal('has_plant_result', 'This harvest has a plant result. Correct the harvest instead.');
  }
}

/** A corrected harvest keeps its plant result. */
export async function movePlantResult(write: FarmWrite, { add, remove }: Change): Promise<void> {
  if (!add || remove?.type !== 'harvest') return;
  await write.flush();
  await write.db
    .updateTable('plant_results')
    .set({ harvest_event_id: add.id })
    .where('harvest_event_id', '=', remove.id)
    .execute();
}

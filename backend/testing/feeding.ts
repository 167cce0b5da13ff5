import { addLot } from '../src/feed/__tests__/fixtures';
import type { FarmCaller } from './client';

/** Receives a new lot of just that much feed, feeds it all, and gives the feeding's id. */
export async function feedFromNewLot(farm: FarmCaller, batch: string, at: string, kg: number, lot: object = {}) {
  const feed_lot_id = await addLot(farm, kg, { product: 'Grower', ...lot });
  return farm.enter(batch, 'feeding', at, { feed_lot_id, kg }, { confirm: true });
}

import { randomUUID } from 'node:crypto';
import { dayAgo, type FarmCaller } from './client';

/** Receives a new lot of just that much feed, feeds it all, and gives the feeding's id. */
export async function feedFromNewLot(farm: FarmCaller, batch: string, at: string, kg: number, lot: object = {}) {
  const fields = { farm_id: farm.id, product: 'Grower', pellet_mm: 2, cost_per_kg: 1, expiry: dayAgo(-90), ...lot };
  const feed_lot_id = (await farm.post('/feed-lots', fields)).id;
  await farm.post('/stock-moves', { client_id: randomUUID(), feed_lot_id, kind: 'receipt', kg });
  return farm.enter(batch, 'feeding', at, { feed_lot_id, kg }, { confirm: true });
}

import { randomUUID } from 'node:crypto';
import { dayAgo, type FarmCaller } from '../../../testing/client';

/** Gives the id of a new lot with 100 kg on hand. */
export async function addLot(farm: FarmCaller): Promise<string> {
  const lot = { farm_id: farm.id, product: 'Grower', pellet_mm: 3, cost_per_kg: 1, expiry: dayAgo(-90) };
  const { id } = await farm.post('/feed-lots', lot);
  await farm.post('/stock-moves', { client_id: randomUUID(), feed_lot_id: id, kind: 'receipt', kg: 100 });
  return id;
}

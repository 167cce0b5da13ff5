import { randomUUID } from 'node:crypto';
import { dayAgo, type FarmCaller } from '../../../testing/client';

export const STARTER = { min_g: 1, max_g: 10, rate_pct: 5, product: 'Starter' };
export const GROWER = { min_g: 10, max_g: 100, rate_pct: 3, product: 'Grower' };

export function moveInput(feed_lot_id: string, kg: unknown, more: object = {}) {
  return { client_id: randomUUID(), feed_lot_id, kind: 'receipt', kg, ...more };
}

/** Gives the id of a new lot that holds `kg`. */
export async function addLot(farm: FarmCaller, kg: number, fields: object = {}): Promise<string> {
  const lot = { farm_id: farm.id, product: 'Starter', pellet_mm: 1, cost_per_kg: 2, expiry: dayAgo(-200), ...fields };
  const { id } = await farm.post('/feed-lots', lot);
  if (kg) await farm.post('/stock-moves', moveInput(id, kg));
  return id;
}

export function addTable(farm: FarmCaller, rows: object[] = [STARTER, GROWER], species = 'Tilapia') {
  return farm.post('/feed-tables', { farm_id: farm.id, species, rows });
}

export async function onHand(farm: FarmCaller, lot: string): Promise<number> {
  return (await farm.all(`/feed-lots?farm_id=${farm.id}`)).find(({ id }) => id === lot).kg_on_hand;
}

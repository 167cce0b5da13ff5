import type { Day } from '../days';

export interface FeedLot {
  id: string;
  farm_id: string;
  product: string;
  pellet_mm: number;
  kg_on_hand: number;
  cost_per_kg: number;
  expiry: Day;
}

export interface StockMoveInput {
  client_id: string;
  feed_lot_id: string;
  kind: 'receipt' | 'adjust';
  kg: number;
  reason?: string;
}

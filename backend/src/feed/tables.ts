import type { FeedLot, StockMove } from '@aquafarm/domain';

export type FeedLotRow = Omit<FeedLot, 'kg_on_hand'> & { on_hand_g: number; rev: number };

/** Rows are only ever added, and a lot's add up to its `on_hand_g`. */
export interface StockMoveRow extends Omit<StockMove, 'kg' | 'kg_after' | 'batch_code' | 'fed_at'> {
  farm_id: string;
  grams: number;
  after_g: number;
  rev: number;
}

export interface FeedTableRow {
  id: string;
  farm_id: string;
  species: string;
  /** The folded species; null once the table is deleted. */
  species_key: string | null;
  /** The table's rows, as JSON. */
  bands: string;
  rev: number;
}

export interface FeedTables {
  feed_lots: FeedLotRow;
  stock_moves: StockMoveRow;
  feed_tables: FeedTableRow;
}

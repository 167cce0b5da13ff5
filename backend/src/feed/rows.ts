import type { FeedLot, FeedTable, StockMove } from '@aquafarm/domain';
import type { FeedLotRow, FeedTableRow, StockMoveRow } from './tables';

export function lotOfRow({ on_hand_g, rev: _rev, ...lot }: FeedLotRow): FeedLot {
  return { ...lot, kg_on_hand: on_hand_g / 1000 };
}

export function moveOfRow({ grams, after_g, rev: _rev, farm_id: _farm, ...move }: StockMoveRow): StockMove {
  return { ...move, kg: grams / 1000, kg_after: after_g / 1000 };
}

export function tableOfRow({ id, farm_id, species, species_key, bands }: FeedTableRow): FeedTable {
  return { id, farm_id, species, rows: JSON.parse(bands), deleted: species_key === null };
}

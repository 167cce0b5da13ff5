import type { Day } from '../days';
import { foldText } from '../input/text';
import { isStocked, type Batch } from '../ledger/batch';
import { toGrams } from '../ledger/tallies';
import { isExpired, type FeedLot } from './stock';
import { rationOf, type FeedTable } from './tables';

export const LOW_STOCK_DAYS = 7;

/** How long one product lasts at today's rations. */
export interface Cover {
  product: string;
  /** In lots that have not expired. */
  kg_on_hand: number;
  /** For all batches that eat it. */
  daily_kg: number;
  /** Null while no batch eats it. */
  cover_days: number | null;
  low: boolean;
}

/** The cover of each product that has a lot or is eaten, the shortest first. */
export function stockCover(lots: FeedLot[], tables: FeedTable[], batches: Batch[], today: Day): Cover[] {
  const sums = new Map<string, { product: string; grams: number; daily_kg: number }>();
  const add = (product: string, grams: number, kg: number): void => {
    const sum = sums.get(foldText(product)) ?? { product, grams: 0, daily_kg: 0 };
    sums.set(foldText(product), { ...sum, grams: sum.grams + grams, daily_kg: sum.daily_kg + kg });
  };
  for (const batch of batches.filter(isStocked)) {
    const ration = rationOf(tables, batch.state);
    if (ration) add(ration.product, 0, ration.kg);
  }
  for (const lot of lots) add(lot.product, isExpired(lot, today) ? 0 : toGrams(lot.kg_on_hand), 0);

  const covers = [...sums.values()].map(({ product, grams, daily_kg }): Cover => {
    // Exactly a week's feed must not read as 6.999999999999999 days.
    const cover_days = daily_kg > 0 ? Number((grams / 1000 / daily_kg).toPrecision(12)) : null;
    const low = cover_days !== null && cover_days < LOW_STOCK_DAYS;
    return { product, kg_on_hand: grams / 1000, daily_kg, cover_days, low };
  });
  const days = (cover: Cover): number => cover.cover_days ?? Number.MAX_VALUE;
  return covers.sort((a, b) => days(a) - days(b) || a.product.localeCompare(b.product));
}

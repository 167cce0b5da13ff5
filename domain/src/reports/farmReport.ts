import { farmDaysBetween } from '../days';
import { conversionRatios, survivalOf, type Indices } from '../indices/indices';
import type { BatchState } from '../ledger/batch';

export type FarmIndices = Omit<Indices, 'weighings'>;

export interface ReportRow extends Indices {
  batch_id: string;
  code: string;
  species: string;
}

export interface FarmReport {
  totals: FarmIndices;
  /** The batches that had fish or an event in the period, newest first. */
  batches: ReportRow[];
}

/** One batch's indices for a period, and its state at the period's end. */
export interface BatchPeriod {
  indices: Indices;
  end: BatchState;
}

const sumOf = <Item>(items: Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

/** The batches' mean rate. Each counts by its fish and by the days between its two weighings. */
function meanRate(batches: BatchPeriod[], rate: 'adg_g_day' | 'sgr_pct_day', tz: string): number | null {
  const fishDays = ({ indices: { weighings }, end: { totals } }: BatchPeriod): number => {
    const [first, last] = weighings;
    return first && last ? (totals.stocked + totals.moved_in) * farmDaysBetween(first.at, last.at, tz) : 0;
  };
  const rated = batches.filter(({ indices }) => indices[rate] !== null);
  const all = sumOf(rated, fishDays);
  return all > 0 ? sumOf(rated, (batch) => (batch.indices[rate] ?? 0) * (fishDays(batch) / all)) : null;
}

/**
 * `relatives` are the end states of batches that are linked to these by transfers but have no part in the period.
 * With them every lineage is whole, so the moves drop out of survival.
 */
export function farmIndices(batches: BatchPeriod[], relatives: BatchState[], tz: string): FarmIndices {
  const total = (key: 'feed_kg' | 'feed_cost' | 'gain_kg' | 'dead_kg'): number =>
    sumOf(batches, ({ indices }) => indices[key]);
  const [feed_kg, gain_kg, dead_kg] = [total('feed_kg'), total('gain_kg'), total('dead_kg')];
  const ends = [...batches.map(({ end }) => end), ...relatives];
  const alive = sumOf(ends, ({ count }) => count);
  const harvested = sumOf(ends, ({ totals }) => totals.harvested);
  const stocked = sumOf(ends, ({ totals }) => totals.stocked);
  return {
    feed_kg,
    feed_cost: total('feed_cost'),
    gain_kg,
    dead_kg,
    ...conversionRatios(feed_kg, gain_kg, dead_kg),
    adg_g_day: meanRate(batches, 'adg_g_day', tz),
    sgr_pct_day: meanRate(batches, 'sgr_pct_day', tz),
    survival_pct: survivalOf(alive, { harvested, stocked, moved_in: 0, moved_out: 0 }),
  };
}

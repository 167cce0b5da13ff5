import { sameText } from '../input/text';
import type { Tallies } from './batch';
import type { LedgerEvent } from './events';

export const NO_TALLIES: Tallies = { feed_g: 0, feed_cost: 0, deaths: [] };

/** Feed is kept in whole grams, so that sums are exact. */
export function toGrams(kg: number): number {
  return Math.round(kg * 1000);
}

/** The tallies with one event counted in (+1) or taken out (-1). */
export function tally(tallies: Tallies, event: LedgerEvent, sign: 1 | -1): Tallies {
  if (event.type === 'feeding') {
    const feed_g = tallies.feed_g + sign * toGrams(event.payload.kg);
    return { ...tallies, feed_g, feed_cost: feed_g ? tallies.feed_cost + sign * (event.cost ?? 0) : 0 };
  }
  if (event.type !== 'mortality') return tallies;
  const { cause, count } = event.payload;
  const known = tallies.deaths.find((row) => sameText(row.cause, cause));
  const row = { cause: known?.cause ?? cause, count: (known?.count ?? 0) + sign * count };
  const deaths = [...tallies.deaths.filter((other) => other !== known), row].filter((kept) => kept.count > 0);
  return { ...tallies, deaths: deaths.sort((a, b) => b.count - a.count || (a.cause < b.cause ? -1 : 1)) };
}

import { endOfFarmDay, farmDay, shiftDay, type Day, type Instant } from '../days';
import { growthRates, type GrowthRates } from '../indices';
import { distinctTexts, sameText } from '../input/text';
import type { BatchState } from '../ledger/batch';
import type { Cover } from './cover';
import { rationOf, type FeedTable } from './tables';

export const MAX_PROJECTION_DAYS = 90;

const GROWTH_WINDOW_DAYS = 14;
const ASSUMED_SGR = 1;

export interface Growth {
  sgr_pct_day: number;
  /** The two weighings that gave the rate; null where it is assumed. */
  weighings: GrowthRates['weighings'] | null;
}

/** `kg`, `product` and `rate_pct` are null on a day when no band holds the fish. */
export interface ProjectedDay {
  date: Day;
  avg_weight_g: number;
  kg: number | null;
  product: string | null;
  rate_pct: number | null;
}

/** The answer of `GET /batches/:id/projection`. */
export interface Projection {
  items: ProjectedDay[];
  growth: Growth;
  /** Of the first day's product. */
  cover_days: number | null;
  /** Of each product in `items`, in the order in which the fish need them. */
  covers: Cover[];
}

/** The end of the day that opens the 14 days up to the batch's latest weighing. */
export function growthWindowOpens({ latest }: BatchState, tz: string): Instant {
  return endOfFarmDay(shiftDay(farmDay(latest.at, tz), -GROWTH_WINDOW_DAYS), tz);
}

/** `opening` is the batch's state when the window opens, or null if it had not begun. */
export function recentGrowth(opening: BatchState | null, state: BatchState, tz: string): Growth {
  const first = opening?.latest ?? state.first_day?.latest ?? state.start;
  const { sgr_pct_day, weighings } = growthRates(first, state.latest, tz);
  return sgr_pct_day === null ? { sgr_pct_day: ASSUMED_SGR, weighings: null } : { sgr_pct_day, weighings };
}

/** The first day has the batch's weight on record, and each later one grows it. */
export function projectDays(
  tables: FeedTable[],
  state: BatchState,
  { sgr_pct_day }: Growth,
  firstDay: Day,
  days: number,
): ProjectedDay[] {
  return Array.from({ length: days }, (_, n) => {
    const avg_weight_g = state.avg_weight_g * Math.exp((sgr_pct_day * n) / 100);
    const ration = rationOf(tables, { ...state, avg_weight_g });
    return { date: shiftDay(firstDay, n), avg_weight_g, kg: null, product: null, rate_pct: null, ...ration };
  });
}

/** The cover of each product that these days need. One that the farm has yet to buy has 0 kg. */
export function coversFor(days: ProjectedDay[], farmCovers: Cover[]): Cover[] {
  const products = distinctTexts(days.flatMap(({ product }) => product ?? []));
  const none = { kg_on_hand: 0, daily_kg: 0, cover_days: null, low: false };
  return products.map(
    (product) => farmCovers.find((cover) => sameText(cover.product, product)) ?? { product, ...none },
  );
}

import { farmDay, type Day } from '../days';
import type { LedgerEvent } from '../ledger/events';
import type { Verdict } from '../ledger/judge';
import { read, type Awaitable, type Reading } from '../ledger/source';
import { toGrams } from '../ledger/tallies';
import { Refusal, type RefusalDetails } from '../refusal';
import { isExpired, lotAfter, type FeedLot } from './stock';
import { rationOf, type FeedTable, type Ration } from './tables';

export type Feeding = LedgerEvent<'feeding'>;

/** A day's feed may pass its projection by half before someone must confirm it. */
const USUAL_SHARE = 1.5;

/** Where the feed rules read: the server's database, or the phone's copy. */
export interface FeedSource {
  tz: string;
  /** Throws 404 for a lot that the farm does not have. */
  lot(id: string): Awaitable<FeedLot>;
  tables(): Awaitable<FeedTable[]>;
  gramsFed(batchId: string, day: Day): Awaitable<number>;
}

/** Feed that a feeding takes from a lot or gives back, with the lot as that leaves it. */
export interface Draw {
  feeding: Feeding;
  sign: 1 | -1;
  lot: FeedLot;
}

export function asFeeding(event: LedgerEvent | undefined): Feeding | undefined {
  return event?.type === 'feeding' ? event : undefined;
}

export function isOverfed(ration: Ration, grams: number): boolean {
  return grams > toGrams(ration.kg * USUAL_SHARE);
}

/** A feeding's cost at its lot's price. A correction that keeps the lot keeps the price too. */
export function costOf({ payload }: Feeding, lot: FeedLot, corrected?: Feeding): number {
  const grams = toGrams(payload.kg);
  if (corrected?.payload.feed_lot_id !== lot.id) return (grams * lot.cost_per_kg) / 1000;
  return ((corrected.cost ?? 0) * grams) / toGrams(corrected.payload.kg);
}

/** One refusal names all that is unusual, since one `confirm` answers it. A correction is asked only what is new. */
function* requireUsual(source: FeedSource, feeding: Feeding, lot: FeedLot, { remove, fed }: Verdict): Reading<void> {
  const corrected = asFeeding(remove);
  const day = farmDay(feeding.at, source.tz);
  const sameDay = corrected && farmDay(corrected.at, source.tz) === day ? corrected.payload : undefined;
  const extra_g = toGrams(feeding.payload.kg) - toGrams(sameDay?.kg ?? 0);
  const details: RefusalDetails = {};
  const doubts: string[] = [];

  const ration = extra_g > 0 && fed && rationOf(yield* read(source.tables()), fed);
  if (ration && isOverfed(ration, (yield* read(source.gramsFed(feeding.batch_id, day))) + extra_g)) {
    details.projected_kg = ration.kg;
    doubts.push(`The day's feed is over 50 % more than the projected ${toGrams(ration.kg) / 1000} kg.`);
  }
  if (isExpired(lot, day) && sameDay?.feed_lot_id !== lot.id) {
    details.expired_on = lot.expiry;
    doubts.push(`The lot expired on ${lot.expiry}.`);
  }
  if (doubts.length) throw new Refusal('needs_confirmation', `${doubts.join(' ')} Send confirm to keep it.`, details);
}

/** What a change that the ledger accepts does to the stock. Throws a `Refusal`, and writes nothing. */
export function* judgeDraws(source: FeedSource, verdict: Verdict, confirmed: boolean = false): Reading<Draw[]> {
  const [added, removed] = [asFeeding(verdict.add), asFeeding(verdict.remove)];
  const draws: Draw[] = [];
  if (removed) {
    const { feed_lot_id, kg } = removed.payload;
    draws.push({ feeding: removed, sign: 1, lot: lotAfter(yield* read(source.lot(feed_lot_id)), kg) });
  }
  if (added) {
    const { feed_lot_id, kg } = added.payload;
    const lot = draws.find((draw) => draw.lot.id === feed_lot_id)?.lot ?? (yield* read(source.lot(feed_lot_id)));
    draws.push({ feeding: added, sign: -1, lot: lotAfter(lot, -kg) });
    if (!confirmed) yield* requireUsual(source, added, lot, verdict);
  }
  return draws;
}

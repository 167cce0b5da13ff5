import type { InferType } from 'yup';
import type { Day, Instant } from '../days';
import { REQUIRED, choice, day, id, measure, name, record, text } from '../input/fields';
import { problem } from '../input/problems';
import { toGrams } from '../ledger/tallies';
import { Refusal } from '../refusal';

export const STOCK_MOVE_KINDS = ['receipt', 'adjust'] as const;

const MOST_KG = 1e7;

export const feedLotSchema = record({
  product: name().required(REQUIRED),
  pellet_mm: measure(0, 100).required(REQUIRED),
  cost_per_kg: measure(0, 1e9).required(REQUIRED),
  expiry: day().required(REQUIRED),
});

export const receivedKg = measure(0.001, MOST_KG);

export const stockMoveSchema = record({
  client_id: id().required(REQUIRED),
  feed_lot_id: id().required(REQUIRED),
  kind: choice(STOCK_MOVE_KINDS).required(REQUIRED),
  kg: measure(-MOST_KG, MOST_KG)
    .required(REQUIRED)
    .when('kind', {
      is: 'receipt',
      then: (kg) => kg.concat(receivedKg).required(REQUIRED),
      otherwise: (kg) => kg.test('moves', problem('not_zero'), (given) => toGrams(given) !== 0),
    }),
  reason: text().when('kind', { is: 'adjust', then: (reason) => reason.required(REQUIRED) }),
});

export type FeedLotInput = InferType<typeof feedLotSchema>;
export type StockMoveInput = InferType<typeof stockMoveSchema>;

export interface FeedLot extends FeedLotInput {
  id: string;
  farm_id: string;
  kg_on_hand: number;
}

/** One line of a lot's history. A deleted or corrected feeding comes back as a `feeding` above 0. */
export interface StockMove {
  id: string;
  feed_lot_id: string;
  kind: StockMoveInput['kind'] | 'feeding';
  kg: number;
  kg_after: number;
  reason: string | null;
  event_id: string | null;
  batch_id: string | null;
  /** In lists only: a feeding's batch, and when the fish got it. */
  batch_code?: string;
  fed_at?: Instant;
  user_id: string;
  /** When it was entered, which is when the stock changed. */
  at: Instant;
}

/** A lot is good through its expiry day. */
export function isExpired(lot: FeedLot, on: Day): boolean {
  return lot.expiry < on;
}

/** The lot after feed went in (above 0) or out. It adds in whole grams, and refuses to go below nothing. */
export function lotAfter(lot: FeedLot, kg: number): FeedLot {
  const grams = toGrams(lot.kg_on_hand) + Math.sign(kg) * toGrams(Math.abs(kg));
  if (grams < 0) {
    throw new Refusal('insufficient_stock', `The lot of ${lot.product} has ${lot.kg_on_hand} kg, not ${-kg} kg.`, {
      available_kg: lot.kg_on_hand,
    });
  }
  return { ...lot, kg_on_hand: grams / 1000 };
}

/** The lots in the order to use them: those still good first, and among them the one that expires first. */
export function inOrderOfUse(lots: FeedLot[], on: Day): FeedLot[] {
  const rank = (lot: FeedLot): number => (lot.kg_on_hand === 0 ? 2 : isExpired(lot, on) ? 1 : 0);
  return [...lots].sort((a, b) => rank(a) - rank(b) || (a.expiry + a.id < b.expiry + b.id ? -1 : 1));
}

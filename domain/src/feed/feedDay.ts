import { endOfFarmDay, startOfFarmDay, type Day, type Instant } from '../days';
import { sameText } from '../input/text';
import { bookAtEnd, reaches, stateBefore, type Book } from '../ledger/book';
import { placeAfter } from '../ledger/place';
import { toGrams } from '../ledger/tallies';
import { asFeeding, type Feeding } from './feeding';
import { inOrderOfUse, type FeedLot } from './stock';
import { rationOf, type FeedTable, type Ration } from './tables';

/** The first and the last instant of a farm day. */
export type DaySpan = [Instant, Instant];

export function spanOfDay(day: Day, tz: string): DaySpan {
  return [startOfFarmDay(day, tz), endOfFarmDay(day, tz)];
}

export function feedingsIn({ lines }: Pick<Book, 'lines'>, [from, until]: DaySpan): Feeding[] {
  return lines.flatMap((line) => (from <= line.at && line.at <= until && asFeeding(line)) || []);
}

export function gramsOf(feedings: Feeding[]): number {
  return feedings.reduce((grams, { payload }) => grams + toGrams(payload.kg), 0);
}

/** The ration of the fish as they stood at an instant. Null too where the book does not reach back that far. */
export function rationAt(tables: FeedTable[], book: Book, at: Instant, tz: string): Ration | null {
  const place = placeAfter(at);
  const state = reaches(book, place) && stateBefore(bookAtEnd(book.batch, place) ?? book, place, tz);
  return state ? rationOf(tables, state) : null;
}

/** What is left of a ration, to the step that a scale at the pond can weigh: 10 g from 1 kg up, 100 g from 10 kg up. */
export function kgLeft(ration: Ration, fed_g: number): number {
  const step_g = ration.kg < 1 ? 1 : ration.kg < 10 ? 10 : 100;
  return (Math.max(0, Math.round((toGrams(ration.kg) - fed_g) / step_g)) * step_g) / 1000;
}

/** The lot of that product to feed from. With no product known, the farm's one product in stock will do. */
export function lotToUse(lots: FeedLot[], product: string | undefined, on: Day): FeedLot | undefined {
  const inStock = inOrderOfUse(
    lots.filter((lot) => lot.kg_on_hand > 0),
    on,
  );
  if (product) return inStock.find((lot) => sameText(lot.product, product));
  return inStock.every((lot) => sameText(lot.product, inStock[0]?.product ?? '')) ? inStock[0] : undefined;
}

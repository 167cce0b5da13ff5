import type { InferType } from 'yup';
import { REQUIRED, list, measure, name, record } from '../input/fields';
import { problem } from '../input/problems';
import { sameText } from '../input/text';
import { kilograms, type BatchState } from '../ledger/batch';

export const MAX_BANDS = 50;

const weight = measure(0, 1_000_000).required(REQUIRED);

const bandSchema = record({
  min_g: weight,
  max_g: weight.test('order', (max_g, { parent, createError }) =>
    max_g <= parent.min_g ? createError({ message: problem('above', parent.min_g) }) : true,
  ),
  rate_pct: measure(0.01, 100).required(REQUIRED),
  product: name().required(REQUIRED),
});

/** One row of a feed table: fish of `min_g` up to `max_g` eat `rate_pct` of their weight a day. */
export type Band = InferType<typeof bandSchema>;
export type WeightRange = Pick<Band, 'min_g' | 'max_g'>;

// A list is tested before its rows are, so a row may be anything here.
const overlap = (a?: WeightRange, b?: WeightRange): boolean => !!a && !!b && a.min_g < b.max_g && b.min_g < a.max_g;

export const feedTableSchema = record({
  species: name().required(REQUIRED),
  rows: list(bandSchema, MAX_BANDS)
    .min(1, problem('too_few', 1))
    .test('apart', (rows, { path, createError }) => {
      for (const [n, row] of rows.slice(0, MAX_BANDS).entries()) {
        const earlier = rows.slice(0, n).findIndex((other) => overlap(other, row));
        if (earlier >= 0)
          return createError({ path: `${path}[${n}].min_g`, message: problem('overlaps', earlier + 1) });
      }
      return true;
    }),
});

export type FeedTableInput = InferType<typeof feedTableSchema>;

export interface FeedTable extends FeedTableInput {
  id: string;
  farm_id: string;
  /** A deleted table stays, so that phones learn of it. */
  deleted: boolean;
}

/** What some fish eat in a day. */
export interface Ration {
  kg: number;
  product: string;
  rate_pct: number;
}

export function byWeight<Range extends WeightRange>(bands: Range[]): Range[] {
  return [...bands].sort((a, b) => a.min_g - b.min_g);
}

/** The weights between the lowest and the top band that no band holds. */
export function gapsIn(bands: WeightRange[]): WeightRange[] {
  const gaps: WeightRange[] = [];
  let reached = Infinity;
  for (const [n, { min_g, max_g }] of byWeight(bands).entries()) {
    if (min_g > reached) gaps.push({ min_g: reached, max_g: min_g });
    reached = n === 0 ? max_g : Math.max(reached, max_g);
  }
  return gaps;
}

export function tableFor(tables: FeedTable[], species: string): FeedTable | undefined {
  return tables.find((table) => !table.deleted && sameText(table.species, species));
}

/** A band holds its lower bound; the top band its upper one too. */
export function bandFor(bands: Band[], weight_g: number): Band | undefined {
  // A mean that should be 10 g can come out as 9.999999999999998.
  const weighed = Number(weight_g.toPrecision(12));
  const top = Math.max(...bands.map((band) => band.max_g));
  return bands.find(({ min_g, max_g }) => min_g <= weighed && (weighed < max_g || (weighed === top && max_g === top)));
}

/** Null where there are no fish, or no table has a band for them. */
export function rationOf(
  tables: FeedTable[],
  { species, count, avg_weight_g }: Pick<BatchState, 'species' | 'count' | 'avg_weight_g'>,
): Ration | null {
  const band = count > 0 && bandFor(tableFor(tables, species)?.rows ?? [], avg_weight_g);
  if (!band) return null;
  return { kg: (kilograms(count, avg_weight_g) * band.rate_pct) / 100, product: band.product, rate_pct: band.rate_pct };
}

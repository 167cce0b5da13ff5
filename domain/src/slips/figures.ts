import { farmDaysBetween } from '../days';
import { gramsEach, sampleAverage } from '../indices/weights';
import type { BatchState } from '../ledger/batch';
import { reaches, stateBefore, type Book } from '../ledger/book';
import type { LedgerEvent } from '../ledger/events';
import { isBefore } from '../ledger/place';
import type { Slip } from './kinds';

const MOST_WEIGHT_LOSS = 0.25;
const MOST_DAILY_GROWTH = 0.15;
/** Compounded over seven weeks, the daily limit alone would let kg pass for g. */
const MOST_GROWTH_FACTOR = 100;
const MOST_DEATHS_PCT = 10;
/** Grading sorts fish by size, so a grade may be this many times lighter or heavier than its batch. */
const GRADE_SPREAD = 4;

/** The average weight that an event gives its fish, if it weighs them. */
function weightIn({ type, payload }: LedgerEvent): number | undefined {
  if (type === 'sampling') return sampleAverage(payload);
  if (type === 'harvest') return gramsEach(payload);
  return type === 'transfer' && payload.mode !== 'whole' ? payload.avg_weight_g : undefined;
}

/** Whether the fish weighed are a grade, or what a grading has left behind since the last weighing. */
function isGraded(book: Book, event: LedgerEvent, state: BatchState): boolean {
  const isGrading = (line: LedgerEvent): boolean =>
    line.type === 'transfer' && line.batch_id === event.batch_id && weightIn(line) !== undefined;
  return (
    isGrading(event) ||
    book.lines.some((line) => isGrading(line) && line.at > state.weighed_at && isBefore(line, event))
  );
}

function weightSlips(book: Book, event: LedgerEvent, state: BatchState, tz: string): Slip[] {
  const weight_g = weightIn(event);
  if (weight_g === undefined) return [];
  const { avg_weight_g: last_g, weighed_at } = state;
  const spread = isGraded(book, event, state) ? GRADE_SPREAD : 1;
  const days = Math.max(1, farmDaysBetween(weighed_at, event.at, tz));
  const facts = { weight_g, last_g, weighed_at };
  if (weight_g * spread < last_g * (1 - MOST_WEIGHT_LOSS)) return [{ kind: 'weight_fell', ...facts }];
  const factor = Math.min(MOST_GROWTH_FACTOR, (1 + MOST_DAILY_GROWTH) ** days);
  return weight_g / spread > last_g * factor ? [{ kind: 'weight_leapt', ...facts }] : [];
}

/** Figures that are out of line with the batch as it stood. None when the book does not reach back that far. */
export function figureSlips(book: Book, event: LedgerEvent, tz: string): Slip[] {
  const state = reaches(book, event) ? stateBefore(book, event, tz) : null;
  if (!state?.count) return [];
  if (event.type !== 'mortality') return weightSlips(book, event, state, tz);
  const share_pct = (100 * event.payload.count) / state.count;
  return share_pct > MOST_DEATHS_PCT ? [{ kind: 'many_deaths', count: event.payload.count, share_pct }] : [];
}

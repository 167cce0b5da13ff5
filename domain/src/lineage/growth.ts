import type { Instant } from '../days';
import { growthRates } from '../indices/indices';
import { sampleAverage } from '../indices/weights';
import type { BatchState, MergeSteps, Weighing } from '../ledger/batch';
import { postLines, type Book } from '../ledger/book';
import { receiverOf, type LedgerEvent } from '../ledger/events';

interface GrowthEntry {
  at: Instant;
  /** The batch that the fish were in. */
  batch_id: string;
  code: string;
  inherited: boolean;
}

export interface GrowthPoint extends GrowthEntry {
  /** `earlier` is the last weighing ahead of what a phone holds. */
  source: 'stocking' | 'sampling' | 'grading' | 'harvest' | 'earlier';
  weight_g: number;
  /** How many fish were weighed, where that is known. */
  count: number | null;
  /** Since the weighing before it. */
  adg_g_day: number | null;
  sgr_pct_day: number | null;
}

export interface GrowthMark extends GrowthEntry {
  event_id: string;
  kind: 'moved' | 'split_in' | 'split_out' | 'merged_in' | 'merged_out' | 'harvest';
  /** Null for a move of the whole batch. */
  count: number | null;
  total_kg: number | null;
  /** The unit that the fish went to, and the batch on the other side. */
  unit_id: string | null;
  other_id: string | null;
}

/** The answer of `GET /batches/:id/growth`. Both lists are oldest first. */
export interface GrowthCurve {
  weighings: GrowthPoint[];
  marks: GrowthMark[];
  /** The codes of the marks' other batches. */
  codes: Record<string, string>;
}

export interface GrowthLine {
  event: LedgerEvent;
  /** Needed only where `needsStateAfter` says so. */
  after?: BatchState;
}

/** The lines of one batch that the fish lived through. */
export interface GrowthStretch {
  batch_id: string;
  code: string;
  /** The state ahead of the lines, if they do not begin at the batch's start. */
  opening?: BatchState;
  lines: GrowthLine[];
}

/** Whether a harvest emptied the batch, and the step in weight that a merge caused, are not in the event itself. */
export function needsStateAfter(event: LedgerEvent, batchId: string): boolean {
  return event.type === 'harvest' || (event.type === 'transfer' && markKind(event, batchId) === 'merged_in');
}

function markKind({ batch_id, payload }: LedgerEvent<'transfer'>, batchId: string): GrowthMark['kind'] {
  if (payload.mode === 'whole') return 'moved';
  if (payload.mode === 'split') return batch_id === batchId ? 'split_out' : 'split_in';
  return batch_id === batchId ? 'merged_out' : 'merged_in';
}

function markOf(event: LedgerEvent, entry: GrowthEntry): GrowthMark | undefined {
  const blank = { ...entry, event_id: event.id, count: null, total_kg: null, unit_id: null, other_id: null };
  if (event.type === 'harvest') {
    return { ...blank, kind: 'harvest', count: event.payload.count, total_kg: event.payload.total_kg };
  }
  if (event.type !== 'transfer') return undefined;
  return {
    ...blank,
    kind: markKind(event, entry.batch_id),
    count: event.parcel?.count ?? null,
    unit_id: event.payload.mode === 'merge' ? null : event.payload.target_unit_id,
    other_id: event.batch_id === entry.batch_id ? (receiverOf(event) ?? null) : event.batch_id,
  };
}

type Measure = Pick<GrowthPoint, 'source' | 'weight_g' | 'count'>;

function measureOf({ event, after }: GrowthLine, batchId: string): Measure | undefined {
  const { type, payload } = event;
  if (type === 'stocking') return { source: type, weight_g: payload.avg_weight_g, count: null };
  if (type === 'sampling') {
    return { source: type, weight_g: sampleAverage(payload), count: payload.sample_count };
  }
  if (type === 'harvest' && after?.count === 0) {
    return { source: type, weight_g: after.latest.weight_g, count: payload.count };
  }
  // A split with no weight of its own only repeats the parent's last weighing.
  if (type === 'transfer' && payload.mode === 'split' && event.batch_id !== batchId && payload.avg_weight_g) {
    return { source: 'grading', weight_g: payload.avg_weight_g, count: null };
  }
  return undefined;
}

const NO_STEPS: MergeSteps = { g: 0, log: 0 };
const NO_RATES = { adg_g_day: null, sgr_pct_day: null };
/** What happened to other fish of an earlier batch is left off the chart. */
const LIVED_THROUGH: GrowthMark['kind'][] = ['moved', 'split_in', 'merged_in'];

/** The stretches run from the stocking, through each split, to the batch itself. */
export function growthOf(stretches: GrowthStretch[], tz: string): Omit<GrowthCurve, 'codes'> {
  const [weighings, marks]: [GrowthPoint[], GrowthMark[]] = [[], []];
  let last: Weighing | undefined;
  let merges = NO_STEPS;
  for (const stretch of stretches) {
    const { batch_id, code, opening, lines } = stretch;
    const whose = { batch_id, code, inherited: stretch !== stretches.at(-1) };
    // Each batch sums its merge steps from 0.
    const base = merges;
    if (opening) {
      [last, merges] = [opening.latest, opening.merges];
      weighings.push({ ...whose, at: last.at, source: 'earlier', weight_g: last.weight_g, count: null, ...NO_RATES });
    }
    for (const line of lines) {
      const entry = { ...whose, at: line.event.at };
      if (line.after) merges = { g: base.g + line.after.merges.g, log: base.log + line.after.merges.log };
      const mark = markOf(line.event, entry);
      if (mark && (!entry.inherited || LIVED_THROUGH.includes(mark.kind))) marks.push(mark);
      const measure = measureOf(line, batch_id);
      if (!measure) continue;
      const weighing = { at: entry.at, weight_g: measure.weight_g, merges };
      // Picking out the large fish is not growth.
      const { adg_g_day, sgr_pct_day } =
        last && measure.source !== 'grading' ? growthRates(last, weighing, tz) : NO_RATES;
      weighings.push({ ...entry, ...measure, adg_g_day, sgr_pct_day });
      last = weighing;
    }
  }
  return { weighings, marks };
}

/** As much of a batch's growth as one book tells, for a phone with no signal. */
export function growthInBook(book: Book, tz: string): Omit<GrowthCurve, 'codes'> {
  const { id, code } = book.batch;
  const lines = postLines(book, tz);
  const [first] = lines;
  // An ungraded child has no weighing of its own yet, so its line begins at the weight that it was split off with.
  const opening = book.opening?.state ?? (first && !measureOf(first, id) ? first.after : undefined);
  return growthOf([{ batch_id: id, code, opening, lines }], tz);
}

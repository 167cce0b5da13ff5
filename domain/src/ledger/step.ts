import { DAY_MS, farmDay, type Instant } from '../days';
import { gramsEach, sampleAverage } from '../indices/weights';
import { sameText } from '../input/text';
import { Refusal } from '../refusal';
import { kilograms, type BatchState, type Origin, type Parcel, type Totals } from './batch';
import type { LedgerEvent, Payloads } from './events';

type Fish = Omit<Parcel, 'health'>;

const NO_TOTALS: Totals = {
  stocked: 0,
  stocked_kg: 0,
  moved_in: 0,
  moved_in_kg: 0,
  moved_out: 0,
  moved_out_kg: 0,
  dead: 0,
  dead_kg: 0,
  harvested: 0,
  harvested_kg: 0,
  count_difference: 0,
  sampled_kg: 0,
};

export function requireStarted(state: BatchState | null, batch_id: string): BatchState {
  if (!state) throw new Refusal('before_start', 'The batch had not begun at that time.', { batch_id });
  return state;
}

export function requireFish(state: BatchState, batch_id: string): void {
  if (state.count === 0) throw new Refusal('batch_empty', 'The batch had no fish at that time.', { batch_id });
}

function requireCount({ count: available }: BatchState, wanted: number): void {
  if (wanted > available) {
    throw new Refusal('exceeds_count', `The batch had ${available} fish at that time, not ${wanted}.`, { available });
  }
}

function begin(fish: Fish, unit_id: string, at: Instant, arrival: 'stocked' | 'moved_in'): BatchState {
  const { species, count, avg_weight_g, weighed_at, stocked_at, origins } = fish;
  const merges = { g: 0, log: 0 };
  const start = { at, weight_g: avg_weight_g, merges };
  const totals = { ...NO_TOTALS, [arrival]: count, [`${arrival}_kg`]: kilograms(count, avg_weight_g) };
  const known = { species, count, avg_weight_g, weighed_at, stocked_at, origins };
  return { ...known, unit_id, emptied_at: null, totals, merges, start, latest: start, lines: 1 };
}

function stock({ batch_id, at, payload }: LedgerEvent<'stocking'>): BatchState {
  const origins = [{ batch_id, hatchery: payload.hatchery, share_pct: 100 }];
  return begin({ ...payload, weighed_at: at, stocked_at: at, origins }, payload.unit_id, at, 'stocked');
}

// The functions below change `next`, which is `step`'s own copy of the state and its totals.

function weigh(next: BatchState, at: Instant, weight_g: number, tz: string): void {
  next.latest = { at, weight_g, merges: next.merges };
  const soonAfterStart = Date.parse(at) - Date.parse(next.start.at) < 2 * DAY_MS;
  if (soonAfterStart && farmDay(at, tz) === farmDay(next.start.at, tz)) {
    next.first_day = { latest: next.latest, sampled_kg: next.totals.sampled_kg };
  }
}

function sample(next: BatchState, { at, payload }: LedgerEvent<'sampling'>, tz: string): void {
  requireCount(next, payload.sample_count);
  const weight_g = sampleAverage(payload);
  next.totals.sampled_kg += kilograms(next.count, weight_g - next.avg_weight_g);
  next.avg_weight_g = weight_g;
  next.weighed_at = at;
  weigh(next, at, weight_g, tz);
}

const KG_OF = { dead: 'dead_kg', harvested: 'harvested_kg', moved_out: 'moved_out_kg' } as const;

function take(next: BatchState, count: number, kg: number, fate: keyof typeof KG_OF): void {
  requireCount(next, count);
  next.count -= count;
  next.totals[fate] += count;
  next.totals[KG_OF[fate]] += kg;
}

function recount(next: BatchState, count: number): void {
  next.totals.count_difference += count - next.count;
  next.count = count;
}

function harvest(next: BatchState, { at, payload }: LedgerEvent<'harvest'>, tz: string): void {
  take(next, payload.count, payload.total_kg, 'harvested');
  if (payload.final) recount(next, 0);
  if (next.count === 0) weigh(next, at, gramsEach(payload), tz);
}

/** The fish that a split or merge takes from a batch in this state. */
export function fishLeaving(
  state: BatchState,
  at: Instant,
  payload: Exclude<Payloads['transfer'], { mode: 'whole' }>,
): Fish {
  return {
    species: state.species,
    count: payload.count ?? state.count,
    avg_weight_g: payload.avg_weight_g ?? state.avg_weight_g,
    weighed_at: payload.avg_weight_g ? at : state.weighed_at,
    stocked_at: state.stocked_at,
    origins: state.origins,
  };
}

function send(next: BatchState, { batch_id, at, payload }: LedgerEvent<'transfer'>): void {
  if (payload.mode !== 'split') requireFish(next, batch_id);
  if (payload.mode === 'whole') {
    next.unit_id = payload.target_unit_id;
    return;
  }
  const { count, avg_weight_g } = fishLeaving(next, at, payload);
  take(next, count, kilograms(count, avg_weight_g), 'moved_out');
}

function mixOrigins(parts: Fish[], total: number): Origin[] {
  const mixed = new Map<string, Origin>();
  for (const { origins, count } of parts) {
    for (const origin of origins) {
      const share_pct = (mixed.get(origin.batch_id)?.share_pct ?? 0) + (origin.share_pct * count) / total;
      mixed.set(origin.batch_id, { ...origin, share_pct });
    }
  }
  return [...mixed.values()];
}

function receive(next: BatchState, fish: Fish, batch_id: string): void {
  requireFish(next, batch_id);
  if (!sameText(next.species, fish.species)) {
    throw new Refusal('species_mismatch', `${fish.species} cannot be mixed into a batch of ${next.species}.`);
  }
  const count = next.count + fish.count;
  const weight_g = (next.count * next.avg_weight_g + fish.count * fish.avg_weight_g) / count;
  next.merges = {
    g: next.merges.g + weight_g - next.avg_weight_g,
    log: next.merges.log + Math.log(weight_g / next.avg_weight_g),
  };
  next.origins = mixOrigins([next, fish], count);
  next.count = count;
  next.avg_weight_g = weight_g;
  next.totals.moved_in += fish.count;
  next.totals.moved_in_kg += kilograms(fish.count, fish.avg_weight_g);
}

/** A batch's state after one more event of its ledger. Throws the refusal if the event does not fit that state. */
export function step(state: BatchState | null, event: LedgerEvent, batchId: string, tz: string): BatchState {
  if (event.type === 'stocking') return stock(event);
  const incoming = event.batch_id === batchId ? undefined : event.parcel;
  if (incoming && event.type === 'transfer' && event.payload.mode === 'split') {
    return begin(incoming, event.payload.target_unit_id, event.at, 'moved_in');
  }
  const before = requireStarted(state, batchId);
  if (event.type === 'feeding') return before;

  const next = { ...before };
  next.totals = { ...before.totals };
  next.lines += 1;
  if (incoming) receive(next, incoming, batchId);
  else if (event.type === 'sampling') sample(next, event, tz);
  else if (event.type === 'transfer') send(next, event);
  else if (event.type === 'harvest') harvest(next, event, tz);
  else if (event.type === 'recount') recount(next, event.payload.count);
  else if (event.type === 'mortality') {
    take(next, event.payload.count, kilograms(event.payload.count, next.avg_weight_g), 'dead');
  }
  next.emptied_at = next.count > 0 ? null : (before.emptied_at ?? event.at);
  return next;
}

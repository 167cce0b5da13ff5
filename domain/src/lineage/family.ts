import type { Instant } from '../days';
import type { CarriedRecord } from '../holds/holds';
import type { Batch, Stay } from '../ledger/batch';
import { viewBatch, type BatchView } from '../ledger/batchView';
import type { LedgerEvent } from '../ledger/events';
import { comparePlaces, isBefore, placeOf, type Place } from '../ledger/place';
import { upstreamOf, type Link } from './links';

/** A batch with its course through time. */
export interface Relative extends BatchView {
  started_at: Instant;
  emptied_at: Instant | null;
  stays: Stay[];
  health: CarriedRecord[];
}

export interface Stocking extends Place {
  batch_id: string;
  unit_id: string;
  hatchery: string;
  seed_lot: string | null;
  count: number;
  avg_weight_g: number;
}

export interface Landing extends Place {
  event_id: string;
  batch_id: string;
  count: number;
  total_kg: number;
  buyer: string | null;
  hold_breach: boolean;
}

/** The answer of `GET /batches/:id/lineage`. Each list is oldest first. */
export interface Family {
  batches: Relative[];
  links: Link[];
  stockings: Stocking[];
  harvests: Landing[];
}

export function relativeOf(batch: Batch, now: Instant, tz: string): Relative {
  const { state, stays, health } = batch;
  return { ...viewBatch(batch, now, tz), started_at: state.start.at, emptied_at: state.emptied_at, stays, health };
}

export function stockingOf(event: LedgerEvent<'stocking'>): Stocking {
  const { unit_id, hatchery, seed_lot, count, avg_weight_g } = event.payload;
  const seed = { hatchery, seed_lot: seed_lot || null };
  return { batch_id: event.batch_id, unit_id, ...seed, count, avg_weight_g, ...placeOf(event) };
}

export function landingOf(event: LedgerEvent<'harvest'>): Landing {
  const { id, batch_id, hold_breach = false } = event;
  const { count, total_kg, buyer } = event.payload;
  return { event_id: id, batch_id, count, total_kg, buyer: buyer || null, hold_breach, ...placeOf(event) };
}

/** A time that some of a batch's fish spent in one unit. `until` is null while they are there. */
export interface UnitSpell {
  batch_id: string;
  code: string;
  unit_id: string;
  from: Instant;
  until: Instant | null;
}

type Lodger = Pick<Relative, 'id' | 'code' | 'stays' | 'emptied_at'>;

/** The units that the fish in a batch at `until` have been in, in it and in earlier batches, oldest first. */
export function unitHistory(batches: Lodger[], links: Link[], batchId: string, until?: Place): UnitSpell[] {
  const upstream = upstreamOf(links, batchId, until);
  const spells = batches.flatMap(({ id, code, stays, emptied_at }) => {
    const left = upstream.get(id);
    if (!left) return [];
    const end = id === batchId && !until ? emptied_at : left.at;
    const lived = stays.filter(({ since }) => !isBefore(left, since));
    return lived.map(({ unit_id, since }, index) => ({
      since,
      spell: { batch_id: id, code, unit_id, from: since.at, until: lived[index + 1]?.since.at ?? end },
    }));
  });
  return spells.sort((a, b) => comparePlaces(a.since, b.since)).map(({ spell }) => spell);
}

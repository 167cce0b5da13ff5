import { Overlay, mergeTimeline, type FarmCopy, type OutboxRecord, type TimelineEntry } from '../..';

export const TZ = 'Pacific/Auckland';
export const on = (day: number, time = '09:00') => `2026-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;

let order = 0;

export function queued(id: string, type: string, at: string, payload: object, more: any = {}): OutboxRecord {
  const body = { client_id: id, batch_id: 'T', type, at, payload, replaces: more.original?.id };
  return { path: '/events', body, order: ++order, entered_at: on(28), ...more };
}

export function deletionOf(original: any, more: object = {}): OutboxRecord {
  const body = { client_id: `undo ${original.id}`, event_id: original.id, reason: 'Twice' };
  return { path: '/event-deletions', body, original, order: ++order, entered_at: on(28), ...more };
}

export const death = (id: string, day: number, count: number, more?: object) =>
  queued(id, 'mortality', on(day), { count, cause: 'disease' }, more);
export const feeding = (id: string, at: string, kg: number) => queued(id, 'feeding', at, { feed_lot_id: 'lot', kg });

export const withOutbox = (copy: FarmCopy, records: OutboxRecord[]) => new Overlay(copy, 'ana').lay(records).farm;

/** A phone's copy in which batch T has 1,000 fish from 1 March, and these events are stored. */
export function copyWith(...events: OutboxRecord[]): FarmCopy {
  const bare = {
    rev: 0,
    farm: { tz: TZ },
    profile: 'admin',
    units: {},
    feed_lots: { lot: { id: 'lot', kg_on_hand: 100, cost_per_kg: 1, expiry: '2030-01-01' } },
    feed_tables: {},
    books: {},
  };
  const fish = { unit_id: 'pond', species: 'Trout', hatchery: 'Spring', count: 1000, avg_weight_g: 5 };
  const stored = [queued('stocking', 'stocking', on(1), fish), ...events].map((record) => ({
    ...record,
    stored_rev: 1,
  }));
  return withOutbox(bare as FarmCopy, stored);
}

export const lineIn = (copy: FarmCopy, id: string) => copy.books.T!.lines.find((line) => line.id === id)!;

export function timelineOf(copy: FarmCopy, records: OutboxRecord[], stored: TimelineEntry[] = [], deleted = false) {
  const farm = withOutbox(copy, records);
  return mergeTimeline({ farm, book: farm.books.T!, records, userId: 'ana', stored }, { deleted });
}

import {
  batchesOf,
  comparePlaces,
  isBefore,
  postLines,
  timelineEntry,
  upstreamOf,
  vantageOf,
  type Batch,
  type BatchState,
  type EventType,
  type EventView,
  type Page,
  type Place,
  type TimelineEntry,
} from '@aquafarm/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Db, Tables } from '../db/schema';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { checkpointBefore, codesOf, getBatch, linesOf, linksFrom, placeIs } from './queries';
import { viewOfRow } from './rows';
import type { EventRow } from './tables';

export interface TimelineFilter extends PageQuery {
  /** A `next` given earlier: the page ends where that one did, so that one stretch can be read again. */
  until?: string;
  deleted?: boolean;
  types?: EventType[];
}

interface Found extends Place {
  rev: number;
  event: EventView;
  vantage: string;
  /** False for what was deleted, and for a health record entered after the fish had left its batch. */
  hasCount: boolean;
}

// A correction can share its place with the event that it replaced.
const newestFirst = (a: Found, b: Found): number => comparePlaces(b, a) || b.rev - a.rev;

/** The rows that may be on the page, with the number that a page needs from each index. */
function candidates(
  db: Db,
  { cursor, until, deleted, types, limit }: TimelineFilter,
): SelectQueryBuilder<Tables, 'events', EventRow> {
  let query = db.selectFrom('events').selectAll();
  const after = readCursor(cursor, ['at', 0, 0]);
  if (after) query = query.where(sql<boolean>`(at, seq, rev) < (${sql.join(after)})`);
  const last = readCursor(until, ['at', 0, 0]);
  if (last) query = query.where(sql<boolean>`(at, seq, rev) >= (${sql.join(last)})`);
  if (!deleted) query = query.where('deleted_at', 'is', null);
  if (types) query = query.where('type', 'in', types);
  return query
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .orderBy('rev', 'desc')
    .limit(limit + 1);
}

async function rowsOfLedger(db: Db, filter: TimelineFilter, batchId: string, left?: Place): Promise<EventRow[]> {
  const { types } = filter;
  let query = candidates(db, filter);
  // An earlier batch's health records are found by what the fish carried, not by when they were entered.
  if (left) query = query.where(placeIs('<=', left)).where('type', '!=', 'health');
  const own = query.where('batch_id', '=', batchId);
  const queries = [
    types?.every((type) => type === 'feeding') ? [] : [own.where('is_feeding', '=', 0)],
    !types || types.includes('feeding') ? [own.where('is_feeding', '=', 1)] : [],
    !types || types.includes('transfer') ? [query.where('receiver_id', '=', batchId)] : [],
  ].flat();
  const rows: EventRow[] = [];
  for (const each of queries) rows.push(...(await each.execute()));
  return rows;
}

async function findEvents(db: Db, batch: Batch, filter: TimelineFilter): Promise<Found[]> {
  const upstream = upstreamOf(batch.state.totals.moved_in ? await linksFrom(db, [batch.id], 'up') : [], batch.id);
  const found = new Map<string, Found>();
  const take = (rows: EventRow[]): Found[] => {
    for (const row of rows) {
      const event = viewOfRow(row);
      const vantage = vantageOf(event, batch, upstream);
      if (!vantage) continue;
      const hasCount = !event.deleted && !isBefore(upstream.get(vantage) ?? event, event);
      found.set(row.id, { at: row.at, seq: row.seq, rev: row.rev, event, vantage, hasCount });
    }
    return [...found.values()].sort(newestFirst).slice(0, filter.limit + 1);
  };

  const inherited = batch.health.filter((record) => record.since).map((record) => record.id);
  let page = take(inherited.length ? await candidates(db, filter).where('id', 'in', inherited).execute() : []);
  // `upstream` is in order of leaving, latest first, so the walk can stop once the page is full of later events.
  for (const [id, left] of upstream) {
    const overflow = page[filter.limit];
    if (overflow && isBefore(left, overflow)) break;
    page = take(await rowsOfLedger(db, filter, id, id === batch.id ? undefined : left));
  }
  return page;
}

/** The state after each of a ledger's events. They are given newest first. */
async function statesAfter(db: Db, batch: Batch, events: Found[], tz: string): Promise<[string, BatchState | null][]> {
  const oldest = events.at(-1);
  if (!oldest) return [];
  const opening = await checkpointBefore(db, batch.id, oldest);
  const posted = postLines({ batch, opening, lines: await linesOf(db, batch, opening, events[0]) }, tz);
  return events.map((found) => {
    const line = posted.findLast(({ event }) => !isBefore(found, event));
    return [found.event.id, line?.after ?? opening?.state ?? null];
  });
}

export async function timelinePage(
  db: Db,
  batch: Batch,
  filter: TimelineFilter,
  tz: string,
): Promise<Page<TimelineEntry>> {
  const { items, next } = toPage(await findEvents(db, batch, filter), filter.limit, ({ at, seq, rev }) => [
    at,
    seq,
    rev,
  ]);
  const states = new Map<string, BatchState | null>();
  for (const id of new Set(items.map((found) => found.vantage))) {
    const counted = items.filter((found) => found.vantage === id && found.hasCount);
    const ledger = id === batch.id ? batch : await getBatch(db, id);
    for (const [eventId, state] of await statesAfter(db, ledger, counted, tz)) states.set(eventId, state);
  }
  const others = items.flatMap(({ event }) => batchesOf(event)).filter((id) => id !== batch.id);
  const codes = { ...(await codesOf(db, others)), [batch.id]: batch.code };
  const entries = items.map(({ event, vantage }) =>
    timelineEntry(event, { by: batch.id, in: vantage, after: states.get(event.id) ?? null }, (id) => codes[id] ?? ''),
  );
  return { items: entries, next };
}

import {
  FIRST_PLACE,
  LAST_PLACE,
  bookAtEnd,
  comparePlaces,
  linkOf,
  notFound,
  placeAfter,
  stateBefore,
  withLine,
  type Batch,
  type BatchState,
  type Book,
  type Checkpoint,
  type Instant,
  type LedgerEvent,
  type Link,
  type Place,
} from '@aquafarm/domain';
import { sql, type Expression, type SelectQueryBuilder } from 'kysely';
import { compiledOnce } from '../db/compiled';
import { inChunks } from '../db/helpers';
import type { Db, Tables } from '../db/schema';
import { EVENT_COLUMNS, batchOfRow, eventOfRow } from './rows';
import type { EventRow } from './tables';

type EventQuery = SelectQueryBuilder<Tables, 'events', Pick<EventRow, (typeof EVENT_COLUMNS)[number]>>;

/** Compares a row's place with the given one, in a form that both engines answer from the index. */
export function placeIs(operator: '<' | '<=' | '>' | '>=', { at, seq }: Place): Expression<boolean> {
  return sql<boolean>`(at, seq) ${sql.raw(operator)} (${at}, ${seq})`;
}

export function liveEvents(db: Db): EventQuery {
  return db.selectFrom('events').select(EVENT_COLUMNS).where('deleted_at', 'is', null);
}

export function feedingsOf(db: Db, batchId: string): EventQuery {
  return liveEvents(db).where('batch_id', '=', batchId).where('is_feeding', '=', 1);
}

export async function eventsFrom(query: EventQuery): Promise<LedgerEvent[]> {
  return (await query.execute()).map(eventOfRow);
}

/** 404 for a batch whose start was deleted. The caller has checked whose it is. */
export async function getBatch(db: Db, id: string): Promise<Batch> {
  const row = await db.selectFrom('batches').select(['record', 'status']).where('id', '=', id).executeTakeFirst();
  if (!row || row.status === 'removed') throw notFound('batch');
  return batchOfRow(row);
}

export async function getBatches(db: Db, ids: Iterable<string>): Promise<Map<string, Batch>> {
  const batches = new Map<string, Batch>();
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await db.selectFrom('batches').select(['id', 'record']).where('id', 'in', chunk).execute();
    for (const row of rows) batches.set(row.id, batchOfRow(row));
  }
  return batches;
}

export async function codesOf(db: Db, ids: Iterable<string>): Promise<Record<string, string>> {
  const codes: Record<string, string> = {};
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await db.selectFrom('batches').select(['id', 'code']).where('id', 'in', chunk).execute();
    for (const { id, code } of rows) codes[id] = code;
  }
  return codes;
}

const checkpointsBefore = compiledOnce((db, batchId: string, at: Instant, seq: number, skip: number) =>
  db
    .selectFrom('checkpoints')
    .select(['at', 'seq', 'state'])
    .where('batch_id', '=', batchId)
    .where(placeIs('<', { at, seq }))
    .orderBy('at', 'desc')
    .orderBy('seq', 'desc')
    .limit(1)
    .offset(skip),
);

/** The last checkpoint ahead of a place, or the one `skip` checkpoints earlier. */
export async function checkpointBefore(
  db: Db,
  batchId: string,
  place: Place,
  skip: number = 0,
): Promise<Checkpoint | null> {
  const [row] = await checkpointsBefore(db, batchId, place.at, place.seq, skip);
  return row ? { place: { at: row.at, seq: row.seq }, state: JSON.parse(row.state) } : null;
}

const linesBy = (side: 'batch_id' | 'receiver_id') =>
  compiledOnce((db, batchId: string, fromAt: Instant, fromSeq: number, untilAt: Instant, untilSeq: number) =>
    liveEvents(db)
      .where(side, '=', batchId)
      .where('is_feeding', '=', 0)
      .where(placeIs('>', { at: fromAt, seq: fromSeq }))
      .where(placeIs('<=', { at: untilAt, seq: untilSeq })),
  );
const [ownLines, receivedLines] = [linesBy('batch_id'), linesBy('receiver_id')];

/** A batch's own events and the transfers into it, behind `opening` and up to `until`, in order. No feedings. */
export async function linesOf(
  db: Db,
  batch: Batch,
  opening: Checkpoint | null,
  until: Place = LAST_PLACE,
): Promise<LedgerEvent[]> {
  const from = opening?.place ?? FIRST_PLACE;
  const stretch = [batch.id, from.at, from.seq, until.at, until.seq] as const;
  const rows = await ownLines(db, ...stretch);
  if (batch.state.totals.moved_in > (opening?.state.totals.moved_in ?? 0)) {
    rows.push(...(await receivedLines(db, ...stretch)));
  }
  return rows.map(eventOfRow).sort(comparePlaces);
}

/** The book that `LedgerSource` asks for. */
export async function loadBook(db: Db, batch: Batch, from: Place, until?: Place): Promise<Book> {
  return bookFrom(db, batch, await checkpointBefore(db, batch.id, from), until);
}

export async function bookFrom(db: Db, batch: Batch, opening: Checkpoint | null, until?: Place): Promise<Book> {
  const lines = await linesOf(db, batch, opening, until);
  if (opening || !batch.tallies.feed_g) return { batch, opening, lines };
  const firstFeeding = await eventsFrom(feedingsOf(db, batch.id).orderBy('at').orderBy('seq').limit(1));
  return { batch, opening, lines: firstFeeding.reduce(withLine, lines) };
}

/** The batch's state once all events up to `at` have happened, or null if it had not begun. */
export async function stateAt(db: Db, batch: Batch, at: Instant, tz: string): Promise<BatchState | null> {
  if (at < batch.state.start.at) return null;
  const place = placeAfter(at);
  return stateBefore(bookAtEnd(batch, place) ?? (await loadBook(db, batch, place, place)), place, tz);
}

const SIDES = { up: ['receiver_id'], down: ['batch_id'], both: ['receiver_id', 'batch_id'] } as const;

/** The splits and merges met when following transfers from these batches: back, forward, or both ways. */
export async function linksFrom(db: Db, batchIds: string[], direction: keyof typeof SIDES): Promise<Link[]> {
  const links = new Map<string, Link>();
  const seen = new Set(batchIds);
  for (let frontier = [...seen]; frontier.length;) {
    const known = seen.size;
    for (const ids of inChunks(frontier)) {
      for (const side of SIDES[direction]) {
        for (const event of await eventsFrom(
          liveEvents(db).where('receiver_id', 'is not', null).where(side, 'in', ids),
        )) {
          const link = linkOf(event) as Link;
          links.set(link.event_id, link);
          seen.add(link.from).add(link.to);
        }
      }
    }
    frontier = [...seen].slice(known);
  }
  return [...links.values()].sort(comparePlaces);
}

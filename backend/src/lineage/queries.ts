import {
  comparePlaces,
  landingOf,
  relativeOf,
  stateBefore,
  stockingOf,
  type Batch,
  type BatchState,
  type Family,
  type Instant,
  type LedgerEvent,
  type Place,
} from '@aquafarm/domain';
import { sql } from 'kysely';
import { eventsFrom, getBatches, linksFrom, liveEvents, loadBook, placeIs } from '../batches/queries';
import { inChunks } from '../db/helpers';
import type { Db } from '../db/schema';

// SQLite uses the partial index only for a query that repeats its condition word for word.
const IS_MILESTONE = sql<boolean>`type in ('stocking', 'sampling', 'transfer', 'harvest')`;

/** A batch's stocking, samplings, transfers in and out, and harvests, in order. */
export async function milestonesOf(db: Db, batchId: string, until: Place): Promise<LedgerEvent[]> {
  const query = liveEvents(db).where(placeIs('<=', until));
  const own = await eventsFrom(query.where('batch_id', '=', batchId).where(IS_MILESTONE));
  const received = await eventsFrom(query.where('receiver_id', '=', batchId));
  return [...own, ...received].sort(comparePlaces);
}

export async function stateAfter(db: Db, batch: Batch, { at, seq }: Place, tz: string): Promise<BatchState> {
  const behind = { at, seq: seq + 1 };
  return stateBefore(await loadBook(db, batch, behind, { at, seq }), behind, tz) as BatchState;
}

/** The batches met when following transfers from these, with their stockings, links and harvests. */
export async function familyOf(
  db: Db,
  batchIds: string[],
  direction: Parameters<typeof linksFrom>[2],
  { now, tz }: { now: Instant; tz: string },
): Promise<Family> {
  const links = await linksFrom(db, batchIds, direction);
  const batches = await getBatches(db, [...batchIds, ...links.flatMap(({ from, to }) => [from, to])]);
  const events: LedgerEvent[] = [];
  for (const ids of inChunks([...batches.keys()])) {
    const query = liveEvents(db).where('batch_id', 'in', ids).where(IS_MILESTONE);
    events.push(...(await eventsFrom(query.where('type', 'in', ['stocking', 'harvest']))));
  }
  events.sort(comparePlaces);
  const startOf = ({ stays }: Batch): Place => stays[0]?.since as Place;
  return {
    batches: [...batches.values()]
      .sort((a, b) => comparePlaces(startOf(a), startOf(b)))
      .map((batch) => relativeOf(batch, now, tz)),
    links,
    stockings: events.filter((event) => event.type === 'stocking').map(stockingOf),
    harvests: events.filter((event) => event.type === 'harvest').map(landingOf),
  };
}

/** Each batch that was fed from a lot, with the place of its first such feeding. */
export async function firstFeedingsFrom(db: Db, lotId: string): Promise<Map<string, Place>> {
  const feedings = await db
    .selectFrom('stock_moves')
    .innerJoin('events', 'events.id', 'stock_moves.event_id')
    .select(['events.batch_id', 'events.at', 'events.seq'])
    .where('feed_lot_id', '=', lotId)
    .where('events.deleted_at', 'is', null)
    .orderBy('events.at', 'desc')
    .orderBy('events.seq', 'desc')
    .execute();
  // Of a batch's feedings the map keeps the last, which is the earliest.
  return new Map(feedings.map(({ batch_id, ...place }) => [batch_id, place]));
}

import type { Db } from '../db/schema';
import { differences } from './differences';

/** What differs between a lot's stock, its moves, and the feedings that its moves name. */
export async function verifyFeedLot(db: Db, id: string): Promise<string[]> {
  const lot = await db.selectFrom('feed_lots').select('on_hand_g').where('id', '=', id).executeTakeFirstOrThrow();
  const moves = await db
    .selectFrom('stock_moves as move')
    .leftJoin('events', 'events.id', 'move.event_id')
    .select(['move.id', 'grams', 'after_g', 'event_id', 'feed_g', 'payload', 'deleted_at'])
    .where('feed_lot_id', '=', id)
    // A correction is one revision: it gives back, then draws.
    .orderBy('move.rev')
    .orderBy('grams', 'desc')
    .execute();

  const findings: string[] = [];
  const feedings = new Map<string, { drawn: number; fed: number }>();
  let [total, shift] = [0, 0];
  for (const { id: moveId, grams, after_g, event_id, feed_g, payload, deleted_at } of moves) {
    total += grams;
    // One wrong move shifts every balance behind it. Only the first is told.
    if (after_g - total !== shift) findings.push(...differences(after_g, total, `move ${moveId}: after_g`));
    shift = after_g - total;
    if (!event_id) continue;
    const fed = !deleted_at && payload?.includes(id) ? Number(feed_g) : 0;
    feedings.set(event_id, { drawn: (feedings.get(event_id)?.drawn ?? 0) - grams, fed });
  }
  for (const [eventId, { drawn, fed }] of feedings) {
    findings.push(...differences(drawn, fed, `feeding ${eventId}: drawn_g`));
  }
  return [...differences(lot.on_hand_g, total, 'on_hand_g'), ...findings];
}

/** The farm's feedings that no lot's moves name. */
export async function verifyDraws(db: Db, farmId: string): Promise<string[]> {
  const drawn = db.selectFrom('stock_moves').select('event_id as id').where('farm_id', '=', farmId);
  const undrawn = await db
    .selectFrom('events')
    .select('id')
    .where('farm_id', '=', farmId)
    .where('type', '=', 'feeding')
    .except(drawn.$narrowType<{ id: string }>())
    .execute();
  return undrawn.map(({ id }) => `feeding ${id} has no stock move`);
}

import { randomUUID } from 'node:crypto';
import { notFound, type FeedLot, type FeedLotInput, type Page, type StockMove, type User } from '@aquafarm/domain';
import { codesOf } from '../batches/queries';
import type { Context } from '../context';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { lotOfRow, moveOfRow } from './rows';

/** A `client_id` becomes the lot's id, so that a call sent twice makes one lot. */
export async function createLot(
  context: Context,
  user: User,
  { farm_id, client_id: id = randomUUID(), ...input }: FeedLotInput & { farm_id: string; client_id?: string },
): Promise<{ lot: FeedLot; isNew: boolean }> {
  await accessToFarm(context.db, user, farm_id, 'daily_work');
  return lockFarm(context, farm_id, async ({ db, rev }) => {
    const known = await db.selectFrom('feed_lots').selectAll().where('id', '=', id).executeTakeFirst();
    if (known && known.farm_id !== farm_id) throw notFound('feed lot');
    const row = known ?? { ...input, id, farm_id, on_hand_g: 0, rev };
    if (!known) await db.insertInto('feed_lots').values(row).execute();
    return { lot: lotOfRow(row), isNew: !known };
  });
}

export async function replaceLot(context: Context, user: User, id: string, input: FeedLotInput): Promise<FeedLot> {
  const { farmId } = await accessToRow(context.db, user, 'feed_lots', id, 'manage_batches');
  const row = await lockFarm(context, farmId, ({ db, rev }) =>
    db
      .updateTable('feed_lots')
      .set({ ...input, rev })
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
  return lotOfRow(row);
}

/** The latest expiry first, which puts old lots on the last pages. */
export async function listLots(
  { db }: Context,
  user: User,
  { farm_id, cursor, limit }: PageQuery & { farm_id: string },
): Promise<Page<FeedLot>> {
  await accessToFarm(db, user, farm_id, 'see_records');
  let query = db.selectFrom('feed_lots').selectAll().where('farm_id', '=', farm_id);
  const after = readCursor(cursor, ['expiry', 'id']);
  if (after) query = query.where(({ eb, refTuple, tuple }) => eb(refTuple('expiry', 'id'), '<', tuple(...after)));
  const rows = await query
    .orderBy('expiry', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  return toPage(rows.map(lotOfRow), limit, (lot) => [lot.expiry, lot.id]);
}

/** Newest first. A correction's two moves share a revision; the one that takes feed is the newer. */
export async function listMoves(
  { db }: Context,
  user: User,
  { feed_lot_id, cursor, limit }: PageQuery & { feed_lot_id: string },
): Promise<Page<StockMove>> {
  await accessToRow(db, user, 'feed_lots', feed_lot_id, 'see_records');
  let query = db
    .selectFrom('stock_moves')
    .selectAll()
    .select((row) =>
      row.selectFrom('events').select('events.at').whereRef('events.id', '=', 'stock_moves.event_id').as('fed_at'),
    )
    .where('feed_lot_id', '=', feed_lot_id);
  const after = readCursor(cursor, [0, 0]);
  if (after) {
    const [rev, grams] = after;
    query = query.where('rev', '<=', rev).where((row) => row('rev', '<', rev).or('grams', '>', grams));
  }
  const rows = await query
    .orderBy('rev', 'desc')
    .orderBy('grams')
    .limit(limit + 1)
    .execute();
  const { items, next } = toPage(rows, limit, (row) => [row.rev, row.grams]);
  const codes = await codesOf(
    db,
    items.flatMap((row) => row.batch_id ?? []),
  );
  const moves = items.map((row) => ({
    ...moveOfRow(row),
    batch_code: codes[row.batch_id ?? ''],
    fed_at: row.fed_at ?? undefined,
  }));
  return { items: moves, next };
}

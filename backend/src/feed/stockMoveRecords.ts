import { lotAfter, parse, stockMoveSchema, type StockMoveInput } from '@aquafarm/domain';
import type { RecordKind } from '../sync/submit';
import { FeedStore } from './feedStore';
import { moveOfRow } from './rows';

/** Receipts and adjustments. A move's id is its `client_id`. */
export const stockMoveRecords: RecordKind<StockMoveInput> = {
  parse: (body) => parse(stockMoveSchema, body),
  anchor: (input) => ['feed_lots', input.feed_lot_id],
  ability: 'daily_work',
  prepare: (write, inputs) => write.part(FeedStore).expectMoves(inputs.map((input) => input.client_id)),

  async apply(write, { user }, { client_id, feed_lot_id, kind, kg, reason = null }) {
    const store = write.part(FeedStore);
    const known = await store.move(client_id);
    const facts = { id: client_id, kind, reason, user_id: user.id };
    const row = known ?? store.keepMove(lotAfter(await store.lot(feed_lot_id), kg), facts);
    return { status: known ? 200 : 201, rev: row.rev, answer: async () => ({ ...moveOfRow(row), client_id }) };
  },
};

import {
  asFeeding,
  costOf,
  notFound,
  toGrams,
  type Change,
  type Day,
  type Draw,
  type FeedLot,
  type FeedSource,
  type FeedTable,
} from '@aquafarm/domain';
import { compiledOnce, insertRows } from '../db/compiled';
import { inChunks } from '../db/helpers';
import { timeOrderedId } from '../db/ids';
import type { FarmWrite, WriteBuffer } from '../farms/farmWrite';
import { DayTotals } from './dayTotals';
import { feedTablesOf } from './queries';
import { lotOfRow } from './rows';
import type { StockMoveRow } from './tables';

type MoveFacts = Pick<StockMoveRow, 'id' | 'kind' | 'user_id'> &
  Partial<Pick<StockMoveRow, 'reason' | 'event_id' | 'batch_id'>>;

const lotsById = compiledOnce((db, id: string) => db.selectFrom('feed_lots').selectAll().where('id', '=', id));
const setOnHand = compiledOnce((db, id: string, on_hand_g: number, rev: number) =>
  db.updateTable('feed_lots').set({ on_hand_g, rev }).where('id', '=', id),
);

/** One farm's feed inside a transaction. Each lot is read once and written once, however many records draw on it. */
export class FeedStore implements FeedSource, WriteBuffer {
  readonly tz: string;
  private readonly lots = new Map<string, FeedLot>();
  private readonly unwritten = new Map<string, StockMoveRow>();
  private readonly unusedIds = new Set<string>();
  private feedTables?: Promise<FeedTable[]>;

  constructor(private readonly write: FarmWrite) {
    this.tz = write.tz;
  }

  async lot(id: string): Promise<FeedLot> {
    if (!this.lots.has(id)) {
      const [row] = await lotsById(this.write.db, id);
      if (row?.farm_id !== this.write.farmId) throw notFound('feed lot');
      this.lots.set(id, lotOfRow(row));
    }
    return this.lots.get(id) as FeedLot;
  }

  tables(): Promise<FeedTable[]> {
    return (this.feedTables ??= feedTablesOf(this.write.db, this.write.farmId));
  }

  gramsFed(batchId: string, day: Day): Promise<number> {
    return this.write.part(DayTotals).gramsFed(batchId, day);
  }

  /** The change with its feeding priced, if it adds one. */
  async withCost(change: Change): Promise<Change> {
    const feeding = asFeeding(change.add);
    if (!feeding) return change;
    const cost = costOf(feeding, await this.lot(feeding.payload.feed_lot_id), asFeeding(change.remove));
    return { ...change, add: { ...feeding, cost } };
  }

  /** Learns in a few queries which of many ids are new, so that `move` need not ask for each. */
  async expectMoves(ids: string[]): Promise<void> {
    for (const chunk of inChunks(ids)) {
      const used = await this.write.db.selectFrom('stock_moves').select('id').where('id', 'in', chunk).execute();
      for (const id of chunk) if (!used.some((row) => row.id === id)) this.unusedIds.add(id);
    }
  }

  /** Throws 404 for another farm's. */
  async move(id: string): Promise<StockMoveRow | undefined> {
    if (this.unusedIds.has(id) || this.unwritten.has(id)) return this.unwritten.get(id);
    const row = await this.write.db.selectFrom('stock_moves').selectAll().where('id', '=', id).executeTakeFirst();
    if (row && row.farm_id !== this.write.farmId) throw notFound('stock move');
    return row;
  }

  /** Keeps the move that leaves a lot as `after`. */
  keepMove(after: FeedLot, facts: MoveFacts): StockMoveRow {
    const { farmId: farm_id, now: at, rev } = this.write;
    const after_g = toGrams(after.kg_on_hand);
    const grams = after_g - toGrams((this.lots.get(after.id) as FeedLot).kg_on_hand);
    const { id, kind, user_id, reason = null, event_id = null, batch_id = null } = facts;
    const row = {
      id,
      farm_id,
      feed_lot_id: after.id,
      kind,
      grams,
      after_g,
      reason,
      event_id,
      batch_id,
      user_id,
      at,
      rev,
    };
    this.lots.set(after.id, after);
    this.unwritten.set(row.id, row);
    this.unusedIds.delete(row.id);
    return row;
  }

  keepDraws(draws: Draw[], user_id: string): void {
    for (const { feeding, sign, lot } of draws) {
      const { id: event_id, batch_id, payload } = feeding;
      this.keepMove(lot, { id: timeOrderedId(this.write.now), kind: 'feeding', event_id, batch_id, user_id });
      this.write.part(DayTotals).set(feeding, sign < 0 ? toGrams(payload.kg) : 0);
    }
  }

  async flush(): Promise<void> {
    const { db } = this.write;
    const moves = [...this.unwritten.values()];
    const lastOfEachLot = new Map(moves.map((move) => [move.feed_lot_id, move]));
    for (const [id, { after_g, rev }] of lastOfEachLot) await setOnHand(db, id, after_g, rev);
    await insertRows(db, 'stock_moves', moves);
    this.unwritten.clear();
  }
}

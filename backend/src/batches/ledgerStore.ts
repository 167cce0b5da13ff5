import {
  bookAtEnd,
  foldText,
  isBefore,
  notFound,
  type Batch,
  type Book,
  type Deletion,
  type LedgerSource,
  type Place,
  type Rewrite,
  type Verdict,
} from '@aquafarm/domain';
import { inChunks } from '../db/helpers';
import type { Tables } from '../db/schema';
import type { FarmWrite, WriteBuffer } from '../farms/farmWrite';
import { loadBook, placeIs } from './queries';
import { batchOfRow, derivedColumns, lookupColumns, rowOfEvent, type NewEventRow } from './rows';
import type { EventRow } from './tables';

interface HeldBatch {
  batch: Batch;
  /** As the database has it; undefined for a new batch. */
  stored: Batch | undefined;
  rev: number;
}

/** One farm's ledger inside a transaction. What is appended stays in memory until something must read it back. */
export class LedgerStore implements LedgerSource, WriteBuffer {
  readonly tz: string;
  private readonly batches = new Map<string, HeldBatch>();
  private readonly changed = new Set<HeldBatch>();
  private readonly unusedIds = new Set<string>();
  private events: NewEventRow[] = [];
  private checkpoints: Tables['checkpoints'][] = [];
  /** The ledger's rules and the feed's ask for the same book, one after the other. */
  private lastRead?: { book: Book; from: Place; until?: Place };

  constructor(private readonly write: FarmWrite) {
    this.tz = write.tz;
  }

  /** Throws 404 for another farm's batch, so that its id is not taken for a free one. */
  async batch(id: string): Promise<Batch | undefined> {
    const held = this.batches.get(id);
    if (held) return held.batch;
    const query = this.write.db.selectFrom('batches').select(['farm_id', 'record', 'rev']).where('id', '=', id);
    const row = await query.executeTakeFirst();
    if (!row) return undefined;
    if (row.farm_id !== this.write.farmId) throw notFound('batch');
    const batch = batchOfRow(row);
    this.batches.set(id, { batch, stored: batch, rev: row.rev });
    return batch;
  }

  async book(batch: Batch, from: Place, until?: Place): Promise<Book> {
    const atEnd = bookAtEnd(batch, from);
    if (atEnd) return atEnd;
    const last = this.lastRead;
    if (last?.book.batch === batch && last.from === from && last.until === until) return last.book;
    await this.flush();
    this.lastRead = { book: await loadBook(this.write.db, batch, from, until), from, until };
    return this.lastRead.book;
  }

  async codeOwner(code: string): Promise<string | undefined> {
    await this.flush();
    const query = this.write.db.selectFrom('batches').select('id').where('farm_id', '=', this.write.farmId);
    return (await query.where('code_key', '=', foldText(code)).executeTakeFirst())?.id;
  }

  async stockings(): Promise<number> {
    await this.flush();
    const { count } = await this.write.db
      .selectFrom('batches')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where('farm_id', '=', this.write.farmId)
      .where('is_stocking', '=', 1)
      .where('status', '!=', 'removed')
      .executeTakeFirstOrThrow();
    return count;
  }

  /** Learns in a few queries which of many ids are new, so that `event` need not ask for each. */
  async expectEvents(ids: string[]): Promise<void> {
    for (const chunk of inChunks(ids)) {
      const used = await this.write.db.selectFrom('events').select('id').where('id', 'in', chunk).execute();
      for (const id of chunk) this.unusedIds.add(id);
      for (const { id } of used) this.unusedIds.delete(id);
    }
  }

  /** Deleted events too. Throws 404 for another farm's. */
  async event(id: string): Promise<EventRow | undefined> {
    if (this.unusedIds.has(id)) return undefined;
    await this.flush();
    const row = await this.write.db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirst();
    if (row && row.farm_id !== this.write.farmId) throw notFound('event');
    return row;
  }

  put(batch: Batch): void {
    const held = this.batches.get(batch.id) ?? { batch, stored: undefined, rev: 0 };
    this.batches.set(batch.id, Object.assign(held, { batch, rev: this.write.rev }));
    this.changed.add(held);
  }

  /** Keeps an accepted change. `deletion` is written on the event that it removes. */
  async keep({ add, remove, rewrites, restated }: Verdict, deletion: Deletion): Promise<void> {
    const { db, farmId, rev } = this.write;
    if (remove) await db.updateTable('events').set(deletion).where('id', '=', remove.id).execute();
    for (const event of restated) {
      await db.updateTable('events').set(derivedColumns(event)).where('id', '=', event.id).execute();
    }
    for (const rewrite of rewrites) await this.keepRewrite(rewrite);
    if (add) {
      this.events.push(rowOfEvent(add, farmId, rev));
      this.unusedIds.delete(add.id);
    }
  }

  private async keepRewrite({ before, batch, from, checkpoints }: Rewrite): Promise<void> {
    const { db, farmId } = this.write;
    if (before && !isBefore(before.last, from)) {
      await db.deleteFrom('checkpoints').where('batch_id', '=', batch.id).where(placeIs('>=', from)).execute();
    }
    for (const { place, state } of checkpoints) {
      this.checkpoints.push({ farm_id: farmId, batch_id: batch.id, ...place, state: JSON.stringify(state) });
    }
    this.put(batch);
  }

  async flush(): Promise<void> {
    const { db } = this.write;
    for (const held of this.changed) await this.storeBatch(held);
    for (const rows of inChunks(this.events)) await db.insertInto('events').values(rows).execute();
    for (const rows of inChunks(this.checkpoints)) await db.insertInto('checkpoints').values(rows).execute();
    this.changed.clear();
    this.events = [];
    this.checkpoints = [];
  }

  private async storeBatch(held: HeldBatch): Promise<void> {
    const { db, farmId } = this.write;
    const { batch, stored, rev } = held;
    const [lookup, record] = [lookupColumns(batch), JSON.stringify(batch)];
    if (stored) {
      // Setting a column rewrites its indexes even when its value stands.
      const lookupStands = JSON.stringify(lookup) === JSON.stringify(lookupColumns(stored));
      const columns = lookupStands ? { record, rev } : { ...lookup, record, rev };
      await db.updateTable('batches').set(columns).where('id', '=', batch.id).execute();
    } else {
      await db
        .insertInto('batches')
        .values({ ...lookup, id: batch.id, farm_id: farmId, created_rev: rev, rev, record })
        .execute();
    }
    held.stored = batch;
  }
}

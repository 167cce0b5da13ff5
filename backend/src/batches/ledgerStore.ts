import {
  CHECKPOINT_EVERY,
  batchesOf,
  bookAtEnd,
  earliestOf,
  foldText,
  isBefore,
  notFound,
  reaches,
  withLine,
  type Awaitable,
  type Batch,
  type Book,
  type Checkpoint,
  type Deletion,
  type LedgerSource,
  type Place,
  type Rewrite,
  type Verdict,
} from '@aquafarm/domain';
import { compiledOnce, insertRows } from '../db/compiled';
import { inChunks } from '../db/helpers';
import type { Flag, Tables } from '../db/schema';
import type { FarmWrite, WriteBuffer } from '../farms/farmWrite';
import { bookFrom, checkpointBefore, placeIs } from './queries';
import { batchOfRow, derivedColumns, lookupColumns, rowOfEvent, type NewEventRow } from './rows';
import type { EventRow } from './tables';

interface HeldBatch {
  batch: Batch;
  /** As the database has it; undefined for a new batch. */
  stored: Batch | undefined;
  rev: number;
  /** The end of its ledger, once a late entry has needed it. */
  tail?: Book;
  /** The stored checkpoints from here on are out of date. */
  staleFrom?: Place;
  unwrittenCheckpoints: Checkpoint[];
}

/** Entries are judged from a tail's start, so beyond this length the nearest checkpoint is the cheaper way. */
const LONGEST_TAIL = 8 * CHECKPOINT_EVERY;

const batchesById = compiledOnce((db, id: string) =>
  db.selectFrom('batches').select(['farm_id', 'record', 'rev']).where('id', '=', id),
);
const eventsById = compiledOnce((db, id: string) => db.selectFrom('events').selectAll().where('id', '=', id));
const updateRecord = compiledOnce((db, id: string, record: string, rev: number) =>
  db.updateTable('batches').set({ record, rev }).where('id', '=', id),
);
const updateDerived = compiledOnce((db, id: string, parcel: string | null, hold_breach: Flag | null) =>
  db.updateTable('events').set({ parcel, hold_breach }).where('id', '=', id),
);
const deleteCheckpoints = compiledOnce((db, batchId: string, at: string, seq: number) =>
  db.deleteFrom('checkpoints').where('batch_id', '=', batchId).where(placeIs('>=', { at, seq })),
);

/** A tail with an accepted change in it, or undefined if it has to be read again. */
function tailAfter(tail: Book, { add, remove, restated }: Verdict, { batch, from }: Rewrite): Book | undefined {
  if (remove || !reaches(tail, from) || tail.lines.length > LONGEST_TAIL) return undefined;
  const { opening } = tail;
  const lines = restated.length
    ? tail.lines.map((line) => restated.find(({ id }) => id === line.id) ?? line)
    : tail.lines;
  // Of the feedings, a book needs only the batch's first.
  const isSpare =
    add?.type === 'feeding' && (opening || lines.some((line) => line.type === 'feeding' && isBefore(line, add)));
  return { batch, opening, lines: add && !isSpare && batchesOf(add).includes(batch.id) ? withLine(lines, add) : lines };
}

/** One farm's ledger inside a transaction. What is entered stays in memory until something must read it back. */
export class LedgerStore implements LedgerSource, WriteBuffer {
  readonly tz: string;
  private readonly batches = new Map<string, HeldBatch>();
  private readonly changed = new Set<HeldBatch>();
  private readonly unusedIds = new Set<string>();
  private readonly events: NewEventRow[] = [];

  constructor(private readonly write: FarmWrite) {
    this.tz = write.tz;
  }

  /** Throws 404 for another farm's batch, so that its id is not taken for a free one. */
  batch(id: string): Awaitable<Batch | undefined> {
    return this.batches.get(id)?.batch ?? this.readBatch(id);
  }

  private async readBatch(id: string): Promise<Batch | undefined> {
    const [row] = await batchesById(this.write.db, id);
    if (!row) return undefined;
    if (row.farm_id !== this.write.farmId) throw notFound('batch');
    const batch = batchOfRow(row);
    this.batches.set(id, { batch, stored: batch, rev: row.rev, unwrittenCheckpoints: [] });
    return batch;
  }

  book(batch: Batch, from: Place, until?: Place): Awaitable<Book> {
    const atEnd = bookAtEnd(batch, from);
    if (atEnd) return atEnd;
    const held = this.batches.get(batch.id) as HeldBatch;
    if (held.tail && reaches(held.tail, from)) return { ...held.tail, batch };
    return this.readBook(held, batch, from, until);
  }

  private async readBook(held: HeldBatch, batch: Batch, from: Place, until?: Place): Promise<Book> {
    await this.flush();
    const opening = await checkpointBefore(this.write.db, batch.id, from);
    const isShort = batch.state.lines - (opening?.state.lines ?? 0) <= LONGEST_TAIL;
    const book = await bookFrom(this.write.db, batch, opening, isShort ? undefined : until);
    if (isShort) held.tail = book;
    return book;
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
    const [row] = await eventsById(this.write.db, id);
    if (row && row.farm_id !== this.write.farmId) throw notFound('event');
    return row;
  }

  put(batch: Batch): HeldBatch {
    const held = this.batches.get(batch.id) ?? { batch, stored: undefined, rev: 0, unwrittenCheckpoints: [] };
    this.batches.set(batch.id, Object.assign(held, { batch, rev: this.write.rev }));
    this.changed.add(held);
    return held;
  }

  /** Keeps an accepted change. `deletion` is written on the event that it removes. */
  async keep(verdict: Verdict, deletion: Deletion): Promise<void> {
    const { add, remove, rewrites, restated } = verdict;
    const { db, farmId, rev } = this.write;
    if (remove || restated.length) await this.flush();
    if (remove) await db.updateTable('events').set(deletion).where('id', '=', remove.id).execute();
    for (const event of restated) {
      const { parcel, hold_breach } = derivedColumns(event);
      await updateDerived(db, event.id, parcel, hold_breach);
    }
    for (const rewrite of rewrites) this.keepRewrite(verdict, rewrite);
    if (add) {
      this.events.push(rowOfEvent(add, farmId, rev));
      this.unusedIds.delete(add.id);
    }
  }

  private keepRewrite(verdict: Verdict, rewrite: Rewrite): void {
    const { before, batch, from, checkpoints } = rewrite;
    const held = this.put(batch);
    held.tail &&= tailAfter(held.tail, verdict, rewrite);
    if (before && !isBefore(before.last, from)) {
      held.staleFrom = earliestOf([from, held.staleFrom ?? from]);
      held.unwrittenCheckpoints = held.unwrittenCheckpoints.filter(({ place }) => isBefore(place, from));
    }
    held.unwrittenCheckpoints.push(...checkpoints);
  }

  async flush(): Promise<void> {
    const { db, farmId: farm_id } = this.write;
    const checkpoints: Tables['checkpoints'][] = [];
    for (const held of this.changed) {
      const { batch, staleFrom } = held;
      await this.storeBatch(held);
      if (staleFrom) await deleteCheckpoints(db, batch.id, staleFrom.at, staleFrom.seq);
      for (const { place, state } of held.unwrittenCheckpoints.splice(0)) {
        checkpoints.push({ farm_id, batch_id: batch.id, at: place.at, seq: place.seq, state: JSON.stringify(state) });
      }
      held.staleFrom = undefined;
    }
    this.changed.clear();
    await insertRows(db, 'events', this.events.splice(0));
    await insertRows(db, 'checkpoints', checkpoints);
  }

  private async storeBatch(held: HeldBatch): Promise<void> {
    const { db, farmId } = this.write;
    const { batch, stored, rev } = held;
    const [lookup, record] = [lookupColumns(batch), JSON.stringify(batch)];
    if (stored) {
      // Setting a column rewrites its indexes even when its value stands.
      const lookupStands = JSON.stringify(lookup) === JSON.stringify(lookupColumns(stored));
      if (lookupStands) await updateRecord(db, batch.id, record, rev);
      else
        await db
          .updateTable('batches')
          .set({ ...lookup, record, rev })
          .where('id', '=', batch.id)
          .execute();
    } else {
      await db
        .insertInto('batches')
        .values({ ...lookup, id: batch.id, farm_id: farmId, created_rev: rev, rev, record })
        .execute();
    }
    held.stored = batch;
  }
}

import { applyPlan, recordId, type OutboxRecord, type Queue } from '@aquafarm/domain';
import { Shelf, type KeyValueStore } from '../../../services/storage';
import { Turns } from './turns';
import type { DeviceSetup } from './types';

/** Android stores each key twice, and whole ids would take a tenth of its room. These 48 bits are random. */
const shortId = (id: string): string => id.slice(-12);

/** A user's records for one farm, or for all of them. */
export function outboxShelf(store: KeyValueStore, userId: string, farmId?: string): Shelf<OutboxRecord> {
  return new Shelf(store, 'outbox', shortId(userId), ...(farmId ? [shortId(farmId)] : []));
}

function isRecord(value: Partial<OutboxRecord>): boolean {
  const hasPayload = value.path !== '/events' || Boolean(value.body?.payload);
  return typeof value.body?.client_id === 'string' && typeof value.order === 'number' && hasPayload;
}

/**
 * One user's unsent records for one farm. Each has a key of its own, so no write can undo another. The disk is the
 * truth, since another tab may share it: a change takes a turn, and starts by reading its records again.
 */
export class Outbox implements Queue {
  /** In the order of sending. Replaced, never changed in place. */
  records: OutboxRecord[] = [];
  readonly turns = new Turns();
  private readonly shelf: Shelf<OutboxRecord>;
  private readonly byId = new Map<string, OutboxRecord>();
  private readonly delivered = new Map<string, OutboxRecord>();
  /** Each record's JSON as it last was on disk. */
  private readonly onDisk = new Map<string, string>();

  /** `roomMakers` are tried in turn when a write fails. */
  constructor(
    { store, userId, farmId }: DeviceSetup,
    private readonly roomMakers: (() => Promise<void>)[],
  ) {
    this.shelf = outboxShelf(store, userId, farmId);
  }

  find(id: string): OutboxRecord | undefined {
    return this.byId.get(id) ?? this.delivered.get(id);
  }

  /** Takes in what an earlier run or another tab has added, changed or removed: all of it, or these records'. */
  async reread(ids?: string[]): Promise<void> {
    const found = (await this.shelf.read(ids ?? (await this.shelf.names()))).filter(isRecord);
    const present = new Set(found.map(recordId));
    const gone = (ids ?? [...this.byId.keys()]).filter((id) => this.byId.has(id) && !present.has(id));
    const changed = found.filter((record) => this.onDisk.get(recordId(record)) !== JSON.stringify(record));
    for (const record of changed) this.onDisk.set(recordId(record), JSON.stringify(record));
    this.hold(changed, gone);
  }

  /** Resolves once the records are on disk. If it rejects, none of them is queued. */
  async put(records: OutboxRecord[]): Promise<void> {
    try {
      await this.write(records);
    } catch (error) {
      // A browser may have written some of them.
      const ids = records.map(recordId);
      await this.shelf.remove(ids.filter((id) => !this.byId.has(id)));
      await this.reread(ids);
      throw error;
    }
    this.hold(records);
  }

  /** Marks how records fared. A full disk must not stop the sending that empties it, so memory alone will do. */
  async mark(records: OutboxRecord[]): Promise<void> {
    await this.write(records).catch(() => undefined);
    this.hold(records);
  }

  /** Changes records in memory alone. */
  hold(put: OutboxRecord[], remove: string[] = []): void {
    if (!put.length && !remove.length) return;
    for (const record of put) this.byId.set(recordId(record), record);
    for (const id of remove) {
      this.byId.delete(id);
      this.onDisk.delete(id);
    }
    this.records = applyPlan(this.records, { put, remove });
  }

  async remove(ids: string[]): Promise<void> {
    await this.shelf.remove(ids);
    this.hold([], ids);
  }

  /** Lets go of records that the copy has, as of `rev`. */
  async retire(records: OutboxRecord[], rev: number): Promise<void> {
    await this.remove(records.map(recordId));
    for (const record of records)
      this.delivered.set(recordId(record), { ...record, refusal: undefined, stored_rev: rev });
  }

  private async write(records: OutboxRecord[], roomMakers = this.roomMakers): Promise<void> {
    try {
      await this.shelf.write(records.map((record) => [recordId(record), record]));
    } catch (error) {
      const [makeRoom, ...others] = roomMakers;
      if (!makeRoom) throw error;
      await makeRoom();
      return this.write(records, others);
    }
    for (const record of records) this.onDisk.set(recordId(record), JSON.stringify(record));
  }
}

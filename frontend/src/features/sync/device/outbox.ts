import { recordId, type Entry, type Instant, type OutboxRecord } from '@aquafarm/domain';
import { Shelf, type KeyValueStore } from '@/services/storage';

/** One user's unsent records for one farm. Each has a key of its own, so no write can undo another. */
export class Outbox {
  /** In the order of sending. Replaced, never changed in place. */
  records: OutboxRecord[] = [];
  private readonly shelf: Shelf<OutboxRecord>;

  constructor(store: KeyValueStore, userId: string, farmId: string) {
    this.shelf = new Shelf(store, 'outbox', userId, farmId);
  }

  find(id: string): OutboxRecord | undefined {
    return this.records.find((record) => recordId(record) === id);
  }

  /** Takes in the records on disk that this outbox has not seen: an earlier run's, or another tab's. */
  async load(): Promise<void> {
    const known = new Set(this.records.map(recordId));
    const unseen = (await this.shelf.names()).filter((id) => !known.has(id));
    if (unseen.length) this.merge(await this.shelf.read(unseen));
  }

  /** The records that entries would become. One that mends a red record keeps its place. */
  draft(entries: Entry[], now: Instant): OutboxRecord[] {
    const next = Math.max(Date.parse(now), (this.records.at(-1)?.order ?? 0) + 1);
    return entries.map((entry, n) => ({
      ...entry,
      entered_at: now,
      order: this.find(recordId(entry))?.order ?? next + n,
    }));
  }

  async put(records: OutboxRecord[]): Promise<void> {
    await this.shelf.write(records.map((record) => [recordId(record), record]));
    if (records.length) this.merge(records);
  }

  async remove(ids: string[]): Promise<void> {
    await this.shelf.remove(ids);
    const gone = new Set(ids);
    if (gone.size) this.records = this.records.filter((record) => !gone.has(recordId(record)));
  }

  private merge(records: OutboxRecord[]): void {
    const byId = new Map([...this.records, ...records].map((record) => [recordId(record), record]));
    this.records = [...byId.values()].sort((a, b) => a.order - b.order);
  }
}

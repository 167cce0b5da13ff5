import { notFound, parseReading, requireNotFuture, type ReadingInput, type WaterReading } from '@aquafarm/domain';
import { inChunks } from '../db/helpers';
import type { FarmWrite } from '../farms/farmWrite';
import type { RecordKind } from '../sync/submit';
import { ReadingStore } from './readingStore';

/** Which `client_id`s are used, as one transaction sees it. */
class KnownReadings {
  private readonly byId = new Map<string, (WaterReading & { farm_id: string }) | null>();

  constructor(private readonly write: FarmWrite) {}

  async load(ids: string[]): Promise<void> {
    for (const chunk of inChunks(ids.filter((id) => !this.byId.has(id)))) {
      const rows = await this.write.db.selectFrom('readings').selectAll().where('id', 'in', chunk).execute();
      for (const id of chunk) this.byId.set(id, null);
      for (const row of rows) this.byId.set(row.id, row);
    }
  }

  /** Throws 404 for another farm's. */
  async find(id: string): Promise<WaterReading | undefined> {
    await this.load([id]);
    const row = this.byId.get(id) ?? undefined;
    if (row && row.farm_id !== this.write.farmId) throw notFound('reading');
    return row;
  }

  remember(reading: WaterReading): WaterReading {
    const row = { ...reading, farm_id: this.write.farmId };
    this.byId.set(row.id, row);
    return row;
  }
}

/** Readings that people enter. */
export const readingRecords: RecordKind<ReadingInput> = {
  parse: parseReading,
  anchor: (input) => ['units', input.unit_id],
  ability: 'daily_work',
  prepare: (write, inputs) => write.part(KnownReadings).load(inputs.map((input) => input.client_id)),

  async apply(write, { user }, { client_id, unit_id, at, ...values }) {
    const known = await write.part(KnownReadings).find(client_id);
    if (known) return { status: 200, rev: write.rev, answer: async () => ({ ...known, client_id }) };

    requireNotFuture(at, write.now);
    const head = { id: client_id, unit_id, at, source: 'manual' as const, sensor_id: null, user_id: user.id };
    const reading = write.part(KnownReadings).remember(await write.part(ReadingStore).add(head, values));
    return { status: 201, rev: write.rev, answer: async () => ({ ...reading, client_id }) };
  },
};

import { endOfFarmDay, farmDay, startOfFarmDay, type Day, type Instant } from '@aquafarm/domain';
import { feedingsOf } from '../batches/queries';
import { compiledOnce } from '../db/compiled';
import type { FarmWrite } from '../farms/farmWrite';

interface Span {
  from: Day;
  to: Day;
}

const spanning = (day: Day, { from, to }: Span = { from: day, to: day }): Span => ({
  from: day < from ? day : from,
  to: day > to ? day : to,
});

const feedingsBetween = compiledOnce((db, batchId: string, from: Instant, until: Instant) =>
  feedingsOf(db, batchId).clearSelect().select(['id', 'at', 'feed_g']).where('at', '>=', from).where('at', '<=', until),
);

/**
 * The grams fed per batch and farm day, inside a transaction. They are kept by feeding, so that a sum is right whether
 * or not the ledger has written its buffer yet.
 */
export class DayTotals {
  private readonly feedings = new Map<string, Map<string, number>>();
  private readonly expected = new Map<string, Span>();
  private readonly loaded = new Map<string, Span>();

  constructor(private readonly write: FarmWrite) {}

  /** Lets one query per batch answer for all of these feedings. */
  expect(feedings: { batch_id: string; at: Instant }[]): void {
    for (const { batch_id, at } of feedings) {
      this.expected.set(batch_id, spanning(farmDay(at, this.write.tz), this.expected.get(batch_id)));
    }
  }

  /** A deleted feeding is set to 0. */
  set({ id, batch_id, at }: { id: string; batch_id: string; at: Instant }, grams: number): void {
    this.on(batch_id, farmDay(at, this.write.tz)).set(id, grams);
  }

  async gramsFed(batchId: string, day: Day): Promise<number> {
    const span = this.loaded.get(batchId);
    if (!span || day < span.from || day > span.to) await this.load(batchId, spanning(day, this.expected.get(batchId)));
    let total = 0;
    for (const grams of this.on(batchId, day).values()) total += grams;
    return total;
  }

  private on(batchId: string, day: Day): Map<string, number> {
    const feedings = this.feedings.get(batchId + day) ?? new Map<string, number>();
    this.feedings.set(batchId + day, feedings);
    return feedings;
  }

  private async load(batchId: string, span: Span): Promise<void> {
    const { db, tz } = this.write;
    const rows = await feedingsBetween(db, batchId, startOfFarmDay(span.from, tz), endOfFarmDay(span.to, tz));
    for (const { id, at, feed_g } of rows) {
      const known = this.on(batchId, farmDay(at, tz));
      if (!known.has(id)) known.set(id, feed_g ?? 0);
    }
    this.loaded.set(batchId, span);
  }
}

import type { FarmCopy } from './copy';
import { recordId, type OutboxRecord } from './records';
import { effectOf, lineOf, type Misfit } from './trial';

/** The server's copy with records on top. Red records count for nothing. */
export interface Layers {
  records: OutboxRecord[];
  farm: FarmCopy;
  /** By id, the records that are not red and yet could not be counted. */
  misfits: ReadonlyMap<string, Misfit>;
}

const LAYERS_REMEMBERED = 4;

/** Whether the server's copy has the record already, so that laying it on top would count it twice. */
export function isInCopy(copy: FarmCopy, record: OutboxRecord): boolean {
  if (record.stored_rev !== undefined && record.stored_rev <= copy.rev) return true;
  if (record.path !== '/events') return false;
  return lineOf(copy, { id: recordId(record), batch_id: record.body.batch_id }) !== undefined;
}

function countsAlike(a: OutboxRecord, b: OutboxRecord | undefined): boolean {
  return a.body === b?.body && a.order === b.order && a.refusal === b.refusal && a.stored_rev === b.stored_rev;
}

/** Lays outboxes over one copy. It goes on from an earlier result where it can, so a save costs one record's work. */
export class Overlay {
  private recent: Layers[] = [];

  constructor(
    readonly copy: FarmCopy,
    readonly userId: string,
  ) {}

  lay(records: OutboxRecord[]): Layers {
    const bare: Layers = { records: [], farm: this.copy, misfits: new Map() };
    const below = this.recent
      .filter((layers) => layers.records.every((record, n) => countsAlike(record, records[n])))
      .reduce((most, layers) => (layers.records.length > most.records.length ? layers : most), bare);
    const layers = below.records.length === records.length ? below : this.layRest(below, records);
    this.recent = [layers, ...this.recent.filter((other) => other !== layers)].slice(0, LAYERS_REMEMBERED);
    return layers;
  }

  private layRest(below: Layers, records: OutboxRecord[]): Layers {
    const rest = records
      .slice(below.records.length)
      .filter((record) => !record.refusal && !isInCopy(this.copy, record));
    if (!rest.length) return { ...below, records };
    const farm = { ...below.farm, books: { ...below.farm.books } };
    const misfits = new Map(below.misfits);
    for (const record of rest) {
      const misfit = this.layOne(farm, record);
      if (misfit) misfits.set(recordId(record), misfit);
    }
    return { records, farm, misfits };
  }

  /** Changes `farm`, which is this run's own. */
  private layOne(farm: FarmCopy, record: OutboxRecord): Misfit | undefined {
    try {
      const effect = effectOf(farm, record, this.userId);
      if (effect.outcome !== 'fits') return effect;
      Object.assign(farm.books, effect.books);
      farm.feed_lots = effect.feed_lots;
      return undefined;
    } catch {
      // A record damaged on disk must not keep the farm from opening. The server will say what is wrong with it.
      return { outcome: 'unknown' };
    }
  }
}

import {
  MAX_SYNC_RECORDS,
  isInCopy,
  recordId,
  tryRecord,
  withBooks,
  withChanges,
  withRecords,
  type Entry,
  type FarmChanges,
  type FarmCopy,
  type Instant,
  type OutboxRecord,
  type SharedBook,
  type SyncResult,
  type Trial,
} from '@aquafarm/domain';
import { toFailure, type Failure, type Send } from '@/services/http';
import type { KeyValueStore } from '@/services/storage';
import { CopyShelf } from './copyShelf';
import { Outbox } from './outbox';

/** How long a form waits for the server's verdict before it leaves the entry pending. */
const VERDICT_WAIT_MS = 2000;

export interface DeviceState {
  /** The server's copy with the outbox on top; null until the farm has been loaded once. */
  farm: FarmCopy | null;
  records: OutboxRecord[];
  syncedAt: Instant | null;
  /** Why the last round failed; null if it went through. */
  failure: Failure | null;
}

export interface DeviceSetup {
  store: KeyValueStore;
  send: Send;
  userId: string;
  farmId: string;
  now(): Instant;
  onChange(state: DeviceState): void;
}

/** What came of an entry. A refused one is not kept, unless it was a red record already. */
export type Entered = { status: 'stored' | 'pending' } | { status: 'refused'; refusal: Failure; index: number };

/** One farm on this device: its copy, its outbox, and the rounds that bring both in step with the server. */
export class FarmDevice {
  private readonly outbox: Outbox;
  private readonly shelf: CopyShelf;
  private copy: FarmCopy | null = null;
  private state: DeviceState = { farm: null, records: [], syncedAt: null, failure: null };
  private shownCopy: FarmCopy | null = null;
  private round: Promise<void> = Promise.resolve();
  private nextRound: Promise<void> | null = null;

  constructor(private readonly setup: DeviceSetup) {
    this.outbox = new Outbox(setup.store, setup.userId, setup.farmId);
    this.shelf = new CopyShelf(setup.store, setup.userId, setup.farmId);
  }

  async open(): Promise<void> {
    const [saved] = await Promise.all([this.shelf.load(), this.outbox.load()]);
    this.copy = saved?.copy ?? null;
    this.publish({ syncedAt: saved?.syncedAt ?? null });
  }

  /** Judges entries, one on top of the other, without keeping them. It stops at the first refusal. */
  preview(entries: Entry[]): Trial[] {
    const trials: Trial[] = [];
    let farm = this.state.farm;
    for (const record of this.outbox.draft(entries, this.setup.now())) {
      const trial: Trial = farm ? tryRecord(farm, record, this.setup.userId) : { outcome: 'unknown' };
      trials.push(trial);
      if (trial.outcome === 'refused') break;
      if (trial.outcome === 'fits') farm = trial.after;
    }
    return trials;
  }

  /** The one write path, online or not. The entries are on disk when it resolves. */
  async enter(entries: Entry[]): Promise<Entered> {
    const trials = this.preview(entries);
    const last = trials.at(-1);
    if (last?.outcome === 'refused') return { status: 'refused', refusal: last.refusal, index: trials.length - 1 };

    const ids = entries.map(recordId);
    const wasQueued = ids.some((id) => this.outbox.find(id));
    try {
      await this.outbox.put(this.outbox.draft(entries, this.setup.now()));
    } catch (error) {
      return { status: 'refused', refusal: { code: 'storage_full', message: String(error) }, index: 0 };
    }
    this.publish();
    await this.brieflyAwait(this.sync());

    const records = ids.map((id) => this.outbox.find(id));
    const refusal = records[0]?.refusal;
    // Once part of a form is stored, the form is done, and its refused records stay red in the outbox.
    if (refusal && records.every((record) => record?.refusal)) {
      if (!wasQueued) await this.discard(ids);
      return { status: 'refused', refusal, index: 0 };
    }
    return { status: records.every((record) => !record || record.stored_rev) ? 'stored' : 'pending' };
  }

  async discard(ids: string[]): Promise<void> {
    await this.outbox.remove(ids);
    this.publish();
  }

  /** Brings a batch that the copy lacks, or its ledger from further back, into the copy. */
  async fetchBook(batchId: string, from?: Instant): Promise<void> {
    const book = await this.setup.send<SharedBook>({ url: `/batches/${batchId}/book`, params: { from } });
    if (this.copy) this.copy = { ...this.copy, books: withBooks(this.copy.books, [book]) };
    this.publish();
  }

  /** Resolves after a whole round that began after this call. It never rejects: see `failure`. */
  sync(): Promise<void> {
    this.nextRound ??= this.round.then(() => {
      this.nextRound = null;
      return (this.round = this.runRound());
    });
    return this.nextRound;
  }

  private async brieflyAwait(round: Promise<void>): Promise<void> {
    if (this.state.failure) return;
    await new Promise<void>((resolve) => {
      const timer = setTimeout(resolve, VERDICT_WAIT_MS);
      void round.then(() => resolve(clearTimeout(timer)));
    });
  }

  /** The pull waits for every verdict. Else it could bring a record that the outbox still counts as well. */
  private async runRound(): Promise<void> {
    try {
      await this.outbox.load();
      await this.push();
      await this.pull();
      this.publish({ failure: null, syncedAt: this.setup.now() });
    } catch (error) {
      this.publish({ failure: toFailure(error) });
    }
  }

  private async push(): Promise<void> {
    for (;;) {
      const due = this.outbox.records
        .filter((record) => !record.refusal && !record.stored_rev)
        .slice(0, MAX_SYNC_RECORDS);
      if (!due.length) return;
      const body = { records: due.map((record) => ({ path: record.path, body: record.body })) };
      const { results } = await this.setup.send<{ results: SyncResult[] }>({ url: '/sync', method: 'POST', body });
      await this.outbox.put(
        due.map((record, n) => ({ ...record, refusal: results[n]?.error, stored_rev: results[n]?.rev })),
      );
    }
  }

  private async pull(): Promise<void> {
    let first: number | undefined;
    for (let behind = true; behind;) {
      const since = this.copy?.rev ?? 0;
      const changes = await this.setup.send<FarmChanges>({
        url: `/farms/${this.setup.farmId}/changes`,
        params: { since, first },
      });
      if (changes.rev === since) return;
      if (since === 0 || changes.reset) first = changes.head;
      this.copy = withChanges(this.copy, changes);
      behind = changes.rev < changes.head;
    }
    const copy = this.copy as FarmCopy;
    await this.shelf.save({ copy, syncedAt: this.setup.now() });
    await this.outbox.remove(this.outbox.records.filter((record) => isInCopy(copy, record)).map(recordId));
  }

  private publish(news: Partial<DeviceState> = {}): void {
    const { copy, outbox, state, setup } = this;
    const isStale = copy !== this.shownCopy || outbox.records !== state.records;
    const farm = isStale ? copy && withRecords(copy, outbox.records, setup.userId) : state.farm;
    this.shownCopy = copy;
    this.state = { ...state, ...news, farm, records: outbox.records };
    setup.onChange(this.state);
  }
}

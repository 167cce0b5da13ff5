import {
  Overlay,
  isInCopy,
  originalOf,
  planEntries,
  recordId,
  requeue,
  tryEntries,
  withBooks,
  type ById,
  type Entry,
  type FarmCopy,
  type Instant,
  type SharedBook,
  type Trial,
} from '@aquafarm/domain';
import { toFailure, type Failure, type Send } from '../../../services/http';
import { CopyShelf } from './copyShelf';
import { Outbox } from './outbox';
import { POLL_MS } from './pacing';
import { Puller, type Pulled } from './puller';
import { Sender } from './sender';
import type { DeviceSetup, DeviceState, Entered } from './types';

export type { DeviceState, Entered };

/** How long a form waits for the server's verdict before it leaves the entry pending. */
const VERDICT_WAIT_MS = 2000;
/** Far above any real entry. Android cannot read a value of 2 MB back, nor the others read with it. */
const MAX_ENTRY_CHARS = 200_000;

const CLOSED: Failure = { code: 'unreachable', message: 'The farm is not open on this device.' };
const TOO_LARGE: Failure = { code: 'too_large', message: 'The entry is too large.' };

const minuteOf = (at: Instant | null): string | undefined => at?.slice(0, 16);

/** One farm on this device: its copy, its outbox, and the rounds that bring both in step with the server. */
export class FarmDevice {
  state: DeviceState = { farm: null, records: [], syncedAt: null, failure: null };
  private readonly shelf: CopyShelf;
  private readonly outbox: Outbox;
  private readonly sender: Sender;
  private readonly puller: Puller;
  private copy: FarmCopy | null = null;
  /** Books fetched on demand. They can be of any size, so they stay off the disk. */
  private fetched: ById<SharedBook> = {};
  /** Calls under way. Two parts of a form may ask for one book at once. */
  private readonly bookCalls = new Map<string, Promise<SharedBook>>();
  private overlay: Overlay | null = null;
  private isOpen = false;
  private isOutboxStale = true;
  private round: Promise<void> = Promise.resolve();
  private nextRound: Promise<void> | null = null;
  private lastPullMs = 0;
  /** Called when a round has its verdicts, ahead of its pull. */
  private readonly verdictWatchers = new Set<() => void>();

  private readonly send: Send = (call) => (this.isOpen ? this.setup.send(call) : Promise.reject(CLOSED));

  constructor(private readonly setup: DeviceSetup) {
    this.shelf = new CopyShelf(setup);
    this.outbox = new Outbox(setup, [() => this.shelf.shorten(), () => this.shelf.evict()]);
    this.sender = new Sender(this.outbox, this.send, setup.farmId, () => this.publish());
    this.puller = new Puller(this.send, setup.farmId);
  }

  /** Shows what is on disk. It needs no signal, and never rejects. */
  open(): Promise<void> {
    this.isOpen = true;
    return (this.round = this.round.then(async () => {
      const [saved] = await Promise.all([this.shelf.load(), this.rereadOutbox()]);
      if (saved) this.adopt(saved.copy);
      this.publish({ syncedAt: saved?.syncedAt ?? null });
    }));
  }

  /** Nothing more is sent, and once it resolves the copy is not written again. */
  close(): Promise<void> {
    this.isOpen = false;
    return this.shelf.close();
  }

  /** Judges entries, one on top of the other, without keeping them. It stops at the first refusal. */
  preview(entries: Entry[]): Trial[] {
    if (!this.overlay) return entries.map(() => ({ outcome: 'unknown' }));
    return tryEntries(this.overlay, this.outbox, entries, this.setup.now());
  }

  /** False for a pending record that the figures lack, such as one older than the phone's book. */
  isCounted(id: string): boolean {
    return !this.overlay?.lay(this.outbox.records).misfits.has(id);
  }

  /** The one write path, online or not. The entries are on disk when it resolves. */
  async enter(entries: Entry[]): Promise<Entered> {
    const index = entries.findIndex((entry) => JSON.stringify(entry).length > MAX_ENTRY_CHARS);
    if (index >= 0) return { status: 'refused', refusal: TOO_LARGE, index };
    const queued = await this.change(() => this.queue(entries)).catch((error: unknown) => ({
      refusal: { code: 'storage_full', message: String(error) } satisfies Failure,
      index: 0,
    }));
    if ('refusal' in queued) return { status: 'refused', ...queued };
    await this.brieflyAwait(queued.awaited);

    const records = queued.awaited.map((id) => this.outbox.find(id));
    const refusal = records[0]?.refusal;
    // Once part of a form is stored, the form is done, and its refused records stay red in the outbox.
    if (refusal && records.every((record) => record?.refusal)) {
      await this.discard(queued.added).catch(() => undefined);
      return { status: 'refused', refusal, index: 0 };
    }
    return { status: this.areStored(queued.awaited) ? 'stored' : 'pending' };
  }

  discard(ids: string[]): Promise<void> {
    return this.change(() => this.outbox.remove(ids));
  }

  /** Sends red records again as they are, with all that waits for them. */
  async resend(ids: string[]): Promise<void> {
    const { outbox } = this;
    await this.change(async () => {
      await outbox.reread(ids);
      const wanted = new Set(ids);
      const red = outbox.records.filter((record) => record.refusal && wanted.has(recordId(record)));
      await outbox.mark(requeue(outbox.records, red, this.setup.now()));
    });
    await this.sync();
  }

  /** Brings a batch that the copy lacks, or its ledger from further back, into the copy. */
  async fetchBook(batchId: string, from?: Instant): Promise<void> {
    const key = [batchId, from].join();
    const call =
      this.bookCalls.get(key) ?? this.send<SharedBook>({ url: `/batches/${batchId}/book`, params: { from } });
    this.bookCalls.set(key, call);
    const book = await call.finally(() => this.bookCalls.delete(key));
    // A book ahead of the copy could hold a record that the outbox still counts as well.
    if (book.rev > (this.copy?.rev ?? 0)) await this.sync();
    if (!this.copy || book.rev > this.copy.rev) throw this.state.failure ?? CLOSED;
    const known = this.overlay?.copy.books[batchId];
    if (known?.rev === book.rev && known.lines.length >= book.lines.length) return;
    this.fetched = { ...this.fetched, [batchId]: book };
    this.adopt(this.copy);
    this.publish();
  }

  /** Takes in what another tab did to the outbox. If the disk cannot be read, the next round tries again. */
  async rereadOutbox(): Promise<void> {
    const read = this.change(() => this.outbox.reread());
    this.isOutboxStale = await read.then(
      () => false,
      () => true,
    );
  }

  /** Resolves after a whole round that began after this call. It never rejects: see `failure`. */
  sync(): Promise<void> {
    this.nextRound ??= this.round.then(() => {
      this.nextRound = null;
      return (this.round = this.runRound());
    });
    return this.nextRound;
  }

  private change<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.outbox.turns.take(() => work().finally(() => this.publish()));
  }

  private async queue(
    entries: Entry[],
  ): Promise<{ awaited: string[]; added: string[] } | { refusal: Failure; index: number }> {
    const { outbox } = this;
    await outbox.reread(entries.flatMap((entry) => [recordId(entry), originalOf(entry)?.id ?? []].flat()));
    const plan = planEntries(this.overlay, outbox, entries, this.setup.now());
    if ('refusal' in plan) return plan;
    const added = plan.awaited.filter((id) => !outbox.find(id));
    await outbox.put(plan.put);
    await outbox.remove(plan.remove);
    return { awaited: plan.awaited, added };
  }

  private areStored(ids: string[]): boolean {
    return ids.map((id) => this.outbox.find(id)).every((record) => !record || record.stored_rev);
  }

  /** Starts a round. A "yes" ends the wait at once; a "no" waits for the pull, which brings the figures behind it. */
  private async brieflyAwait(ids: string[]): Promise<void> {
    const round = this.sync();
    if (this.state.failure) return;
    await new Promise<void>((resolve) => {
      const end = (): void => {
        this.verdictWatchers.delete(endIfStored);
        resolve(clearTimeout(timer));
      };
      const endIfStored = (): void => (this.areStored(ids) ? end() : undefined);
      const timer = setTimeout(end, VERDICT_WAIT_MS);
      this.verdictWatchers.add(endIfStored);
      void round.then(end);
    });
  }

  /** The pull waits for every verdict. Else it could bring a record that the outbox still counts as well. */
  private async runRound(): Promise<void> {
    try {
      if (this.isOutboxStale) await this.rereadOutbox();
      const sinceLastPull = Math.abs(Date.parse(this.setup.now()) - this.lastPullMs);
      await this.sender.sendAll(!this.state.failure && sinceLastPull < POLL_MS);
      this.publish();
      for (const watcher of this.verdictWatchers) watcher();
      const pulled = await this.puller.pull(this.copy);
      const [before, now] = [this.state.syncedAt, this.setup.now()];
      this.lastPullMs = Date.parse(now);
      const syncedAt = minuteOf(before) === minuteOf(now) ? before : now;
      const isNews = pulled.copy !== this.copy || syncedAt !== before;
      await this.outbox.turns.take(() => this.takeIn(pulled));
      this.publish({ failure: null, syncedAt });
      if (isNews) await this.shelf.save({ copy: pulled.copy, syncedAt });
    } catch (error) {
      const failure = toFailure(error);
      if (failure.code === 'not_found') await this.shelf.forget();
      this.publish(failure.code === this.state.failure?.code ? {} : { failure });
    }
  }

  private async takeIn({ copy, reset }: Pulled): Promise<void> {
    const { outbox } = this;
    // A server that went back may have lost what it said yes to. Sending that again does no harm.
    const doubtful = outbox.records.filter(({ stored_rev }) => stored_rev && (reset || stored_rev > copy.rev));
    outbox.hold(doubtful.map((record) => ({ ...record, stored_rev: undefined })));
    if (reset) this.fetched = {};
    if (copy !== this.copy) this.adopt(copy);
    await outbox.retire(
      outbox.records.filter((record) => isInCopy(copy, record)),
      copy.rev,
    );
  }

  private adopt(copy: FarmCopy): void {
    this.copy = copy;
    const books = withBooks(copy.books, Object.values(this.fetched));
    this.overlay = new Overlay(books === copy.books ? copy : { ...copy, books }, this.setup.userId);
  }

  private publish(news: Partial<DeviceState> = {}): void {
    const { records } = this.outbox;
    const state = { ...this.state, ...news, records, farm: this.overlay?.lay(records).farm ?? null };
    if (Object.entries(state).every(([key, value]) => value === this.state[key as keyof DeviceState])) return;
    this.state = state;
    if (this.isOpen) this.setup.onChange(state);
  }
}

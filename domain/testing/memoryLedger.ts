import { randomUUID } from 'node:crypto';
import {
  Refusal,
  booksAfter,
  judge,
  parseEvent,
  runNow,
  sourceOfBooks,
  toLedgerEvent,
  viewBatch,
  type Change,
  type Profile,
  type SharedBook,
} from '../src';
import type { Subject } from './randomFarm';

/** A farm's ledger in memory, judged by the real rules. */
export class MemoryLedger implements Subject {
  books: Record<string, SharedBook> = {};
  profile: Profile = 'admin';
  private seq = 0;

  constructor(
    readonly tz = 'UTC',
    readonly units = [randomUUID(), randomUUID(), randomUUID()],
    readonly now = new Date().toISOString(),
  ) {}

  line = (id?: string) =>
    Object.values(this.books)
      .flatMap((book) => book.lines)
      .find((line) => line.id === id);

  private apply(change: Change) {
    const verdict = runNow(judge(sourceOfBooks(this.books, this.tz), change, this.profile, this.now));
    this.books = { ...this.books, ...booksAfter(this.books, verdict) };
  }

  /** Throws the refusal, or gives the event's id. */
  record(body: object): string {
    const input = parseEvent({ client_id: randomUUID(), ...body });
    const remove = this.line(input.replaces);
    this.apply({ add: toLedgerEvent(input, { user_id: '', now: this.now, seq: ++this.seq }, remove), remove });
    return input.client_id;
  }

  private async refusalOf(attempt: () => unknown) {
    try {
      attempt();
    } catch (error) {
      if (error instanceof Refusal) return error.code;
      throw error;
    }
  }

  enter = (input: object) => this.refusalOf(() => this.record(input));
  remove = (id: string) => this.refusalOf(() => this.apply({ remove: this.line(id) }));
  batch = async (id: string) => viewBatch(this.books[id].batch, this.now, this.tz);
  breachedHarvests = async (id: string) =>
    this.books[id].lines.filter((line) => line.hold_breach).map((line) => line.id);
}

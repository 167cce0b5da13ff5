import {
  DAY_MS,
  isCurrent,
  shiftInstant,
  shortenBook,
  type ById,
  type FarmCopy,
  type Instant,
  type SharedBook,
} from '@aquafarm/domain';
import { CompressedShelf, Shelf, type KeyValueStore } from '../../../services/storage';
import type { DeviceSetup } from './types';
import { Turns } from './turns';

export interface SavedCopy {
  copy: FarmCopy;
  syncedAt: Instant | null;
}

/** `revs` has the revision of each book that belongs to the copy. */
type Head = Omit<FarmCopy, 'books'> & { server: string; revs: ById<number> };

/** At about 70 bytes a line, this leaves half of Android's 6 MB to the outbox. A larger farm keeps short books. */
const MAX_LINES = 30_000;
const SHORT_BOOK_MS = 2 * DAY_MS;
/** Compressing blocks the screen, so it is done a few books at a time. */
const BOOKS_PER_WRITE = 10;

/** Every farm's copy on the device, and no record. */
export function allCopies(store: KeyValueStore): Shelf<unknown> {
  return new Shelf(store, 'copy');
}

/** The phone's copy of a farm on disk. It is a cache: losing it loses nothing, so nothing here ever rejects. */
export class CopyShelf {
  private readonly head: Shelf<Head>;
  private readonly books: Shelf<SharedBook>;
  private readonly times: Shelf<Instant>;
  private readonly turns = new Turns();
  private latest: SavedCopy | null = null;
  private onDisk: FarmCopy | null = null;
  private isShortOfRoom = false;
  private isClosed = false;

  constructor(private readonly setup: DeviceSetup) {
    const path = ['copy', setup.userId, setup.farmId];
    this.head = new CompressedShelf(setup.store, ...path);
    this.books = new CompressedShelf(setup.store, ...path, 'books');
    this.times = new Shelf(setup.store, ...path);
  }

  load(): Promise<SavedCopy | null> {
    this.isClosed = false;
    return this.turns.take(async () => {
      this.latest = await this.read().catch(() => null);
      this.onDisk = this.latest?.copy ?? null;
      return this.latest;
    });
  }

  save(saved: SavedCopy): Promise<void> {
    this.latest = saved;
    return this.turns.take(async () => {
      if (!(await this.tryWriting())) await this.shrink();
    });
  }

  /** Makes room by keeping only the last days of each book, and no other farm. The farm still opens with no signal. */
  shorten(): Promise<void> {
    return this.turns.take(() => this.shrink());
  }

  /** Makes all the room there is. */
  evict(): Promise<void> {
    return this.turns.take(() => this.drop());
  }

  /** For a farm that the user may no longer see. */
  forget(): Promise<void> {
    this.latest = null;
    return this.turns.take(() => this.drop(this.head));
  }

  /** Nothing is written once this resolves. */
  close(): Promise<void> {
    this.isClosed = true;
    return this.turns.take(async () => undefined);
  }

  private async read(): Promise<SavedCopy | null> {
    const [head] = await this.head.read(['head']);
    // Another address may be another server with the same ids and another history.
    if (head?.server !== this.setup.server) return null;
    const { revs, server: _server, ...rest } = head;
    const found = await this.books.read(Object.keys(revs));
    const revOnDisk = new Map(found.map((book) => [book.batch.id, book.rev]));
    // Another tab may have left an older book, or none. Standing just ahead of it makes the next pull bring it.
    const gaps = Object.entries(revs).filter(([id, rev]) => (revOnDisk.get(id) ?? 0) < rev);
    const rev = Math.min(rest.rev, ...gaps.map(([, wanted]) => wanted - 1));
    const books = Object.fromEntries(this.current(found).map((book) => [book.batch.id, book]));
    const [syncedAt = null] = await this.times.read(['synced']);
    return { copy: { ...rest, rev, books }, syncedAt };
  }

  private current(books: SharedBook[]): SharedBook[] {
    const now = this.setup.now();
    return books.filter((book) => isCurrent(book.batch, now));
  }

  private async shrink(): Promise<void> {
    this.isShortOfRoom = true;
    await this.drop();
    if (!(await this.tryWriting())) await this.drop();
  }

  private async drop(shelf: Shelf<unknown> = allCopies(this.setup.store)): Promise<void> {
    this.onDisk = null;
    await shelf.clear().catch(() => undefined);
  }

  private async tryWriting(): Promise<boolean> {
    if (!this.latest || this.isClosed) return true;
    const { copy, syncedAt } = this.latest;
    try {
      if (copy !== this.onDisk) await this.write(copy);
      if (syncedAt) await this.times.write([['synced', syncedAt]]);
      return true;
    } catch {
      return false;
    }
  }

  /** The books go first, so that the head never promises more than is on disk. */
  private async write(copy: FarmCopy): Promise<void> {
    const { books, ...head } = copy;
    const kept = this.current(Object.values(books));
    const revs = Object.fromEntries(kept.map((book) => [book.batch.id, book.rev]));
    const stored = new Set(await this.books.names());
    await this.books.remove([...stored].filter((id) => !(id in revs)));

    const isShort = this.isShortOfRoom || kept.reduce((sum, book) => sum + book.lines.length, 0) > MAX_LINES;
    const from = shiftInstant(this.setup.now(), -SHORT_BOOK_MS);
    const changed = kept.filter((book) => book !== this.onDisk?.books[book.batch.id] || !stored.has(book.batch.id));
    while (changed.length) {
      const some = changed.splice(0, BOOKS_PER_WRITE);
      await this.books.write(
        some.map((book) => [book.batch.id, isShort ? shortenBook(book, from, head.farm.tz) : book]),
      );
    }
    await this.head.write([['head', { ...head, server: this.setup.server, revs }]]);
    this.onDisk = copy;
  }
}

import type { FarmCopy, Instant, SharedBook } from '@aquafarm/domain';
import { Shelf, type KeyValueStore } from '@/services/storage';

export interface SavedCopy {
  copy: FarmCopy;
  syncedAt: Instant;
}

type Head = Omit<FarmCopy, 'books'> & { syncedAt: Instant };

/** The phone's copy of a farm on disk. It is a cache: losing it loses nothing. */
export class CopyShelf {
  private readonly head: Shelf<Head>;
  private readonly books: Shelf<SharedBook>;
  private saved: FarmCopy['books'] = {};

  constructor(store: KeyValueStore, userId: string, farmId: string) {
    this.head = new Shelf(store, 'copy', userId, farmId);
    this.books = new Shelf(store, 'copy', userId, farmId, 'books');
  }

  async load(): Promise<SavedCopy | null> {
    const [head] = await this.head.read(['head']);
    if (!head) return null;
    const { syncedAt, ...rest } = head;
    const books = await this.books.read(await this.books.names());
    this.saved = Object.fromEntries(books.map((book) => [book.batch.id, book]));
    return { copy: { ...rest, books: this.saved }, syncedAt };
  }

  /** The books go first, so that the head's revision never promises more than is on disk. */
  async save({ copy: { books, ...head }, syncedAt }: SavedCopy): Promise<void> {
    await this.books.write(Object.entries(books).filter(([id, book]) => book !== this.saved[id]));
    await this.books.remove(Object.keys(this.saved).filter((id) => !books[id]));
    await this.head.write([['head', { ...head, syncedAt }]]);
    this.saved = books;
  }
}

import type { Profile } from '../accounts/permissions';
import type { Instant } from '../days';
import type { Farm, Unit } from '../farms/schemas';
import type { FeedLot, FeedTable } from '../feed';
import { sameText } from '../input/text';
import { beganWithStocking, isStocked, type Batch } from '../ledger/batch';
import { bookAtEnd, reaches, stateBefore, withLine, type Book } from '../ledger/book';
import { batchesOf, type LedgerEvent } from '../ledger/events';
import type { Verdict } from '../ledger/judge';
import { isBefore, placeOf } from '../ledger/place';
import type { LedgerSource } from '../ledger/source';
import { emptiedLately, type FarmChanges, type SharedBook } from './wire';

export type ById<Item> = Record<string, Item>;

/** What a phone knows of one farm. */
export interface FarmCopy {
  rev: number;
  farm: Farm;
  profile: Profile;
  /** E-mail addresses by user id. */
  people: ById<string>;
  units: ById<Unit>;
  feed_lots: ById<FeedLot>;
  feed_tables: ById<FeedTable>;
  books: ById<SharedBook>;
  /** The last event that the server is known to have taken. A server that lacks it was restored from a backup. */
  witness?: Pick<LedgerEvent, 'id' | 'entered_at'>;
}

function withRows<Row extends { id: string }>(known: ById<Row> = {}, changed: Row[]): ById<Row> {
  return changed.length ? { ...known, ...Object.fromEntries(changed.map((row) => [row.id, row])) } : known;
}

/** Answers can arrive out of order, so a book never takes the place of a newer one. */
export function withBooks(known: ById<SharedBook> = {}, books: SharedBook[]): ById<SharedBook> {
  const fresh = books.filter((book) => book.rev >= (known[book.batch.id]?.rev ?? 0));
  return fresh.length ? { ...known, ...Object.fromEntries(fresh.map((book) => [book.batch.id, book])) } : known;
}

/** The known object where nothing in it changed, so that screens need not be drawn again. */
function unlessSame<Value>(known: Value | undefined, fresh: Value): Value {
  return JSON.stringify(known) === JSON.stringify(fresh) ? (known as Value) : fresh;
}

function latestEntered(known: FarmCopy['witness'], books: SharedBook[]): FarmCopy['witness'] {
  return books
    .flatMap((book) => book.lines)
    .reduce(
      (latest, { id, entered_at }) => (latest && latest.entered_at >= entered_at ? latest : { id, entered_at }),
      known,
    );
}

/** The very same copy if the answer has no news. */
export function withChanges(copy: FarmCopy | null, changes: FarmChanges): FarmCopy {
  const known = changes.reset ? null : copy;
  const farm = unlessSame(known?.farm, changes.farm);
  if (known?.rev === changes.rev && known.profile === changes.profile && known.farm === farm) return known;
  const people = { ...known?.people, ...Object.fromEntries(changes.people.map(({ id, email }) => [id, email])) };
  return {
    rev: changes.rev,
    farm,
    profile: changes.profile,
    people: unlessSame(known?.people, people),
    units: withRows(known?.units, changes.units),
    feed_lots: withRows(known?.feed_lots, changes.feed_lots),
    feed_tables: withRows(known?.feed_tables, changes.feed_tables),
    books: withBooks(known?.books, changes.books),
    witness: latestEntered(known?.witness, changes.books),
  };
}

/** Whether a phone keeps this batch for use with no signal. */
export function isCurrent(batch: Batch, now: Instant): boolean {
  return isStocked(batch) || (!batch.removed && (batch.state.emptied_at ?? '') > emptiedLately(now));
}

/** The book with its lines ahead of `from` summed into its opening. */
export function shortenBook(book: SharedBook, from: Instant, tz: string): SharedBook {
  const last = book.lines.findLast((line) => line.type !== 'feeding' && line.at < from);
  const state = last && stateBefore(book, { at: last.at, seq: last.seq + 1 }, tz);
  if (!state) return book;
  return {
    ...book,
    opening: { place: placeOf(last), state },
    lines: book.lines.filter((line) => isBefore(last, line)),
  };
}

export function sourceOfBooks(books: ById<Book>, tz: string): LedgerSource {
  // A deleted stocking frees its code; a deleted split does not.
  const all = (): Book[] =>
    Object.values(books).filter(({ batch }) => !batch.removed || !beganWithStocking(batch.state));
  return {
    tz,
    batch: (id) => books[id]?.batch,
    book: (batch, from) => bookAtEnd(batch, from) ?? (books[batch.id] as Book),
    codeOwner: (code) => all().find(({ batch }) => sameText(batch.code, code))?.batch.id,
    stockings: () => all().filter(({ batch }) => beganWithStocking(batch.state)).length,
  };
}

function linesAfter(book: Book | undefined, batchId: string, { add, remove, restated }: Verdict): LedgerEvent[] {
  let lines = book?.lines ?? [];
  if (remove) lines = lines.filter((line) => line.id !== remove.id);
  if (restated.length) {
    const fresh = new Map(restated.map((event) => [event.id, event]));
    lines = lines.map((line) => fresh.get(line.id) ?? line);
  }
  const fits = add && batchesOf(add).includes(batchId) && (!book || reaches(book, add));
  return fits ? withLine(lines, add) : lines;
}

/** The books that a verdict changes, as they are after it. */
export function booksAfter(books: ById<SharedBook>, verdict: Verdict): ById<SharedBook> {
  const changed = verdict.rewrites.map(({ batch }): [string, SharedBook] => {
    const book = books[batch.id];
    return [batch.id, { opening: null, rev: 0, codes: {}, ...book, batch, lines: linesAfter(book, batch.id, verdict) }];
  });
  return Object.fromEntries(changed);
}

/** A batch's code, also for a relative of `batchId` that is not on the phone. */
export function codeIn(books: ById<SharedBook>, wantedId: string, batchId: string): string {
  return books[wantedId]?.batch.code ?? books[batchId]?.codes[wantedId] ?? '';
}

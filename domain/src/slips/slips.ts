import { farmDay } from '../days';
import { foldText } from '../input/text';
import type { Book } from '../ledger/book';
import type { LedgerEvent } from '../ledger/events';
import { figureSlips } from './figures';
import { holdSlips, withdrawalSlips, wrongBatchSlips } from './health';
import type { Slip } from './kinds';

export type { Slip };

/** Two people who enter the same happening may well differ in these. */
const INCIDENTAL = new Set([
  'note',
  'cause',
  'buyer',
  'dose',
  'code',
  'seed_lot',
  'hatchery',
  'child_batch_id',
  'count_estimated',
  'final',
]);

/** What two entries of the same happening have in common. */
function gistOf({ type, at, payload }: LedgerEvent, tz: string): string {
  const facts = Object.entries(payload)
    .filter(([name, value]) => value !== undefined && !INCIDENTAL.has(name))
    .map(([name, value]) => `${name} ${foldText(String(value))}`);
  return [type, farmDay(at, tz), ...facts.sort()].join('\n');
}

function repeatSlips(books: Book[], event: LedgerEvent, tz: string): Slip[] {
  // A stocking entered twice makes two batches.
  const isRival = (line: LedgerEvent): boolean =>
    line.type === event.type && line.id !== event.id && (line.type === 'stocking' || line.batch_id === event.batch_id);
  const gist = gistOf(event, tz);
  const twin = books.flatMap((book) => book.lines.filter(isRival)).find((line) => gistOf(line, tz) === gist);
  return twin ? [{ kind: 'repeated', at: twin.at }] : [];
}

/**
 * What to ask before an event is saved. `books` may hold the event already. A correction that keeps the day and the
 * figures of its `original` raises nothing again.
 */
export function slipsOf(books: Record<string, Book>, event: LedgerEvent, tz: string, original?: LedgerEvent): Slip[] {
  if (original && gistOf(original, tz) === gistOf(event, tz)) return [];
  const [own, all] = [books[event.batch_id], Object.values(books)];
  const knownStart = original?.type === 'health' ? original.payload.start : undefined;
  return [
    ...(event.type === 'transfer' ? holdSlips(books, event, tz) : []),
    ...(event.type === 'health' ? withdrawalSlips(all, event) : []),
    ...(own && event.type === 'health' && event.payload.start !== knownStart
      ? wrongBatchSlips(own.batch, event, tz)
      : []),
    ...(own ? figureSlips(own, event, tz) : []),
    ...repeatSlips(all, event, tz),
  ];
}

import { codeIn, type FarmCopy } from '../device/copy';
import type { OutboxRecord } from '../device/records';
import type { SharedBook } from '../device/wire';
import type { BatchState } from '../ledger/batch';
import { postLines, reaches } from '../ledger/book';
import { batchesOf, type EventType } from '../ledger/events';
import { comparePlaces } from '../ledger/place';
import { timelineEntry, type TimelineEntry } from '../lineage/timeline';
import { addedBy, removedBy, shownLine, type ShownEvent } from './unsent';

export type TimelineLine = TimelineEntry & Pick<ShownEvent, 'unsent'>;

export interface TimelineFilter {
  type?: EventType;
  deleted: boolean;
}

export interface TimelineSources {
  farm: FarmCopy;
  book: SharedBook;
  records: OutboxRecord[];
  userId: string;
  /** The pages read from the server. They may be older or newer than the book. */
  stored: TimelineEntry[];
}

/**
 * A batch's timeline, newest first. The book decides wherever it reaches, since it counts what is pending. The server
 * adds what is older, inherited or deleted, and the outbox what the book could not count.
 */
export function mergeTimeline(sources: TimelineSources, filter: TimelineFilter): TimelineLine[] {
  const { farm, book, records, userId, stored } = sources;
  const batchId = book.batch.id;
  const own = (event: ShownEvent, after: BatchState | null = null): TimelineLine =>
    timelineEntry(event, { by: batchId, in: batchId, after }, (id) => codeIn(farm.books, id, batchId));
  const isOwn = (event: ShownEvent): boolean => batchesOf(event).includes(batchId);
  const lacksNow = (entry: TimelineEntry): boolean =>
    !entry.inherited && !entry.deleted && entry.type !== 'feeding' && reaches(book, entry);

  // Each source is laid over the ones before it.
  const lines = new Map<string, TimelineLine>();
  for (const event of addedBy(records, userId).filter(isOwn)) lines.set(event.id, own(event));
  for (const entry of stored) if (!lacksNow(entry)) lines.set(entry.id, entry);
  for (const { event, after } of postLines(book, farm.farm.tz)) lines.set(event.id, own(shownLine(event), after));
  for (const event of removedBy(records, userId)) {
    const known = lines.get(event.id) ?? (isOwn(event) && own(event));
    if (known) lines.set(event.id, { ...known, ...event, count_after: null, weight_after_g: null });
  }

  // A pending deletion has no other line to show for it.
  const isShown = ({ type, deleted, unsent, replaced_by }: TimelineLine): boolean =>
    (!filter.type || type === filter.type) && (!deleted || filter.deleted || (unsent === 'removal' && !replaced_by));
  return [...lines.values()]
    .filter(isShown)
    .sort((a, b) => comparePlaces(b, a) || Number(a.deleted) - Number(b.deleted));
}

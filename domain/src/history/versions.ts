import { originalOf, type OutboxRecord } from '../device/records';
import type { LedgerEvent } from '../ledger/events';
import type { EventView } from '../lineage/timeline';
import { addedBy, removedBy, shownLine, type ShownEvent } from './unsent';

/** The answer of `GET /events/:id`. */
export type EventHistory = EventView & {
  /** The first entry and each correction, oldest first, this one included. */
  versions: EventView[];
  /** The e-mail addresses of those who entered and deleted them, by user id. */
  people: Record<string, string>;
  /** The codes of the batches that they name. */
  codes: Record<string, string>;
  /** One of its batches is closed, so it cannot change. */
  locked: boolean;
};

export interface VersionSources {
  /** The versions that the server gave, if it could be asked. */
  stored: EventView[];
  /** The lines of the batch's book on this phone. */
  lines: LedgerEvent[];
  records: OutboxRecord[];
  userId: string;
}

/** All that a phone knows of an event's versions, oldest first. Empty if it does not know the event. */
export function versionsOf(id: string, { stored, lines, records, userId }: VersionSources): ShownEvent[] {
  const added = addedBy(records, userId);
  const originals = records.flatMap((record) => originalOf(record) ?? []);
  // The later source wins. A deletion on the server is final, so the book cannot undo it.
  const sources: ShownEvent[] = [
    ...originals.map(shownLine),
    ...added,
    ...stored,
    ...lines.map(shownLine),
    ...removedBy(records, userId),
    ...stored.filter((event) => event.deleted),
  ];
  const known = new Map(sources.map((event) => [event.id, event]));
  const counted = [...known.values()].filter((event) => event.replaces && event.unsent !== 'red');
  const correctionOf = new Map(counted.map((event) => [event.replaces, event]));

  const versions: ShownEvent[] = [];
  for (let event = known.get(id); event; event = known.get(event.replaces ?? '')) versions.unshift(event);
  for (let event = correctionOf.get(id); event && versions.length; event = correctionOf.get(event.id))
    versions.push(event);
  return versions.map((event) => {
    const correction = correctionOf.get(event.id);
    return correction ? { ...event, deleted: true, replaced_by: correction.id } : event;
  });
}

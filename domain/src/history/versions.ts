import type { EventView } from '../lineage/timeline';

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

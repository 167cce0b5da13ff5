import type { Profile } from '../accounts/permissions';
import type { User } from '../accounts/schemas';
import { DAY_MS, shiftInstant, type Instant } from '../days';
import type { Farm, Unit } from '../farms/schemas';
import type { FeedLot, FeedTable } from '../feed';
import type { BreachedHarvest } from '../history/breaches';
import type { Book } from '../ledger/book';
import type { RefusalBody } from '../refusal';

/** How much of each ledger a phone is sent unasked. */
export const RECENT_LINES = 75;
export const RECENT_FEEDINGS = 21;
export const MAX_BOOKS_PER_ANSWER = 40;
export const MAX_SYNC_RECORDS = 1000;
/** The server takes 2 MiB, which leaves room for the list around the records. */
export const MAX_SYNC_BYTES = 2_000_000;

/** A phone keeps the batches that have fish, and those emptied since this instant. */
export function emptiedLately(now: Instant): Instant {
  return shiftInstant(now, -90 * DAY_MS);
}

/** A book as a phone gets it, running to the ledger's end. */
export interface SharedBook extends Book {
  /** The farm's revision at the batch's last change. */
  rev: number;
  /** The codes of the other batches that the book names. */
  codes: Record<string, string>;
  /** Its harvests that fell inside a hold, however old. */
  breaches?: BreachedHarvest[];
}

/** The query of `GET /farms/:id/changes`: what the phone has. */
export interface ChangesQuery {
  since: number;
  /** The `head` at which a first copy began. Batches that had ended long before it are left out. */
  first?: number;
  /** About how many books to send. */
  limit?: number;
  /** The profile that the copy was made for. */
  profile?: Profile;
  /** The id and `entered_at` of the copy's witness. */
  witness?: string;
  witness_at?: Instant;
}

/** The answer of `GET /farms/:id/changes`. Each list holds what changed behind the revision asked for. */
export interface FarmChanges {
  rev: number;
  /** The farm's latest revision. While `rev` is lower, ask again at once. */
  head: number;
  /** The server went back to an earlier state, or the profile sees other things: drop the copy and take this in its place. */
  reset: boolean;
  farm: Farm;
  profile: Profile;
  people: User[];
  units: Unit[];
  feed_lots: FeedLot[];
  feed_tables: FeedTable[];
  books: SharedBook[];
}

export const SYNC_PATHS = ['/events', '/event-deletions', '/readings', '/stock-moves'] as const;
export type SyncPath = (typeof SYNC_PATHS)[number];

export interface SyncResult {
  status: number;
  /** For a stored record: a copy of the farm at this revision or later includes it. */
  rev?: number;
  error?: RefusalBody;
}

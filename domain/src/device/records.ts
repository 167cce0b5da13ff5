import type { Instant } from '../days';
import type { StockMoveInput } from '../feed';
import type { EventInput, LedgerEvent } from '../ledger/events';
import type { DeletionInput } from '../ledger/schemas';
import type { RefusalBody } from '../refusal';
import type { ReadingInput } from '../water';

/** Something entered on a phone. `original` is the event that it corrects or deletes. */
export type Entry =
  | { path: '/events'; body: EventInput; original?: LedgerEvent }
  | { path: '/event-deletions'; body: DeletionInput & { client_id: string }; original: LedgerEvent }
  | { path: '/readings'; body: ReadingInput }
  | { path: '/stock-moves'; body: StockMoveInput };

/** An entry in the outbox. With neither `refusal` nor `stored_rev` it is pending. */
export type OutboxRecord = Entry & {
  /** Records are sent in this order. */
  order: number;
  entered_at: Instant;
  /** A call with it went out and no verdict came back. The server may have it, so its body must not change. */
  sent?: boolean;
  /** The server's "no": the record is red. */
  refusal?: RefusalBody;
  /** The server's "yes". The record counts until the phone's copy has reached this revision. */
  stored_rev?: number;
};

export const recordId = (record: Entry): string => record.body.client_id;

/** The event that an entry corrects or deletes. */
export const originalOf = (entry: Entry): LedgerEvent | undefined => ('original' in entry ? entry.original : undefined);

/** Whether the server surely does not have the record, so that the phone may still change or drop it. */
export const isOnlyHere = (record: OutboxRecord): boolean => !record.sent && record.stored_rev === undefined;

export const sameBody = (a: Entry, b: Entry): boolean => JSON.stringify(a.body) === JSON.stringify(b.body);

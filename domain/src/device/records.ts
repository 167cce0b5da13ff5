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
  /** The server's "no": the record is red. */
  refusal?: RefusalBody;
  /** The server's "yes". The record is kept until the phone's copy has reached this revision. */
  stored_rev?: number;
};

export const recordId = (record: Entry): string => record.body.client_id;

import type { InferType } from 'yup';
import type { Instant } from '../days';
import type { Parcel } from './batch';
import type * as schemas from './schemas';

export type EventType = (typeof schemas.EVENT_TYPES)[number];
export type HealthKind = (typeof schemas.HEALTH_KINDS)[number];

export interface Payloads {
  stocking: InferType<typeof schemas.stockingSchema>;
  sampling: InferType<typeof schemas.samplingSchema>;
  mortality: InferType<typeof schemas.mortalitySchema>;
  transfer: InferType<typeof schemas.wholeTransferSchema | typeof schemas.splitSchema | typeof schemas.mergeSchema>;
  harvest: InferType<typeof schemas.harvestSchema>;
  recount: InferType<typeof schemas.recountSchema>;
  feeding: InferType<typeof schemas.feedingSchema>;
  health: InferType<typeof schemas.healthSchema>;
}

/** What happened, to which batch, and when. */
export type Happening<T extends EventType = EventType> = {
  [K in T]: { type: K; payload: Payloads[K]; batch_id: string; at: Instant };
}[T];

/** The body of `POST /events`. */
export type EventInput<T extends EventType = EventType> = Happening<T> & {
  client_id: string;
  replaces?: string;
  reason?: string;
  confirm?: boolean;
};

/** An event as the ledger keeps it. Its id is the `client_id` it came with, so a phone can name it before it syncs. */
export type LedgerEvent<T extends EventType = EventType> = Happening<T> & {
  id: string;
  seq: number;
  user_id: string;
  entered_at: Instant;
  replaces?: string;
  reason?: string;
  /** A feeding's cost, at its lot's price when it was entered. */
  cost?: number;
  /** Derived: the fish that a split or merge moved. */
  parcel?: Parcel;
  /** Derived: this harvest fell inside a hold. */
  hold_breach?: boolean;
  /** On a phone: not yet in the server's ledger. */
  pending?: boolean;
};

/** Who entered an event and when, and its arrival place. */
export interface Entering {
  user_id: string;
  now: Instant;
  seq: number;
}

export function toLedgerEvent(input: EventInput, entering: Entering, replaced?: LedgerEvent): LedgerEvent {
  const { client_id: id, batch_id, type, at, payload, replaces, reason } = input;
  const { user_id, now: entered_at, seq } = entering;
  const event = { id, batch_id, type, at, seq: replaced?.seq ?? seq, user_id, entered_at, payload } as LedgerEvent;
  if (replaces) event.replaces = replaces;
  if (reason) event.reason = reason;
  return event;
}

/** The batch that a split or merge sends fish to. */
export function receiverOf(event: Happening): string | undefined {
  if (event.type !== 'transfer' || event.payload.mode === 'whole') return undefined;
  return event.payload.mode === 'split' ? event.payload.child_batch_id : event.payload.target_batch_id;
}

/** The batches in whose ledger the event stands. */
export function batchesOf(event: Happening): string[] {
  const receiver = receiverOf(event);
  return receiver ? [event.batch_id, receiver] : [event.batch_id];
}

/** The batch that a stocking or split starts. */
export function batchStartedBy(event: Happening): string | undefined {
  if (event.type === 'stocking') return event.batch_id;
  return event.type === 'transfer' && event.payload.mode === 'split' ? event.payload.child_batch_id : undefined;
}

/** The unit that the event puts fish in, where it names one. */
export function unitNamedBy(event: Happening): string | undefined {
  if (event.type === 'stocking') return event.payload.unit_id;
  return event.type === 'transfer' && event.payload.mode !== 'merge' ? event.payload.target_unit_id : undefined;
}

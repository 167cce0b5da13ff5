import {
  beganWithStocking,
  foldText,
  receiverOf,
  statusOf,
  toGrams,
  type Batch,
  type Deletion,
  type EventView,
  type LedgerEvent,
} from '@aquafarm/domain';
import { toFlag } from '../db/schema';
import type { BatchRow, EventRow } from './tables';

export function batchOfRow({ record }: Pick<BatchRow, 'record'>): Batch {
  return JSON.parse(record);
}

/** The columns by which batches are looked up. */
export function lookupColumns(batch: Batch): Omit<BatchRow, 'id' | 'farm_id' | 'created_rev' | 'rev' | 'record'> {
  const { code, removed, state } = batch;
  const isStocking = beganWithStocking(state);
  return {
    code,
    // A deleted stocking frees its code; a child's is never used again.
    code_key: removed && isStocking ? null : foldText(code),
    species_key: foldText(state.species),
    unit_id: state.unit_id,
    status: removed ? 'removed' : statusOf(batch),
    is_stocking: toFlag(isStocking),
    started_at: state.start.at,
    emptied_at: state.emptied_at,
  };
}

export function derivedColumns(event: LedgerEvent): Pick<EventRow, 'parcel' | 'hold_breach'> {
  return {
    parcel: event.parcel ? JSON.stringify(event.parcel) : null,
    hold_breach: event.type === 'harvest' ? toFlag(event.hold_breach) : null,
  };
}

export type NewEventRow = Omit<EventRow, keyof Deletion>;

export function rowOfEvent(event: LedgerEvent, farm_id: string, rev: number): NewEventRow {
  const { id, batch_id, type, at, seq, user_id, entered_at, replaces = null, reason = null, cost = null } = event;
  const { parcel, hold_breach } = derivedColumns(event);
  // One literal: spreads here cost more than the insert.
  return {
    id,
    farm_id,
    batch_id,
    type,
    at,
    seq,
    rev,
    user_id,
    entered_at,
    replaces,
    reason,
    cost,
    parcel,
    hold_breach,
    receiver_id: receiverOf(event) ?? null,
    is_feeding: toFlag(type === 'feeding'),
    payload: JSON.stringify(event.payload),
    feed_g: event.type === 'feeding' ? toGrams(event.payload.kg) : null,
  };
}

/** The columns that `eventOfRow` reads. */
export const EVENT_COLUMNS = [
  'id',
  'batch_id',
  'type',
  'at',
  'seq',
  'payload',
  'user_id',
  'entered_at',
  'replaces',
  'reason',
  'cost',
  'parcel',
  'hold_breach',
] as const;

export function eventOfRow(row: Pick<EventRow, (typeof EVENT_COLUMNS)[number]>): LedgerEvent {
  const { id, batch_id, type, at, seq, user_id, entered_at } = row;
  const event: LedgerEvent = { id, batch_id, type, at, seq, user_id, entered_at, payload: JSON.parse(row.payload) };
  if (row.replaces) event.replaces = row.replaces;
  if (row.reason) event.reason = row.reason;
  if (row.cost !== null) event.cost = row.cost;
  if (row.parcel) event.parcel = JSON.parse(row.parcel);
  if (row.hold_breach !== null) event.hold_breach = row.hold_breach === 1;
  return event;
}

export function viewOfEvent(event: LedgerEvent): EventView {
  return { ...event, client_id: event.id, deleted: false };
}

export function viewOfRow(row: EventRow): EventView {
  const { deleted_at, deleted_by, deleted_reason, replaced_by } = row;
  const view = viewOfEvent(eventOfRow(row));
  return deleted_at && deleted_by
    ? { ...view, deleted: true, deleted_at, deleted_by, deleted_reason, replaced_by }
    : view;
}

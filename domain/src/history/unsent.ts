import { recordId, type OutboxRecord } from '../device/records';
import { toLedgerEvent, type LedgerEvent } from '../ledger/events';
import type { EventView } from '../lineage/timeline';

/** An event as a phone shows it. `unsent` says what the server has not stored: the event itself, or its removal. */
export type ShownEvent = EventView & { unsent?: 'pending' | 'red' | 'removal' };

export function shownLine(line: LedgerEvent): ShownEvent {
  return { ...line, client_id: line.id, deleted: false, ...(line.pending && { unsent: 'pending' }) };
}

/** The events that the outbox adds, red ones included. */
export function addedBy(records: OutboxRecord[], user_id: string): ShownEvent[] {
  return records.flatMap((record) => {
    if (record.path !== '/events') return [];
    const event = toLedgerEvent(record.body, { user_id, now: record.entered_at, seq: record.order }, record.original);
    const shown = shownLine({ ...event, pending: record.stored_rev === undefined });
    return [record.refusal ? { ...shown, unsent: 'red' } : shown];
  });
}

/** The events that the outbox corrects or deletes, as they will be once it has. A red record removes nothing. */
export function removedBy(records: OutboxRecord[], user_id: string): ShownEvent[] {
  return records.flatMap((record) => {
    if ((record.path !== '/events' && record.path !== '/event-deletions') || !record.original || record.refusal)
      return [];
    const removed: ShownEvent = {
      ...shownLine(record.original),
      deleted: true,
      deleted_at: record.entered_at,
      deleted_by: user_id,
      deleted_reason: record.body.reason ?? null,
      replaced_by: record.path === '/events' ? recordId(record) : null,
      unsent: record.stored_rev === undefined ? 'removal' : undefined,
    };
    return [removed];
  });
}

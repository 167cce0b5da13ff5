import type { Instant } from '../days';
import type { Batch, BatchState } from '../ledger/batch';
import { receiverOf, type LedgerEvent } from '../ledger/events';
import { isBefore, type Place } from '../ledger/place';

export interface Deletion {
  deleted_at: Instant;
  deleted_by: string;
  deleted_reason: string | null;
  /** The correction that took its place. */
  replaced_by: string | null;
}

/** An event as the API gives it. */
export type EventView = LedgerEvent & Partial<Deletion> & { client_id: string; deleted: boolean };

export type TimelineEntry = EventView & {
  /** The batch that `count_after` and `weight_after_g` speak of: this one, or the earlier one that the fish were in. */
  seen_in: string;
  inherited: boolean;
  /** Null on a deleted entry, and on a health record entered after these fish had left its batch. */
  count_after: number | null;
  weight_after_g: number | null;
  /** The codes of `seen_in`, `batch_id` and the batch that a split or merge sent fish to. */
  seen_in_code: string;
  batch_code: string;
  receiver_code?: string;
};

/** The one ledger through which a batch's timeline sees an event, or undefined if its fish never lived through it. */
export function vantageOf(event: LedgerEvent, batch: Batch, upstream: Map<string, Place>): string | undefined {
  const receiver = receiverOf(event);
  if (event.batch_id === batch.id || receiver === batch.id) return batch.id;
  if (event.type === 'health') return batch.health.some(({ id }) => id === event.id) ? event.batch_id : undefined;
  return [receiver, event.batch_id].find((id) => {
    const left = id && upstream.get(id);
    return left && !isBefore(left, event);
  });
}

export function timelineEntry(
  event: EventView,
  seen: { by: string; in: string; after: BatchState | null },
  codeOf: (batchId: string) => string,
): TimelineEntry {
  const receiver = receiverOf(event);
  return {
    ...event,
    seen_in: seen.in,
    inherited: seen.in !== seen.by,
    count_after: seen.after?.count ?? null,
    weight_after_g: seen.after?.avg_weight_g ?? null,
    seen_in_code: codeOf(seen.in),
    batch_code: codeOf(event.batch_id),
    ...(receiver && { receiver_code: codeOf(receiver) }),
  };
}

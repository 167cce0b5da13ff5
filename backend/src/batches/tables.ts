import type { BatchStatus, EventType, Instant } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

/** All of a batch row is a cache of its events, but for its code, its last child's suffix and whether it is closed. */
export interface BatchRow {
  id: string;
  farm_id: string;
  code: string;
  /** The folded code; null once the code is free again. */
  code_key: string | null;
  species_key: string;
  unit_id: string;
  status: BatchStatus | 'removed';
  is_stocking: Flag;
  started_at: Instant;
  emptied_at: Instant | null;
  created_rev: number;
  rev: number;
  /** The domain's `Batch`, as JSON. */
  record: string;
}

export interface EventRow {
  id: string;
  farm_id: string;
  batch_id: string;
  receiver_id: string | null;
  type: EventType;
  /** Feedings are most of a ledger and change no count, so the index keeps them apart. */
  is_feeding: Flag;
  at: Instant;
  seq: number;
  /** When it arrived. Unlike `seq`, a correction has its own. */
  rev: number;
  payload: string;
  user_id: string;
  entered_at: Instant;
  replaces: string | null;
  reason: string | null;
  feed_g: number | null;
  cost: number | null;
  parcel: string | null;
  /** Null unless it is a harvest. */
  hold_breach: Flag | null;
  deleted_at: Instant | null;
  deleted_by: string | null;
  deleted_reason: string | null;
  replaced_by: string | null;
}

export interface BatchTables {
  batches: BatchRow;
  events: EventRow;
  checkpoints: { farm_id: string; batch_id: string; at: Instant; seq: number; state: string };
}

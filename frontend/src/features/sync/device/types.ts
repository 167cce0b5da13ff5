// Node's test runner loads this folder as it is, so its files import by relative path and use nothing of React Native.
import type { FarmCopy, Instant, OutboxRecord } from '@aquafarm/domain';
import type { Failure, Send } from '../../../services/http';
import type { KeyValueStore } from '../../../services/storage';

export interface DeviceState {
  /** The server's copy with the outbox on top; null until the farm has been loaded once. */
  farm: FarmCopy | null;
  records: OutboxRecord[];
  /** When the copy was last known to be the server's, to the minute. */
  syncedAt: Instant | null;
  /** Why the last round failed; null if it went through. */
  failure: Failure | null;
}

export interface DeviceSetup {
  store: KeyValueStore;
  send: Send;
  server: string;
  userId: string;
  farmId: string;
  now(): Instant;
  /** Called only when something in the state has changed. */
  onChange(state: DeviceState): void;
}

/** What came of an entry. A refused one is not kept, unless it was in the outbox already. */
export type Entered = { status: 'stored' | 'pending' } | { status: 'refused'; refusal: Failure; index: number };

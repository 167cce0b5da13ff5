import type { Profile } from '../accounts/permissions';
import type { Day, Instant } from '../days';
import type { Breach, WaterParam } from '../water';

/** What each kind of notification knows, so that the app can word it in the reader's language. */
export interface NotificationFacts {
  /** `ref_id` is the reading. */
  water: Breach & { unit_id: string; unit_name: string; param: WaterParam; value: number; at: Instant };
  /** `ref_id` is the farm. */
  low_stock: { product: string; cover_days: number };
  /** `ref_id` is the batch. */
  missed_feeding: { batch_code: string; unit_name: string; day: Day };
  /** `ref_id` is the health event. `batch_id` has its fish now. */
  treatment_end: { batch_id: string; batch_code: string; product: string | null; end: Day; release: Day };
  /** `ref_id` is the batch. */
  harvest_refused: { batch_code: string; day: Day; allowed_on: Day | null };
  /** `ref_id` is the harvest event. */
  hold_breach: { batch_id: string; batch_code: string; day: Day };
}

export type NotificationKind = keyof NotificationFacts;

export const AUDIENCE: Record<NotificationKind, readonly Profile[]> = {
  water: ['admin', 'technician', 'feeder'],
  low_stock: ['admin', 'technician'],
  missed_feeding: ['admin', 'technician', 'feeder'],
  treatment_end: ['admin', 'technician'],
  harvest_refused: ['admin'],
  hold_breach: ['admin'],
};

/** Fish may die, or medicated fish be sold, before these are read. */
export const URGENT_KINDS: readonly NotificationKind[] = ['water', 'harvest_refused', 'hold_breach'];

/** What a notification is about. */
export type Subject = {
  [Kind in NotificationKind]: { kind: Kind; ref_id: string; facts: NotificationFacts[Kind] };
}[NotificationKind];

export type FarmNotification = Subject & {
  id: string;
  user_id: string;
  farm_id: string;
  farm_name: string;
  /** In English, for scripts. The app words the facts itself. */
  title: string;
  read: boolean;
  at: Instant;
};

/** Counting stops here, so that polling stays cheap for someone who never reads. */
export const MAX_UNREAD_COUNT = 100;
export const NEWEST_UNREAD = 10;

/** The answer of `GET /notifications/unread`. */
export interface Unread {
  count: number;
  /** The newest few, then the urgent ones of the last week that those would hide. */
  items: FarmNotification[];
}

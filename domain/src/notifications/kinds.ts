import type { Profile } from '../accounts/permissions';
import type { Day } from '../days';

/** What each kind of notification knows, so that the app can word it in the reader's language. */
export interface NotificationFacts {
  /** `ref_id` is the batch. */
  harvest_refused: { batch_code: string; day: Day; allowed_on: Day | null };
  /** `ref_id` is the harvest event. */
  hold_breach: { batch_id: string; batch_code: string; day: Day };
}

export type NotificationKind = keyof NotificationFacts;

export const AUDIENCE: Record<NotificationKind, readonly Profile[]> = {
  harvest_refused: ['admin'],
  hold_breach: ['admin'],
};

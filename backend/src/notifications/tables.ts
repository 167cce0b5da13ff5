import type { Instant, NotificationKind } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface NotificationTables {
  notifications: {
    id: string;
    farm_id: string;
    user_id: string;
    kind: NotificationKind;
    ref_id: string;
    title: string;
    facts: string;
    /** A user is told of one occasion once, however often it is raised. */
    occasion: string;
    read: Flag;
    at: Instant;
  };
  /** How far a farm's timed alerts have been looked into. */
  alert_checks: {
    farm_id: string;
    checked_at: Instant;
    checked_rev: number;
    /** The products that were low then, as a JSON list. */
    low_products: string;
  };
}

import type { Instant, NotificationKind } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface NotificationTables {
  notifications: {
    id: string;
    farm_id: string;
    user_id: string;
    kind: NotificationKind;
    ref_id: string;
    facts: string;
    /** A user is told of one occasion once, however often it is raised. */
    occasion: string;
    read: Flag;
    at: Instant;
  };
}

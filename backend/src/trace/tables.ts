import type { Instant } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface TraceTables {
  trace_codes: { id: string; farm_id: string; batch_id: string; token: string; created_at: Instant; revoked: Flag };
}

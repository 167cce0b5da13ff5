import type { Instant, Profile } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface AccountTables {
  users: { id: string; email: string; password_hash: string; created_at: Instant };
  sessions: { token_hash: string; user_id: string; renewed_at: Instant };
  memberships: { id: string; farm_id: string; user_id: string; profile: Profile; active: Flag };
  invites: { id: string; farm_id: string; email: string; profile: Profile; code_hash: string; expires_at: Instant };
}

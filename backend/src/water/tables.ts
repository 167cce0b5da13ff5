import type { Instant } from '@aquafarm/domain';
import type { Flag } from '../db/schema';

export interface WaterTables {
  sensors: {
    id: string;
    farm_id: string;
    unit_id: string;
    name: string;
    key_hash: string;
    last_seen: Instant | null;
    revoked: Flag;
  };
}

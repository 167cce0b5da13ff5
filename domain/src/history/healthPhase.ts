import type { Day } from '../days';
import { lastDayOf, type HealthRecord } from '../holds/holds';

export type HealthPhase = 'planned' | 'running' | 'withdrawal' | 'released';

/** Where a record stands on a day. It holds its fish while it is running or in withdrawal. */
export function healthPhaseOn(record: HealthRecord, day: Day): HealthPhase {
  if (day < record.start) return 'planned';
  if (record.release && day >= record.release) return 'released';
  const lastDay = lastDayOf(record);
  return lastDay && day > lastDay ? 'withdrawal' : 'running';
}

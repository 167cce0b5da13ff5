import type { Day } from '../days';
import type { HealthRecord } from '../holds/holds';

export type HealthPhase = 'planned' | 'running' | 'withdrawal' | 'released';

/** Where a record stands on a day. It holds its fish while it is running or in withdrawal. */
export function healthPhaseOn({ kind, start, end, release }: HealthRecord, day: Day): HealthPhase {
  if (day < start) return 'planned';
  if (release && day >= release) return 'released';
  const lastDay = end ?? (kind === 'vaccine' ? start : null);
  return lastDay && day > lastDay ? 'withdrawal' : 'running';
}

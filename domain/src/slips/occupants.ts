import type { Instant } from '../days';
import { unitAt, type Batch } from '../ledger/batch';

/** The batches that were in a unit at an instant, also those emptied or closed since. */
export function occupantsOf(batches: Batch[], unitId: string, at: Instant): Batch[] {
  return batches.filter(
    (batch) => !batch.removed && (!batch.closed || at <= batch.last.at) && unitAt(batch, at) === unitId,
  );
}

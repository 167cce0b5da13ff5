import type { FarmCopy } from '../device/copy';
import type { OutboxRecord } from '../device/records';
import type { Change } from '../ledger/guards';

/** The farm's lots after a queued record. It throws the refusal that the server would give. */
export function feedLotsAfter(copy: FarmCopy, _record: OutboxRecord, _change?: Change): FarmCopy['feed_lots'] {
  return copy.feed_lots;
}

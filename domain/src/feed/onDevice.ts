import type { FarmCopy } from '../device/copy';
import type { OutboxRecord } from '../device/records';
import { OutOfReach, type Verdict } from '../ledger/judge';
import { runNow } from '../ledger/source';
import { feedingsIn, gramsOf, spanOfDay } from './feedDay';
import { judgeDraws, type FeedSource } from './feeding';
import { lotAfter, type FeedLot } from './stock';

function lotIn(copy: FarmCopy, id: string): FeedLot {
  const lot = copy.feed_lots[id];
  if (!lot) throw new OutOfReach();
  return lot;
}

function sourceOfCopy(copy: FarmCopy): FeedSource {
  const { tz } = copy.farm;
  return {
    tz,
    lot: (id) => lotIn(copy, id),
    tables: () => Object.values(copy.feed_tables),
    // A phone has only the recent feedings. For an older day the server may still ask.
    gramsFed: (batchId, day) => gramsOf(feedingsIn(copy.books[batchId] ?? { lines: [] }, spanOfDay(day, tz))),
  };
}

function changedLots(copy: FarmCopy, record: OutboxRecord, verdict?: Verdict): FeedLot[] {
  if (record.path === '/stock-moves') return [lotAfter(lotIn(copy, record.body.feed_lot_id), record.body.kg)];
  if (!verdict) return [];
  const confirmed = record.path === '/events' && record.body.confirm;
  return runNow(judgeDraws(sourceOfCopy(copy), verdict, confirmed)).map((draw) => draw.lot);
}

/** The farm's lots after a queued record. It throws the refusal that the server would give. */
export function feedLotsAfter(copy: FarmCopy, record: OutboxRecord, verdict?: Verdict): FarmCopy['feed_lots'] {
  return changedLots(copy, record, verdict).reduce((lots, lot) => ({ ...lots, [lot.id]: lot }), copy.feed_lots);
}

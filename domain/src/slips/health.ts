import { farmDay } from '../days';
import { holdAt, isQuarantine, type Hold } from '../holds/holds';
import { sameText } from '../input/text';
import { beganWithStocking, type Batch } from '../ledger/batch';
import type { Book } from '../ledger/book';
import type { LedgerEvent } from '../ledger/events';
import type { Slip } from './kinds';

function outlasts(hold: Hold | null, other: Hold | null): hold is Hold {
  if (!hold || !other) return hold !== null;
  return other.allowed_on !== null && (hold.allowed_on === null || hold.allowed_on > other.allowed_on);
}

/** What a transfer does to holds: it moves quarantined fish, or mixes held fish with freer ones. */
export function holdSlips(books: Record<string, Book>, event: LedgerEvent<'transfer'>, tz: string): Slip[] {
  const holdOf = (id: string): Hold | null => holdAt(books[id]?.batch.health ?? [], event, tz);
  const moved = holdOf(event.batch_id);
  const slips: Slip[] = isQuarantine(moved) ? [{ kind: 'moves_quarantined' }] : [];
  if (event.payload.mode !== 'merge') return slips;
  const target_id = event.payload.target_batch_id;
  const met = holdOf(target_id);
  if (outlasts(moved, met)) slips.push({ kind: 'spreads_hold', target_id, until: moved.allowed_on });
  if (outlasts(met, moved)) slips.push({ kind: 'joins_hold', target_id, until: met.allowed_on });
  return slips;
}

/** A withdrawal period shorter than the one that the farm last gave the same product. */
export function withdrawalSlips(books: Book[], { id, payload }: LedgerEvent<'health'>): Slip[] {
  const { product, withdrawal_days: days } = payload;
  if (!product) return [];
  const [last] = books
    .flatMap((book) => book.batch.health)
    .filter((record) => record.id !== id && sameText(record.product ?? '', product))
    .sort((a, b) => Date.parse(b.start) - Date.parse(a.start) || b.withdrawal_days - a.withdrawal_days);
  return last && days < last.withdrawal_days
    ? [{ kind: 'short_withdrawal', product, days, usual_days: last.withdrawal_days }]
    : [];
}

/** A record whose fish were in another batch on its first day. It would leave treated fish free to harvest. */
export function wrongBatchSlips({ state }: Batch, { payload }: LedgerEvent<'health'>, tz: string): Slip[] {
  const { start, emptied_at } = state;
  if (emptied_at && farmDay(emptied_at, tz) < payload.start) return [{ kind: 'after_emptied', at: emptied_at }];
  // What stocked fish were given at the hatchery has no earlier batch to go to.
  if (beganWithStocking(state)) return [];
  return payload.start < farmDay(start.at, tz) ? [{ kind: 'before_split', at: start.at }] : [];
}

import { receiverOf, type LedgerEvent } from '../ledger/events';
import { LAST_PLACE, comparePlaces, isBefore, placeOf, type Place } from '../ledger/place';

/** Fish that went from one batch to another. */
export interface Link extends Place {
  event_id: string;
  from: string;
  to: string;
  mode: 'split' | 'merge';
  count: number;
}

export function linkOf(event: LedgerEvent): Link | undefined {
  const to = receiverOf(event);
  if (!to || !event.parcel || event.type !== 'transfer' || event.payload.mode === 'whole') return undefined;
  const { id, batch_id, payload, parcel } = event;
  return { event_id: id, from: batch_id, to, mode: payload.mode, count: parcel.count, ...placeOf(event) };
}

/**
 * Where the fish that were in a batch at `until` had been: each batch, this one included, with the place at which the
 * last of them left it.
 */
export function upstreamOf(links: Link[], batchId: string, until: Place = LAST_PLACE): Map<string, Place> {
  const left = new Map([[batchId, until]]);
  for (const link of [...links].sort((a, b) => comparePlaces(b, a))) {
    const cutoff = left.get(link.to);
    if (cutoff && !isBefore(cutoff, link) && !left.has(link.from)) left.set(link.from, placeOf(link));
  }
  return left;
}

/** Where fish went: each batch reached from the given ones, these included, with the place at which the first arrived. */
export function downstreamOf(links: Link[], starts: Map<string, Place>): Map<string, Place> {
  const arrived = new Map(starts);
  for (const link of [...links].sort(comparePlaces)) {
    const [since, known] = [arrived.get(link.from), arrived.get(link.to)];
    if (since && !isBefore(link, since) && (!known || isBefore(link, known))) arrived.set(link.to, placeOf(link));
  }
  return arrived;
}

import { fields, sameText, type Batch, type FarmCopy, type Instant, type Payloads } from '@aquafarm/domain';
import { batchesAt } from './hooks/useBatchForm';

/** The answer that keeps arriving fish as a batch of their own. Any other is the id of the batch that they join. */
export const APART = 'apart';
export const INTO_FIELD = { into: fields.text() };

/** Fish that come into a unit. */
export interface Arrival {
  unitId?: string | null;
  at: Instant;
  species?: string | null;
  /** Their own batch, and the child that they may start: neither counts as an occupant. */
  ownIds: (string | undefined)[];
  into?: string | null;
}

export interface Destination {
  occupants: Batch[];
  /** The occupants of the same species. */
  mixable: Batch[];
  /** The one that the fish join: the user's answer, else the first of their species. */
  target?: Batch;
}

export function destinationOf(farm: FarmCopy, { unitId, at, species, ownIds, into }: Arrival): Destination {
  const occupants = batchesAt(farm, unitId, at).filter((batch) => !ownIds.includes(batch.id));
  const mixable = occupants.filter((batch) => sameText(batch.state.species, species ?? ''));
  const target = into === APART ? undefined : (mixable.find(({ id }) => id === into) ?? mixable[0]);
  return { occupants, mixable, target };
}

interface Move {
  target_unit_id: string;
  /** Left out when all the fish move. */
  count?: number;
  avg_weight_g?: number;
  note?: string;
}

/** A merge if the fish join a batch. Else a split when some of them move, and a whole transfer when all do. */
export function transferPayload(move: Move, target: Batch | undefined, childId: string): Payloads['transfer'] {
  const { target_unit_id, count, avg_weight_g, note } = move;
  if (target) return { mode: 'merge', target_batch_id: target.id, count, avg_weight_g, note };
  if (count === undefined) return { mode: 'whole', target_unit_id, note };
  return { mode: 'split', target_unit_id, child_batch_id: childId, count, avg_weight_g, note };
}

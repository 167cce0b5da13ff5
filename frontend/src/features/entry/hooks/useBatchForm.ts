import {
  earliestOf,
  fields,
  isStocked,
  occupantsOf,
  placeAfter,
  reaches,
  stateBefore,
  type Batch,
  type BatchState,
  type FarmCopy,
  type Instant,
  type Place,
} from '@aquafarm/domain';
import type { AnyObjectSchema, InferType } from 'yup';
import type { Draft } from '@/components/forms';
import { sortByName } from '@/hooks/useFarmLists';
import { now } from '@/services/clock';
import { useEntryScope } from '../components/entryScreen';
import { CHOOSE, readableOr, useEntryForm, type EntryForm } from './useEntryForm';
import { isOnDevice, useLedgerReach } from './useLedgerReach';

export interface BatchForm<Values extends object> extends EntryForm<Values> {
  batch?: Batch;
  /** The unit whose batches are on offer, and those that were in it at the entry's time. */
  unitId?: string | null;
  offered: Batch[];
  /** Where the entry will stand in the ledger. */
  place: Place;
  /** The batch just ahead of the entry. Null if it had not begun, or the device cannot tell. */
  before: BatchState | null;
}

interface Choice {
  unit_id?: string | null;
  batch_id?: string | null;
}

export const batchesIn = ({ books }: FarmCopy): Batch[] => Object.values(books).map((book) => book.batch);

/** The batches in a unit at an instant, by code. */
export function batchesAt(farm: FarmCopy, unitId: string | null | undefined, at: Instant): Batch[] {
  return unitId ? sortByName(occupantsOf(batchesIn(farm), unitId, at), (batch) => batch.code) : [];
}

function onlyStockedUnit(farm: FarmCopy): string | null {
  const [first, ...others] = new Set(
    batchesIn(farm)
      .filter(isStocked)
      .map((batch) => batch.state.unit_id),
  );
  return first && !others.length ? first : null;
}

/** An entry form for one batch: the given one, or one of those that were in a unit at the entry's time. */
export function useBatchForm<S extends AnyObjectSchema>(
  schema: S,
  blank: Draft<InferType<S>>,
): BatchForm<InferType<S>> {
  const { farm, fixedId, params, draft } = useEntryScope();
  const batchOf = ({ unit_id, batch_id }: Choice, at: Instant): Batch | undefined => {
    if (fixedId) return farm.books[fixedId]?.batch;
    const offered = batchesAt(farm, unit_id, at);
    return offered.length === 1 ? offered[0] : offered.find(({ id }) => id === batch_id);
  };
  const withChoice = schema.shape({
    unit_id: fixedId ? fields.id() : fields.id().required(CHOOSE),
    batch_id: fields
      .id()
      .test('chosen', CHOOSE, (_, { parent }) => batchOf(parent, readableOr(parent.at, now())) !== undefined),
  });
  const entry = useEntryForm(withChoice as unknown as S, {
    ...blank,
    unit_id: params.unitId ?? onlyStockedUnit(farm),
    batch_id: null,
  });

  const { at } = entry;
  const choice: Choice = entry.typed;
  const batch = batchOf(choice, at);
  const book = batch && farm.books[batch.id];
  const stretch = batch && { batchId: batch.id, from: at };
  useLedgerReach(stretch && !isOnDevice(farm, stretch) ? [stretch] : []);

  // An entry that is in the ledger already must not count in how things stood before it.
  const standing = book?.lines.find(({ id }) => id === draft.clientId) ?? draft.original;
  const place = standing ? { at, seq: standing.seq } : placeAfter(at);
  const ahead = earliestOf([place, standing ?? place]);
  const before = book && reaches(book, ahead) ? stateBefore(book, ahead, farm.farm.tz) : null;
  return { ...entry, batch, unitId: choice.unit_id, offered: batchesAt(farm, choice.unit_id, at), place, before };
}

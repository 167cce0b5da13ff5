import { unitMatesOf, type Batch, type Course, type FarmCopy, type Instant, type LedgerEvent } from '@aquafarm/domain';
import { sortByName } from '@/hooks/useFarmLists';
import { batchesIn } from './hooks/useBatchForm';
import { recentEvents } from './recentEvents';

/** Another batch that a health record concerns. For a correction, `original` is its own copy of the record. */
export interface Companion {
  batch: Batch;
  original?: LedgerEvent<'health'>;
}

export function unitMates(farm: FarmCopy, batch: Batch, course: Course): Companion[] {
  const mates = unitMatesOf(batchesIn(farm), batch, course, farm.farm.tz);
  return sortByName(mates, (mate) => mate.code).map((mate) => ({ batch: mate }));
}

/** The time of a companion's copy. One that began in the middle of the course takes it from its start. */
export function copiedAt({ state }: Batch, at: Instant): Instant {
  return at < state.start.at ? state.start.at : at;
}

const gistOf = ({ payload: { kind, product, dose, start, end, withdrawal_days } }: LedgerEvent<'health'>): string =>
  JSON.stringify([kind, product, dose, start, end, withdrawal_days]);

/** The batches that were given the same record in one go. */
export function coTreated(farm: FarmCopy, own: Batch, record: LedgerEvent<'health'>): Companion[] {
  return recentEvents(farm, 'health')
    .filter((other) => other.batch_id !== record.batch_id && gistOf(other) === gistOf(record))
    .map((original) => ({ batch: farm.books[original.batch_id]?.batch as Batch, original }))
    .filter(({ batch, original: { at } }) => at === copiedAt(batch, record.at) || record.at === copiedAt(own, at));
}

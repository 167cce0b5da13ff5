import {
  endOfFarmDay,
  farmDay,
  isDay,
  startOfFarmDay,
  unitAt,
  type Batch,
  type Day,
  type FarmCopy,
  type Instant,
  type LedgerEvent,
} from '@aquafarm/domain';
import { batchesAt } from './hooks/useBatchForm';
import { recentEvents } from './suggestions';

/** Another batch that a health record concerns. For a correction, `original` is its own copy of the record. */
export interface Companion {
  batch: Batch;
  original?: LedgerEvent<'health'>;
}

/** The batches that share the unit when the record is entered, or shared it on the day that it starts. */
export function unitMates(farm: FarmCopy, batch: Batch, at: Instant, start?: Day | null): Companion[] {
  const { tz } = farm.farm;
  const isEarlier = start && isDay(start) && start < farmDay(at, tz);
  const moments = isEarlier ? [at, startOfFarmDay(start, tz), endOfFarmDay(start, tz)] : [at];
  const mates = new Set(moments.flatMap((moment) => batchesAt(farm, unitAt(batch, moment), moment)));
  return [...mates].filter((mate) => mate.id !== batch.id && !mate.closed).map((mate) => ({ batch: mate }));
}

const gistOf = ({ at, payload: { kind, product, dose, start, end, withdrawal_days } }: LedgerEvent<'health'>): string =>
  JSON.stringify([at, kind, product, dose, start, end, withdrawal_days]);

/** The batches that were given the same record in one go. */
export function coTreated(farm: FarmCopy, record: LedgerEvent<'health'>): Companion[] {
  return recentEvents(farm, 'health')
    .filter((other) => other.batch_id !== record.batch_id && gistOf(other) === gistOf(record))
    .map((original) => ({ batch: farm.books[original.batch_id]?.batch as Batch, original }))
    .filter(({ batch }) => !batch.closed);
}

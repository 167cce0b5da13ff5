import {
  feedingsIn,
  gramsOf,
  isStocked,
  kgLeft,
  rationOf,
  spanOfDay,
  type Batch,
  type Day,
  type Ration,
  type Unit,
} from '@aquafarm/domain';
import { useMemo } from 'react';
import { useFeedTables } from '@/features/feed/hooks/useFeed';
import { sortByName } from '@/hooks/useFarmLists';
import { useFarm } from '@/store/hooks';

/** One batch on the day's round. A unit with two batches has two stops. */
export interface Stop {
  batch: Batch;
  unit: Unit | undefined;
  ration: Ration | null;
  fed_g: number;
  /** It has had its ration; or, where it has none, any feed. */
  isFed: boolean;
  isPending: boolean;
}

/** The stocked batches by unit, with what each should get and has had that day. */
export function useFeedRound(day: Day): Stop[] {
  const { books, units, farm } = useFarm();
  const tables = useFeedTables();
  return useMemo(() => {
    const span = spanOfDay(day, farm.tz);
    const stops = Object.values(books)
      .filter(({ batch }) => isStocked(batch))
      .map(({ batch, lines }): Stop => {
        const [ration, fed_g] = [rationOf(tables, batch.state), gramsOf(feedingsIn({ lines }, span))];
        const isFed = fed_g > 0 && (!ration || kgLeft(ration, fed_g) === 0);
        const isPending = lines.some((line) => line.pending);
        return { batch, unit: units[batch.state.unit_id], ration, fed_g, isFed, isPending };
      });
    return sortByName(stops, ({ unit, batch }) => `${unit?.name} ${batch.code}`);
  }, [books, units, tables, day, farm.tz]);
}

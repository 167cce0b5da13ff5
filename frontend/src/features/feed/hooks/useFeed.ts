import {
  farmDay,
  inOrderOfUse,
  isStocked,
  stockCover,
  tableFor,
  type Cover,
  type Day,
  type FeedLot,
  type FeedTable,
} from '@aquafarm/domain';
import { useMemo } from 'react';
import { distinctNames, sortByName, useBatches } from '@/hooks/useFarmLists';
import { useZone } from '@/hooks/useFormat';
import { useNow } from '@/hooks/useNow';
import { useFarm } from '@/store/hooks';

export function useToday(): Day {
  return farmDay(useNow(), useZone());
}

/** By species, without the deleted ones. */
export function useFeedTables(): FeedTable[] {
  const { feed_tables } = useFarm();
  return useMemo(() => {
    const tables = Object.values(feed_tables).filter((table) => !table.deleted);
    return sortByName(tables, (table) => table.species);
  }, [feed_tables]);
}

/** In the order to use them. */
export function useLots(): FeedLot[] {
  const { feed_lots } = useFarm();
  const today = useToday();
  return useMemo(() => inOrderOfUse(Object.values(feed_lots), today), [feed_lots, today]);
}

export function useCover(): Cover[] {
  const [lots, tables, batches, today] = [useLots(), useFeedTables(), useBatches(), useToday()];
  return useMemo(() => stockCover(lots, tables, batches, today), [lots, tables, batches, today]);
}

/** Lots and tables meet by product name, so forms offer the names in use. */
export function useProducts(): string[] {
  const [lots, tables] = [useLots(), useFeedTables()];
  return distinctNames([...lots, ...tables.flatMap((table) => table.rows)].map(({ product }) => product));
}

export function useSpeciesWithNoTable(): string[] {
  const [tables, stocked] = [useFeedTables(), useBatches().filter(isStocked)];
  return distinctNames(stocked.map(({ state }) => state.species)).filter((species) => !tableFor(tables, species));
}

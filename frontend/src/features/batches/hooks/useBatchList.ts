import { breachesIn, foldText, sameText, viewBatch, type BatchStatus, type ListedBatch } from '@aquafarm/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { distinctNames, sortByName } from '@/hooks/useFarmLists';
import { useNow } from '@/hooks/useNow';
import { useFarm, useOnline } from '@/store/hooks';
import { useOlderBatchesInfiniteQuery } from '../store/batchApi';

const TYPING_PAUSE_MS = 300;

export interface BatchFilter {
  status?: BatchStatus;
  species?: string;
  search: string;
}

export interface BatchList {
  batches: ListedBatch[];
  /** Batches with a breached harvest that the filter hides. Closing one settles it. */
  hiddenBreaches: ListedBatch[];
  /** Those of all the batches known, whatever the filter. */
  species: string[];
  /** How things stand with the batches that only the server has. */
  older: 'loading' | 'more' | 'failed' | 'complete';
  loadMore(): void;
  retry(): void;
}

function useSettled(text: string): string {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled;
}

/** This device's batches, active ones by code and then the latest to end; behind them, the server's older ones. */
export function useBatchList({ status, species, search }: BatchFilter): BatchList {
  const { farm, books, units } = useFarm();
  const now = useNow();
  const isOnline = useOnline();
  const asked = useSettled(search.trim());
  const query = useOlderBatchesInfiniteQuery({ farm_id: farm.id, status, species, search: asked || undefined });
  const { currentData, refetch, fetchNextPage, hasNextPage, isFetching, isError } = query;
  useFocusEffect(useCallback(() => void (isOnline && refetch()), [isOnline, refetch]));

  const onDevice = useMemo(() => {
    const kept = Object.values(books).filter(({ batch }) => !batch.removed);
    const endOf = ({ batch }: (typeof kept)[number]): number =>
      batch.state.emptied_at ? Date.parse(batch.state.emptied_at) : Number.MAX_SAFE_INTEGER - Number(batch.closed);
    return sortByName(kept, ({ batch }) => batch.code)
      .sort((a, b) => endOf(b) - endOf(a))
      .map((book) => ({ ...viewBatch(book.batch, now, farm.tz), hold_breach: breachesIn(book).length > 0 }));
  }, [books, now, farm.tz]);

  const fromServer = currentData?.pages.flatMap((page) => page.items) ?? [];
  const known = [...onDevice, ...fromServer.filter(({ id }) => !books[id])];
  const part = foldText(search);
  const fits = (batch: ListedBatch): boolean =>
    (!status || batch.status === status) &&
    (!species || sameText(batch.species, species)) &&
    [batch.code, batch.species, units[batch.unit_id]?.name ?? ''].some((text) => foldText(text).includes(part));

  const isLoading = isFetching || asked !== search.trim();
  const hasFailed = isError || (!isOnline && !currentData);
  return {
    batches: known.filter(fits),
    hiddenBreaches: onDevice.filter((batch) => batch.hold_breach && batch.status !== 'closed' && !fits(batch)),
    species: distinctNames([...known.map((batch) => batch.species), species]),
    older: hasFailed ? 'failed' : isLoading ? 'loading' : hasNextPage ? 'more' : 'complete',
    loadMore: () => void (hasNextPage && !isFetching && fetchNextPage()),
    retry: () => void refetch(),
  };
}

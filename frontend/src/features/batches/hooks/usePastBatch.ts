import { feedingsKnownSince, pastBatchIn, type Instant, type PastBatch, type SharedBook } from '@aquafarm/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useZone } from '@/hooks/useFormat';
import { usePastBatchQuery } from '../store/batchApi';

export interface PastReading {
  past?: PastBatch;
  /** False while only the server can say how much feed had been given by then. */
  isFeedKnown: boolean;
  error?: unknown;
  retry(): void;
}

/** A batch at a past instant, or now. The phone's book answers where it can, since it counts what is pending. */
export function usePastBatch(book: SharedBook, at?: Instant): PastReading {
  const tz = useZone();
  const onDevice = useMemo(() => (at ? pastBatchIn(book, at, tz) : book.batch), [book, at, tz]);
  const isWhole = !at || (onDevice !== null && (feedingsKnownSince(book) ?? at) <= at);
  const query = usePastBatchQuery(isWhole ? skipToken : { id: book.batch.id, as_of: at });
  const stored = isWhole ? undefined : query.currentData;

  const past =
    onDevice && stored
      ? { state: onDevice.state, tallies: { ...stored.tallies, deaths: onDevice.tallies.deaths } }
      : (onDevice ?? stored);
  return {
    past,
    isFeedKnown: isWhole || stored !== undefined,
    error: isWhole || query.isFetching ? undefined : query.error,
    retry: query.refetch,
  };
}

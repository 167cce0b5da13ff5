import { useEffect, useRef } from 'react';
import { useOnline } from '@/store/hooks';

interface Query<Data> {
  currentData?: Data;
  error?: unknown;
  refetch(): unknown;
}

/**
 * A query's answer while the server can be reached. With no signal, an earlier answer would lack what was entered
 * since, so the screen falls back on the device's copy.
 */
export function useServerAnswer<Data>(query: Query<Data>): { data?: Data; isOutOfReach: boolean } {
  const online = useOnline();
  const { currentData, error, refetch } = query;
  const hasFailed = error !== undefined;
  const wasOnline = useRef(online);
  useEffect(() => {
    if (online && !wasOnline.current && hasFailed) refetch();
    wasOnline.current = online;
  }, [online, hasFailed, refetch]);
  const isOutOfReach = !online || hasFailed;
  return { data: isOutOfReach ? undefined : currentData, isOutOfReach };
}

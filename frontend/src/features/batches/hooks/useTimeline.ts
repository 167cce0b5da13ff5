import {
  mergeTimeline,
  pageDue,
  pageQuery,
  timelineRows,
  withPage,
  type Instant,
  type Page,
  type SharedBook,
  type TimelineEntry,
  type TimelineFilter,
  type TimelinePage,
  type TimelineRow,
} from '@aquafarm/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { toFailure, type Failure } from '@/services/http';
import { sendAsUser } from '@/store/api';
import { useAppSelector, useAppStore, useFarm, useOnline } from '@/store/hooks';
import { useOutbox } from './useUnsent';

/** Rows this far off the screen count as in sight, so that they are ready when they come. */
const ROWS_AHEAD = 25;

export interface RowsInView {
  first: number;
  last: number;
}

export interface Timeline {
  rows: TimelineRow[];
  /** What lies behind the last row: more to come, nothing, or what only the server has. */
  rest: 'loading' | 'none' | 'unreachable';
  /** How far back the server's pages have been read, while more lie behind. */
  readTo?: Instant;
  failure?: Failure;
  retry(): void;
}

/** A batch's timeline: the phone's lines at once, and the server's pages as they come into sight. One for each filter. */
export function useTimeline(
  book: SharedBook,
  { type, deleted }: TimelineFilter,
  opened: ReadonlySet<string>,
  inView: RowsInView,
): Timeline {
  const store = useAppStore();
  const farm = useFarm();
  const { records, userId } = useOutbox();
  const isOnline = useOnline();
  const syncedAt = useAppSelector((state) => state.device.syncedAt);
  const [pages, setPages] = useState<TimelinePage[]>([]);
  const [failed, setFailed] = useState<{ failure: Failure; syncedAt: typeof syncedAt }>();
  const isReading = useRef(false);

  // Inherited entries change with other batches.
  const rev = book.batch.state.totals.moved_in > 0 ? farm.rev : book.rev;
  // A call that failed is made again when the signal comes back, or after a later round with the server.
  if (failed && !isOnline) setFailed(undefined);
  const failure = failed?.syncedAt === syncedAt ? failed.failure : undefined;
  const canRead = isOnline && book.rev > 0 && !failure;
  const last = pages.at(-1);
  const readTo = last?.floor || undefined;
  const cutAt = canRead ? readTo : undefined;

  const lines = useMemo(() => {
    const stored = pages.flatMap((page) => page.items);
    return mergeTimeline({ farm, book, records, userId, stored }, { type, deleted });
  }, [farm, book, records, userId, pages, type, deleted]);
  const rows = useMemo(() => timelineRows(lines, farm.farm.tz, opened, cutAt), [lines, farm.farm.tz, opened, cutAt]);

  const sight = { newest: rows[inView.first - ROWS_AHEAD]?.at, oldest: rows[inView.last + ROWS_AHEAD]?.at };
  const due = canRead ? pageDue(pages, rev, sight) : undefined;
  const url = `/batches/${book.batch.id}/timeline`;
  useEffect(() => {
    if (due === undefined || isReading.current) return;
    isReading.current = true;
    sendAsUser(store)<Page<TimelineEntry>>({ url, params: { ...pageQuery(pages, due), types: type, deleted } })
      .finally(() => (isReading.current = false))
      .then(
        (answer) => setPages(withPage(pages, due, answer, rev)),
        (error: unknown) => setFailed({ failure: toFailure(error), syncedAt: store.getState().device.syncedAt }),
      );
  }, [store, url, type, deleted, pages, due, rev]);

  return {
    rows,
    rest: last && !last.next ? 'none' : canRead ? 'loading' : 'unreachable',
    readTo,
    failure,
    retry: () => setFailed(undefined),
  };
}

import { standingsOf, type Standing } from '@aquafarm/domain';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import type { AppState } from '@/store';

type ByStatus = Record<Standing['status'], Standing[]>;

/** The unsent records by how they stand, each kind in the order of sending. */
export const selectStandings = createSelector(
  [(state: AppState) => state.device.records],
  (records): ByStatus => {
    const byStatus: ByStatus = { red: [], waiting: [], pending: [] };
    for (const standing of standingsOf(records)) byStatus[standing.status].push(standing);
    return byStatus;
  },
  { memoize: lruMemoize, argsMemoize: lruMemoize },
);

import type { BatchStatus, BatchView, Instant, ListedBatch, Page, PastBatch } from '@aquafarm/domain';
import { api } from '@/store/api';

const BATCHES_PER_PAGE = 30;

interface BatchSearch {
  farm_id: string;
  status?: BatchStatus;
  species?: string;
  search?: string;
}

export const { useOlderBatchesInfiniteQuery, usePastBatchQuery, useSetClosedMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    // No tag: a batch that changes comes to the phone's copy, which the list lays over these pages.
    olderBatches: build.infiniteQuery<Page<ListedBatch>, BatchSearch, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
      query: ({ queryArg, pageParam }) => ({
        url: '/batches',
        params: { ...queryArg, empty: queryArg.status === 'active', cursor: pageParam, limit: BATCHES_PER_PAGE },
      }),
    }),
    pastBatch: build.query<PastBatch, { id: string; as_of: Instant }>({
      query: ({ id, as_of }) => ({ url: `/batches/${id}/past`, params: { as_of } }),
      providesTags: ['Farm'],
    }),
    setClosed: build.mutation<BatchView, { id: string; closed: boolean; confirm?: boolean }>({
      query: ({ id, closed, confirm }) => ({
        url: `/batches/${id}/${closed ? 'close' : 'reopen'}`,
        method: 'POST',
        body: { confirm },
      }),
    }),
  }),
});

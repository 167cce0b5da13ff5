import type { FeedLot, FeedLotInput, FeedTable, FeedTableInput, Page, Projection, StockMove } from '@aquafarm/domain';
import { api } from '@/store/api';

const MOVES_PER_PAGE = 30;

export const {
  useSaveLotMutation,
  useStockMovesInfiniteQuery,
  useSaveFeedTableMutation,
  useDeleteFeedTableMutation,
  useProjectionQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    saveLot: build.mutation<FeedLot, FeedLotInput & { farm_id: string; client_id: string; id?: string }>({
      query: ({ id, ...body }) =>
        id ? { url: `/feed-lots/${id}`, method: 'PUT', body } : { url: '/feed-lots', method: 'POST', body },
    }),
    stockMoves: build.infiniteQuery<Page<StockMove>, string, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
      query: ({ queryArg: feed_lot_id, pageParam: cursor }) => ({
        url: '/stock-moves',
        params: { feed_lot_id, cursor, limit: MOVES_PER_PAGE },
      }),
      providesTags: ['Farm'],
    }),
    saveFeedTable: build.mutation<FeedTable, FeedTableInput & { farm_id: string; id?: string }>({
      query: ({ id, ...body }) =>
        id ? { url: `/feed-tables/${id}`, method: 'PUT', body } : { url: '/feed-tables', method: 'POST', body },
    }),
    deleteFeedTable: build.mutation<object, string>({
      query: (id) => ({ url: `/feed-tables/${id}`, method: 'DELETE' }),
    }),
    projection: build.query<Projection, { batchId: string; days: number }>({
      query: ({ batchId, days }) => ({ url: `/batches/${batchId}/projection`, params: { days } }),
      providesTags: ['Farm'],
    }),
  }),
});

import type { Family, GrowthCurve, Recall } from '@aquafarm/domain';
import { api } from '@/store/api';

export interface RecallTarget {
  of: 'batches' | 'events' | 'feed-lots';
  id: string;
}

export const { useFamilyQuery, useGrowthCurveQuery, useRecallQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    family: build.query<Family, string>({ query: (id) => ({ url: `/batches/${id}/lineage` }), providesTags: ['Farm'] }),
    growthCurve: build.query<GrowthCurve, string>({
      query: (id) => ({ url: `/batches/${id}/growth` }),
      providesTags: ['Farm'],
    }),
    recall: build.query<Recall, RecallTarget>({
      query: ({ of, id }) => ({ url: `/${of}/${encodeURIComponent(id)}/recall` }),
      providesTags: ['Farm'],
      // An answer from an earlier visit may lack a harvest.
      keepUnusedDataFor: 0,
    }),
  }),
});

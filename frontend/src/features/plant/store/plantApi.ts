import type { HarvestView, Page, PlantResult, PlantResultInput } from '@aquafarm/domain';
import { api } from '@/store/api';

const PAGE_SIZE = 50;

export const { useHarvestPagesInfiniteQuery, useHarvestAtPlantQuery, useSavePlantResultMutation } = api.injectEndpoints(
  {
    endpoints: (build) => ({
      harvestPages: build.infiniteQuery<Page<HarvestView>, string, string>({
        infiniteQueryOptions: { initialPageParam: '', getNextPageParam: ({ next }) => next },
        query: ({ queryArg: farm_id, pageParam: cursor }) => ({
          url: '/harvests',
          params: { farm_id, cursor, limit: PAGE_SIZE },
        }),
        providesTags: ['Farm'],
      }),
      harvestAtPlant: build.query<HarvestView, string>({
        query: (id) => ({ url: `/harvests/${encodeURIComponent(id)}` }),
        providesTags: ['Farm'],
        // The form starts from this answer, so it must not be an old one.
        keepUnusedDataFor: 0,
      }),
      savePlantResult: build.mutation<PlantResult, PlantResultInput>({
        query: (body) => ({ url: '/plant-results', method: 'POST', body }),
      }),
    }),
  },
);

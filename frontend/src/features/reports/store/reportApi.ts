import {
  farmDay,
  type BatchView,
  type ComparedBatch,
  type FarmReport,
  type Indices,
  type Period,
  type TimelineEntry,
} from '@aquafarm/domain';
import { api } from '@/store/api';
import { readPages } from '@/store/readPages';

interface Subject {
  id: string;
  period: Period;
}

export const {
  useBatchesEverQuery,
  useReportOnFarmQuery,
  useReportOnBatchQuery,
  useComparisonQuery,
  useLazyEventsInPeriodQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    /** The device's copy lacks the batches that ended long ago. */
    batchesEver: build.query<BatchView[], string>({
      queryFn: (farm_id, store) => readPages(store, { url: '/batches', params: { farm_id } }),
      providesTags: ['Farm'],
    }),
    reportOnFarm: build.query<FarmReport, Subject>({
      query: ({ id, period }) => ({ url: `/farms/${id}/report`, params: period }),
      providesTags: ['Farm'],
    }),
    reportOnBatch: build.query<Indices, Subject>({
      query: ({ id, period }) => ({ url: `/batches/${id}/report`, params: period }),
      providesTags: ['Farm'],
    }),
    comparison: build.query<{ series: ComparedBatch[] }, string[]>({
      query: (ids) => ({ url: '/compare', params: { batch_ids: ids.join() } }),
      providesTags: ['Farm'],
    }),
    /** Oldest first. */
    eventsInPeriod: build.query<TimelineEntry[], Subject & { tz: string }>({
      async queryFn({ id, period: { from, to }, tz }, store) {
        const isEarly = ({ at }: TimelineEntry): boolean => from !== undefined && farmDay(at, tz) < from;
        const isLate = ({ at }: TimelineEntry): boolean => to !== undefined && farmDay(at, tz) > to;
        const answer = await readPages(store, { url: `/batches/${id}/timeline` }, isEarly);
        if ('error' in answer) return answer;
        return { data: answer.data.filter((event) => !isEarly(event) && !isLate(event)).reverse() };
      },
      keepUnusedDataFor: 0,
    }),
  }),
});

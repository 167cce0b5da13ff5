import { MAX_PAGE, type EventHistory, type EventView, type Page, type TimelineEntry } from '@aquafarm/domain';
import { api } from '@/store/api';

export const { useEventQuery, useEventHistoryQuery, useHealthEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** The event alone, as a correction keeps it in the outbox. */
    event: build.query<EventView, string>({
      query: (id) => ({ url: `/events/${id}` }),
      transformResponse: ({ versions, people, codes, locked, ...event }: EventHistory) => event,
      providesTags: ['Farm'],
    }),
    eventHistory: build.query<EventHistory, string>({
      query: (id) => ({ url: `/events/${id}` }),
      providesTags: ['Farm'],
    }),
    healthEntries: build.query<Page<TimelineEntry>, string>({
      query: (batchId) => ({ url: `/batches/${batchId}/timeline`, params: { types: 'health', limit: MAX_PAGE } }),
      providesTags: ['Farm'],
    }),
  }),
});

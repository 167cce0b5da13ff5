import type { EventView } from '@aquafarm/domain';
import { api } from '@/store/api';

export const { useEventQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    event: build.query<EventView, string>({ query: (id) => ({ url: `/events/${id}` }), providesTags: ['Farm'] }),
  }),
});

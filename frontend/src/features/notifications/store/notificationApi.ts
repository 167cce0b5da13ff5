import type { FarmNotification, Instant, Page, Unread } from '@aquafarm/domain';
import { api } from '@/store/api';

const PAGE_SIZE = 30;

/** 'NewAlerts' is invalidated when an alert arrives, and 'ReadMarks' when one is marked as read. */
export const notificationApi = api.enhanceEndpoints({ addTagTypes: ['NewAlerts', 'ReadMarks'] }).injectEndpoints({
  endpoints: (build) => ({
    unread: build.query<Unread, void>({ query: () => ({ url: '/notifications/unread' }), providesTags: ['ReadMarks'] }),
    notifications: build.infiniteQuery<Page<FarmNotification>, void, string>({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.next },
      query: ({ pageParam }) => ({ url: '/notifications', params: { limit: PAGE_SIZE, cursor: pageParam } }),
      providesTags: ['NewAlerts', 'ReadMarks'],
    }),
    markRead: build.mutation<object, string>({
      query: (id) => ({ url: `/notifications/${id}/read`, method: 'POST', body: {} }),
      invalidatesTags: ['ReadMarks'],
    }),
    markAllRead: build.mutation<object, Instant>({
      query: (up_to) => ({ url: '/notifications/read', method: 'POST', body: { up_to } }),
      invalidatesTags: ['ReadMarks'],
    }),
  }),
});

export const { useUnreadQuery, useNotificationsInfiniteQuery, useMarkReadMutation, useMarkAllReadMutation } =
  notificationApi;

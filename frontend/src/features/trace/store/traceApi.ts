import type { TraceCode } from '@aquafarm/domain';
import { api } from '@/store/api';
import { readPages } from '@/store/readPages';

export const { useTraceCodesQuery, useCreateTraceCodeMutation, useRevokeTraceCodeMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    traceCodes: build.query<TraceCode[], string>({
      queryFn: (batch_id, store) => readPages(store, { url: '/trace-codes', params: { batch_id } }),
      providesTags: ['Farm'],
    }),
    createTraceCode: build.mutation<TraceCode, string>({
      query: (batch_id) => ({ url: '/trace-codes', method: 'POST', body: { batch_id } }),
    }),
    revokeTraceCode: build.mutation<TraceCode, string>({
      query: (id) => ({ url: `/trace-codes/${id}`, method: 'DELETE' }),
    }),
  }),
});

import type { Farm, FarmInput, Unit, UnitInput } from '@aquafarm/domain';
import { api } from '@/store/api';

export const { useCreateFarmMutation, useSaveUnitMutation, useDeleteUnitMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createFarm: build.mutation<Farm, FarmInput>({ query: (body) => ({ url: '/farms', method: 'POST', body }) }),
    saveUnit: build.mutation<Unit, UnitInput & { farm_id: string; id?: string }>({
      query: ({ id, ...body }) =>
        id ? { url: `/units/${id}`, method: 'PUT', body } : { url: '/units', method: 'POST', body },
    }),
    deleteUnit: build.mutation<object, string>({ query: (id) => ({ url: `/units/${id}`, method: 'DELETE' }) }),
  }),
});

import { type AlertRule, type AlertRuleInput, type Sensor, type SensorInput, type WaterSeries } from '@aquafarm/domain';
import { api } from '@/store/api';
import { readPages } from '@/store/readPages';

export const {
  useWaterSeriesQuery,
  useSensorsQuery,
  useCreateSensorMutation,
  useRevokeSensorMutation,
  useAlertRulesQuery,
  useSaveAlertRuleMutation,
  useDeleteAlertRuleMutation,
} = api.enhanceEndpoints({ addTagTypes: ['NewAlerts'] }).injectEndpoints({
  endpoints: (build) => ({
    waterSeries: build.query<WaterSeries, { unitId: string; days: number }>({
      query: ({ unitId, days }) => ({ url: `/units/${unitId}/water`, params: { days } }),
      providesTags: ['Farm', 'NewAlerts'],
    }),
    sensors: build.query<Sensor[], string>({
      queryFn: (farm_id, store) => readPages(store, { url: '/sensors', params: { farm_id } }),
      providesTags: ['Farm'],
    }),
    createSensor: build.mutation<Sensor & { key: string }, SensorInput>({
      query: (body) => ({ url: '/sensors', method: 'POST', body }),
    }),
    revokeSensor: build.mutation<Sensor, string>({ query: (id) => ({ url: `/sensors/${id}`, method: 'DELETE' }) }),
    alertRules: build.query<AlertRule[], string>({
      queryFn: (farm_id, store) => readPages(store, { url: '/alert-rules', params: { farm_id } }),
      providesTags: ['Farm'],
    }),
    saveAlertRule: build.mutation<AlertRule, AlertRuleInput & { farm_id: string; id?: string }>({
      query: ({ id, ...body }) => ({
        url: id ? `/alert-rules/${id}` : '/alert-rules',
        method: id ? 'PUT' : 'POST',
        body,
      }),
    }),
    deleteAlertRule: build.mutation<AlertRule, string>({
      query: (id) => ({ url: `/alert-rules/${id}`, method: 'DELETE' }),
    }),
  }),
});

import {
  MAX_PAGE,
  type AlertRule,
  type AlertRuleInput,
  type Page,
  type Sensor,
  type SensorInput,
  type WaterSeries,
} from '@aquafarm/domain';
import { toFailure, type Failure, type Send } from '@/services/http';
import { api, sendAsUser } from '@/store/api';

async function wholeList<Item>(
  send: Send,
  url: string,
  farm_id: string,
): Promise<{ data: Item[] } | { error: Failure }> {
  const data: Item[] = [];
  try {
    for (let cursor: string | null = ''; cursor !== null;) {
      const page: Page<Item> = await send({ url, params: { farm_id, limit: MAX_PAGE, cursor } });
      data.push(...page.items);
      cursor = page.next;
    }
    return { data };
  } catch (error) {
    return { error: toFailure(error) };
  }
}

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
      queryFn: (farmId, store) => wholeList<Sensor>(sendAsUser(store), '/sensors', farmId),
      providesTags: ['Farm'],
    }),
    createSensor: build.mutation<Sensor & { key: string }, SensorInput>({
      query: (body) => ({ url: '/sensors', method: 'POST', body }),
    }),
    revokeSensor: build.mutation<Sensor, string>({ query: (id) => ({ url: `/sensors/${id}`, method: 'DELETE' }) }),
    alertRules: build.query<AlertRule[], string>({
      queryFn: (farmId, store) => wholeList<AlertRule>(sendAsUser(store), '/alert-rules', farmId),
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

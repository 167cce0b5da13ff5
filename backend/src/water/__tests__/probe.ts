import { MINUTE_MS } from '@aquafarm/domain';
import { Caller, type FarmCaller } from '../../../testing/client';

export const minutesAgo = (minutes: number) => new Date(Date.now() - minutes * MINUTE_MS).toISOString();

/** A sensor, on a new unit unless one is given. */
export async function addProbe(farm: FarmCaller, unitId?: string, urls = farm.urls) {
  const unit_id = unitId ?? (await farm.addUnit());
  const { id, key } = await farm.post('/sensors', { unit_id, name: 'Probe' });
  const post = (body: unknown) => new Caller(urls).call('POST', '/sensors/readings', body, { 'x-sensor-key': key });
  return { id, key, unit_id, post, readings: () => farm.all(`/readings?unit_id=${unit_id}`) };
}

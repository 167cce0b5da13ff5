import {
  Refusal,
  measuredIn,
  requireNotFuture,
  sift,
  type Discard,
  type Instant,
  type PostedReading,
} from '@aquafarm/domain';
import { hashSecret } from '../accounts/secrets';
import type { Context } from '../context';
import { inChunks } from '../db/helpers';
import { timeOrderedId } from '../db/ids';
import type { FarmWrite } from '../farms/farmWrite';
import { lockFarmQuietly } from '../farms/quietWrite';
import { ReadingStore } from './readingStore';
import type { SensorRow } from './tables';

export type PostingSensor = Pick<SensorRow, 'id' | 'farm_id' | 'unit_id'>;

export interface PostOutcome {
  stored: number;
  discards: Discard[];
}

const keyRefusal = (): Refusal =>
  new Refusal('unauthorized', 'The X-Sensor-Key header is missing, unknown or revoked.');

export function sensorOfKey({ db }: Context, key: string): Promise<PostingSensor> {
  return db
    .selectFrom('sensors')
    .select(['id', 'farm_id', 'unit_id'])
    .where('key_hash', '=', hashSecret(key))
    .where('revoked', '=', 0)
    .executeTakeFirstOrThrow(keyRefusal);
}

async function timesStored({ db }: FarmWrite, sensor: PostingSensor, times: Instant[]): Promise<Set<Instant>> {
  const stored = new Set<Instant>();
  const ofSensor = db
    .selectFrom('readings')
    .select('at')
    .where('unit_id', '=', sensor.unit_id)
    .where('sensor_id', '=', sensor.id);
  for (const chunk of inChunks(times)) {
    for (const { at } of await ofSensor.where('at', 'in', chunk).execute()) stored.add(at);
  }
  return stored;
}

async function noteContact({ db, now }: FarmWrite, id: string, discards: Discard[]): Promise<void> {
  await db
    .updateTable('sensors')
    .set((row) => ({
      last_seen: now,
      discards: row('discards', '+', discards.length),
      last_discard: JSON.stringify(discards.at(-1)),
    }))
    .where('id', '=', id)
    // It may have been revoked while this post waited for the lock.
    .where('revoked', '=', 0)
    .returning('id')
    .executeTakeFirstOrThrow(keyRefusal);
}

async function storePost(write: FarmWrite, sensor: PostingSensor, posted: PostedReading[]): Promise<PostOutcome> {
  const sentTimes = posted.flatMap(({ at }) => at ?? []);
  for (const at of sentTimes) requireNotFuture(at, write.now);
  const sifted = posted.map((reading) => ({ ...sift(reading), sentAt: reading.at, at: reading.at ?? write.now }));
  const taken = await timesStored(write, sensor, sentTimes);
  const isRepeat = (sentAt?: Instant | null): boolean => Boolean(sentAt && taken.has(sentAt));
  const discards = sifted.flatMap((reading) => reading.discards);
  const newDiscards = sifted.flatMap((reading) => (isRepeat(reading.sentAt) ? [] : reading.discards));
  await noteContact(write, sensor.id, newDiscards);

  const origin = { unit_id: sensor.unit_id, source: 'sensor' as const, sensor_id: sensor.id, user_id: null };
  let stored = 0;
  // Oldest first, because episodes follow the readings in order.
  for (const { kept, sentAt, at } of sifted.sort((a, b) => Date.parse(a.at) - Date.parse(b.at))) {
    if (!measuredIn(kept).length || isRepeat(sentAt)) continue;
    await write.part(ReadingStore).add({ ...origin, id: timeOrderedId(write.now), at }, kept);
    taken.add(at);
    stored += 1;
  }
  return { stored, discards };
}

export function acceptPost(context: Context, sensor: PostingSensor, posted: PostedReading[]): Promise<PostOutcome> {
  return lockFarmQuietly(context, sensor.farm_id, (write) => storePost(write, sensor, posted));
}

import { randomBytes, randomUUID } from 'node:crypto';
import { sensorStatus, type Instant, type Page, type Sensor, type SensorInput, type User } from '@aquafarm/domain';
import { hashSecret } from '../accounts/secrets';
import type { Context } from '../context';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { requireLiveUnit } from './readingStore';
import type { SensorRow } from './tables';

function sensorOfRow(row: SensorRow, now: Instant): Sensor {
  const { id, unit_id, name, created_at, last_seen, discards } = row;
  const status = sensorStatus(row.revoked === 1, last_seen ?? created_at, now);
  return {
    id,
    unit_id,
    name,
    created_at,
    last_seen,
    status,
    discards,
    last_discard: JSON.parse(row.last_discard ?? 'null'),
  };
}

/** The key is answered this once. Only its hash is kept. */
export async function createSensor(
  context: Context,
  user: User,
  input: SensorInput,
): Promise<Sensor & { key: string }> {
  const { farmId } = await accessToRow(context.db, user, 'units', input.unit_id, 'administer');
  // It is often typed into a device by hand, and hex has no look-alikes such as I and l.
  const key = `afs_${randomBytes(16).toString('hex')}`;
  return lockFarm(context, farmId, async (write) => {
    await requireLiveUnit(write, input.unit_id);
    const identity = { id: randomUUID(), farm_id: farmId, key_hash: hashSecret(key), created_at: write.now };
    const row = await write.db
      .insertInto('sensors')
      .values({ ...input, ...identity, revoked: 0, discards: 0 })
      .returningAll()
      .executeTakeFirstOrThrow();
    return { ...sensorOfRow(row, write.now), key };
  });
}

export async function revokeSensor(context: Context, user: User, id: string): Promise<Sensor> {
  const { farmId } = await accessToRow(context.db, user, 'sensors', id, 'administer');
  return lockFarm(context, farmId, async ({ db, now }) => {
    const revoke = db.updateTable('sensors').set({ revoked: 1 }).where('id', '=', id);
    return sensorOfRow(await revoke.returningAll().executeTakeFirstOrThrow(), now);
  });
}

export async function listSensors(
  { db, now }: Context,
  user: User,
  query: PageQuery & { farm_id: string },
): Promise<Page<Sensor>> {
  await accessToFarm(db, user, query.farm_id, 'administer');
  const [after = ''] = readCursor(query.cursor, ['id']) ?? [];
  const rows = await db
    .selectFrom('sensors')
    .selectAll()
    .where('farm_id', '=', query.farm_id)
    .where('id', '>', after)
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(
    rows.map((row) => sensorOfRow(row, now())),
    query.limit,
    (sensor) => [sensor.id],
  );
}

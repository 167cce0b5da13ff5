import { Refusal, farmSchema, fields, parse, type FarmSettings, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { accessToFarm } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';

async function readFarm(db: Db, id: string): Promise<FarmSettings> {
  const { rev, ...farm } = await db.selectFrom('farms').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
  // Every event belongs to a batch, and a batch's row outlives its deletion.
  const batch = await db.selectFrom('batches').select('id').where('farm_id', '=', id).limit(1).executeTakeFirst();
  return { ...farm, zone_locked: batch !== undefined };
}

export async function showFarm({ db }: Context, user: User, id: string): Promise<FarmSettings> {
  await accessToFarm(db, user, id, 'see_farm');
  return readFarm(db, id);
}

/** Fields that are left out stay as they are. A null or empty region clears it. */
export async function changeFarm(context: Context, user: User, id: string, body: unknown): Promise<FarmSettings> {
  await accessToFarm(context.db, user, id, 'administer');
  parse(fields.record({}), body);
  return lockFarm(context, id, async ({ db }) => {
    const before = await readFarm(db, id);
    const { name, country, region = null, tz } = parse(farmSchema, { ...before, ...(body as object) });
    if (before.zone_locked && tz !== before.tz) {
      throw new Refusal('zone_locked', 'The time zone cannot change once the farm has events.', { field: 'tz' });
    }
    await db.updateTable('farms').set({ name, country, region, tz }).where('id', '=', id).execute();
    return { ...before, name, country, region, tz };
  });
}

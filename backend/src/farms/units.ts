import { randomUUID } from 'node:crypto';
import { Refusal, notFound, type Page, type Unit, type UnitInput, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { accessToFarm, accessToRow } from './access';
import { lockFarm, type FarmWrite } from './farmWrite';

function columnsOf(input: UnitInput): Omit<Unit, 'id' | 'farm_id' | 'deleted_at'> {
  const { name, type, area_m2 = null, volume_m3 = null, lat = null, lon = null, usgs_site = null } = input;
  return { name, type, area_m2, volume_m3, lat, lon, usgs_site };
}

export async function createUnit(context: Context, user: User, farm_id: string, input: UnitInput): Promise<Unit> {
  await accessToFarm(context.db, user, farm_id, 'administer');
  const unit = { id: randomUUID(), farm_id, ...columnsOf(input), deleted_at: null };
  await lockFarm(context, farm_id, ({ db, rev }) =>
    db
      .insertInto('units')
      .values({ ...unit, rev })
      .execute(),
  );
  return unit;
}

export async function replaceUnit(context: Context, user: User, id: string, input: UnitInput): Promise<Unit> {
  const { farmId } = await accessToRow(context.db, user, 'units', id, 'administer');
  return lockFarm(context, farmId, ({ db, rev }) =>
    db
      .updateTable('units')
      .set({ ...columnsOf(input), rev })
      .where('id', '=', id)
      .where('deleted_at', 'is', null)
      .returningAll()
      .executeTakeFirstOrThrow(() => notFound('unit')),
  );
}

export async function deleteUnit(context: Context, user: User, id: string): Promise<void> {
  const { farmId } = await accessToRow(context.db, user, 'units', id, 'administer');
  await lockFarm(context, farmId, async ({ db, rev, now }) => {
    const batch = await db
      .selectFrom('batches')
      .select(['id', 'code'])
      .where('farm_id', '=', farmId)
      .where('status', '=', 'active')
      .where('unit_id', '=', id)
      .where('emptied_at', 'is', null)
      .executeTakeFirst();
    if (batch) {
      throw new Refusal('unit_in_use', `Batch ${batch.code} is in this unit. Move or harvest it first.`, {
        batch_id: batch.id,
      });
    }
    await db
      .updateTable('units')
      .set({ deleted_at: now, rev })
      .where('id', '=', id)
      .where('deleted_at', 'is', null)
      .execute();
  });
}

export async function listUnits(
  { db }: Context,
  user: User,
  query: PageQuery & { farm_id: string },
): Promise<Page<Unit>> {
  await accessToFarm(db, user, query.farm_id, 'see_farm');
  const [after = ''] = readCursor(query.cursor, ['id']) ?? [];
  const rows = await db
    .selectFrom('units')
    .selectAll()
    .where('farm_id', '=', query.farm_id)
    .where('deleted_at', 'is', null)
    .where('id', '>', after)
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, (unit) => [unit.id]);
}

export function changedUnits(db: Db, farmId: string, since: number): Promise<Unit[]> {
  return db.selectFrom('units').selectAll().where('farm_id', '=', farmId).where('rev', '>', since).execute();
}

/** The farm's units, as one transaction sees them. */
export class UnitLookup {
  private readonly known = new Map<string, Unit | undefined>();

  constructor(private readonly write: FarmWrite) {}

  /** Undefined for another farm's. */
  async find(id: string): Promise<Unit | undefined> {
    if (!this.known.has(id)) {
      const query = this.write.db.selectFrom('units').selectAll().where('id', '=', id);
      this.known.set(id, await query.where('farm_id', '=', this.write.farmId).executeTakeFirst());
    }
    return this.known.get(id);
  }

  /** A correction can put fish back into a unit that was deleted while empty. It then comes back with them. */
  async restore(id: string): Promise<void> {
    if (!(await this.find(id))?.deleted_at) return;
    await this.write.db
      .updateTable('units')
      .set({ deleted_at: null, rev: this.write.rev })
      .where('id', '=', id)
      .execute();
    this.known.delete(id);
  }
}

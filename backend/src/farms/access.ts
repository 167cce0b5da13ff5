import { notFound, requireAbility, type Ability, type Profile, type User } from '@aquafarm/domain';
import type { Expression } from 'kysely';
import type { Db, Tables } from '../db/schema';

/** A user's standing in one farm. Every call on a farm's data starts by getting one. */
export interface Access {
  user: User;
  farmId: string;
  tz: string;
  profile: Profile;
}

export type FarmOwnedTable = {
  [Name in keyof Tables]: Tables[Name] extends { id: string; farm_id: string } ? Name : never;
}[keyof Tables];

const NOUNS: Partial<Record<FarmOwnedTable, string>> = { batches: 'batch' };

async function accessWhere(
  db: Db,
  user: User,
  farmId: string | Expression<{ farm_id: string }>,
  ability: Ability,
  noun: string,
): Promise<Access> {
  const found = await db
    .selectFrom('memberships')
    .innerJoin('farms', 'farms.id', 'memberships.farm_id')
    .select(['farms.id as farmId', 'farms.tz', 'profile'])
    .where('user_id', '=', user.id)
    .where('memberships.farm_id', '=', farmId as string)
    .where('active', '=', 1)
    .executeTakeFirst();
  if (!found) throw notFound(noun);
  requireAbility(found.profile, ability);
  return { user, ...found };
}

/** 404 unless the user is an active member, then 403 unless their profile has the ability. */
export function accessToFarm(db: Db, user: User, farmId: string, ability: Ability): Promise<Access> {
  return accessWhere(db, user, farmId, ability, 'farm');
}

/** The same for the farm that owns a row, so that another farm's row looks like none. */
export function accessToRow(db: Db, user: User, table: FarmOwnedTable, id: string, ability: Ability): Promise<Access> {
  const owner = db.selectFrom(table).select('farm_id').where('id', '=', id);
  return accessWhere(db, user, owner, ability, NOUNS[table] ?? table.slice(0, -1).replace('_', ' '));
}

export async function ownerOf(db: Db, table: FarmOwnedTable, id: string): Promise<string | undefined> {
  return (await db.selectFrom(table).select('farm_id').where('id', '=', id).executeTakeFirst())?.farm_id;
}

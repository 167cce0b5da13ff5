import { notFound, requireAbility, type Ability, type Profile, type User } from '@aquafarm/domain';
import type { Expression } from 'kysely';
import { compiledOnce } from '../db/compiled';
import { inChunks } from '../db/helpers';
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

type Standing = Omit<Access, 'user'>;

const standingIn = (db: Db, userId: string, farmId: string | Expression<{ farm_id: string }>) =>
  db
    .selectFrom('memberships')
    .innerJoin('farms', 'farms.id', 'memberships.farm_id')
    .select(['farms.id as farmId', 'farms.tz', 'profile'])
    .where('user_id', '=', userId)
    .where('memberships.farm_id', '=', farmId as string)
    .where('active', '=', 1);

const standingInFarm = compiledOnce(standingIn);
const standingByRow = new Map<FarmOwnedTable, (db: Db, userId: string, id: string) => Promise<Standing[]>>();

function grant(user: User, [found]: Standing[], ability: Ability, noun: string): Access {
  if (!found) throw notFound(noun);
  requireAbility(found.profile, ability);
  return { user, ...found };
}

export function nounOf(table: FarmOwnedTable): string {
  return NOUNS[table] ?? table.slice(0, -1).replace('_', ' ');
}

/** 404 unless the user is an active member, then 403 unless their profile has the ability. */
export async function accessToFarm(db: Db, user: User, farmId: string, ability: Ability): Promise<Access> {
  return grant(user, await standingInFarm(db, user.id, farmId), ability, 'farm');
}

/** The same for the farm that owns a row, so that another farm's row looks like none. */
export async function accessToRow(
  db: Db,
  user: User,
  table: FarmOwnedTable,
  id: string,
  ability: Ability,
): Promise<Access> {
  const standing =
    standingByRow.get(table) ??
    compiledOnce((engine, userId: string, rowId: string) =>
      standingIn(engine, userId, engine.selectFrom(table).select('farm_id').where('id', '=', rowId)),
    );
  standingByRow.set(table, standing);
  return grant(user, await standing(db, user.id, id), ability, nounOf(table));
}

/** The farm of each of these rows that exists. */
export async function ownersOf(db: Db, table: FarmOwnedTable, ids: string[]): Promise<Map<string, string>> {
  const owners = new Map<string, string>();
  for (const chunk of inChunks([...new Set(ids)])) {
    const rows = await db.selectFrom(table).select(['id', 'farm_id']).where('id', 'in', chunk).execute();
    for (const { id, farm_id } of rows) owners.set(id, farm_id);
  }
  return owners;
}

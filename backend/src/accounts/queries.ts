import { randomUUID } from 'node:crypto';
import type { Profile, User } from '@aquafarm/domain';
import type { Db, Tables } from '../db/schema';

export function findUser(db: Db, email: string): Promise<Tables['users'] | undefined> {
  return db.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

/** Undefined if the address has an account. */
export function insertUser(db: Db, user: Omit<Tables['users'], 'id'>): Promise<User | undefined> {
  return db
    .insertInto('users')
    .values({ id: randomUUID(), ...user })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning(['id', 'email'])
    .executeTakeFirst();
}

/** An active member keeps the profile that they have. */
export async function addMember(db: Db, farm_id: string, user_id: string, profile: Profile): Promise<void> {
  await db
    .insertInto('memberships')
    .values({ id: randomUUID(), farm_id, user_id, profile, active: 1 })
    .onConflict((conflict) =>
      conflict.columns(['user_id', 'farm_id']).doUpdateSet({ profile, active: 1 }).where('memberships.active', '=', 0),
    )
    .execute();
}

export async function isActiveMember(db: Db, farmId: string, email: string): Promise<boolean> {
  const membership = await db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select('memberships.id')
    .where('farm_id', '=', farmId)
    .where('email', '=', email)
    .where('active', '=', 1)
    .executeTakeFirst();
  return membership !== undefined;
}

/** Everyone who is or was a member, so that past entries keep their author. */
export function peopleOf(db: Db, farmId: string): Promise<User[]> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .select(['users.id', 'users.email'])
    .where('farm_id', '=', farmId)
    .execute();
}

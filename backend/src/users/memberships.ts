import { Refusal, type Membership, type MembershipChange, type Page, type User } from '@aquafarm/domain';
import type { SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import { toFlag, type Db, type Tables } from '../db/schema';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';

type MemberRow = Tables['memberships'] & { email: string };

function membersOf(db: Db, farmId: string): SelectQueryBuilder<Tables, 'memberships' | 'users', MemberRow> {
  return db
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.user_id')
    .selectAll('memberships')
    .select('email')
    .where('farm_id', '=', farmId);
}

const toMembership = (row: MemberRow): Membership => ({ ...row, active: row.active === 1 });

export async function listMemberships(
  { db }: Context,
  user: User,
  query: PageQuery & { farm_id: string },
): Promise<Page<Membership>> {
  await accessToFarm(db, user, query.farm_id, 'administer');
  const [after = ''] = readCursor(query.cursor, ['email']) ?? [];
  const rows = await membersOf(db, query.farm_id)
    .where('email', '>', after)
    .orderBy('email')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows.map(toMembership), query.limit, ({ email }) => [email]);
}

export async function changeMembership(
  context: Context,
  user: User,
  id: string,
  change: MembershipChange,
): Promise<Membership> {
  const { farmId } = await accessToRow(context.db, user, 'memberships', id, 'administer');
  // The lock also raises the farm's revision, which makes the member's phone fetch what the new profile may see.
  return lockFarm(context, farmId, async ({ db }) => {
    // Another Admin may have demoted the caller while this call waited for the lock.
    await accessToFarm(db, user, farmId, 'administer');
    const members = membersOf(db, farmId);
    const before = toMembership(await members.where('memberships.id', '=', id).executeTakeFirstOrThrow());
    const { profile = before.profile, active = before.active } = change;
    await db
      .updateTable('memberships')
      .set({ profile, active: toFlag(active) })
      .where('id', '=', id)
      .execute();
    if (!(await members.where('profile', '=', 'admin').where('active', '=', 1).executeTakeFirst())) {
      throw new Refusal('last_admin', 'A farm needs an Admin. Make someone else an Admin first.');
    }
    // An unused invite would let them straight back in.
    if (!active)
      await db.deleteFrom('invites').where('farm_id', '=', farmId).where('email', '=', before.email).execute();
    return { ...before, profile, active };
  });
}

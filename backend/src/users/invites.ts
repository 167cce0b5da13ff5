import type { Page, PendingInvite, User } from '@aquafarm/domain';
import { sql } from 'kysely';
import type { Context } from '../context';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';

/** The invites that can still be used, the first to expire first. */
export async function listInvites(
  { db, now }: Context,
  user: User,
  query: PageQuery & { farm_id: string },
): Promise<Page<PendingInvite>> {
  await accessToFarm(db, user, query.farm_id, 'administer');
  const after = readCursor(query.cursor, ['expires_at', 'id']) ?? ['', ''];
  const rows = await db
    .selectFrom('invites')
    .select(['id', 'email', 'profile', 'expires_at'])
    .where('farm_id', '=', query.farm_id)
    .where('expires_at', '>', now())
    .where(sql<boolean>`(expires_at, id) > (${sql.join(after)})`)
    .orderBy('expires_at')
    .orderBy('id')
    .limit(query.limit + 1)
    .execute();
  return toPage(rows, query.limit, ({ expires_at, id }) => [expires_at, id]);
}

export async function withdrawInvite(context: Context, user: User, id: string): Promise<void> {
  const { farmId } = await accessToRow(context.db, user, 'invites', id, 'administer');
  await lockFarm(context, farmId, ({ db }) => db.deleteFrom('invites').where('id', '=', id).execute());
}

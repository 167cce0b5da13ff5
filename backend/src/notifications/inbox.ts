import {
  DAY_MS,
  MAX_UNREAD_COUNT,
  NEWEST_UNREAD,
  URGENT_KINDS,
  notFound,
  shiftInstant,
  type FarmNotification,
  type Instant,
  type Page,
  type Unread,
  type User,
} from '@aquafarm/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/schema';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';

const URGENT_FOR_MS = 7 * DAY_MS;

// A literal, because an engine picks a partial index only for the very words that define it.
const isUnread = sql<boolean>`read = 0`;

type InboxQuery = SelectQueryBuilder<Tables, 'notifications', object>;

/** A user's notifications, newest first, from the farms in which they are still active. */
function inboxOf(db: Db, user: User): InboxQuery {
  const farms = db.selectFrom('memberships').select('farm_id').where('user_id', '=', user.id).where('active', '=', 1);
  return db
    .selectFrom('notifications')
    .where('user_id', '=', user.id)
    .where('farm_id', 'in', farms)
    .orderBy('at', 'desc')
    .orderBy('id', 'desc');
}

async function notificationsFrom(query: InboxQuery): Promise<FarmNotification[]> {
  const rows = await query
    .select(['id', 'user_id', 'farm_id', 'kind', 'ref_id', 'title', 'facts', 'read', 'at'])
    .select((row) =>
      row.selectFrom('farms').select('name').whereRef('farms.id', '=', 'notifications.farm_id').as('farm_name'),
    )
    .execute();
  return rows.map((row) => ({ ...row, facts: JSON.parse(row.facts), read: row.read === 1 }) as FarmNotification);
}

export async function listNotifications(
  { db }: Context,
  user: User,
  query: PageQuery,
): Promise<Page<FarmNotification>> {
  const after = readCursor(query.cursor, ['at', 'id']);
  let page = inboxOf(db, user).limit(query.limit + 1);
  if (after) page = page.where(({ eb, refTuple, tuple }) => eb(refTuple('at', 'id'), '<', tuple(...after)));
  return toPage(await notificationsFrom(page), query.limit, ({ at, id }) => [at, id]);
}

export async function unreadOf({ db, now }: Context, user: User): Promise<Unread> {
  const unread = inboxOf(db, user).where(isUnread);
  const { length: count } = await unread.select('id').limit(MAX_UNREAD_COUNT).execute();
  const newest = count ? await notificationsFrom(unread.limit(NEWEST_UNREAD)) : [];
  if (count <= NEWEST_UNREAD) return { count, items: newest };
  const recent = unread.where('at', '>', shiftInstant(now(), -URGENT_FOR_MS));
  const urgent = await notificationsFrom(recent.where('kind', 'in', URGENT_KINDS).limit(NEWEST_UNREAD));
  return { count, items: [...newest, ...urgent.filter(({ id }) => !newest.some((item) => item.id === id))] };
}

// Marking changes nothing that is the farm's, so it takes no lock on it.

export async function markRead({ db }: Context, user: User, id: string): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('id', '=', id)
    .where('user_id', '=', user.id)
    .returning('id')
    .executeTakeFirstOrThrow(() => notFound('notification'));
}

/** `upTo` is the newest that the user has seen: one that arrives meanwhile stays unread. */
export async function markAllRead({ db, now }: Context, user: User, upTo: Instant = now()): Promise<void> {
  await db
    .updateTable('notifications')
    .set({ read: 1 })
    .where('user_id', '=', user.id)
    .where(isUnread)
    .where('at', '<=', upTo)
    .execute();
}

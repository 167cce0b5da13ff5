import { batchesOf, type EventHistory, type EventView, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToRow } from '../farms/access';
import { getBatches } from './queries';
import { viewOfRow } from './rows';

async function getEvent(db: Db, id: string): Promise<EventView> {
  return viewOfRow(await db.selectFrom('events').selectAll().where('id', '=', id).executeTakeFirstOrThrow());
}

/** The versions on one side of an event, nearest first. */
async function follow(db: Db, event: EventView, link: 'replaces' | 'replaced_by'): Promise<EventView[]> {
  const chain: EventView[] = [];
  for (let id = event[link]; id; id = chain.at(-1)?.[link]) chain.push(await getEvent(db, id));
  return chain;
}

async function authorsOf(db: Db, versions: EventView[]): Promise<Record<string, string>> {
  const ids = new Set(versions.flatMap(({ user_id, deleted_by }) => [user_id, deleted_by ?? user_id]));
  const users = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', 'in', [...ids])
    .execute();
  return Object.fromEntries(users.map(({ id, email }) => [id, email]));
}

/** An event, deleted or not, with its earlier and later versions. */
export function showEvent(context: Context, user: User, id: string): Promise<EventHistory> {
  return inSnapshot(context.db, async (db) => {
    await accessToRow(db, user, 'events', id, 'see_records');
    const event = await getEvent(db, id);
    const earlier = await follow(db, event, 'replaces');
    const versions = [...earlier.reverse(), event, ...(await follow(db, event, 'replaced_by'))];
    const batches = await getBatches(db, versions.flatMap(batchesOf));
    return {
      ...event,
      versions,
      people: await authorsOf(db, versions),
      codes: Object.fromEntries([...batches.values()].map((batch) => [batch.id, batch.code])),
      locked: batchesOf(event).some((batchId) => batches.get(batchId)?.closed),
    };
  });
}

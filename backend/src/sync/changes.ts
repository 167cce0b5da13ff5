import { can, emptiedLately, type FarmChanges, type Instant, type SharedBook, type User } from '@aquafarm/domain';
import { peopleOf } from '../accounts/queries';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToFarm } from '../farms/access';
import { changedUnits } from '../farms/units';
import { changedFeed } from '../feed/changes';
import { sharedBook } from './sharedBook';

const BOOKS_PER_ANSWER = 40;
const NOTHING = { people: [], units: [], feed_lots: [], feed_tables: [], books: [] };

export interface ChangesQuery {
  since: number;
  /** The `head` at which a first copy began. Batches that had ended long before it are left out. */
  first?: number;
}

/** The changed books, oldest change first. `upTo` is set when more follow; a revision is never cut in two. */
async function changedBooks(
  db: Db,
  farmId: string,
  { since, first }: ChangesQuery,
  now: Instant,
): Promise<{ books: SharedBook[]; upTo?: number }> {
  let query = db.selectFrom('batches').select(['id', 'rev']).where('farm_id', '=', farmId).where('rev', '>', since);
  if (first) {
    query = query.where((row) =>
      row.or([
        row('rev', '>', first),
        row.and([row('emptied_at', 'is', null), row('status', '=', 'active')]),
        row('emptied_at', '>', emptiedLately(now)),
      ]),
    );
  }
  const changed = await query.orderBy('rev').execute();
  const upTo = changed.length > BOOKS_PER_ANSWER ? changed[BOOKS_PER_ANSWER - 1]?.rev : undefined;
  const books: SharedBook[] = [];
  for (const { id, rev } of changed) if (!upTo || rev <= upTo) books.push(await sharedBook(db, id));
  return { books, upTo };
}

export function farmChanges(context: Context, user: User, farmId: string, query: ChangesQuery): Promise<FarmChanges> {
  return inSnapshot(context.db, async (db) => {
    const { profile } = await accessToFarm(db, user, farmId, 'see_farm');
    const { rev, ...farm } = await db
      .selectFrom('farms')
      .selectAll()
      .where('id', '=', farmId)
      .executeTakeFirstOrThrow();
    const reset = query.since > rev;
    const unchanged = { ...NOTHING, rev, head: rev, reset, farm, profile };
    if (query.since === rev) return unchanged;

    const since = reset ? 0 : query.since;
    const units = await changedUnits(db, farmId, since);
    if (!can(profile, 'see_records')) return { ...unchanged, units };
    const { books, upTo } = await changedBooks(
      db,
      farmId,
      { since, first: since === 0 ? rev : query.first },
      context.now(),
    );
    const feed = await changedFeed(db, farmId, since);
    return { ...unchanged, ...feed, rev: upTo ?? rev, people: await peopleOf(db, farmId), units, books };
  });
}

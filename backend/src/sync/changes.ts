import {
  MAX_BOOKS_PER_ANSWER,
  can,
  emptiedLately,
  type ChangesQuery,
  type FarmChanges,
  type Instant,
  type SharedBook,
  type User,
} from '@aquafarm/domain';
import { peopleOf } from '../accounts/queries';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToFarm } from '../farms/access';
import { changedUnits } from '../farms/units';
import { changedFeed } from '../feed/changes';
import { sharedBook } from './sharedBook';

const NOTHING = { people: [], units: [], feed_lots: [], feed_tables: [], books: [] };

/** The changed books, oldest change first. `upTo` is set when more follow; a revision is never cut in two. */
async function changedBooks(
  db: Db,
  farmId: string,
  { since, first, limit = MAX_BOOKS_PER_ANSWER }: ChangesQuery,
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
  query = query.orderBy('rev');
  const oldest = await query.limit(limit + 1).execute();
  const upTo = oldest.length > limit ? oldest[limit - 1]?.rev : undefined;
  const books: SharedBook[] = [];
  for (const { id } of upTo ? await query.where('rev', '<=', upTo).execute() : oldest) {
    books.push(await sharedBook(db, id));
  }
  return { books, upTo };
}

/** Revisions cannot tell: a restored server soon counts past the phone's again. Events are never erased. */
async function lostWitness(db: Db, farmId: string, { witness, witness_at }: ChangesQuery): Promise<boolean> {
  if (!witness) return false;
  const query = db.selectFrom('events').select('entered_at').where('id', '=', witness).where('farm_id', '=', farmId);
  const event = await query.executeTakeFirst();
  return !event || event.entered_at !== witness_at;
}

export function farmChanges(context: Context, user: User, farmId: string, query: ChangesQuery): Promise<FarmChanges> {
  return inSnapshot(context.db, async (db) => {
    const { profile } = await accessToFarm(db, user, farmId, 'see_farm');
    const { rev, ...farm } = await db
      .selectFrom('farms')
      .selectAll()
      .where('id', '=', farmId)
      .executeTakeFirstOrThrow();
    const seesRecords = can(profile, 'see_records');
    const reset =
      query.since > rev ||
      seesRecords !== can(query.profile ?? profile, 'see_records') ||
      (await lostWitness(db, farmId, query));
    const since = reset ? 0 : query.since;
    const unchanged = { ...NOTHING, rev, head: rev, reset, farm, profile };
    if (since === rev) return unchanged;

    const units = await changedUnits(db, farmId, since);
    if (!seesRecords) return { ...unchanged, units };
    const first = since === 0 ? rev : query.first;
    const { books, upTo } = await changedBooks(db, farmId, { ...query, since, first }, context.now());
    const feed = await changedFeed(db, farmId, since);
    return { ...unchanged, ...feed, rev: upTo ?? rev, people: await peopleOf(db, farmId), units, books };
  });
}

/** The cheapest proof that the server is in reach and that the user is still a member. */
export async function farmStanding({ db }: Context, user: User, farmId: string): Promise<Pick<FarmChanges, 'profile'>> {
  const { profile } = await accessToFarm(db, user, farmId, 'see_farm');
  return { profile };
}

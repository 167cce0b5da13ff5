import { DAY_MS, Refusal, shiftInstant, type Session, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import { compiledOnce } from '../db/compiled';
import type { Db } from '../db/schema';
import { hashSecret, randomToken } from './secrets';

const SESSION_MS = 60 * DAY_MS;
/** Use renews a session, but at most this often, so that reading stays free of writes. */
const RENEW_EVERY_MS = DAY_MS / 24;

export async function describeSession(db: Db, user: User, token: string): Promise<Session> {
  const memberships = await db
    .selectFrom('memberships')
    .innerJoin('farms', 'farms.id', 'memberships.farm_id')
    .select(['farm_id', 'farms.name as farm_name', 'profile'])
    .where('user_id', '=', user.id)
    .where('active', '=', 1)
    .orderBy('farms.created_at')
    .execute();
  return { token, user: { id: user.id, email: user.email }, memberships };
}

export async function startSession({ db, now }: Context, user: User): Promise<Session> {
  const token = randomToken();
  const lapsed = shiftInstant(now(), -SESSION_MS);
  await db.deleteFrom('sessions').where('user_id', '=', user.id).where('renewed_at', '<', lapsed).execute();
  await db
    .insertInto('sessions')
    .values({ token_hash: hashSecret(token), user_id: user.id, renewed_at: now() })
    .execute();
  return describeSession(db, user, token);
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await db.deleteFrom('sessions').where('token_hash', '=', hashSecret(token)).execute();
}

const sessionsByHash = compiledOnce((db, tokenHash: string) =>
  db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.user_id')
    .select(['users.id', 'users.email', 'renewed_at'])
    .where('token_hash', '=', tokenHash),
);

export async function userOfToken({ db, now }: Context, token: string): Promise<User> {
  const tokenHash = hashSecret(token);
  const [session] = await sessionsByHash(db, tokenHash);
  const idleMs = session ? Date.parse(now()) - Date.parse(session.renewed_at) : Infinity;
  if (!session || idleMs > SESSION_MS) throw new Refusal('unauthorized', 'Sign in first.');
  if (idleMs > RENEW_EVERY_MS) {
    const renewal = db.updateTable('sessions').set({ renewed_at: now() }).where('token_hash', '=', tokenHash);
    // A full disk must not stop people from reading. The next call tries again.
    await renewal.execute().catch(() => undefined);
  }
  return { id: session.id, email: session.email };
}

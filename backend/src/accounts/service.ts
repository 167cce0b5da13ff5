import { randomUUID } from 'node:crypto';
import {
  DAY_MS,
  Refusal,
  shiftInstant,
  type Credentials,
  type Instant,
  type InviteAcceptance,
  type InviteInput,
  type Session,
  type User,
} from '@aquafarm/domain';
import type { Context } from '../context';
import { accessToFarm } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import { addMember, findUser, insertUser, isActiveMember } from './queries';
import { hashInviteCode, hashPassword, passwordMatches, randomInviteCode } from './secrets';
import { startSession } from './sessions';

const INVITE_MS = 7 * DAY_MS;

async function createUser({ db, now }: Context, { email, password }: Credentials): Promise<User> {
  const user = await insertUser(db, { email, password_hash: await hashPassword(password), created_at: now() });
  if (!user) throw new Refusal('email_taken', 'That address has an account. Sign in instead.');
  return user;
}

export async function checkPassword({ db }: Context, { email, password }: Credentials): Promise<User> {
  const user = await findUser(db, email);
  if ((await passwordMatches(password, user?.password_hash)) && user) return user;
  throw new Refusal('wrong_credentials', 'The e-mail address or the password is wrong.');
}

export async function signUp(context: Context, credentials: Credentials): Promise<Session> {
  return startSession(context, await createUser(context, credentials));
}

export async function signIn(context: Context, credentials: Credentials): Promise<Session> {
  return startSession(context, await checkPassword(context, credentials));
}

/** An address has one invite to a farm at most, so no spare code can bring back a member who was deactivated. */
export async function invite(
  context: Context,
  user: User,
  input: InviteInput,
): Promise<InviteInput & { id: string; code: string; expires_at: Instant }> {
  const { farm_id, email } = input;
  await accessToFarm(context.db, user, farm_id, 'administer');
  return lockFarm(context, farm_id, async ({ db, now }) => {
    if (await isActiveMember(db, farm_id, email)) {
      throw new Refusal('already_member', 'That address is a member of the farm already.');
    }
    const code = randomInviteCode();
    const row = { ...input, id: randomUUID(), expires_at: shiftInstant(now, INVITE_MS) };
    await db.deleteFrom('invites').where('farm_id', '=', farm_id).where('email', '=', email).execute();
    await db
      .insertInto('invites')
      .values({ ...row, code_hash: hashInviteCode(code) })
      .execute();
    return { ...row, code };
  });
}

export async function acceptInvite(
  context: Context,
  input: InviteAcceptance,
): Promise<Session & { joined_farm_id: string }> {
  const { db, now } = context;
  const unusable = new Refusal('invite_invalid', 'That code is wrong, used, expired or meant for another address.');
  const found = await db
    .selectFrom('invites')
    .selectAll()
    .where('code_hash', '=', hashInviteCode(input.code))
    .where('email', '=', input.email)
    .where('expires_at', '>', now())
    .executeTakeFirst();
  if (!found) throw unusable;

  const user = await ((await findUser(db, input.email)) ? checkPassword : createUser)(context, input);
  await lockFarm(context, found.farm_id, async (write) => {
    const used = await write.db.deleteFrom('invites').where('id', '=', found.id).returning('id').executeTakeFirst();
    if (!used) throw unusable;
    await addMember(write.db, found.farm_id, user.id, found.profile);
  });
  return { ...(await startSession(context, user)), joined_farm_id: found.farm_id };
}

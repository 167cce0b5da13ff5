import { invalid, problem, type PasswordChange, type User } from '@aquafarm/domain';
import { findUser } from '../accounts/queries';
import { hashPassword, hashSecret, passwordMatches } from '../accounts/secrets';
import type { Context } from '../context';
import type { Db } from '../db/schema';

/** Sets a password, and ends every session of the account but the one with `keptToken`. */
export async function setPassword(db: Db, userId: string, password: string, keptToken: string = ''): Promise<void> {
  const password_hash = await hashPassword(password);
  await db.transaction().execute(async (transaction) => {
    await transaction.updateTable('users').set({ password_hash }).where('id', '=', userId).execute();
    await transaction
      .deleteFrom('sessions')
      .where('user_id', '=', userId)
      .where('token_hash', '!=', hashSecret(keptToken))
      .execute();
  });
}

export async function changePassword(
  { db }: Context,
  user: User,
  token: string,
  change: PasswordChange,
): Promise<void> {
  const account = await findUser(db, user.email);
  // Not a 401, which would sign the user out for a slip of the thumb.
  if (!(await passwordMatches(change.current_password, account?.password_hash))) {
    throw invalid('current_password', problem('wrong_password'));
  }
  await setPassword(db, user.id, change.new_password, token);
}

import { findUser } from '../accounts/queries';
import { randomInviteCode } from '../accounts/secrets';
import { SetupError } from '../settings';
import { setPassword } from '../users/passwords';
import { openContext } from './openContext';

export async function resetPassword(email: string): Promise<void> {
  const { db } = await openContext();
  try {
    const user = await findUser(db, email.normalize().trim().toLowerCase());
    if (!user) throw new SetupError(`No account has the address ${email}. Check it, and DATA_DIR or DATABASE_URL.`);
    // Made like an invite code, since it too is read out and typed.
    const password = randomInviteCode();
    await setPassword(db, user.id, password);
    console.log(`New password for ${user.email}: ${password}`);
    console.log('The account is signed out everywhere. Its owner can change the password in the app, under More.');
  } finally {
    await db.destroy();
  }
}

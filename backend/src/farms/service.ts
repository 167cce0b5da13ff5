import { randomUUID } from 'node:crypto';
import type { Farm, FarmInput, User } from '@aquafarm/domain';
import { addMember } from '../accounts/queries';
import type { Context } from '../context';

export async function createFarm({ db, now }: Context, user: User, input: FarmInput): Promise<Farm> {
  const farm = { ...input, id: randomUUID(), region: input.region ?? null, created_at: now() };
  await db.transaction().execute(async (transaction) => {
    await transaction
      .insertInto('farms')
      .values({ ...farm, rev: 1 })
      .execute();
    await addMember(transaction, farm.id, user.id, 'admin');
  });
  return farm;
}

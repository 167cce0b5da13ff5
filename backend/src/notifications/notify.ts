import { randomUUID } from 'node:crypto';
import { AUDIENCE, type NotificationFacts, type NotificationKind } from '@aquafarm/domain';
import type { FarmWrite } from '../farms/farmWrite';

export interface Notice<Kind extends NotificationKind> {
  kind: Kind;
  ref_id: string;
  facts: NotificationFacts[Kind];
  /** Nobody is told twice of one occasion. */
  occasion: string;
}

/** Tells the farm's active members whose profile the kind concerns, in the transaction that gave the cause. */
export async function notify<Kind extends NotificationKind>(write: FarmWrite, notice: Notice<Kind>): Promise<void> {
  const { db, farmId, now } = write;
  const members = await db
    .selectFrom('memberships')
    .select('user_id')
    .where('farm_id', '=', farmId)
    .where('active', '=', 1)
    .where('profile', 'in', AUDIENCE[notice.kind])
    .execute();
  const shared = { ...notice, farm_id: farmId, facts: JSON.stringify(notice.facts), read: 0 as const, at: now };
  await db
    .insertInto('notifications')
    .values(members.map(({ user_id }) => ({ ...shared, id: randomUUID(), user_id })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

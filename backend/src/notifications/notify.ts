import { AUDIENCE, titleOf } from '@aquafarm/domain';
import type { FarmWrite } from '../farms/farmWrite';
import { InboxPush, type Notice, type PushService } from './pushService';

/** Tells the farm's active members whose profile the kind concerns, in the transaction that gave the cause. */
export async function notify(write: FarmWrite, notice: Notice): Promise<void> {
  const members = await write.db
    .selectFrom('memberships')
    .select('user_id')
    .where('farm_id', '=', write.farmId)
    .where('active', '=', 1)
    .where('profile', 'in', AUDIENCE[notice.kind])
    .execute();
  const push: PushService = write.part(InboxPush);
  for (const { user_id } of members) await push.send(user_id, titleOf(notice), notice);
}

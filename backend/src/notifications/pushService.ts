import { randomUUID } from 'node:crypto';
import type { Subject } from '@aquafarm/domain';
import type { FarmWrite } from '../farms/farmWrite';

/** Nobody is told twice of one occasion. */
export type Notice = Subject & { occasion: string };

export interface PushService {
  send(userId: string, title: string, ref: Notice): Promise<void>;
}

/** Push with no vendor: it writes the row that the user's devices poll for. */
export class InboxPush implements PushService {
  constructor(private readonly write: FarmWrite) {}

  async send(userId: string, title: string, ref: Notice): Promise<void> {
    const { db, farmId, now } = this.write;
    const row = { id: randomUUID(), farm_id: farmId, user_id: userId, title, at: now };
    await db
      .insertInto('notifications')
      .values({ ...ref, ...row, facts: JSON.stringify(ref.facts), read: 0 })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
}

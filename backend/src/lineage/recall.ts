import {
  FIRST_PLACE,
  exposureOf,
  healthRecordOf,
  landingOf,
  notFound,
  provenanceOf,
  reachOf,
  type Instant,
  type Place,
  type Recall,
  type RecallSubject,
  type User,
} from '@aquafarm/domain';
import { eventsFrom, getBatch, liveEvents } from '../batches/queries';
import { readBatch } from '../batches/service';
import type { Context } from '../context';
import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { accessToRow } from '../farms/access';
import { familyOf, firstFeedingsFrom, stateAfter } from './queries';

async function forward(
  db: Db,
  subject: RecallSubject,
  starts: Map<string, Place>,
  clock: { now: Instant; tz: string },
): Promise<Recall> {
  const family = await familyOf(db, [...starts.keys()], 'down', clock);
  return { direction: 'forward', subject, ...reachOf(family, starts) };
}

export function recallBatch(context: Context, user: User, id: string): Promise<Recall> {
  return readBatch(context, user, id, 'manage_batches', (db, { code, state }, { tz }) => {
    const subject = { kind: 'batch', code, species: state.species } as const;
    return forward(db, subject, new Map([[id, FIRST_PLACE]]), { now: context.now(), tz });
  });
}

/** Forward from a health record, or back from a harvest. */
export function recallEvent(context: Context, user: User, id: string): Promise<Recall> {
  return inSnapshot(context.db, async (db) => {
    const { tz } = await accessToRow(db, user, 'events', id, 'manage_batches');
    const [event] = await eventsFrom(liveEvents(db).where('id', '=', id));
    if (event?.type !== 'health' && event?.type !== 'harvest') throw notFound('health record or harvest');
    const [batch, clock] = [await getBatch(db, event.batch_id), { now: context.now(), tz }];
    if (event.type === 'health') {
      const subject = { kind: 'health', code: batch.code, record: healthRecordOf(event) } as const;
      return forward(db, subject, new Map([[batch.id, exposureOf(subject.record, tz)]]), clock);
    }
    const { origins } = await stateAfter(db, batch, event, tz);
    const family = await familyOf(db, [batch.id], 'up', clock);
    return { direction: 'back', ...provenanceOf(family, landingOf(event), origins, tz) };
  });
}

export function recallFeedLot(context: Context, user: User, id: string): Promise<Recall> {
  return inSnapshot(context.db, async (db) => {
    const { tz } = await accessToRow(db, user, 'feed_lots', id, 'manage_batches');
    const lot = await db
      .selectFrom('feed_lots')
      .select(['product', 'expiry'])
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    return forward(db, { kind: 'feed_lot', ...lot }, await firstFeedingsFrom(db, id), { now: context.now(), tz });
  });
}

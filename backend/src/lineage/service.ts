import {
  LAST_PLACE,
  growthOf,
  needsStateAfter,
  type Batch,
  type Family,
  type GrowthCurve,
  type GrowthLine,
  type GrowthStretch,
  type Place,
  type User,
} from '@aquafarm/domain';
import { codesOf, getBatch } from '../batches/queries';
import { readBatch } from '../batches/service';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { familyOf, milestonesOf, stateAfter } from './queries';

export function showLineage(context: Context, user: User, id: string): Promise<Family> {
  return readBatch(context, user, id, 'see_records', (db, _batch, { tz }) =>
    familyOf(db, [id], 'both', { now: context.now(), tz }),
  );
}

/** The batch's lines up to `until`, after those of the batches that it was split from. */
async function stretchesOf(db: Db, batch: Batch, until: Place, tz: string): Promise<GrowthStretch[]> {
  const lines: GrowthLine[] = [];
  for (const event of await milestonesOf(db, batch.id, until)) {
    lines.push({ event, after: needsStateAfter(event, batch.id) ? await stateAfter(db, batch, event, tz) : undefined });
  }
  const start = lines[0]?.event;
  const earlier =
    start?.type === 'transfer' ? await stretchesOf(db, await getBatch(db, start.batch_id), start, tz) : [];
  return [...earlier, { batch_id: batch.id, code: batch.code, lines }];
}

export function showGrowth(context: Context, user: User, id: string): Promise<GrowthCurve> {
  return readBatch(context, user, id, 'see_records', async (db, batch, { tz }) => {
    const growth = growthOf(await stretchesOf(db, batch, LAST_PLACE, tz), tz);
    const others = growth.marks.flatMap(({ other_id }) => other_id ?? []);
    return { ...growth, codes: await codesOf(db, others) };
  });
}

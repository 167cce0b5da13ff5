import { viewBatch, type BatchView, type Link, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import { getBatches, linksFrom } from '../batches/queries';
import { readBatch } from '../batches/service';

/** Every batch linked to this one by transfers, and those transfers. */
export function showLineage(
  context: Context,
  user: User,
  id: string,
): Promise<{ batches: BatchView[]; links: Link[] }> {
  return readBatch(context, user, id, 'see_records', async (db, _batch, { tz }) => {
    const links = await linksFrom(db, [id], 'both');
    const family = await getBatches(db, [id, ...links.flatMap(({ from, to }) => [from, to])]);
    return { batches: [...family.values()].map((batch) => viewBatch(batch, context.now(), tz)), links };
  });
}

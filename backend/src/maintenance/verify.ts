import { inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { verifyBatch } from './verifyBatch';
import { verifyDraws, verifyFeedLot } from './verifyFeed';

export interface Verification {
  batches: number;
  feedLots: number;
  /** One line for each figure that differs. */
  findings: string[];
}

/** Replays every batch and feed lot, one at a time and each in a snapshot, so the server may be running. */
export async function verifyAll(db: Db): Promise<Verification> {
  const result: Verification = { batches: 0, feedLots: 0, findings: [] };
  const check = async (subject: string, verify: (db: Db) => Promise<string[]>): Promise<void> => {
    const lines = await inSnapshot(db, verify).catch(({ message }: Error) => [`it cannot be replayed. ${message}`]);
    for (const line of lines) result.findings.push(`${subject}: ${line}`);
  };

  for (const farm of await db.selectFrom('farms').select(['id', 'name', 'tz']).orderBy('created_at').execute()) {
    const batches = await db.selectFrom('batches').select(['id', 'code']).where('farm_id', '=', farm.id).execute();
    for (const { id, code } of batches) {
      await check(`${farm.name}, batch ${code} (${id})`, (snapshot) => verifyBatch(snapshot, id, farm.tz));
    }
    const lots = await db.selectFrom('feed_lots').select(['id', 'product']).where('farm_id', '=', farm.id).execute();
    for (const { id, product } of lots) {
      await check(`${farm.name}, feed lot ${product} (${id})`, (snapshot) => verifyFeedLot(snapshot, id));
    }
    await check(farm.name, (snapshot) => verifyDraws(snapshot, farm.id));
    result.batches += batches.length;
    result.feedLots += lots.length;
  }
  return result;
}

import { MAX_SYNC_RECORDS, type SyncPath, type SyncResult } from '@aquafarm/domain';
import { inChunks } from '../backend/src/db/helpers';
import type { Caller } from '../backend/testing/client';

/** Sends records as a phone does, and throws if one is refused. */
export async function syncAll(caller: Caller, path: SyncPath, bodies: object[]): Promise<void> {
  for (const chunk of inChunks(bodies, MAX_SYNC_RECORDS)) {
    const records = chunk.map((body) => ({ path, body }));
    const { results }: { results: SyncResult[] } = await caller.post('/sync', { records });
    const refused = results.findIndex(({ error }) => error);
    if (refused >= 0) throw new Error(`The server refused ${JSON.stringify([chunk[refused], results[refused]])}`);
  }
}

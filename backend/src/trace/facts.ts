import {
  LAST_PLACE,
  beganWithStocking,
  farmDay,
  foldText,
  harvestHistory,
  upstreamOf,
  type Batch,
  type Farm,
  type Instant,
  type OriginFacts,
  type Payloads,
  type Place,
} from '@aquafarm/domain';
import { feedingsOf, getBatches, linksFrom, placeIs } from '../batches/queries';
import { batchOfRow } from '../batches/rows';
import type { Context } from '../context';
import { inChunks, inSnapshot } from '../db/helpers';
import type { Db } from '../db/schema';
import { liveHarvests } from '../plant/queries';

/** The products fed in each batch until the fish left it. */
async function feedsOf(db: Db, upstream: Map<string, Place>): Promise<string[]> {
  const lotIds = new Set<string>();
  for (const [batchId, left] of upstream) {
    const feedings = feedingsOf(db, batchId).where(placeIs('<=', left));
    for (const { payload } of await feedings.clearSelect().select('payload').distinct().execute()) {
      lotIds.add((JSON.parse(payload) as Payloads['feeding']).feed_lot_id);
    }
  }
  const products = new Map<string, string>();
  for (const ids of inChunks([...lotIds])) {
    const lots = await db.selectFrom('feed_lots').select('product').where('id', 'in', ids).orderBy('id').execute();
    for (const { product } of lots) products.set(foldText(product), product);
  }
  return [...products.values()].sort((a, b) => a.localeCompare(b, 'en', { numeric: true }));
}

async function gatherFacts(
  db: Db,
  batch: Batch,
  { region, country, tz }: Pick<Farm, 'region' | 'country' | 'tz'>,
  now: Instant,
): Promise<OriginFacts> {
  const harvests = await liveHarvests(db).where('batch_id', '=', batch.id).orderBy('at').orderBy('seq').execute();
  // What happened after the last harvest happened to fish that nobody has bought.
  const upstream = upstreamOf(await linksFrom(db, [batch.id], 'up'), batch.id, harvests.at(-1) ?? LAST_PLACE);
  const stockings = [...(await getBatches(db, upstream.keys())).values()].filter(({ state }) =>
    beganWithStocking(state),
  );
  return {
    code: batch.code,
    species: batch.state.species,
    region,
    country,
    stocked_on: [...new Set(stockings.map(({ state }) => farmDay(state.stocked_at, tz)))].sort(),
    feeds: await feedsOf(db, upstream),
    has_fish_left: batch.state.count > 0,
    ...harvestHistory(batch, harvests, now, tz),
  };
}

/** A code whose batch was deleted counts as revoked. */
export async function factsOfToken(context: Context, token: string): Promise<OriginFacts | 'revoked' | 'unknown'> {
  if (!/^[\w-]{22}$/.test(token)) return 'unknown';
  return inSnapshot(context.db, async (db) => {
    const found = await db
      .selectFrom('trace_codes')
      .innerJoin('batches', 'batches.id', 'trace_codes.batch_id')
      .innerJoin('farms', 'farms.id', 'trace_codes.farm_id')
      .select(['revoked', 'status', 'record', 'region', 'country', 'tz'])
      .where('token', '=', token)
      .executeTakeFirst();
    if (!found) return 'unknown';
    if (found.revoked || found.status === 'removed') return 'revoked';
    return gatherFacts(db, batchOfRow(found), found, context.now());
  });
}

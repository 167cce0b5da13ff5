import { randomUUID } from 'node:crypto';
import { shiftDay, type Day } from '@aquafarm/domain';
import type { FarmCaller } from '../backend/testing/client';
import type { Entry } from './simulation';
import { FEEDS, SPECIES, type FeedName } from './site';

const DAYS_PER_DELIVERY = 125;
const SHELF_LIFE_DAYS = 270;
const BAG_KG = 25;
const RUNNING_LOW: FeedName = 'Trout grower';

type Feeding = NonNullable<Entry['feed']>;

export interface Warehouse {
  /** The entry as the API takes it: a feeding names its lot. */
  withLot(entry: Entry): Entry;
  /** Writes off what the feedings left in the lots of earlier deliveries. */
  clearOldLots(): Promise<void>;
}

const deliveryOf = ({ daysAgo }: Feeding): number => Math.floor(daysAgo / DAYS_PER_DELIVERY);
const lotKey = (feeding: Feeding): string => `${feeding.product} ${deliveryOf(feeding)}`;
const kgOf = (feedings: Feeding[]): number => feedings.reduce((sum, { kg }) => sum + kg, 0);

/** Receives a lot for each product and delivery, large enough for the feedings to come. */
export async function fillWarehouse(
  { admin, feeder }: Record<'admin' | 'feeder', FarmCaller>,
  entries: Entry[],
  today: Day,
): Promise<Warehouse> {
  const feedings = entries.flatMap((entry) => entry.feed ?? []);
  const move = (feed_lot_id: string, details: object): Promise<unknown> =>
    feeder.post('/stock-moves', { client_id: randomUUID(), feed_lot_id, ...details });
  const lotIds = new Map<string, string>();
  const oldLots = new Set<string>();

  for (const first of feedings) {
    if (lotIds.has(lotKey(first))) continue;
    const { product, daysAgo } = first;
    const lot = { farm_id: admin.id, product, ...FEEDS[product], expiry: shiftDay(today, SHELF_LIFE_DAYS - daysAgo) };
    const { id } = await admin.post('/feed-lots', lot);
    const served = feedings.filter((feeding) => lotKey(feeding) === lotKey(first));
    const spare_kg = kgOf(served.filter((feeding) => feeding.daysAgo === 1)) * (product === RUNNING_LOW ? 4 : 30);
    await move(id, { kind: 'receipt', kg: Math.ceil((kgOf(served) + spare_kg + 1) / BAG_KG) * BAG_KG });
    lotIds.set(lotKey(first), id);
    if (deliveryOf(first) > 0) oldLots.add(id);
  }

  return {
    withLot: ({ feed, ...entry }) =>
      feed ? { ...entry, payload: { feed_lot_id: lotIds.get(lotKey(feed)), kg: feed.kg } } : entry,
    async clearOldLots() {
      for (const { id, kg_on_hand } of await admin.all(`/feed-lots?farm_id=${admin.id}`)) {
        if (oldLots.has(id)) await move(id, { kind: 'adjust', kg: -kg_on_hand, reason: 'Damp bag written off' });
      }
    },
  };
}

export async function addFeedTables(admin: FarmCaller): Promise<void> {
  for (const [species, { rows }] of Object.entries(SPECIES)) {
    await admin.post('/feed-tables', { farm_id: admin.id, species, rows });
  }
}

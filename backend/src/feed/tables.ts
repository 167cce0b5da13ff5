import type { FeedLot } from '@aquafarm/domain';

export interface FeedTables {
  feed_lots: Omit<FeedLot, 'kg_on_hand'> & { on_hand_g: number; rev: number };
}

import type { Kysely } from 'kysely';
import { farmTable, index, required } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'feed_lots')
    .addColumn('product', 'text', required)
    .addColumn('pellet_mm', 'double precision', required)
    .addColumn('on_hand_g', 'bigint', required)
    .addColumn('cost_per_kg', 'double precision', required)
    .addColumn('expiry', 'text', required)
    .addColumn('rev', 'bigint', required)
    .execute();
  await index(db, 'feed_lots', 'changed', ['farm_id', 'rev']).execute();
}

import type { Kysely } from 'kysely';
import { farmTable, index, required, requiredKey } from './columns';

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
  await index(db, 'feed_lots', 'listed', ['farm_id', 'expiry', 'id']).execute();

  await farmTable(db, 'stock_moves')
    .addColumn('feed_lot_id', 'text', requiredKey('feed_lots'))
    .addColumn('kind', 'text', required)
    .addColumn('grams', 'bigint', required)
    .addColumn('after_g', 'bigint', required)
    .addColumn('reason', 'text')
    .addColumn('event_id', 'text')
    .addColumn('batch_id', 'text')
    .addColumn('user_id', 'text', required)
    .addColumn('at', 'text', required)
    .addColumn('rev', 'bigint', required)
    .execute();
  await index(db, 'stock_moves', 'of_lot', ['feed_lot_id', 'rev']).execute();

  await farmTable(db, 'feed_tables')
    .addColumn('species', 'text', required)
    .addColumn('species_key', 'text')
    .addColumn('bands', 'text', required)
    .addColumn('rev', 'bigint', required)
    .execute();
  await index(db, 'feed_tables', 'by_species', ['farm_id', 'species_key']).unique().execute();
}

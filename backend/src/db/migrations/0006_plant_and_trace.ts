import type { Kysely } from 'kysely';
import { farmTable, index, required, requiredKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'plant_results')
    .addColumn('harvest_event_id', 'text', requiredKey('events'))
    .addColumn('received_kg', 'double precision', required)
    .addColumn('gutted_kg', 'double precision')
    .addColumn('fillet_kg', 'double precision', required)
    .addColumn('rejects_kg', 'double precision')
    .addColumn('grade', 'text')
    .addColumn('user_id', 'text', requiredKey('users'))
    .addColumn('entered_at', 'text', required)
    .execute();
  await index(db, 'plant_results', 'of_harvest', ['harvest_event_id']).unique().execute();

  await farmTable(db, 'trace_codes')
    .addColumn('batch_id', 'text', requiredKey('batches'))
    .addColumn('token', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'text', required)
    .addColumn('revoked', 'integer', required)
    .execute();
  await index(db, 'trace_codes', 'of_batch', ['batch_id', 'created_at', 'id']).execute();
}

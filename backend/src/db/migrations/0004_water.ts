import type { Kysely } from 'kysely';
import { farmTable, required, requiredKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'sensors')
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('name', 'text', required)
    .addColumn('key_hash', 'text', (column) => column.notNull().unique())
    .addColumn('last_seen', 'text')
    .addColumn('revoked', 'integer', required)
    .execute();
}

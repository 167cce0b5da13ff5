import { sql, type Kysely } from 'kysely';
import { farmTable, index, required, requiredKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'notifications')
    .addColumn('user_id', 'text', requiredKey('users'))
    .addColumn('kind', 'text', required)
    .addColumn('ref_id', 'text', required)
    .addColumn('title', 'text', required)
    .addColumn('facts', 'text', required)
    .addColumn('occasion', 'text', required)
    .addColumn('read', 'integer', required)
    .addColumn('at', 'text', required)
    .execute();
  await index(db, 'notifications', 'once', ['user_id', 'kind', 'occasion']).unique().execute();
  await index(db, 'notifications', 'of_user', ['user_id', 'at', 'id']).execute();
  await index(db, 'notifications', 'unread', ['user_id', 'at', 'id'])
    .where(sql<boolean>`read = 0`)
    .execute();

  await db.schema
    .createTable('alert_checks')
    .addColumn('farm_id', 'text', (column) => requiredKey('farms')(column).primaryKey())
    .addColumn('checked_at', 'text', required)
    .addColumn('checked_rev', 'bigint', required)
    .addColumn('low_products', 'text', required)
    .execute();
}

import type { Kysely } from 'kysely';
import { farmTable, index, required, requiredKey, tableWithId } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await tableWithId(db, 'users')
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('password_hash', 'text', required)
    .addColumn('created_at', 'text', required)
    .execute();

  await db.schema
    .createTable('sessions')
    .addColumn('token_hash', 'text', (column) => column.primaryKey().notNull())
    .addColumn('user_id', 'text', requiredKey('users'))
    .addColumn('renewed_at', 'text', required)
    .execute();
  await index(db, 'sessions', 'of_user', ['user_id']).execute();

  await tableWithId(db, 'farms')
    .addColumn('name', 'text', required)
    .addColumn('country', 'text', required)
    .addColumn('region', 'text')
    .addColumn('tz', 'text', required)
    .addColumn('created_at', 'text', required)
    .addColumn('restored_at', 'text')
    .addColumn('rev', 'bigint', required)
    .execute();

  await farmTable(db, 'memberships')
    .addColumn('user_id', 'text', requiredKey('users'))
    .addColumn('profile', 'text', required)
    .addColumn('active', 'integer', required)
    .execute();
  await index(db, 'memberships', 'of_user', ['user_id', 'farm_id']).unique().execute();
  await index(db, 'memberships', 'of_farm', ['farm_id']).execute();

  await farmTable(db, 'invites')
    .addColumn('email', 'text', required)
    .addColumn('profile', 'text', required)
    .addColumn('code_hash', 'text', (column) => column.notNull().unique())
    .addColumn('expires_at', 'text', required)
    .execute();
  await index(db, 'invites', 'of_farm', ['farm_id', 'email']).execute();

  await farmTable(db, 'units')
    .addColumn('name', 'text', required)
    .addColumn('type', 'text', required)
    .addColumn('area_m2', 'double precision')
    .addColumn('volume_m3', 'double precision')
    .addColumn('lat', 'double precision')
    .addColumn('lon', 'double precision')
    .addColumn('usgs_site', 'text')
    .addColumn('deleted_at', 'text')
    .addColumn('rev', 'bigint', required)
    .execute();
  await index(db, 'units', 'changed', ['farm_id', 'rev']).execute();
}

import type { Kysely } from 'kysely';
import { farmTable, index, required, requiredKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'sensors')
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('name', 'text', required)
    .addColumn('key_hash', 'text', (column) => column.notNull().unique())
    .addColumn('created_at', 'text', required)
    .addColumn('last_seen', 'text')
    .addColumn('revoked', 'integer', required)
    .addColumn('discards', 'bigint', required)
    .addColumn('last_discard', 'text')
    .execute();
  await index(db, 'sensors', 'of_farm', ['farm_id', 'id']).execute();

  await farmTable(db, 'readings')
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('at', 'text', required)
    .addColumn('source', 'text', required)
    .addColumn('sensor_id', 'text', (column) => column.references('sensors.id'))
    .addColumn('user_id', 'text', (column) => column.references('users.id'))
    .addColumn('temp_c', 'double precision')
    .addColumn('do_mgl', 'double precision')
    .addColumn('ph', 'double precision')
    .addColumn('nh3_mgl', 'double precision')
    .addColumn('hardness_mgl', 'double precision')
    .addColumn('saturation_pct', 'double precision')
    .addColumn('depth_m', 'double precision')
    .execute();
  await index(db, 'readings', 'of_unit', ['unit_id', 'at', 'id']).execute();

  await db.schema
    .createTable('water_rollups')
    .addColumn('farm_id', 'text', requiredKey('farms'))
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('span_ms', 'integer', required)
    .addColumn('start_ms', 'bigint', required)
    .addColumn('origin', 'text', required)
    .addColumn('points', 'text', required)
    .addPrimaryKeyConstraint('water_rollups_place', ['unit_id', 'span_ms', 'start_ms', 'origin'])
    .execute();

  await farmTable(db, 'alert_rules')
    .addColumn('param', 'text', required)
    .addColumn('min', 'double precision')
    .addColumn('max', 'double precision')
    .addColumn('active', 'integer', required)
    .execute();
  await index(db, 'alert_rules', 'of_farm', ['farm_id', 'id']).execute();

  await db.schema
    .createTable('water_episodes')
    .addColumn('farm_id', 'text', requiredKey('farms'))
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('param', 'text', required)
    .addColumn('side', 'text')
    .addColumn('at', 'text', required)
    .addColumn('sensor_id', 'text')
    .addColumn('alerted_at', 'text')
    .addPrimaryKeyConstraint('water_episodes_place', ['farm_id', 'unit_id', 'param'])
    .execute();
}

import { sql, type Kysely } from 'kysely';
import { farmTable, index, required, requiredKey } from './columns';

export async function up(db: Kysely<unknown>): Promise<void> {
  await farmTable(db, 'batches')
    .addColumn('code', 'text', required)
    .addColumn('code_key', 'text')
    .addColumn('species_key', 'text', required)
    .addColumn('unit_id', 'text', requiredKey('units'))
    .addColumn('status', 'text', required)
    .addColumn('is_stocking', 'integer', required)
    .addColumn('started_at', 'text', required)
    .addColumn('emptied_at', 'text')
    .addColumn('created_rev', 'bigint', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('record', 'text', required)
    .execute();
  await index(db, 'batches', 'by_code', ['farm_id', 'code_key']).unique().execute();
  await index(db, 'batches', 'listed', ['farm_id', 'created_rev']).execute();
  await index(db, 'batches', 'by_status', ['farm_id', 'status', 'created_rev']).execute();
  await index(db, 'batches', 'by_end', ['farm_id', 'emptied_at']).execute();
  await index(db, 'batches', 'changed', ['farm_id', 'rev']).execute();

  await farmTable(db, 'events')
    .addColumn('batch_id', 'text', requiredKey('batches'))
    .addColumn('receiver_id', 'text')
    .addColumn('type', 'text', required)
    .addColumn('is_feeding', 'integer', required)
    .addColumn('at', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('rev', 'bigint', required)
    .addColumn('payload', 'text', required)
    .addColumn('user_id', 'text', requiredKey('users'))
    .addColumn('entered_at', 'text', required)
    .addColumn('replaces', 'text')
    .addColumn('reason', 'text')
    .addColumn('feed_g', 'bigint')
    .addColumn('cost', 'double precision')
    .addColumn('parcel', 'text')
    .addColumn('hold_breach', 'integer')
    .addColumn('deleted_at', 'text')
    .addColumn('deleted_by', 'text')
    .addColumn('deleted_reason', 'text')
    .addColumn('replaced_by', 'text')
    .execute();
  await index(db, 'events', 'of_batch', ['batch_id', 'is_feeding', 'at', 'seq', 'rev']).execute();
  // Only splits and merges have a receiver, and only harvests a hold_breach, so these indexes stay small.
  const isTransfer = sql<boolean>`receiver_id is not null`;
  await index(db, 'events', 'received', ['receiver_id', 'at', 'seq', 'rev']).where(isTransfer).execute();
  await index(db, 'events', 'sent', ['batch_id']).where(isTransfer).execute();
  const isHarvest = sql<boolean>`hold_breach is not null`;
  await index(db, 'events', 'farm_harvests', ['farm_id', 'at', 'seq']).where(isHarvest).execute();
  await index(db, 'events', 'batch_harvests', ['batch_id']).where(isHarvest).execute();
  // The growth chart and the family read these, and must not walk a batch's deaths to find them.
  const isMilestone = sql<boolean>`type in ('stocking', 'sampling', 'transfer', 'harvest')`;
  await index(db, 'events', 'milestones', ['batch_id', 'at', 'seq']).where(isMilestone).execute();

  await db.schema
    .createTable('checkpoints')
    .addColumn('farm_id', 'text', requiredKey('farms'))
    .addColumn('batch_id', 'text', requiredKey('batches'))
    .addColumn('at', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('state', 'text', required)
    .addPrimaryKeyConstraint('checkpoints_place', ['batch_id', 'at', 'seq'])
    .execute();
}

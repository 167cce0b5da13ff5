import { Migrator } from 'kysely';
import * as farms from './migrations/0001_farms';
import * as batches from './migrations/0002_batches';
import * as feed from './migrations/0003_feed';
import * as water from './migrations/0004_water';
import * as notifications from './migrations/0005_notifications';
import * as plantAndTrace from './migrations/0006_plant_and_trace';
import type { Db } from './schema';

const MIGRATIONS = {
  '0001_farms': farms,
  '0002_batches': batches,
  '0003_feed': feed,
  '0004_water': water,
  '0005_notifications': notifications,
  '0006_plant_and_trace': plantAndTrace,
};

export async function migrate(db: Db): Promise<void> {
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } }).migrateToLatest();
  if (error) throw error;
}

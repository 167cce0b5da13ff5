import type { Context } from '../context';
import { openDatabase } from '../db/connection';
import { migrate } from '../db/migrate';
import { SetupError, readSettings } from '../settings';

/** Reads the settings, and opens and migrates the database that they name. */
export async function openContext(): Promise<Context> {
  const settings = readSettings(process.env);
  try {
    const db = openDatabase(settings);
    await migrate(db);
    return { db, settings, now: () => new Date().toISOString() };
  } catch (error) {
    const where = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new SetupError(`Cannot open the database ${where}: ${(error as Error).message}`);
  }
}

import { existsSync } from 'node:fs';
import type { Context } from '../context';
import { openDatabase, sqliteFile } from '../db/connection';
import { migrate } from '../db/migrate';
import { SetupError, readSettings, type Settings } from '../settings';

function causeOf({ message, code }: NodeJS.ErrnoException): string {
  if (/previously executed migration .* is missing/.test(message)) return 'a newer release of AquaFarm has used it';
  // A failed connection to a name with several addresses has a code and no message.
  return message || String(code);
}

/** Opens and migrates the database that the settings name. A SQLite file that is not there is created. */
export async function openContext(settings: Settings = readSettings(process.env)): Promise<Context> {
  try {
    const db = openDatabase(settings);
    await migrate(db);
    return { db, settings, now: () => new Date().toISOString() };
  } catch (error) {
    const where = settings.databaseUrl ? 'at DATABASE_URL' : `in ${settings.dataDir}`;
    throw new SetupError(`Cannot open the database ${where}: ${causeOf(error as Error)}`);
  }
}

/** For a command that would otherwise succeed on a new, empty database when run in the wrong folder. */
export function settingsOfExistingData(): Settings {
  const settings = readSettings(process.env);
  if (settings.databaseUrl || existsSync(sqliteFile(settings.dataDir))) return settings;
  throw new SetupError(`There is no database in ${settings.dataDir}. Set DATA_DIR or DATABASE_URL as for the server.`);
}

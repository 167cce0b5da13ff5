import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { openSqlite, sqliteFile } from '../backend/src/db/connection';
import { SetupError } from '../backend/src/settings';

/** Marks a folder as the demo's. It is empty while the demo is being built, and then holds the day of the build. */
const markerIn = (folder: string): string => join(folder, 'demo-built-on');

/** The day on which the folder's demo was built, or null if it needs building. Refuses a folder with other data. */
export function builtOn(folder: string): string | null {
  if (existsSync(markerIn(folder))) {
    return (existsSync(sqliteFile(folder)) && readFileSync(markerIn(folder), 'utf8')) || null;
  }
  if (!existsSync(folder) || readdirSync(folder).length === 0) return null;
  throw new SetupError(`${folder} holds data that is not the demo's. Unset DATA_DIR, or set it to an empty folder.`);
}

async function countFarms(folder: string): Promise<number> {
  const db = openSqlite(sqliteFile(folder));
  try {
    const hasFarms = (await db.introspection.getTables()).some(({ name }) => name === 'farms');
    return hasFarms ? (await db.selectFrom('farms').select('id').execute()).length : 0;
  } finally {
    await db.destroy();
  }
}

/** Removes an earlier demo's database, and nothing else. Call `builtOn` first. */
export async function startAfresh(folder: string): Promise<void> {
  if (existsSync(sqliteFile(folder)) && (await countFarms(folder)) > 1) {
    throw new SetupError(`${folder} has a farm besides the demo's, so it is left alone. Move or delete it yourself.`);
  }
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  writeFileSync(markerIn(folder), '');
  for (const suffix of ['', '-wal', '-shm']) rmSync(sqliteFile(folder) + suffix, { force: true });
}

export function markBuilt(folder: string, day: string): void {
  writeFileSync(markerIn(folder), day);
}

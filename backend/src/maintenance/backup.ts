import { existsSync } from 'node:fs';
import { copyFile, mkdir, open, rename, rm } from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import { sqliteFile } from '../db/connection';
import { SetupError, type Settings } from '../settings';
import { runPostgresTool } from './postgresTool';

/** The file appears whole and on disk, or not at all. Only its owner may read it. */
async function writeWhole(file: string, fill: (partial: string) => void | Promise<void>): Promise<void> {
  const partial = `${file}.${process.pid}.partial`;
  const handle = await open(partial, 'wx', 0o600);
  try {
    await fill(partial);
    await handle.chmod(0o600);
    await handle.sync();
  } catch (error) {
    await rm(partial);
    throw error;
  } finally {
    await handle.close();
  }
  await rename(partial, file);
}

function readSqlite<Result>(file: string, read: (sqlite: Sqlite.Database) => Result): Result {
  const sqlite = new Sqlite(file, { readonly: true });
  try {
    return read(sqlite);
  } finally {
    sqlite.close();
  }
}

function requireSound(file: string): void {
  readSqlite(file, (sqlite) => {
    const verdict = sqlite.pragma('integrity_check(1)', { simple: true });
    if (verdict !== 'ok') throw new Error(`the database is damaged (${String(verdict).replaceAll('\n', ' ')})`);
    if (!sqlite.prepare("select 1 from sqlite_master where name = 'farms'").get()) {
      throw new Error('it is no AquaFarm database');
    }
  });
}

function failedTo(action: string): (error: Error) => never {
  return ({ message }) => {
    throw new SetupError(`Cannot ${action}: ${message}.`);
  };
}

/** Copies the database as it stands at one moment. The server may be running. */
export async function backUp({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (existsSync(file)) throw new SetupError(`${file} exists. A backup never overwrites a file.`);
  await writeWhole(file, (partial) => {
    if (databaseUrl) return runPostgresTool('pg_dump', databaseUrl, ['--format=custom', `--file=${partial}`]);
    readSqlite(sqliteFile(dataDir), (sqlite) => sqlite.prepare('vacuum into ?').run(partial));
    requireSound(partial);
  }).catch(failedTo(`back up to ${file}`));
}

async function restoreSqlite(dataDir: string, file: string): Promise<void> {
  const target = sqliteFile(dataDir);
  // SQLite would apply a left-over log to the restored file.
  if (existsSync(target) || existsSync(`${target}-wal`)) {
    throw new Error(`${dataDir} has a database. Stop the server and move that folder aside, or set another DATA_DIR`);
  }
  requireSound(file);
  await mkdir(dataDir, { recursive: true, mode: 0o700 });
  await writeWhole(target, (partial) => copyFile(file, partial));
}

/** Fills an empty folder or PostgreSQL database from a backup. It never overwrites records. */
export async function restoreFrom({ databaseUrl, dataDir }: Settings, file: string): Promise<void> {
  if (!existsSync(file)) throw new SetupError(`There is no file ${file}.`);
  const restoring = databaseUrl
    ? runPostgresTool('pg_restore', databaseUrl, ['--single-transaction', '--no-owner', '--no-acl', file])
    : restoreSqlite(dataDir, file);
  await restoring.catch(failedTo(`restore ${file}`));
}

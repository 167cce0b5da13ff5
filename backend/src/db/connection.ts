import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type SqliteStatement } from 'kysely';
import { LRUCache } from 'lru-cache';
import pg from 'pg';
import type { Settings } from '../settings';
import type { Db, Tables } from './schema';

export function sqliteFile(dataDir: string): string {
  return join(dataDir, 'aquafarm.sqlite');
}

export function openSqlite(file: string): Db {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // Kysely prepares each query anew, which costs more than running most of them.
  const statements = new LRUCache<string, SqliteStatement>({ max: 300, memoMethod: (text) => sqlite.prepare(text) });
  const database = { prepare: (text: string) => statements.memo(text), close: () => sqlite.close() };
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

export function openPostgres(connectionString: string): Db {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, connectionTimeoutMillis: 5000 });
  // A lost connection fails its next query. Unheard, its event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openDatabase({ databaseUrl, dataDir }: Settings): Db {
  if (databaseUrl) return openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(dataDir));
}

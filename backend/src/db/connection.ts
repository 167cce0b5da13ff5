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

/** The driver makes arrays much faster than objects, so rows get their keys here. */
function withFastRows(statement: Sqlite.Statement): SqliteStatement {
  if (!statement.reader) return statement;
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const toRow = (values: unknown): object => {
    const row: Record<string, unknown> = {};
    names.forEach((name, n) => (row[name] = (values as unknown[])[n]));
    return row;
  };
  const all = (parameters: readonly unknown[]): object[] => statement.all(parameters).map(toRow);
  return { reader: true, all, run: statement.run.bind(statement), iterate: (parameters) => all(parameters).values() };
}

export function openSqlite(file: string): Db {
  const sqlite = new Sqlite(file);
  sqlite.pragma('journal_mode = WAL');
  sqlite.pragma('synchronous = FULL');
  sqlite.pragma('foreign_keys = ON');
  // A statement that writes many rows keeps a journal of its own, which would spill into a file.
  sqlite.pragma('temp_store = MEMORY');
  // Kysely prepares each query anew, which costs more than running most of them.
  const statements = new LRUCache<string, SqliteStatement>({
    max: 300,
    memoMethod: (text) => withFastRows(sqlite.prepare(text)),
  });
  const prepare = (text: string): SqliteStatement => {
    // A kept `select *` knows the columns that its table had then.
    if (/^\s*(alter|drop)\s/i.test(text)) statements.clear();
    return statements.memo(text);
  };
  const database = { prepare, close: () => sqlite.close() };
  return new Kysely<Tables>({ dialect: new SqliteDialect({ database }) });
}

export function openPostgres(connectionString: string): Db {
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A server that loses power inside a write would otherwise keep that farm locked for hours.
    idle_in_transaction_session_timeout: 60_000,
  });
  // A lost connection fails its next query. Unheard, its event would end the process.
  pool.on('error', () => undefined).on('connect', (client) => client.on('error', () => undefined));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
}

export function openDatabase({ databaseUrl, dataDir }: Settings): Db {
  if (databaseUrl) return openPostgres(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return openSqlite(sqliteFile(dataDir));
}

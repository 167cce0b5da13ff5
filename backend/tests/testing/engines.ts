import { randomUUID } from 'node:crypto';
import { delimiter } from 'node:path';
import pg from 'pg';
import { findPostgres, startPostgres } from '../../../scripts/lib/postgres.mjs';
import { scratchFolder } from './command';

export const NEEDS_POSTGRES = { skip: !findPostgres() && 'PostgreSQL is not installed' };

let started: ReturnType<typeof startPostgres> | undefined;

/** This test file's own PostgreSQL, which it may stop and start. */
export const ownPostgres = () => (started ??= startPostgres());

export async function connect(url: string): Promise<pg.Client> {
  const client = new pg.Client(url).on('error', () => undefined);
  await client.connect();
  return client;
}

export async function emptyPostgres() {
  const url = new URL((await ownPostgres()).url);
  const admin = await connect(url.href);
  url.pathname = `test_${randomUUID().slice(0, 8)}`;
  await admin.query(`create database ${url.pathname.slice(1)}`).finally(() => admin.end());
  return { DATABASE_URL: url.href, PATH: [findPostgres(), process.env.PATH].join(delimiter) };
}

/** Each engine, with a way to get the settings of an empty database. */
export const ENGINES = [
  { name: 'SQLite', options: {}, empty: async () => ({ DATA_DIR: scratchFolder() }) },
  { name: 'PostgreSQL', options: NEEDS_POSTGRES, empty: emptyPostgres },
];

import assert from 'node:assert/strict';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { version } from '../../package.json';
import { freePort } from '../../scripts/lib/postgres.mjs';
import { SetupError, readSettings } from '../src/settings';
import { aquafarm, assertOneLine, scratchFolder, serve } from './testing/command';

test('--version and --help work, whatever the settings', async () => {
  assert.deepEqual(await aquafarm(['--version'], { PORT: 'x' }), { code: 0, stdout: `${version}\n`, stderr: '' });
  const { code, stdout } = await aquafarm(['--help']);
  assert.equal(code, 0);
  assert.match(stdout, /serve.*backup <file>.*restore <file>.*verify.*reset-password <email>.*DATA_DIR/s);
});

test('a taken port, or a database of a newer release, gets one line', async (t) => {
  const DATA_DIR = scratchFolder();
  const { port } = new URL((await serve(t, { DATA_DIR })).urls[0]);
  assertOneLine(await aquafarm(['serve'], { PORT: port }), new RegExp(`Port ${port} is taken`));

  const sqlite = new Sqlite(join(DATA_DIR, 'aquafarm.sqlite'));
  sqlite.exec("insert into kysely_migration values ('9999_future', '2100-01-01')").close();
  assertOneLine(await aquafarm(['serve'], { DATA_DIR }), /a newer release of AquaFarm/);
});

test('a bad setting or a database out of reach gets one line, without the password', async () => {
  assertOneLine(await aquafarm(['serve'], { PORT: 'http' }), /PORT must be a whole number/);
  const file = join(scratchFolder(), 'a file');
  writeFileSync(file, '');
  assertOneLine(await aquafarm(['serve'], { DATA_DIR: file }), /Cannot open the database in .*a file/);
  const unreached = await aquafarm(['serve'], {
    DATABASE_URL: `postgres://farm:hunter2@127.0.0.1:${await freePort()}/farm`,
  });
  assertOneLine(unreached, /Cannot open the database at DATABASE_URL: connect ECONNREFUSED/);
  assert.doesNotMatch(unreached.stderr, /hunter2/);
});

test('verify in a folder with no database says so, and makes none', async () => {
  const DATA_DIR = scratchFolder();
  assertOneLine(await aquafarm(['verify'], { DATA_DIR }), /There is no database in/);
  assert.deepEqual(readdirSync(DATA_DIR), []);
});

test('each bad setting is named', () => {
  const bad = {
    PORT: ['65536', '-1', '80.5', ' ', '0x50'],
    DATA_DIR: ['node_modules/aquafarm/data'],
    DATABASE_URL: ['mysql://farm', 'farm.sqlite'],
    PUBLIC_URL: ['farm.example.com', 'https://farm.example.com/?a=1'],
    TRUST_PROXY: ['true', '1', '10.0.0.0/33', '0.0.0.0/0', '127.0.0.1,'],
    AUTH_RATE_LIMIT: ['0'],
    LOG_LEVEL: ['loud'],
  };
  for (const [name, values] of Object.entries(bad)) {
    const namesIt = (error: Error) => error instanceof SetupError && error.message.startsWith(name);
    for (const value of values) assert.throws(() => readSettings({ [name]: value }), namesIt, `${name}=${value}`);
  }
  const good = readSettings({ PUBLIC_URL: 'https://farm.example.com/', TRUST_PROXY: '::1, 10.0.0.0/8' });
  assert.deepEqual([good.publicUrl, good.trustProxy], ['https://farm.example.com', ['::1', '10.0.0.0/8']]);
});

// Makes sure that DATA_DIR holds the demo farm, and prints how to sign in.
import { PROFILES, farmDay } from '@aquafarm/domain';
import { buildApp } from '../backend/src/app';
import { openContext } from '../backend/src/cli/openContext';
import { SetupError, readSettings } from '../backend/src/settings';
import { DEMO_PASSWORD, buildDemo, demoEmail } from './buildDemo';
import { builtOn, markBuilt, startAfresh } from './folder';
import { FARM } from './site';

async function build(folder: string): Promise<void> {
  console.log(`Building the demo farm in ${folder}…`);
  await startAfresh(folder);
  const context = await openContext();
  const app = buildApp(context);
  try {
    await buildDemo(await app.listen({ host: '127.0.0.1', port: 0 }));
  } finally {
    await app.close();
    await context.db.destroy();
  }
  markBuilt(folder, farmDay(context.now(), FARM.tz));
}

async function prepare(options: string[]): Promise<void> {
  const unknown = options.find((option) => option !== '--fresh');
  if (unknown) throw new SetupError(`Unknown option ${unknown}. The only one is --fresh.`);
  const { dataDir, databaseUrl } = readSettings(process.env);
  if (databaseUrl || !process.env.DATA_DIR) throw new SetupError('Start it with "npm run demo".');
  const day = builtOn(dataDir);
  if (!day || options.length) await build(dataDir);
  else console.log(`Using the demo farm built on ${day}. "npm run demo -- --fresh" builds it again, up to today.`);
  console.log(`\nSign in as ${PROFILES.map(demoEmail).join(', ')}\nPassword:  ${DEMO_PASSWORD}\n`);
}

prepare(process.argv.slice(2)).catch((error: unknown) => {
  console.error(error instanceof SetupError ? `demo: ${error.message}` : error);
  process.exit(1);
});

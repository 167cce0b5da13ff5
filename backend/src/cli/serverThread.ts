// The server itself. `serve` runs this file as a thread, and any message asks it to stop.
import { fileURLToPath } from 'node:url';
import { parentPort } from 'node:worker_threads';
import { buildApp } from '../app';
import { startAlertClock } from '../notifications/alertClock';
import { SetupError } from '../settings';
import { openContext } from './openContext';

// The bundle is in dist/server, beside dist/web.
const WEB_ROOT = fileURLToPath(new URL('../web', import.meta.url));

const context = await openContext();
const { host, port } = context.settings;
const app = buildApp(context, WEB_ROOT);
const stopAlertClock = startAlertClock(context, app.log);
app.addHook('onClose', () => stopAlertClock().then(() => context.db.destroy()));
const address = await app.listen({ host, port }).catch(async (error: NodeJS.ErrnoException) => {
  await app.close();
  if (error.code === 'EADDRINUSE') throw new SetupError(`Port ${port} is taken. Set PORT to a free one.`);
  throw new SetupError(`Cannot listen on HOST ${host}, PORT ${port}: ${error.message}`);
});
parentPort?.once('message', () => void app.close());
console.log(`AquaFarm is running at ${address}/app/`);

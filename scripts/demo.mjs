// npm run demo [-- --fresh] serves a made-up farm from a data folder of its own.
import { join, resolve } from 'node:path';
import { ROOT, run } from './lib/run.mjs';
import { installAndBuild } from './lib/steps.mjs';

// A real database is never the demo's, and a port of its own keeps the browser's storage apart too.
delete process.env.DATABASE_URL;
process.env.DATA_DIR = resolve(process.env.DATA_DIR || join(ROOT, 'data-demo'));
process.env.PORT ||= '4601';

await installAndBuild();
run(process.execPath, ['--import', 'tsx', 'demo/prepare.ts', ...process.argv.splice(2)]);
process.argv.push('serve');
await import('../bin/aquafarm.mjs');

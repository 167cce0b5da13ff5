import { installAndBuild } from './lib/steps.mjs';

await installAndBuild();
process.argv.splice(2, 0, 'serve');
await import('../bin/aquafarm.mjs');

// npm test [-- suite [filter…]] runs every suite, or one suite's files whose path has a filter in it.
import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { bundleForNode } from './lib/bundle.mjs';
import { ensureChromium, findChromium } from './lib/chromium.mjs';
import { findPostgres, startPostgres } from './lib/postgres.mjs';
import { ROOT, run } from './lib/run.mjs';
import { filesIn } from './lib/stale.mjs';
import { buildServer, install, installAndBuild } from './lib/steps.mjs';

const [chosen, ...filters] = process.argv.slice(2);

/** @type {(folder: string, env?: NodeJS.ProcessEnv) => Promise<void>} */
async function nodeTests(folder, env) {
  const entryPoints = filesIn(join(ROOT, folder), new Set(['node_modules'])).filter(
    (file) => file.endsWith('.test.ts') && (!filters.length || filters.some((part) => file.includes(part))),
  );
  if (!entryPoints.length) {
    console.error(`No test file in ${folder} has ${filters.join(' or ')} in its path.`);
    process.exit(2);
  }
  // Each file has a process of its own, which starts several times sooner from a bundle.
  const outdir = '.cache/tests';
  await bundleForNode({ entryPoints, outdir, sourcemap: true, sourcesContent: false });
  const files = filesIn(join(ROOT, outdir), new Set()).filter((file) => file.endsWith('.test.mjs'));
  // By default Node leaves a core idle, and these tests also wait on servers and disks.
  const options = ['--test', '--test-reporter=spec', `--test-concurrency=${availableParallelism() + 1}`];
  run(process.execPath, ['--enable-source-maps', ...options, ...files], { env });
}

const SUITES = {
  domain: () => nodeTests('domain'),
  async api() {
    await buildServer();
    await nodeTests('backend');
    if (!filters.length) await nodeTests('demo');
  },
  async postgres() {
    if (findPostgres()) return nodeTests('backend/src', { TEST_DATABASE_URL: (await startPostgres()).url });
    console.log('Skipped: PostgreSQL is not installed.');
    if (process.env.CI) process.exit(1);
  },
  async app() {
    await buildServer();
    run(process.execPath, [join(ROOT, 'node_modules/jest/bin/jest.js'), ...filters], { cwd: join(ROOT, 'frontend') });
  },
  async browser() {
    await installAndBuild();
    ensureChromium();
    run(process.execPath, ['node_modules/@playwright/test/cli.js', 'test', '-c', 'e2e', ...filters], {
      env: { CHROMIUM_PATH: findChromium() },
    });
  },
};

if (chosen && !Object.hasOwn(SUITES, chosen)) {
  console.error(`No suite is called ${chosen}. There are: ${Object.keys(SUITES).join(', ')}.`);
  process.exit(2);
}
await install();
for (const name of chosen ? [chosen] : Object.keys(SUITES)) {
  console.log(`\n== ${name} tests`);
  await SUITES[name]();
}

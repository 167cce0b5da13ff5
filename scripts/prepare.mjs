// npm runs this after `npm ci` or `npm install` in the checkout, before `npm pack`, and when it installs from git.
import { existsSync, realpathSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT, run } from './lib/run.mjs';
import { whenStale } from './lib/stale.mjs';

const [command, calledFrom] = [process.env.npm_command, process.env.INIT_CWD ?? ROOT];
const isCalledFromOutside = relative(ROOT, realpathSync(calledFrom)).split(/[\\/]/)[0] === '..';

if (command === 'pack' || command === 'publish' || isCalledFromOutside) {
  // The build reports on standard error, since callers read the package's file name from standard output. If it has
  // to install first, it must do so here and for real, whatever flags npm was given.
  const env = { npm_config_dry_run: 'false', npm_config_global: 'false' };
  run(process.execPath, ['scripts/build.mjs'], { stdio: ['ignore', 2, 2], env });
} else if (existsSync(join(ROOT, 'node_modules/@playwright/test'))) {
  // An install with the development tools builds nothing, and spares the next build from installing again.
  await whenStale(
    { label: 'Noting the installed packages', folder: 'node_modules', inputs: ['package-lock.json'] },
    () => {},
  );
}

import { availableParallelism } from 'node:os';
import { join } from 'node:path';
import { ROOT, run, succeeds } from './run.mjs';

const QUIET = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
const LOOPBACK_ONLY = ['sh', '-c', 'ip link set lo up && exec "$@"', 'sh'];

/**
 * Runs `expo export`. Even offline, Expo's CLI opens a socket to a public address to learn its own, so it gets a
 * network of its own wherever one can be made.
 * @param {string[]} args
 */
export function expoExport(args) {
  const isolation = [['-n'], ['-rn']].find((flags) => succeeds('unshare', [...flags, ...LOOPBACK_ONLY, 'true']));
  const [command, ...rest] = [
    ...(isolation ? ['unshare', ...isolation, ...LOOPBACK_ONLY] : []),
    ...[process.execPath, join(ROOT, 'node_modules/expo/bin/cli'), 'export', ...args],
    // By default Metro uses one core of two.
    ...['--max-workers', String(availableParallelism())],
  ];
  run(command, rest, { cwd: join(ROOT, 'frontend'), env: QUIET });
}

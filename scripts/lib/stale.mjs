import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { ROOT } from './run.mjs';

const NOT_INPUT = new Set(['node_modules', '__tests__', '.expo', 'dist', 'testing']);

/** @type {(path: string) => string[]} */
export function filesIn(path, skipped = NOT_INPUT) {
  if (!statSync(path).isDirectory()) return [path];
  const names = readdirSync(path).filter((name) => !skipped.has(name));
  return names.sort().flatMap((name) => filesIn(join(path, name), skipped));
}

/**
 * Runs `make` unless `folder` was made from these very inputs.
 * @param {{ label: string, folder: string, inputs: string[] }} target
 * @param {() => void | Promise<void>} make
 */
export async function whenStale({ label, folder, inputs }, make) {
  const hash = createHash('sha256').update(process.versions.modules);
  for (const file of inputs.flatMap((input) => filesIn(join(ROOT, input)))) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  const [stamp, digest] = [join(ROOT, folder, '.made-from'), hash.digest('hex')];
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  console.log(`${label}…`);
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, digest);
}

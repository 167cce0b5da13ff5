import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.mjs';

/**
 * Bundles TypeScript for Node, in place of all that `outdir` held.
 * @param {import('esbuild').BuildOptions & { outdir: string }} options
 */
export async function bundleForNode(options) {
  // On a fresh clone, esbuild is installed after this file has loaded.
  const { build } = await import('esbuild');
  rmSync(join(ROOT, options.outdir), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: ['better-sqlite3', 'pg-native'],
    // The bundled CommonJS packages call require.
    banner: {
      js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
    },
    ...options,
  });
}

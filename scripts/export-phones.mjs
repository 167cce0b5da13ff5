import { join } from 'node:path';
import { expoExport } from './lib/expo.mjs';
import { ROOT } from './lib/run.mjs';
import { install } from './lib/steps.mjs';

await install();
// Hermes's compiler has no build for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const options = [...bytecode, ...process.argv.slice(2)];
expoExport(['--platform', 'ios', '--platform', 'android', ...options, '--output-dir', join(ROOT, 'dist/phones')]);

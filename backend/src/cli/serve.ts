import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

/**
 * V8 sizes a heap by the machine's memory, and lets garbage pile up to match. A program can set the size only for a
 * thread that it starts. The server's live data is a few dozen MB.
 */
const HEAP = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

export async function serve(): Promise<void> {
  const thread = new Worker(new URL('serverThread.mjs', import.meta.url), { resourceLimits: HEAP, stdout: true });
  // The log may be a file on the disk that is full. Unheard, its error would end the process, and it would end a pipe.
  process.stdout.on('error', () => undefined);
  thread.stdout.on('data', (lines) => process.stdout.write(lines));
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => thread.postMessage(signal));
  [process.exitCode] = await once(thread, 'exit');
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

const ROOT = join(__dirname, '../..');

/** The built server in a process of its own, on a new data folder. */
export class Server {
  url = '';
  private readonly dataDir = mkdtempSync(join(tmpdir(), 'aquafarm-'));
  private child?: ReturnType<typeof spawn>;

  constructor(private readonly command = ['bin/aquafarm.mjs', 'serve']) {}

  /** Started again, it has the same port and data. */
  async start() {
    const settings = { HOST: '127.0.0.1', PORT: (this.url && new URL(this.url).port) || '0', DATA_DIR: this.dataDir };
    const env = {
      ...process.env,
      ...settings,
      DATABASE_URL: '',
      PUBLIC_URL: '',
      AUTH_RATE_LIMIT: '100000',
      LOG_LEVEL: 'error',
    };
    this.child = spawn(process.execPath, this.command, { cwd: ROOT, env, stdio: ['ignore', 'pipe', 'inherit'] });
    for await (const line of createInterface(this.child.stdout!)) {
      const [url] = /http:\/\/127\.0\.0\.1:\d+/.exec(line) ?? [];
      if (!url) continue;
      this.url = url;
      this.child.stdout!.pipe(process.stdout);
      return;
    }
    throw new Error('The server ended before it listened.');
  }

  async stop() {
    if (this.child?.kill()) await once(this.child, 'exit');
    this.child = undefined;
  }

  async remove() {
    await this.stop();
    rmSync(this.dataDir, { recursive: true });
  }
}

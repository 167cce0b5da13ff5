import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

/** Runs one of PostgreSQL's own programs on the database. */
export async function runPostgresTool(tool: string, databaseUrl: string, args: string[]): Promise<void> {
  const url = new URL(databaseUrl);
  // Every user of the machine can read a command line.
  const env = url.password ? { ...process.env, PGPASSWORD: decodeURIComponent(url.password) } : process.env;
  url.password = '';
  try {
    await promisify(execFile)(tool, ['--no-password', `--dbname=${url.href}`, ...args], { env });
  } catch (error) {
    const { code, stderr } = error as { code: unknown; stderr?: string };
    if (code === 'ENOENT') throw new Error(`${tool} is not on the PATH. Install PostgreSQL's client programs`);
    throw new Error(stderr?.split('\n')[0] || `${tool} failed`);
  }
}

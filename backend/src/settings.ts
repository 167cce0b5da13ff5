import { resolve } from 'node:path';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** What QR codes point to. Without it, the address that the server listens on. */
  publicUrl?: string;
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string;
  /** Calls to /auth/* a minute from one address. */
  authRateLimit: number;
  logLevel: string;
}

/** A mistake of the operator's, told in one line and with no stack. */
export class SetupError extends Error {}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

function wholeSetting(name: string, given: string, min: number, max: number): number {
  const value = Number(given);
  if (Number.isInteger(value) && value >= min && value <= max) return value;
  throw new SetupError(`${name} must be a whole number from ${min} to ${max}, not "${given}".`);
}

function urlSetting(name: string, given: string | undefined, schemes: string[]): string | undefined {
  if (!given) return undefined;
  if (URL.canParse(given) && schemes.some((scheme) => given.startsWith(scheme))) return given.replace(/\/+$/, '');
  throw new SetupError(`${name} must be an address that starts with ${schemes.join(' or ')}.`);
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const logLevel = env.LOG_LEVEL || 'warn';
  if (!LOG_LEVELS.includes(logLevel)) throw new SetupError(`LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);
  return {
    host: env.HOST || '127.0.0.1',
    port: wholeSetting('PORT', env.PORT || '4600', 0, 65535),
    dataDir: resolve(env.DATA_DIR || 'data'),
    databaseUrl: urlSetting('DATABASE_URL', env.DATABASE_URL, ['postgres://', 'postgresql://']),
    publicUrl: urlSetting('PUBLIC_URL', env.PUBLIC_URL, ['http://', 'https://']),
    trustProxy: env.TRUST_PROXY || undefined,
    authRateLimit: wholeSetting('AUTH_RATE_LIMIT', env.AUTH_RATE_LIMIT || '60', 1, 1_000_000),
    logLevel,
  };
}

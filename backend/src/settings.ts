import { isIP } from 'node:net';
import { resolve, sep } from 'node:path';

export interface Settings {
  host: string;
  port: number;
  dataDir: string;
  databaseUrl?: string;
  /** What QR codes point to. Without it, the address at which the code's maker reached the server. */
  publicUrl?: string;
  /** The addresses of proxies whose X-Forwarded-For is believed. */
  trustProxy?: string[];
  /** Calls to /auth/* a minute from one address. */
  authRateLimit: number;
  logLevel: string;
}

/** A mistake of the operator's, told in one line and with no stack. */
export class SetupError extends Error {
  override name = 'SetupError';
}

const LOG_LEVELS = ['silent', 'error', 'warn', 'info', 'debug'];

export const SETTINGS_HELP = `Settings (environment variables):
  HOST             address to listen on (127.0.0.1; 0.0.0.0 to let phones in)
  PORT             port to listen on (4600)
  DATA_DIR         folder of the SQLite database (./data)
  DATABASE_URL     postgres://... to use PostgreSQL instead
  PUBLIC_URL       address that QR codes point to
  TRUST_PROXY      proxies whose X-Forwarded-For is believed
  AUTH_RATE_LIMIT  calls to /auth/* a minute from one address (60)
  LOG_LEVEL        ${LOG_LEVELS.join(', ')} (warn)`;

function wholeSetting(name: string, given: string, min: number, max: number): number {
  const value = Number(given);
  if (/^\d+$/.test(given.trim()) && value >= min && value <= max) return value;
  throw new SetupError(`${name} must be a whole number from ${min} to ${max}, not "${given}".`);
}

function urlSetting(name: string, given: string | undefined, schemes: string[]): string | undefined {
  if (!given) return undefined;
  if (URL.canParse(given) && schemes.some((scheme) => given.startsWith(scheme))) return given.replace(/\/+$/, '');
  throw new SetupError(`${name} must be an address that starts with ${schemes.join(' or ')}.`);
}

function publicUrlSetting(given: string | undefined): string | undefined {
  const url = urlSetting('PUBLIC_URL', given, ['http://', 'https://']);
  if (url && /[?#@\s]/.test(url)) throw new SetupError('PUBLIC_URL must have no "?", "#", "@" or space in it.');
  return url;
}

function isAddressRange(range: string): boolean {
  const [, address = '', bits = '1'] = /^([^/]+)(?:\/(\d+))?$/.exec(range) ?? [];
  const version = isIP(address);
  return version > 0 && Number(bits) >= 1 && Number(bits) <= (version === 4 ? 32 : 128);
}

function proxySetting(given: string | undefined): string[] | undefined {
  const ranges = given ? given.split(',').map((range) => range.trim()) : undefined;
  if (!ranges || ranges.every((range) => range === 'loopback' || isAddressRange(range))) return ranges;
  throw new SetupError(`TRUST_PROXY must list addresses, such as "127.0.0.1,10.0.0.0/8", not "${given}".`);
}

function dataDirSetting(given: string): string {
  const folder = resolve(given);
  if (!folder.split(sep).includes('node_modules')) return folder;
  throw new SetupError(
    `DATA_DIR is ${folder}, which the next install would erase. Choose a folder outside node_modules.`,
  );
}

export function readSettings(env: NodeJS.ProcessEnv): Settings {
  const logLevel = env.LOG_LEVEL || 'warn';
  if (!LOG_LEVELS.includes(logLevel)) throw new SetupError(`LOG_LEVEL must be one of: ${LOG_LEVELS.join(', ')}.`);
  return {
    host: env.HOST || '127.0.0.1',
    port: wholeSetting('PORT', env.PORT || '4600', 0, 65535),
    dataDir: dataDirSetting(env.DATA_DIR || 'data'),
    databaseUrl: urlSetting('DATABASE_URL', env.DATABASE_URL, ['postgres://', 'postgresql://']),
    publicUrl: publicUrlSetting(env.PUBLIC_URL),
    trustProxy: proxySetting(env.TRUST_PROXY),
    authRateLimit: wholeSetting('AUTH_RATE_LIMIT', env.AUTH_RATE_LIMIT || '60', 1, 1_000_000),
    logLevel,
  };
}

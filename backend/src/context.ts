import type { Instant } from '@aquafarm/domain';
import type { Db } from './db/schema';
import type { Settings } from './settings';

/** What every service is given. */
export interface Context {
  db: Db;
  settings: Settings;
  now(): Instant;
}

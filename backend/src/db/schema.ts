import type { Kysely } from 'kysely';
import type { AccountTables } from '../accounts/tables';
import type { BatchTables } from '../batches/tables';
import type { FarmTables } from '../farms/tables';
import type { FeedTables } from '../feed/tables';
import type { NotificationTables } from '../notifications/tables';
import type { PlantTables } from '../plant/tables';
import type { TraceTables } from '../trace/tables';
import type { WaterTables } from '../water/tables';

/** SQLite has no booleans, so both engines keep 0 or 1. Instants, days and JSON are text. */
export type Flag = 0 | 1;

export const toFlag = (value: boolean | undefined): Flag => (value ? 1 : 0);

export type Tables = AccountTables &
  FarmTables &
  BatchTables &
  FeedTables &
  WaterTables &
  NotificationTables &
  PlantTables &
  TraceTables;

/** The database, or a transaction on it. */
export type Db = Kysely<Tables>;

import { foldText, viewBatch, type BatchStatus, type ListedBatch, type Page, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import type { Db } from '../db/schema';
import { accessToFarm } from '../farms/access';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import { breachesOf } from './breaches';
import { batchOfRow } from './rows';

export interface BatchFilter extends PageQuery {
  farm_id: string;
  status?: BatchStatus;
  species?: string;
  /** Part of the code, the species or the unit's name. */
  search?: string;
  /** Only the batches with no fish left. */
  empty?: boolean;
}

async function unitsNamed(db: Db, farmId: string, part: string): Promise<string[]> {
  const units = await db.selectFrom('units').select(['id', 'name']).where('farm_id', '=', farmId).execute();
  return units.filter(({ name }) => foldText(name).includes(part)).map(({ id }) => id);
}

export async function listBatches({ db, now }: Context, user: User, filter: BatchFilter): Promise<Page<ListedBatch>> {
  const { farm_id, status, species, search, empty, cursor, limit } = filter;
  const { tz } = await accessToFarm(db, user, farm_id, 'see_records');
  let query = db.selectFrom('batches').select(['record', 'created_rev']).where('farm_id', '=', farm_id);
  query = status ? query.where('status', '=', status) : query.where('status', '!=', 'removed');
  if (species) query = query.where('species_key', '=', foldText(species));
  if (empty) query = query.where('emptied_at', 'is not', null);
  if (search) {
    const part = foldText(search);
    const unitIds = await unitsNamed(db, farm_id, part);
    // Unlike LIKE, replace() gives no character of the search a meaning.
    query = query.where(({ eb, fn, val, or }) =>
      or([
        ...(['code_key', 'species_key'] as const).map((key) =>
          eb(fn('replace', [key, val(part), val('')]), '!=', eb.ref(key)),
        ),
        ...(unitIds.length ? [eb('unit_id', 'in', unitIds)] : []),
      ]),
    );
  }
  const [before] = readCursor(cursor, [0]) ?? [];
  if (before) query = query.where('created_rev', '<', before);
  const rows = await query
    .orderBy('created_rev', 'desc')
    .limit(limit + 1)
    .execute();

  const { items, next } = toPage(rows, limit, (row) => [row.created_rev]);
  const batches = items.map(batchOfRow);
  const everHeld = batches.filter(({ health }) => health.length > 0).map(({ id }) => id);
  const breached = new Set((await breachesOf(db, everHeld)).map((breach) => breach.batch_id));
  const at = now();
  return {
    items: batches.map((batch) => ({ ...viewBatch(batch, at, tz), farm_id, hold_breach: breached.has(batch.id) })),
    next,
  };
}

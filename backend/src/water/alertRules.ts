import { randomUUID } from 'node:crypto';
import { notFound, type AlertRule, type AlertRuleInput, type Page, type User } from '@aquafarm/domain';
import type { Context } from '../context';
import { toFlag, type Db } from '../db/schema';
import { accessToFarm, accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';
import type { WaterTables } from './tables';

type RuleRow = WaterTables['alert_rules'];

const ruleOfRow = (row: RuleRow): AlertRule => ({ ...row, active: row.active === 1 });

function columnsOf({ param, min, max, active }: AlertRuleInput): Omit<RuleRow, 'id' | 'farm_id'> {
  return { param, min: min ?? null, max: max ?? null, active: toFlag(active) };
}

export async function rulesOf(db: Db, farmId: string): Promise<AlertRule[]> {
  const rows = await db.selectFrom('alert_rules').selectAll().where('farm_id', '=', farmId).orderBy('id').execute();
  return rows.map(ruleOfRow);
}

/** The parameter's episodes end with the change: the next reading is judged afresh. */
function changeRule(
  context: Context,
  farmId: string,
  change: (db: Db) => Promise<RuleRow | undefined>,
): Promise<AlertRule> {
  return lockFarm(context, farmId, async ({ db }) => {
    const row = await change(db);
    if (!row) throw notFound('alert rule');
    await db.deleteFrom('water_episodes').where('farm_id', '=', farmId).where('param', '=', row.param).execute();
    return ruleOfRow(row);
  });
}

export async function createRule(
  context: Context,
  user: User,
  farm_id: string,
  input: AlertRuleInput,
): Promise<AlertRule> {
  await accessToFarm(context.db, user, farm_id, 'administer');
  const row = { id: randomUUID(), farm_id, ...columnsOf(input) };
  return changeRule(context, farm_id, (db) =>
    db.insertInto('alert_rules').values(row).returningAll().executeTakeFirst(),
  );
}

export async function replaceRule(context: Context, user: User, id: string, input: AlertRuleInput): Promise<AlertRule> {
  const { farmId } = await accessToRow(context.db, user, 'alert_rules', id, 'administer');
  return changeRule(context, farmId, (db) =>
    db.updateTable('alert_rules').set(columnsOf(input)).where('id', '=', id).returningAll().executeTakeFirst(),
  );
}

export async function deleteRule(context: Context, user: User, id: string): Promise<AlertRule> {
  const { farmId } = await accessToRow(context.db, user, 'alert_rules', id, 'administer');
  return changeRule(context, farmId, (db) =>
    db.deleteFrom('alert_rules').where('id', '=', id).returningAll().executeTakeFirst(),
  );
}

export async function listRules(
  { db }: Context,
  user: User,
  query: PageQuery & { farm_id: string },
): Promise<Page<AlertRule>> {
  await accessToFarm(db, user, query.farm_id, 'see_records');
  const [after = ''] = readCursor(query.cursor, ['id']) ?? [];
  const rules = (await rulesOf(db, query.farm_id)).filter((rule) => rule.id > after);
  return toPage(rules, query.limit, (rule) => [rule.id]);
}

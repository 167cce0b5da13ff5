import { randomUUID } from 'node:crypto';
import type { Page, TraceCode, User } from '@aquafarm/domain';
import { sql } from 'kysely';
import { randomToken } from '../accounts/secrets';
import { getBatch } from '../batches/queries';
import type { Context } from '../context';
import type { Tables } from '../db/schema';
import { accessToRow } from '../farms/access';
import { lockFarm } from '../farms/farmWrite';
import type { PageQuery } from '../http/input';
import { readCursor, toPage } from '../http/paging';

/** 16 bytes are 22 characters. */
const TOKEN_BYTES = 16;

function toTraceCode({ farm_id, ...row }: Tables['trace_codes'], baseUrl: string): TraceCode {
  return { ...row, url: `${baseUrl}/t/${row.token}`, revoked: row.revoked === 1 };
}

export async function createTraceCode(
  context: Context,
  user: User,
  batch_id: string,
  baseUrl: string,
): Promise<TraceCode> {
  const { farmId } = await accessToRow(context.db, user, 'batches', batch_id, 'manage_batches');
  return lockFarm(context, farmId, async ({ db, now }) => {
    await getBatch(db, batch_id);
    const token = randomToken(TOKEN_BYTES);
    const row = { id: randomUUID(), farm_id: farmId, batch_id, token, created_at: now, revoked: 0 as const };
    await db.insertInto('trace_codes').values(row).execute();
    return toTraceCode(row, baseUrl);
  });
}

/** A batch's codes, newest first. */
export async function listTraceCodes(
  { db }: Context,
  user: User,
  filter: PageQuery & { batch_id: string },
  baseUrl: string,
): Promise<Page<TraceCode>> {
  await accessToRow(db, user, 'batches', filter.batch_id, 'manage_batches');
  let query = db.selectFrom('trace_codes').selectAll().where('batch_id', '=', filter.batch_id);
  const after = readCursor(filter.cursor, ['created_at', 'id']);
  if (after) query = query.where(sql<boolean>`(created_at, id) < (${sql.join(after)})`);
  const rows = await query
    .orderBy('created_at', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit + 1)
    .execute();
  const codes = rows.map((row) => toTraceCode(row, baseUrl));
  return toPage(codes, filter.limit, ({ created_at, id }) => [created_at, id]);
}

export async function revokeTraceCode(context: Context, user: User, id: string, baseUrl: string): Promise<TraceCode> {
  const { farmId } = await accessToRow(context.db, user, 'trace_codes', id, 'manage_batches');
  const row = await lockFarm(context, farmId, ({ db }) =>
    db.updateTable('trace_codes').set({ revoked: 1 }).where('id', '=', id).returningAll().executeTakeFirstOrThrow(),
  );
  return toTraceCode(row, baseUrl);
}

import {
  Refusal,
  farmDay,
  isStocked,
  judge,
  judgeDraws,
  notFound,
  runAwaiting,
  unitNamedBy,
  type Change,
  type Verdict,
} from '@aquafarm/domain';
import type { Access } from '../farms/access';
import type { FarmWrite } from '../farms/farmWrite';
import { UnitLookup } from '../farms/units';
import { FeedStore } from '../feed/feedStore';
import { notify } from '../notifications/notify';
import { movePlantResult, requireNoPlantResultLost } from '../plant/harvestChange';
import { LedgerStore } from './ledgerStore';

async function requireUnit(write: FarmWrite, { add, remove }: Change): Promise<void> {
  const id = add && unitNamedBy(add);
  if (!id) return;
  const unit = await write.part(UnitLookup).find(id);
  if (!unit || (unit.deleted_at && !remove)) throw notFound('unit');
}

async function codeOf(write: FarmWrite, batchId: string): Promise<string> {
  return (await write.part(LedgerStore).batch(batchId))?.code ?? '';
}

async function judgeAndWarn(write: FarmWrite, { profile }: Access, change: Change): Promise<Verdict> {
  try {
    return await runAwaiting(judge(write.part(LedgerStore), change, profile, write.now));
  } catch (error) {
    // The phone did not know of the hold, so the fish may be out of the water already.
    if (change.add && error instanceof Refusal && error.code === 'harvest_hold') {
      const { id, batch_id, at } = change.add;
      const allowed_on = error.details.allowed_on ?? null;
      const facts = { batch_code: await codeOf(write, batch_id), day: farmDay(at, write.tz), allowed_on };
      await notify(write, { kind: 'harvest_refused', ref_id: batch_id, occasion: id, facts });
    }
    throw error;
  }
}

async function followUp(write: FarmWrite, verdict: Verdict): Promise<void> {
  await movePlantResult(write, verdict);
  for (const { before, batch } of verdict.rewrites) {
    const stayed = before && isStocked(before) && before.state.unit_id === batch.state.unit_id;
    if (isStocked(batch) && !stayed) await write.part(UnitLookup).restore(batch.state.unit_id);
  }
  for (const { id, batch_id, at } of verdict.breaches) {
    const facts = { batch_id, batch_code: await codeOf(write, batch_id), day: farmDay(at, write.tz) };
    await notify(write, { kind: 'hold_breach', ref_id: id, occasion: `${id} ${write.rev}`, facts });
  }
}

/** The one way in which a ledger changes. Every refusal comes before the first write of the record. */
export async function changeLedger(
  write: FarmWrite,
  access: Access,
  change: Change,
  { reason, confirm }: { reason?: string; confirm?: boolean },
): Promise<Verdict> {
  const feed = write.part(FeedStore);
  await requireUnit(write, change);
  const verdict = await judgeAndWarn(write, access, await feed.withCost(change));
  await requireNoPlantResultLost(write, change);
  const draws = await runAwaiting(judgeDraws(feed, verdict, confirm));

  feed.keepDraws(draws, access.user.id);
  await write.part(LedgerStore).keep(verdict, {
    deleted_at: write.now,
    deleted_by: access.user.id,
    deleted_reason: reason ?? null,
    replaced_by: change.add?.id ?? null,
  });
  await followUp(write, verdict);
  return verdict;
}

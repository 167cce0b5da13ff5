import { farmDay, feedingDaysDue, foldText, treatmentsEnded, type Instant } from '@aquafarm/domain';
import { batchOfRow } from '../batches/rows';
import type { FarmWrite } from '../farms/farmWrite';
import { UnitLookup } from '../farms/units';
import { farmCover, unfedBatches } from '../feed/queries';
import { notify } from './notify';

async function tellMissedFeedings(write: FarmWrite, since: Instant): Promise<void> {
  const { db, farmId, now, tz } = write;
  for (const day of feedingDaysDue(since, now, tz)) {
    for (const { id, code, state } of await unfedBatches(db, farmId, day, tz)) {
      const unit = await write.part(UnitLookup).find(state.unit_id);
      const facts = { batch_code: code, unit_name: unit?.name ?? '', day };
      await notify(write, { kind: 'missed_feeding', ref_id: id, occasion: `${id} ${day}`, facts });
    }
  }
}

async function tellEndedTreatments(write: FarmWrite, since: Instant): Promise<void> {
  const { db, farmId, now, tz } = write;
  const stocked = await db
    .selectFrom('batches')
    .select('record')
    .where('farm_id', '=', farmId)
    .where('status', '=', 'active')
    .where('emptied_at', 'is', null)
    .execute();
  for (const { entered_on, ...subject } of treatmentsEnded(stocked.map(batchOfRow), since, now, tz)) {
    // Not the record's id: correcting its dose gives it a new one.
    const occasion = `${entered_on} ${subject.facts.end} ${foldText(subject.facts.product ?? '')}`;
    await notify(write, { ...subject, occasion });
  }
}

/** A product is told once, and again only after its cover has recovered. Gives the products that are low now. */
async function tellLowStock(write: FarmWrite, wereLow: string[]): Promise<string[]> {
  const { db, farmId, now, tz } = write;
  const low = (await farmCover(db, farmId, farmDay(now, tz))).filter((cover) => cover.low);
  for (const { product, cover_days } of low) {
    if (wereLow.includes(foldText(product))) continue;
    const facts = { product, cover_days: cover_days ?? 0 };
    await notify(write, { kind: 'low_stock', ref_id: farmId, occasion: `${farmId} ${now} ${product}`, facts });
  }
  return low.map(({ product }) => foldText(product));
}

/** Raises what has come due since the farm's last check. Under the farm's lock, a second server finds nothing left. */
export async function raiseTimedAlerts(write: FarmWrite): Promise<void> {
  const { db, farmId, now } = write;
  const last = await db
    .selectFrom('farms')
    .leftJoin('alert_checks', 'alert_checks.farm_id', 'farms.id')
    .select(['rev', 'created_at', 'checked_at', 'low_products'])
    .where('id', '=', farmId)
    .executeTakeFirstOrThrow();
  const since = last.checked_at ?? last.created_at;
  await tellMissedFeedings(write, since);
  await tellEndedTreatments(write, since);
  const low = await tellLowStock(write, JSON.parse(last.low_products ?? '[]'));

  const check = { checked_at: now, checked_rev: last.rev, low_products: JSON.stringify(low) };
  await db
    .insertInto('alert_checks')
    .values({ farm_id: farmId, ...check })
    .onConflict((conflict) => conflict.column('farm_id').doUpdateSet(check))
    .execute();
}

import { daysBetween, farmDay, farmTime, shiftDay, type Day, type Instant } from '../days';
import type { Batch } from '../ledger/batch';
import type { Subject } from './kinds';

const FEEDING_DEADLINE = '18:00';
/** A treatment's end is told on the morning of its last day, not at midnight. */
const MORNING = '06:00';
const CATCH_UP_DAYS = 7;

/** The last farm day on which the clock has reached `time`. */
function lastDayAt(time: string, at: Instant, tz: string): Day {
  return shiftDay(farmDay(at, tz), farmTime(at, tz) >= time ? 0 : -1);
}

/** Whether the passing of time alone can have given a farm a new alert. */
export function alertHourPassed(since: Instant, now: Instant, tz: string): boolean {
  return [MORNING, FEEDING_DEADLINE].some((time) => lastDayAt(time, now, tz) > lastDayAt(time, since, tz));
}

/** The days whose feeding deadline passed between two checks; after a long stop, the last week of them. */
export function feedingDaysDue(since: Instant, now: Instant, tz: string): Day[] {
  const last = lastDayAt(FEEDING_DEADLINE, now, tz);
  const length = Math.min(CATCH_UP_DAYS, daysBetween(lastDayAt(FEEDING_DEADLINE, since, tz), last));
  return Array.from({ length }, (_, n) => shiftDay(last, n + 1 - length));
}

export type TreatmentEnd = Extract<Subject, { kind: 'treatment_end' }> & { entered_on: string };

/**
 * The treatments of these batches that ended since the last check, or in the last week: they are often entered late.
 * One that split fish carry too is listed once, under the batch that it was entered on if that is among them.
 */
export function treatmentsEnded(batches: Batch[], since: Instant, now: Instant, tz: string): TreatmentEnd[] {
  const last = lastDayAt(MORNING, now, tz);
  const [first = last] = [lastDayAt(MORNING, since, tz), shiftDay(last, -CATCH_UP_DAYS)].sort();
  const ended = new Map<string, TreatmentEnd>();
  for (const batch of batches) {
    for (const { id, batch_id, kind, product = null, end, release } of batch.health) {
      if (kind !== 'treatment' || !end || !release || end <= first || end > last) continue;
      if (ended.has(id) && batch_id !== batch.id) continue;
      const facts = { batch_id: batch.id, batch_code: batch.code, product, end, release };
      ended.set(id, { kind: 'treatment_end', ref_id: id, facts, entered_on: batch_id });
    }
  }
  return [...ended.values()];
}

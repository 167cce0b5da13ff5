import { endOfFarmDay, startOfFarmDay, type Instant } from '../days';
import { lastDayOf, type Course } from '../holds/holds';
import { unitAt, type Batch } from '../ledger/batch';
import { LAST_PLACE } from '../ledger/place';

/** The unit that a batch took up at an instant, also if it has been emptied or closed since. */
export function unitOccupied(batch: Batch, at: Instant): string | null {
  return batch.removed || (batch.closed && at > batch.last.at) ? null : unitAt(batch, at);
}

export function occupantsOf(batches: Batch[], unitId: string, at: Instant): Batch[] {
  return batches.filter((batch) => unitOccupied(batch, at) === unitId);
}

/** The other batches that were in the same water as this one at any time of a course. */
export function unitMatesOf(batches: Batch[], batch: Batch, course: Course, tz: string): Batch[] {
  const lastDay = lastDayOf(course);
  const [from, until] = [startOfFarmDay(course.start, tz), lastDay ? endOfFarmDay(lastDay, tz) : LAST_PLACE.at];
  const meets = (other: Batch): boolean => {
    // Two batches are together from the start, or come together when one of them arrives.
    const arrivals = [...batch.stays, ...other.stays].map(({ since }) => since.at);
    return [from, ...arrivals.filter((at) => from < at && at <= until)].some((at) => {
      const unitId = unitOccupied(batch, at);
      return unitId !== null && unitId === unitOccupied(other, at);
    });
  };
  return batches.filter((other) => other.id !== batch.id && meets(other));
}

import { farmDay, shiftDay, type Day } from '../days';
import type { HealthKind, LedgerEvent, Payloads } from '../ledger/events';
import { isBefore, type Place } from '../ledger/place';
import { Refusal } from '../refusal';

export interface HealthRecord {
  /** The health event's id. */
  id: string;
  /** The batch that it was entered on. */
  batch_id: string;
  kind: HealthKind;
  product?: string;
  start: Day;
  end: Day | null;
  withdrawal_days: number;
  /** The first day on which its fish may be harvested; null while it has no end. */
  release: Day | null;
}

/** A record as one batch carries it. `since` is where it came in with fish, or null for the batch's own. */
export interface CarriedRecord extends HealthRecord {
  since: Place | null;
}

export interface Hold {
  allowed_on: Day | null;
  /** The records that hold the fish, the one that holds longest first. */
  records: HealthRecord[];
}

/** The days on which a record is given. */
export interface Course {
  kind: HealthKind;
  start: Day;
  end?: Day | null;
}

/** Null while it goes on. A vaccine with no end is given in one day. */
export function lastDayOf({ kind, start, end }: Course): Day | null {
  return end ?? (kind === 'vaccine' ? start : null);
}

export function releaseDayOf(record: Payloads['health']): Day | null {
  const lastDay = lastDayOf(record);
  return lastDay && shiftDay(lastDay, record.withdrawal_days);
}

export function healthRecordOf({ id, batch_id, payload }: LedgerEvent<'health'>): HealthRecord {
  const { kind, product, start, end = null, withdrawal_days } = payload;
  const release = releaseDayOf(payload);
  return { id, batch_id, kind, ...(product && { product }), start, end, withdrawal_days, release };
}

/** The records that a batch's fish carry at a place of its ledger, which falls on `day`. */
export function recordsAt(health: CarriedRecord[], place: Place, day: Day): HealthRecord[] {
  return health
    .filter((record) => (record.since ? isBefore(record.since, place) : record.start <= day))
    .map(({ since: _since, ...record }) => record);
}

const releaseOrder = (record: HealthRecord): number => (record.release ? Date.parse(record.release) : Number.MAX_VALUE);

export function holdOn(records: HealthRecord[], day: Day): Hold | null {
  const holding = records
    .filter(({ start, release }) => start <= day && (!release || day < release))
    .sort((a, b) => releaseOrder(b) - releaseOrder(a));
  return holding[0] ? { allowed_on: holding[0].release, records: holding } : null;
}

export function holdAt(health: CarriedRecord[], place: Place, tz: string): Hold | null {
  if (health.length === 0) return null;
  const day = farmDay(place.at, tz);
  return holdOn(recordsAt(health, place, day), day);
}

export function isQuarantine(hold: Hold | null): boolean {
  return hold?.records.some((record) => record.kind === 'quarantine') ?? false;
}

export function heldHarvestRefusal({ allowed_on, records }: Hold): Refusal {
  const [{ id, batch_id, kind, product }] = records as [HealthRecord];
  const until = allowed_on ? `Harvest is allowed from ${allowed_on}.` : 'It has no end yet.';
  const message = `A ${kind}${product ? ` (${product})` : ''} holds these fish. ${until}`;
  return new Refusal('harvest_hold', message, { allowed_on, event_id: id, event_type: kind, batch_id, product });
}

/** Whether a correction lets fish go sooner. Giving an open record its end does not count. */
export function shortensHold(was: Payloads['health'], now: Payloads['health']): boolean {
  if (now.start > was.start) return true;
  const [oldRelease, newRelease] = [releaseDayOf(was), releaseDayOf(now)];
  if (!newRelease) return false;
  if (oldRelease) return newRelease < oldRelease;
  return now.kind !== was.kind || now.withdrawal_days < was.withdrawal_days;
}

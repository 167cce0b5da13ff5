import { abilityToRecord, requireAbility, type Profile } from '../accounts/permissions';
import { MINUTE_MS, type Instant } from '../days';
import { shortensHold } from '../holds/holds';
import { invalid } from '../input/parse';
import { problem } from '../input/problems';
import { Refusal } from '../refusal';
import type { Batch } from './batch';
import type { LedgerEvent } from './events';

/** A new event adds, a deletion removes, and a correction does both. */
export interface Change {
  add?: LedgerEvent;
  remove?: LedgerEvent;
}

const CLOCK_SLACK_MS = 10 * MINUTE_MS;

export function eventsOf({ add, remove }: Change): LedgerEvent[] {
  return [add, remove].filter((event) => event !== undefined);
}

export function requireRightTo({ add, remove }: Change, profile: Profile): void {
  if (add) requireAbility(profile, abilityToRecord(add.type));
  if (remove) requireAbility(profile, 'manage_batches');
  if (add && remove && (add.type !== remove.type || add.batch_id !== remove.batch_id)) {
    throw invalid('replaces', problem('unlike_original'));
  }
  if (remove?.type === 'health' && (add?.type !== 'health' || shortensHold(remove.payload, add.payload))) {
    requireAbility(profile, 'administer');
  }
}

export function requireNotFuture(at: Instant, now: Instant): void {
  if (at > now && Date.parse(at) - Date.parse(now) > CLOCK_SLACK_MS) {
    throw new Refusal('in_future', `${at} is in the future. Check the date, and the device's clock.`);
  }
}

export function requireOpen({ closed, code, id }: Batch): void {
  if (closed) throw new Refusal('batch_closed', `Batch ${code} is closed. An Admin can reopen it.`, { batch_id: id });
}

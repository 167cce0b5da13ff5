import type { EventType } from '../ledger/events';
import { Refusal } from '../refusal';

export const PROFILES = ['admin', 'technician', 'feeder', 'plant'] as const;
export type Profile = (typeof PROFILES)[number];

const ALLOWED = {
  /** The farm's name, zone and units. */
  see_farm: PROFILES,
  /** Batches, timelines, water and stock. */
  see_records: ['admin', 'technician', 'feeder'],
  /** Feedings, deaths, water readings, stock receipts and adjustments. */
  daily_work: ['admin', 'technician', 'feeder'],
  /** All other events, corrections and deletions, QR codes, reports and projections. */
  manage_batches: ['admin', 'technician'],
  /** The harvest list and plant results. */
  plant_work: ['admin', 'technician', 'plant'],
  /** Units, users, sensors, feed tables, alert rules; closing batches; shortening holds. */
  administer: ['admin'],
} as const satisfies Record<string, readonly Profile[]>;

export type Ability = keyof typeof ALLOWED;

export function can(profile: Profile, ability: Ability): boolean {
  return (ALLOWED[ability] as readonly Profile[]).includes(profile);
}

export function requireAbility(profile: Profile, ability: Ability): void {
  if (!can(profile, ability)) {
    throw new Refusal('forbidden', `The ${profile} profile may not do this. It takes: ${ALLOWED[ability].join(', ')}.`);
  }
}

export function abilityToRecord(type: EventType): Ability {
  return type === 'feeding' || type === 'mortality' ? 'daily_work' : 'manage_batches';
}

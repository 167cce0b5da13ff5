import { farmDay, type Day, type Instant } from '../days';
import { holdOn, recordsAt, type HealthRecord } from '../holds/holds';
import type { Batch } from '../ledger/batch';
import { placeAfter, type Place } from '../ledger/place';

/**
 * - `completed`: every harvest of the batch came after every hold on its fish.
 * - `broken`: a harvest fell inside this hold.
 * - `ended`: this hold is over, but there is no harvest yet, or one broke another hold.
 * - `running`: there is no harvest yet, and this hold goes on.
 */
export type WithdrawalStatus = 'completed' | 'broken' | 'ended' | 'running';

export interface PublicHealthRecord extends Pick<HealthRecord, 'kind' | 'product' | 'start' | 'end' | 'release'> {
  status: WithdrawalStatus;
  /** The first harvest whose fish had it, if an earlier harvest's did not. */
  from_harvest: Day | null;
}

export interface HarvestHistory {
  harvests: { day: Day; broke_hold: boolean }[];
  health: PublicHealthRecord[];
}

/** All that the origin page may show. */
export interface OriginFacts extends HarvestHistory {
  code: string;
  species: string;
  region: string | null;
  country: string;
  stocked_on: Day[];
  feeds: string[];
  /** Some of the batch is still in the water, and the facts do not speak for it. */
  has_fish_left: boolean;
}

function publicPart(
  { kind, product, start, end, release }: HealthRecord,
  status: WithdrawalStatus,
  from_harvest: Day | null = null,
): PublicHealthRecord {
  return { kind, product, start, end, release, status, from_harvest };
}

function beforeAnyHarvest({ health, state }: Batch, now: Instant, tz: string): HarvestHistory {
  const until = state.emptied_at ?? now;
  const records = recordsAt(health, placeAfter(until), farmDay(until, tz));
  const today = farmDay(now, tz);
  return {
    harvests: [],
    health: records.map((record) => publicPart(record, holdOn([record], today) ? 'running' : 'ended')),
  };
}

/** A batch's harvests, given oldest first, and the health records that the harvested fish carried. */
export function harvestHistory(batch: Batch, harvestPlaces: Place[], now: Instant, tz: string): HarvestHistory {
  const harvests = harvestPlaces.map((place) => {
    const day = farmDay(place.at, tz);
    const carried = recordsAt(batch.health, place, day);
    return { day, carried, holding: holdOn(carried, day)?.records ?? [] };
  });
  const last = harvests.at(-1);
  if (!last) return beforeAnyHarvest(batch, now, tz);

  const broken = new Set(harvests.flatMap(({ holding }) => holding.map(({ id }) => id)));
  const health = last.carried.map((record) => {
    const first = harvests.find(({ carried }) => carried.some(({ id }) => id === record.id)) ?? last;
    const unbroken = broken.size ? 'ended' : 'completed';
    return publicPart(record, broken.has(record.id) ? 'broken' : unbroken, first === harvests[0] ? null : first.day);
  });
  const brokenDays = new Set(harvests.filter(({ holding }) => holding.length).map(({ day }) => day));
  const days = new Set(harvests.map(({ day }) => day));
  return { harvests: [...days].map((day) => ({ day, broke_hold: brokenDays.has(day) })), health };
}

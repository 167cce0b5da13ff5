import { farmDay, startOfFarmDay, type Day, type Instant } from '../days';
import { recordsAt, type HealthRecord } from '../holds/holds';
import { foldText } from '../input/text';
import type { Origin } from '../ledger/batch';
import { comparePlaces, isBefore, placeBefore, type Place } from '../ledger/place';
import { unitHistory, type Family, type Landing, type Relative, type Stocking, type UnitSpell } from './family';
import { downstreamOf } from './links';

export type RecallSubject =
  | { kind: 'batch'; code: string; species: string }
  | { kind: 'health'; code: string; record: HealthRecord }
  | { kind: 'feed_lot'; product: string; expiry: Day };

export type ReachedBatch = Omit<Relative, 'stays' | 'health'> & {
  reached_at: Instant;
  /** The batch that the first of the fish came from; null where the recall starts. */
  via_code: string | null;
};

export type NamedLanding = Landing & { code: string };

export interface Sale {
  buyer: string | null;
  harvests: number;
  total_kg: number;
}

/** Where fish went. Each batch and harvest is in it once, however many ways lead there. */
export interface Reach {
  batches: ReachedBatch[];
  harvests: NamedLanding[];
  buyers: Sale[];
  totals: { on_farm: number; on_farm_kg: number; harvested: number; harvested_kg: number };
}

export interface Provenance {
  harvest: NamedLanding & { species: string };
  /** The largest share first. */
  origins: (Stocking & { code: string; share_pct: number })[];
  units: UnitSpell[];
  health: (HealthRecord & { code: string })[];
}

export type Recall = ({ direction: 'forward'; subject: RecallSubject } & Reach) | ({ direction: 'back' } & Provenance);

/** Like its hold, a health record counts from the start of its first day. */
export function exposureOf(record: Pick<HealthRecord, 'start'>, tz: string): Place {
  return placeBefore(startOfFarmDay(record.start, tz));
}

const sumOf = <Item>(items: Item[], value: (item: Item) => number): number =>
  items.reduce((sum, item) => sum + value(item), 0);

function codeLookup(batches: Relative[]): (id: string) => string {
  const codes = new Map(batches.map(({ id, code }) => [id, code]));
  return (id) => codes.get(id) ?? '';
}

function salesOf(harvests: Landing[]): Sale[] {
  const sales = new Map<string, Sale>();
  for (const { buyer, total_kg } of harvests) {
    const key = foldText(buyer ?? '');
    const sale = sales.get(key) ?? { buyer, harvests: 0, total_kg: 0 };
    sales.set(key, { ...sale, harvests: sale.harvests + 1, total_kg: sale.total_kg + total_kg });
  }
  return [...sales.values()].sort((a, b) => b.total_kg - a.total_kg);
}

/**
 * Follows the fish that were in the `starts` batches from those places on. Mixed fish cannot be told apart, so a
 * batch that takes in one of them is reached whole from then on.
 */
export function reachOf(family: Family, starts: Map<string, Place>): Reach {
  const codeOf = codeLookup(family.batches);
  const arrived = downstreamOf(family.links, starts);
  const batches = family.batches
    .flatMap(({ stays: _stays, health: _health, ...batch }): ReachedBatch[] => {
      const since = arrived.get(batch.id);
      if (!since) return [];
      const via = family.links.find((link) => link.to === batch.id && comparePlaces(link, since) === 0);
      const reached_at = since.at > batch.started_at ? since.at : batch.started_at;
      return [{ ...batch, reached_at, via_code: via ? codeOf(via.from) : null }];
    })
    .sort((a, b) => Date.parse(a.reached_at) - Date.parse(b.reached_at));
  const harvests = family.harvests.flatMap((harvest) => {
    const since = arrived.get(harvest.batch_id);
    return since && !isBefore(harvest, since) ? [{ ...harvest, code: codeOf(harvest.batch_id) }] : [];
  });
  const totals = {
    on_farm: sumOf(batches, (batch) => batch.count_current),
    on_farm_kg: sumOf(batches, (batch) => batch.biomass_kg),
    harvested: sumOf(harvests, (harvest) => harvest.count),
    harvested_kg: sumOf(harvests, (harvest) => harvest.total_kg),
  };
  return { batches, harvests, buyers: salesOf(harvests), totals };
}

/** Where a harvest's fish came from. `shares` are the batch's origins as they stood at the harvest. */
export function provenanceOf(family: Family, harvest: Landing, shares: Origin[], tz: string): Provenance {
  const codeOf = codeLookup(family.batches);
  const { id, code, species, health } = family.batches.find((batch) => batch.id === harvest.batch_id) as Relative;
  const origins = family.stockings.flatMap((stocking) => {
    const origin = shares.find(({ batch_id }) => batch_id === stocking.batch_id);
    return origin ? [{ ...stocking, code: codeOf(stocking.batch_id), share_pct: origin.share_pct }] : [];
  });
  const carried = recordsAt(health, harvest, farmDay(harvest.at, tz));
  return {
    harvest: { ...harvest, code, species },
    origins: origins.sort((a, b) => b.share_pct - a.share_pct),
    units: unitHistory(family.batches, family.links, id, harvest),
    health: carried.map((record) => ({ ...record, code: codeOf(record.batch_id) })),
  };
}

export interface HatcheryShare {
  hatchery: string;
  share_pct: number;
  /** The stockings that it supplied. */
  batch_ids: string[];
}

/** The largest share first. */
export function sharesByHatchery(origins: Origin[]): HatcheryShare[] {
  const shares = new Map<string, HatcheryShare>();
  for (const { hatchery, share_pct, batch_id } of origins) {
    const known = shares.get(foldText(hatchery)) ?? { hatchery, share_pct: 0, batch_ids: [] };
    const batch_ids = [...known.batch_ids, batch_id];
    shares.set(foldText(hatchery), { ...known, share_pct: known.share_pct + share_pct, batch_ids });
  }
  return [...shares.values()].sort((a, b) => b.share_pct - a.share_pct);
}

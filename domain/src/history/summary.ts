import type { Unit } from '../farms/schemas';
import { biomassOf, type BatchState, type Totals } from '../ledger/batch';

export interface BalanceTerm {
  term: 'stocked' | 'moved_in' | 'dead' | 'harvested' | 'moved_out' | 'count_difference';
  /** Signed, so that the terms add up to the count. */
  fish: number;
}

/** The terms of the count that are not 0. */
export function countBalance(totals: Totals): BalanceTerm[] {
  const terms: BalanceTerm[] = [
    { term: 'stocked', fish: totals.stocked },
    { term: 'moved_in', fish: totals.moved_in },
    { term: 'dead', fish: -totals.dead },
    { term: 'harvested', fish: -totals.harvested },
    { term: 'moved_out', fish: -totals.moved_out },
    { term: 'count_difference', fish: totals.count_difference },
  ];
  return terms.filter(({ fish }) => fish !== 0);
}

export interface Density {
  kg: number;
  fish: number;
  per: 'm³' | 'm²';
}

/** By volume where the unit has one, else by area; null where it has neither. */
export function densityIn(state: BatchState, unit?: Pick<Unit, 'area_m2' | 'volume_m3'>): Density | null {
  const size = unit?.volume_m3 ?? unit?.area_m2;
  if (!size) return null;
  return { kg: biomassOf(state) / size, fish: state.count / size, per: unit?.volume_m3 ? 'm³' : 'm²' };
}

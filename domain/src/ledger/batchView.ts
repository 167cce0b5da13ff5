import { farmDay, farmDaysBetween, type Day, type Instant } from '../days';
import { holdAt, isQuarantine, type Hold } from '../holds/holds';
import { biomassOf, statusOf, type Batch, type BatchState, type BatchStatus, type Origin, type Totals } from './batch';
import { placeAfter } from './place';

/** A batch as the API and the screens show it. */
export interface BatchView {
  id: string;
  code: string;
  species: string;
  unit_id: string;
  status: BatchStatus;
  stocked_at: Day;
  count_current: number;
  avg_weight_g: number;
  weighed_at: Instant;
  biomass_kg: number;
  days_in_culture: number;
  quarantine: boolean;
  hold: Hold | null;
  totals: Totals;
  origins: Origin[];
}

export function daysInCulture(state: BatchState, at: Instant, tz: string): number {
  return Math.max(0, farmDaysBetween(state.stocked_at, state.emptied_at ?? at, tz));
}

/** The batch at `at`: now, or a past instant together with the state it had then. */
export function viewBatch(batch: Batch, at: Instant, tz: string, pastState?: BatchState): BatchView {
  const state = pastState ?? batch.state;
  // An event may be a few minutes ahead of this clock, and its hold counts with its fish.
  const moment = pastState || at > batch.last.at ? at : batch.last.at;
  const hold = holdAt(batch.health, placeAfter(moment), tz);
  return {
    id: batch.id,
    code: batch.code,
    species: state.species,
    unit_id: state.unit_id,
    status: statusOf({ closed: batch.closed && state.lines === batch.state.lines, state }),
    stocked_at: farmDay(state.stocked_at, tz),
    count_current: state.count,
    avg_weight_g: state.avg_weight_g,
    weighed_at: state.weighed_at,
    biomass_kg: biomassOf(state),
    days_in_culture: daysInCulture(state, at, tz),
    quarantine: isQuarantine(hold),
    hold,
    totals: state.totals,
    origins: state.origins,
  };
}

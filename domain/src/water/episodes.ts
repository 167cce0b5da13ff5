import { DAY_MS, MINUTE_MS, type Instant } from '../days';
import type { Breach } from './alertRules';

const REMIND_AFTER_MS = 6 * 60 * MINUTE_MS;

/** Where one parameter of one unit stands. */
export interface Episode {
  /** The side on which it is out of range; null while it is in range. */
  side: Breach['side'] | null;
  /** The time and sensor of the last reading out of range, or of the first one back in it. */
  at: Instant;
  sensor_id: string | null;
  /** The time of the reading that raised the last alert. */
  alerted_at: Instant | null;
}

export type Sighting = Omit<Episode, 'alerted_at'>;

export function isTooOldToAlert(at: Instant, now: Instant): boolean {
  return Date.parse(now) - Date.parse(at) > DAY_MS;
}

/** Follows an episode through one more reading, and says whether that reading raises an alert. */
export function followEpisode(before: Episode | undefined, seen: Sighting): { episode: Episode; alert: boolean } {
  const known = before ?? { ...seen, side: null, alerted_at: null };
  const isLate = seen.at < known.at;
  // A probe at the surface cannot clear or outvote the low that a probe at the bottom sees: they would alert in turns.
  const isOtherProbe = known.sensor_id && seen.sensor_id && known.sensor_id !== seen.sensor_id;
  if (!seen.side) {
    const ends = known.side && !isLate && !isOtherProbe;
    return { episode: ends ? { ...known, ...seen } : known, alert: false };
  }
  const isUntold = !known.alerted_at || Date.parse(seen.at) - Date.parse(known.alerted_at) >= REMIND_AFTER_MS;
  if (isOtherProbe && !isUntold && known.side === 'low' && seen.side === 'high')
    return { episode: known, alert: false };
  const alert = isUntold || (!isLate && seen.side !== known.side);
  return { episode: { ...(isLate ? known : seen), alerted_at: alert ? seen.at : known.alerted_at }, alert };
}

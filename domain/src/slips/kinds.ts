import type { Day, Instant } from '../days';

/** Something in an entry that the rules allow, but that its author should look at twice. */
export type Slip =
  | { kind: 'weight_fell' | 'weight_leapt'; weight_g: number; last_g: number; weighed_at: Instant }
  | { kind: 'many_deaths'; count: number; share_pct: number }
  | { kind: 'repeated'; at: Instant }
  | { kind: 'short_withdrawal'; product: string; days: number; usual_days: number }
  /** A health record starts before its batch was split off, or after it was emptied: `at` is when that was. */
  | { kind: 'before_split' | 'after_emptied'; at: Instant }
  | { kind: 'moves_quarantined' }
  /** Held fish join a batch that was free sooner, or the other way round. `until` is null for a hold with no end. */
  | { kind: 'spreads_hold' | 'joins_hold'; target_id: string; until: Day | null };

// The demo farm as it stands before any fish arrive. Every name in it is made up.

export const FARM = { name: 'Highland Waters', country: 'Kenya', region: 'Nyeri County', tz: 'Africa/Nairobi' };

export const UNITS = {
  Nursery: { type: 'pond', area_m2: 600 },
  'Pond 1': { type: 'pond', area_m2: 2400 },
  'Pond 2': { type: 'pond', area_m2: 2000 },
  'Pond 3': { type: 'pond', area_m2: 2400 },
  'Pond 4': { type: 'pond', area_m2: 3000 },
  'Cage A': { type: 'cage', volume_m3: 144 },
  'Cage B': { type: 'cage', volume_m3: 144 },
  'Cage C': { type: 'cage', volume_m3: 108 },
} as const;
export type UnitName = keyof typeof UNITS;

export const FEEDS = {
  'Tilapia starter': { pellet_mm: 1, cost_per_kg: 1.6 },
  'Tilapia grower': { pellet_mm: 3, cost_per_kg: 1.05 },
  'Tilapia finisher': { pellet_mm: 4.5, cost_per_kg: 0.92 },
  'Trout juvenile': { pellet_mm: 2, cost_per_kg: 1.9 },
  'Trout grower': { pellet_mm: 4, cost_per_kg: 1.55 },
} as const;
export type FeedName = keyof typeof FEEDS;

export interface Band {
  min_g: number;
  max_g: number;
  rate_pct: number;
  product: FeedName;
}

/** The fish eat what the feed table says, and grow by that feed ÷ `fcr`. */
export const SPECIES = {
  'Nile tilapia': {
    fcr: 1.35,
    filletShare: 0.34,
    rows: [
      { min_g: 0, max_g: 10, rate_pct: 6.5, product: 'Tilapia starter' },
      { min_g: 10, max_g: 40, rate_pct: 4.2, product: 'Tilapia starter' },
      { min_g: 40, max_g: 120, rate_pct: 2.9, product: 'Tilapia grower' },
      { min_g: 120, max_g: 300, rate_pct: 2, product: 'Tilapia grower' },
      { min_g: 300, max_g: 2000, rate_pct: 1.3, product: 'Tilapia finisher' },
    ],
  },
  'Rainbow trout': {
    fcr: 1.15,
    filletShare: 0.54,
    rows: [
      { min_g: 0, max_g: 30, rate_pct: 3, product: 'Trout juvenile' },
      { min_g: 30, max_g: 100, rate_pct: 2, product: 'Trout juvenile' },
      { min_g: 100, max_g: 300, rate_pct: 1.3, product: 'Trout grower' },
      { min_g: 300, max_g: 5000, rate_pct: 0.8, product: 'Trout grower' },
    ],
  },
} satisfies Record<string, { fcr: number; filletShare: number; rows: Band[] }>;
export type Species = keyof typeof SPECIES;

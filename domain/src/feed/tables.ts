export interface FeedTable {
  id: string;
  farm_id: string;
  species: string;
  rows: { min_g: number; max_g: number; rate_pct: number; product: string }[];
}

import type { PlantResult } from '@aquafarm/domain';

export interface PlantTables {
  plant_results: Omit<PlantResult, 'yield_pct'> & { farm_id: string };
}

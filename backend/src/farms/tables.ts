import type { Farm, Unit } from '@aquafarm/domain';

export interface FarmTables {
  /** `rev` rises with every write to the farm. A row that phones copy has the `rev` of its last change. */
  farms: Farm & { rev: number };
  units: Unit & { rev: number };
}

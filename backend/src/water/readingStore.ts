import { byParam, notFound, type Unit, type WaterReading, type WaterValues } from '@aquafarm/domain';
import { insertRows } from '../db/compiled';
import type { FarmWrite, WriteBuffer } from '../farms/farmWrite';
import { UnitLookup } from '../farms/units';
import { EpisodeWatch } from './episodeWatch';
import { rollUp } from './rollups';

export async function requireLiveUnit(write: FarmWrite, id: string): Promise<Unit> {
  const unit = await write.part(UnitLookup).find(id);
  if (!unit || unit.deleted_at) throw notFound('unit');
  return unit;
}

/** The one way in which a reading is stored: with its rollups and its alerts, in one transaction. */
export class ReadingStore implements WriteBuffer {
  private readonly unwritten = new Map<string, WaterReading[]>();

  constructor(private readonly write: FarmWrite) {}

  async add(
    head: Pick<WaterReading, 'id' | 'unit_id' | 'at' | 'source' | 'sensor_id' | 'user_id'>,
    values: WaterValues,
  ): Promise<WaterReading> {
    const unit = await requireLiveUnit(this.write, head.unit_id);
    const reading = { ...head, ...byParam((param) => values[param] ?? null) };
    if (!this.unwritten.has(unit.id)) this.unwritten.set(unit.id, []);
    this.unwritten.get(unit.id)?.push(reading);
    await this.write.part(EpisodeWatch).see(unit, reading);
    return reading;
  }

  async flush(): Promise<void> {
    for (const [unitId, readings] of this.unwritten) {
      const rows = readings.map((reading) => ({ farm_id: this.write.farmId, ...reading }));
      await insertRows(this.write.db, 'readings', rows);
      await rollUp(this.write, unitId, readings);
    }
    this.unwritten.clear();
  }
}

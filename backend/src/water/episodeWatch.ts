import {
  breachOf,
  followEpisode,
  isTooOldToAlert,
  measuredIn,
  safeRange,
  type AlertRule,
  type Unit,
  type WaterReading,
} from '@aquafarm/domain';
import type { FarmWrite, WriteBuffer } from '../farms/farmWrite';
import { notify } from '../notifications/notify';
import { rulesOf } from './alertRules';
import type { WaterTables } from './tables';

type EpisodeRow = WaterTables['water_episodes'];

/** Holds a transaction's readings against the farm's alert rules. */
export class EpisodeWatch implements WriteBuffer {
  private rules?: AlertRule[];
  private readonly byUnit = new Map<string, Map<string, EpisodeRow>>();

  constructor(private readonly write: FarmWrite) {}

  async see(unit: Unit, reading: WaterReading): Promise<void> {
    const { db, farmId, now } = this.write;
    const { id, unit_id, at, sensor_id } = reading;
    if (isTooOldToAlert(at, now)) return;
    this.rules ??= await rulesOf(db, farmId);
    for (const [param, value] of measuredIn(reading)) {
      const range = safeRange(this.rules, param);
      if (range.min === null && range.max === null) continue;
      const [episodes, breach] = [await this.episodesOf(unit_id), breachOf(range, value)];
      const { episode, alert } = followEpisode(episodes.get(param), { side: breach?.side ?? null, at, sensor_id });
      episodes.set(param, { ...episode, farm_id: farmId, unit_id, param });
      if (!breach || !alert) continue;
      const facts = { ...breach, unit_id, unit_name: unit.name, param, value, at };
      await notify(this.write, { kind: 'water', ref_id: id, occasion: `${id} ${param}`, facts });
    }
  }

  async flush(): Promise<void> {
    for (const episodes of this.byUnit.values()) {
      await this.write.db
        .insertInto('water_episodes')
        .values([...episodes.values()])
        .onConflict((conflict) =>
          conflict.columns(['farm_id', 'unit_id', 'param']).doUpdateSet(({ ref }) => ({
            side: ref('excluded.side'),
            at: ref('excluded.at'),
            sensor_id: ref('excluded.sensor_id'),
            alerted_at: ref('excluded.alerted_at'),
          })),
        )
        .execute();
    }
    this.byUnit.clear();
  }

  private async episodesOf(unitId: string): Promise<Map<string, EpisodeRow>> {
    const known = this.byUnit.get(unitId);
    if (known) return known;
    const query = this.write.db.selectFrom('water_episodes').selectAll().where('farm_id', '=', this.write.farmId);
    const episodes = new Map((await query.where('unit_id', '=', unitId).execute()).map((row) => [row.param, row]));
    this.byUnit.set(unitId, episodes);
    return episodes;
  }
}

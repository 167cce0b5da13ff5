import { randomUUID } from 'node:crypto';
import { farmInstant, shiftDay, type Day, type EventType, type HealthKind, type Instant } from '@aquafarm/domain';
import { rounded, seeded } from './random';
import { FARM, SPECIES, type Band, type FeedName, type Species, type UnitName } from './site';

export interface Entry {
  client_id: string;
  batch_id: string;
  type: EventType;
  at: Instant;
  payload: Record<string, unknown>;
  replaces?: string;
  reason?: string;
  /** For a feeding, which has no lot yet. */
  feed?: { product: FeedName; kg: number; daysAgo: number };
}

/** A batch as it truly is. Its record only knows what was sampled. */
export interface Shoal {
  id: string;
  species: Species;
  unit: UnitName;
  count: number;
  weight_g: number;
  children: number;
  sickDays: number;
  /** A multiplier on growth, so that no two batches are alike. */
  vigour: number;
}

const SAMPLE_EVERY_DAYS = 14;
/** Older days have one feeding for the whole ration, which keeps the demo quick to build. */
const DAYS_FED_TWICE = 14;

/** Grows fish day by day, and writes down what a farm would. */
export class Simulation {
  readonly entries: Entry[] = [];
  readonly shoals = new Map<string, Shoal>();
  daysAgo = 0;
  private readonly random = seeded(20_240_611);

  constructor(
    private readonly today: Day,
    private readonly unitIds: Record<UnitName, string>,
  ) {}

  stock(code: string, unit: UnitName, fish: Pick<Shoal, 'species' | 'count' | 'weight_g'>, source: object): void {
    const { species, count, weight_g } = fish;
    const payload = { code, unit_id: this.unitIds[unit], species, count, avg_weight_g: weight_g, ...source };
    this.write(this.addShoal(code, { ...fish, unit }), 'stocking', '00:00', payload);
  }

  move(code: string, unit: UnitName): void {
    const shoal = Object.assign(this.shoal(code), { unit });
    this.write(shoal, 'transfer', '06:30', { mode: 'whole', target_unit_id: this.unitIds[unit] });
  }

  /** A `size` other than 1 grades the fish: those that leave weigh that many times the average. */
  split(code: string, unit: UnitName, count: number, size: number = 1): void {
    const parent = this.shoal(code);
    const weight_g = this.take(parent, count, size);
    const child = this.addShoal(`${code}-${++parent.children}`, { species: parent.species, unit, count, weight_g });
    const payload = { mode: 'split', child_batch_id: child.id, target_unit_id: this.unitIds[unit], count };
    this.write(parent, 'transfer', '06:30', { ...payload, ...(size !== 1 && { avg_weight_g: weight_g }) });
    if (size !== 1) this.sample(parent, '06:50');
  }

  merge(code: string, into: string, count: number = this.shoal(code).count, size: number = 1): void {
    const [source, target] = [this.shoal(code), this.shoal(into)];
    this.sample(target, '06:00');
    const avg_weight_g = this.take(source, count, size);
    target.weight_g = (target.count * target.weight_g + count * avg_weight_g) / (target.count + count);
    target.count += count;
    this.write(source, 'transfer', '06:30', { mode: 'merge', target_batch_id: target.id, count, avg_weight_g });
  }

  /** With no count, the unit is emptied, and a few fish on the books are not found. */
  harvest(code: string, buyer: string, count?: number): void {
    const shoal = this.shoal(code);
    const landed = count ?? Math.round(shoal.count * this.random(0.975, 0.995));
    const total_kg = rounded((landed * shoal.weight_g) / 1000);
    shoal.count = count ? shoal.count - count : 0;
    this.write(shoal, 'harvest', '06:15', { count: landed, total_kg, buyer, ...(!count && { final: true }) });
  }

  health(code: string, kind: HealthKind, days: number, details: { withdrawal_days: number } & Entry['payload']): void {
    const start = shiftDay(this.today, -this.daysAgo);
    this.write(this.shoal(code), 'health', '07:00', { kind, start, end: shiftDay(start, days - 1), ...details });
  }

  fallSick(code: string, days: number): void {
    this.shoal(code).sickDays = days;
  }

  /** Deaths typed with a zero too many, then corrected. */
  mistypeDeaths(code: string, count: number): void {
    const shoal = this.shoal(code);
    shoal.count -= count;
    const wrong = this.write(shoal, 'mortality', '07:10', { count: count * 10, cause: 'predation' });
    const right = this.write(shoal, 'mortality', '07:10', { count, cause: 'predation' });
    Object.assign(right, { replaces: wrong.client_id, reason: 'One zero too many' });
  }

  /** The day's deaths, samplings and feedings. */
  doRounds(): void {
    for (const shoal of this.shoals.values()) {
      if (shoal.count === 0) continue;
      this.countDead(shoal);
      if (this.daysAgo % SAMPLE_EVERY_DAYS === 3) this.sample(shoal, '07:45');
      this.feed(shoal);
    }
  }

  private countDead(shoal: Shoal): void {
    const isSick = shoal.sickDays-- > 0;
    if (!isSick && this.random(0, 1) > 0.3) return;
    const share = isSick ? this.random(0.002, 0.006) : this.random(0.2, 1) * (shoal.weight_g < 20 ? 0.006 : 0.0012);
    const count = Math.ceil(shoal.count * share);
    const causes = ['unknown', 'unknown', 'predation', 'predation', 'handling', 'low oxygen'];
    const cause = isSick ? 'disease' : causes[Math.floor(this.random(0, causes.length))];
    shoal.count -= count;
    this.write(shoal, 'mortality', '07:20', { count, cause });
  }

  private feed(shoal: Shoal): void {
    const { fcr, rows } = SPECIES[shoal.species];
    const { rate_pct, product } = rows.findLast((row) => row.min_g <= shoal.weight_g) as Band;
    const appetite = this.random(0.92, 1.05) * (shoal.sickDays > 0 ? 0.6 : 1);
    const ration_g = (shoal.weight_g * rate_pct * appetite) / 100;
    const times = this.daysAgo < DAYS_FED_TWICE ? ['08:30', '15:30'] : ['08:30'];
    const kg = rounded((ration_g * shoal.count) / 1000 / times.length, 1);
    for (const time of times) this.write(shoal, 'feeding', time, {}).feed = { product, kg, daysAgo: this.daysAgo };
    shoal.weight_g += (ration_g * shoal.vigour) / fcr;
  }

  private sample(shoal: Shoal, time: string): void {
    const sample_count = shoal.weight_g < 50 ? 100 : 50;
    const total_weight_g = rounded(sample_count * shoal.weight_g * this.random(0.985, 1.015));
    this.write(shoal, 'sampling', time, { sample_count, total_weight_g });
  }

  /** Takes fish out, and gives their average weight. */
  private take(shoal: Shoal, count: number, size: number): number {
    const [weight_g, left] = [rounded(shoal.weight_g * size, 1), shoal.count - count];
    if (left > 0) shoal.weight_g = (shoal.count * shoal.weight_g - count * weight_g) / left;
    shoal.count = left;
    return weight_g;
  }

  private addShoal(code: string, fish: Pick<Shoal, 'species' | 'unit' | 'count' | 'weight_g'>): Shoal {
    const shoal = { ...fish, id: randomUUID(), children: 0, sickDays: 0, vigour: this.random(0.92, 1.04) };
    this.shoals.set(code, shoal);
    return shoal;
  }

  private shoal(code: string): Shoal {
    const shoal = this.shoals.get(code);
    if (!shoal) throw new Error(`The demo has no batch ${code} ${this.daysAgo} days ago.`);
    return shoal;
  }

  private write({ id }: Shoal, type: EventType, time: string, payload: Entry['payload']): Entry {
    const at = farmInstant(shiftDay(this.today, -this.daysAgo), time, FARM.tz);
    const entry = { client_id: randomUUID(), batch_id: id, type, at, payload };
    this.entries.push(entry);
    return entry;
  }
}

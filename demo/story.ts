import type { Simulation } from './simulation';

const tilapia = (count: number, weight_g: number) => ({ species: 'Nile tilapia', count, weight_g }) as const;
const trout = (count: number, weight_g: number) => ({ species: 'Rainbow trout', count, weight_g }) as const;
const riverbend = (seed_lot: string) => ({ hatchery: 'Riverbend Hatchery', seed_lot });
const lakeshore = (seed_lot: string) => ({ hatchery: 'Lakeshore Fry Farm', seed_lot });
const coldSprings = (seed_lot: string) => ({ hatchery: 'Cold Springs Hatchery', seed_lot });

const VACCINE = { product: 'Yersinia vaccine', dose: 'Dip, 30 s', withdrawal_days: 0 };
const OXYTETRACYCLINE = { product: 'Oxytetracycline', dose: '75 mg/kg a day, in feed', withdrawal_days: 21 };
const FLORFENICOL = { product: 'Florfenicol', dose: '10 mg/kg a day, in feed', withdrawal_days: 15 };

/** What happens besides the daily rounds, by how many days ago. */
const STORY: [number, (farm: Simulation) => void][] = [
  // A finished cycle of tilapia.
  [364, (farm) => farm.stock('TIL-01', 'Nursery', tilapia(12_000, 2), riverbend('RB-114'))],
  [305, (farm) => farm.move('TIL-01', 'Pond 1')],
  [250, (farm) => farm.split('TIL-01', 'Pond 2', 4500, 1.25)],
  [160, (farm) => farm.harvest('TIL-01-1', 'Town market', 2000)],
  [148, (farm) => farm.harvest('TIL-01-1', 'Valley Cold Store')],
  [138, (farm) => farm.harvest('TIL-01', 'Town market', 2500)],
  [125, (farm) => farm.harvest('TIL-01', 'Valley Cold Store')],

  // Two stockings that are graded, treated and mixed.
  [232, (farm) => farm.stock('TIL-02', 'Nursery', tilapia(14_000, 2), riverbend('RB-152'))],
  [205, (farm) => farm.stock('TIL-03', 'Pond 3', tilapia(6000, 4), lakeshore('LS-0907'))],
  [178, (farm) => farm.move('TIL-02', 'Pond 4')],
  [134, (farm) => farm.split('TIL-02', 'Pond 2', 4200, 1.3)],
  [118, (farm) => farm.split('TIL-02', 'Pond 1', 2400, 0.8)],
  [104, (farm) => farm.fallSick('TIL-03', 9)],
  [100, (farm) => farm.health('TIL-03', 'treatment', 10, OXYTETRACYCLINE)],
  [64, (farm) => farm.merge('TIL-02-2', 'TIL-03')],
  [38, (farm) => farm.harvest('TIL-02-1', 'Town market', 1200)],
  [24, (farm) => farm.merge('TIL-03', 'TIL-02-1', 1500, 1.25)],
  [22, (farm) => farm.mistypeDeaths('TIL-02', 12)],
  [12, (farm) => farm.harvest('TIL-02-1', 'Ridge Lodge', 1400)],
  [5, (farm) => farm.harvest('TIL-03', 'Valley Cold Store', 1800)],
  [1, (farm) => farm.harvest('TIL-02', 'Town market', 1500)],

  // New fry.
  [44, (farm) => farm.stock('TIL-04', 'Nursery', tilapia(15_000, 1.5), lakeshore('LS-1121'))],
  [44, (farm) => farm.health('TIL-04', 'quarantine', 14, { withdrawal_days: 0 })],

  // Trout being sold.
  [330, (farm) => farm.stock('TRT-01', 'Cage A', trout(6000, 12), coldSprings('CS-31'))],
  [318, (farm) => farm.health('TRT-01', 'vaccine', 1, VACCINE)],
  [200, (farm) => farm.split('TRT-01', 'Cage B', 2600, 0.85)],
  [70, (farm) => farm.harvest('TRT-01', 'Ridge Lodge', 1100)],
  [41, (farm) => farm.harvest('TRT-01', 'Valley Cold Store')],
  [19, (farm) => farm.harvest('TRT-01-1', 'Ridge Lodge', 700)],

  // Trout on hold, and a split that inherits the hold.
  [150, (farm) => farm.stock('TRT-02', 'Cage C', trout(7000, 10), coldSprings('CS-44'))],
  [139, (farm) => farm.health('TRT-02', 'vaccine', 1, VACCINE)],
  [16, (farm) => farm.fallSick('TRT-02', 8)],
  [13, (farm) => farm.health('TRT-02', 'treatment', 10, FLORFENICOL)],
  [2, (farm) => farm.split('TRT-02', 'Cage A', 3000)],
];

export function liveTheYear(farm: Simulation): void {
  for (let day = Math.max(...STORY.map(([daysAgo]) => daysAgo)); day >= 0; day--) {
    farm.daysAgo = day;
    for (const [daysAgo, happen] of STORY) if (daysAgo === day) happen(farm);
    farm.doRounds();
  }
}

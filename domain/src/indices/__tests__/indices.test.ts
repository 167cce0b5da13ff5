import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MemoryLedger } from '../../../testing/memoryLedger';
import { conversionRatios, lifeIndices } from '../indices';

const march = (day: number) => `2025-03-${String(day).padStart(2, '0')}T09:00:00.000Z`;
const rounded = (figures: (number | null)[]) => figures.map((figure) => figure && Number(figure.toFixed(2)));

function stocked(ledger: MemoryLedger, count: number, avg_weight_g: number) {
  const batch_id = randomUUID();
  const add = (type: string, day: number, payload: object) =>
    ledger.record({ batch_id, type, at: march(day), payload });
  add('stocking', 1, { unit_id: ledger.units[0], species: 'Tilapia', hatchery: 'Sanaga', count, avg_weight_g });
  return { id: batch_id, add, indices: () => lifeIndices(ledger.books[batch_id].batch, ledger.tz) };
}

test('the worked example of docs/batch-record.md', () => {
  const ledger = new MemoryLedger();
  const { add, indices } = stocked(ledger, 10_000, 5);
  add('sampling', 11, { sample_count: 100, total_weight_g: 1500 });
  add('mortality', 12, { count: 200 });
  add('health', 15, { kind: 'treatment', start: '2025-03-15', end: '2025-03-19', withdrawal_days: 10 });
  add('feeding', 20, { feed_lot_id: randomUUID(), kg: 290 });
  add('transfer', 21, { mode: 'split', child_batch_id: randomUUID(), target_unit_id: ledger.units[1], count: 4000 });
  add('harvest', 31, { count: 5700, total_kg: 228, final: true });
  const { gain_kg, fcr, economic_fcr, adg_g_day, sgr_pct_day, survival_pct } = indices();
  assert.deepEqual(
    rounded([gain_kg, fcr, economic_fcr, adg_g_day, sgr_pct_day, survival_pct]),
    [241, 1.2, 1.22, 1.17, 6.93, 97],
  );
});

test('the step in weight that a merge causes is not growth', () => {
  const ledger = new MemoryLedger();
  const [small, large] = [stocked(ledger, 1000, 10), stocked(ledger, 1000, 30)];
  large.add('transfer', 5, { mode: 'merge', target_batch_id: small.id });
  small.add('sampling', 11, { sample_count: 10, total_weight_g: 200 });
  const { gain_kg, adg_g_day, sgr_pct_day } = small.indices();
  assert.deepEqual(rounded([gain_kg, adg_g_day, sgr_pct_day]), [0, 0, 0]);
});

test('there is no FCR without feed or without gain', () => {
  assert.deepEqual(conversionRatios(0, 10, 0), { fcr: null, economic_fcr: null });
  assert.deepEqual(conversionRatios(5, 10, 10), { fcr: 0.5, economic_fcr: null });
});

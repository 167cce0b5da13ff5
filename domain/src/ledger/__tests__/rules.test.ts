import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { MemoryLedger } from '../../../testing/memoryLedger';

const march = (day: number, time = '09:00') => `2025-03-${String(day).padStart(2, '0')}T${time}:00.000Z`;

function farm(tz = 'UTC') {
  const ledger = new MemoryLedger(tz, undefined, march(31));
  const [pond, cage] = ledger.units;
  const add = (batch_id: string, type: string, at: string, payload: object, replaces?: string) =>
    ledger.record({ batch_id, type, at, payload, replaces });
  const stock = (fields: object = {}) => {
    const id = randomUUID();
    add(id, 'stocking', march(1), {
      unit_id: pond,
      species: 'Tilapia',
      hatchery: 'Sanaga',
      count: 1000,
      avg_weight_g: 5,
      ...fields,
    });
    return id;
  };
  const split = (id: string, at: string, count: number) => {
    const child = randomUUID();
    return {
      child,
      eventId: add(id, 'transfer', at, { mode: 'split', child_batch_id: child, target_unit_id: cage, count }),
    };
  };
  return { ledger, pond, add, stock, split };
}

test('a code is unique whatever its case, and a child’s is never used again', async () => {
  const { ledger, stock, split } = farm();
  const id = stock({ code: 'Té27' });
  assert.throws(() => stock({ code: ' TE27 ' }), { code: 'code_taken' });
  assert.equal((await ledger.batch(stock())).code, 'B002');
  assert.equal(await ledger.remove(split(id, march(2), 10).eventId), undefined);
  assert.equal((await ledger.batch(split(id, march(3), 10).child)).code, 'Té27-2');
});

test('an entry needs a batch that has begun, and a time that has come', () => {
  const { add, stock } = farm();
  const id = stock();
  assert.throws(() => add(id, 'mortality', march(1, '08:59'), { count: 1 }), { code: 'before_start' });
  assert.throws(() => add(id, 'mortality', march(31, '09:11'), { count: 1 }), { code: 'in_future' });
  assert.ok(add(id, 'mortality', march(31, '09:10'), { count: 1 }));
});

test('a late sampling does not override a newer one, and weighs the dead between them', async () => {
  const { ledger, add, stock } = farm();
  const id = stock();
  add(id, 'sampling', march(20), { sample_count: 10, total_weight_g: 300 });
  add(id, 'mortality', march(15), { count: 100 });
  add(id, 'sampling', march(10), { sample_count: 10, total_weight_g: 120 });
  const { avg_weight_g, totals } = await ledger.batch(id);
  assert.deepEqual([avg_weight_g, totals.dead_kg], [30, 1.2]);
});

test('deaths entered late shrink the count difference of a final harvest', async () => {
  const { ledger, add, stock } = farm();
  const id = stock();
  add(id, 'harvest', march(20), { count: 900, total_kg: 90, final: true });
  add(id, 'mortality', march(10), { count: 20 });
  const { status, count_current, days_in_culture, totals } = await ledger.batch(id);
  assert.deepEqual([status, count_current, days_in_culture, totals.count_difference], ['harvested', 0, 19, -80]);
});

test('a transfer needs another unit, and a merge the same species', () => {
  const { add, stock, pond } = farm();
  const [id, trout, tilapia] = [stock(), stock({ species: 'Trout' }), stock({ species: ' TILAPIA ' })];
  assert.throws(() => add(id, 'transfer', march(2), { mode: 'whole', target_unit_id: pond }), { code: 'same_unit' });
  assert.throws(() => add(id, 'transfer', march(2), { mode: 'merge', target_batch_id: trout }), {
    code: 'species_mismatch',
  });
  add(id, 'transfer', march(2), { mode: 'merge', target_batch_id: tilapia });
  assert.throws(() => add(tilapia, 'transfer', march(3), { mode: 'merge', target_batch_id: id }), {
    code: 'batch_empty',
  });
});

test('harvest is allowed from the first minute of the release day on the farm’s clock', () => {
  const { add, stock } = farm('Asia/Tokyo');
  const id = stock();
  add(id, 'health', march(5), { kind: 'treatment', start: '2025-03-05', end: '2025-03-09', withdrawal_days: 10 });
  const harvestAt = (at: string) => add(id, 'harvest', at, { count: 1, total_kg: 1 });
  assert.throws(
    () => harvestAt(march(18, '14:59')),
    (error: any) => error.body.allowed_on === '2025-03-19',
  );
  assert.ok(harvestAt(march(18, '15:00')));
});

test('a Technician may end an open record, but neither shorten nor delete one', async () => {
  const { ledger, add, stock } = farm();
  const id = stock();
  const open = { kind: 'treatment', start: '2025-03-05', withdrawal_days: 10 };
  const openId = add(id, 'health', march(5), open);
  ledger.profile = 'technician';
  assert.throws(() => add(id, 'health', march(5), { ...open, end: '2025-03-09', withdrawal_days: 0 }, openId), {
    code: 'forbidden',
  });
  const ended = add(id, 'health', march(5), { ...open, end: '2025-03-09' }, openId);
  assert.throws(() => add(id, 'health', march(5), { ...open, end: '2025-03-08' }, ended), { code: 'forbidden' });
  assert.equal(await ledger.remove(ended), 'forbidden');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { shiftDay } from '../../days';
import { tryRecord, type FarmCopy, type OutboxRecord } from '../../device';
import type { LedgerEvent } from '../../ledger';
import { occupantsOf, slipsOf, unitMatesOf } from '..';

const TZ = 'Asia/Manila';
const day = (n: number) => shiftDay('2026-05-01', n);
const at = (n: number, time = '02:00') => `${day(n)}T${time}:00.000Z`;
const STOCKING = { unit_id: 'pond', species: 'Tilapia', count: 10_000, avg_weight_g: 5, hatchery: 'Sanaga' };

/** A farm whose batch "a" got 10,000 fish of 5 g on day 0, and "b" 500 in another unit. */
function stockedFarm() {
  const farm = { id: 'f', name: 'Farm', country: 'PH', region: null, tz: TZ, created_at: at(0) };
  let copy = {
    rev: 1,
    farm,
    profile: 'admin',
    people: {},
    units: {},
    feed_lots: {},
    feed_tables: {},
    books: {},
  } as FarmCopy;
  let order = 0;
  const judged = (batch_id: string, type: string, when: string, payload: object, original?: LedgerEvent) => {
    const body = { client_id: `e${++order}`, batch_id, type, at: when, payload };
    const trial = tryRecord(
      copy,
      { path: '/events', body, original, order, entered_at: at(400) } as OutboxRecord,
      'user',
    );
    assert.ok(trial.outcome === 'fits' && trial.verdict?.add, JSON.stringify(trial));
    return { after: trial.after, event: trial.verdict.add };
  };
  const enter = (...args: Parameters<typeof judged>) => {
    const { after, event } = judged(...args);
    copy = after;
    return event;
  };
  const slips = (...args: Parameters<typeof judged>) => {
    const { after, event } = judged(...args);
    return slipsOf(after.books, event, TZ, args[4]);
  };
  const kinds = (...args: Parameters<typeof judged>) =>
    slips(...args)
      .map((slip) => slip.kind)
      .join();
  enter('a', 'stocking', at(0), STOCKING);
  enter('b', 'stocking', at(0), { ...STOCKING, unit_id: 'cage', count: 500 });
  return { enter, slips, kinds, batches: () => Object.values(copy.books).map((book) => book.batch) };
}

const sample = (grams: number) => ({ sample_count: 100, total_weight_g: 100 * grams });
const treatment = (start: number, end: number | null, withdrawal_days: number, product = 'Florfenicol') => ({
  ...{ kind: 'treatment', product, start: day(start), withdrawal_days },
  ...(end !== null && { end: day(end) }),
});

test('5 g, then 15 g ten days later, passes unasked', () => {
  const { enter, kinds } = stockedFarm();
  assert.equal(kinds('a', 'sampling', at(0, '03:00'), sample(5)), '');
  enter('a', 'sampling', at(0, '03:00'), sample(5));
  assert.equal(kinds('a', 'sampling', at(10), sample(15)), '');
});

test('a weight is asked about when it falls over 25 %, or grows over 15 % a day', () => {
  const { kinds, slips } = stockedFarm();
  const on = (n: number, grams: number) => kinds('a', 'sampling', at(n), sample(grams));
  assert.deepEqual([on(10, 3.75), on(10, 3.74), on(10, 20.2), on(10, 20.3)], ['', 'weight_fell', '', 'weight_leapt']);
  assert.deepEqual([on(0, 5.7), on(0, 5.8)], ['', 'weight_leapt']);
  assert.deepEqual([on(90, 150), on(90, 150_000)], ['', 'weight_leapt']);
  assert.deepEqual(slips('a', 'harvest', at(10), { count: 100, total_kg: 1500 }), [
    { kind: 'weight_leapt', weight_g: 15_000, last_g: 5, weighed_at: at(0) },
  ]);
});

test('a late sampling is held against the weight before it, not today’s', () => {
  const { enter, kinds } = stockedFarm();
  enter('a', 'sampling', at(60), sample(200));
  assert.equal(kinds('a', 'sampling', at(10), sample(12)), '');
  assert.equal(kinds('a', 'sampling', at(61), sample(12)), 'weight_fell');
});

test('a grade, and what it leaves behind, may be far from the average, but not by a thousand', () => {
  const { enter, kinds } = stockedFarm();
  const grade = (avg_weight_g: number) => ({
    mode: 'split',
    child_batch_id: 'c',
    target_unit_id: 'u',
    count: 4000,
    avg_weight_g,
  });
  assert.deepEqual(
    [2, 9, 0.009].map((grams) => kinds('a', 'transfer', at(1), grade(grams))),
    ['', '', 'weight_fell'],
  );
  enter('a', 'transfer', at(1), grade(9));
  assert.equal(kinds('a', 'sampling', at(1), sample(2.4)), '');
  enter('a', 'sampling', at(1), sample(2.4));
  assert.equal(kinds('a', 'sampling', at(2), sample(1)), 'weight_fell');
});

test('deaths are asked about over 10 % of the fish that were there', () => {
  const { slips } = stockedFarm();
  assert.deepEqual(slips('b', 'mortality', at(1), { count: 50, cause: 'unknown' }), []);
  assert.deepEqual(slips('b', 'mortality', at(1), { count: 51, cause: 'unknown' }), [
    { kind: 'many_deaths', count: 51, share_pct: 10.2 },
  ]);
});

test('the same entry on the same farm day is asked about, whatever its cause or note', () => {
  const { enter, kinds } = stockedFarm();
  enter('a', 'mortality', at(1, '17:00'), { count: 12, cause: 'unknown' });
  const again = { count: 12, cause: 'disease', note: 'By the inlet' };
  assert.equal(kinds('a', 'mortality', at(2, '15:00'), again), 'repeated');
  assert.equal(kinds('a', 'mortality', at(1, '15:00'), again), '');
  assert.equal(kinds('a', 'mortality', at(2), { ...again, count: 13 }), '');
  assert.equal(kinds('b', 'mortality', at(2), again), '');
  assert.equal(kinds('c', 'stocking', at(0), { ...STOCKING, species: 'TILAPIA' }), 'repeated');
  assert.equal(kinds('c', 'stocking', at(0), { ...STOCKING, unit_id: 'lake' }), '');
});

test('a correction is asked about only if it changes the figures', () => {
  const { enter, kinds } = stockedFarm();
  const original = enter('b', 'mortality', at(1), { count: 200, cause: 'unknown' });
  assert.equal(kinds('b', 'mortality', at(1), { count: 200, cause: 'low oxygen' }, original), '');
  assert.equal(kinds('b', 'mortality', at(1), { count: 20, cause: 'unknown' }, original), '');
  assert.equal(kinds('b', 'mortality', at(1), { count: 300, cause: 'unknown' }, original), 'many_deaths');
});

test('a withdrawal period shorter than the product’s last is asked about', () => {
  const { enter, slips, kinds } = stockedFarm();
  enter('a', 'health', at(1), treatment(1, 3, 21));
  assert.deepEqual(slips('b', 'health', at(9), treatment(9, 12, 2, 'florfenicol')), [
    { kind: 'short_withdrawal', product: 'florfenicol', days: 2, usual_days: 21 },
  ]);
  assert.equal(kinds('b', 'health', at(9), treatment(9, 12, 21)), '');
  assert.equal(kinds('b', 'health', at(9), treatment(9, 12, 0, 'Salt')), '');
});

test('a health record is asked about when its fish were in another batch on its first day', () => {
  const { enter, slips, kinds } = stockedFarm();
  enter('a', 'transfer', at(5), { mode: 'split', child_batch_id: 'c', target_unit_id: 'lake', count: 400 });
  assert.deepEqual(slips('c', 'health', at(9), treatment(4, 7, 10)), [{ kind: 'before_split', at: at(5) }]);
  assert.equal(kinds('c', 'health', at(9), treatment(5, 7, 10)), '');
  assert.equal(kinds('a', 'health', at(9), treatment(-9, -7, 10)), '');

  enter('b', 'transfer', at(5), { mode: 'merge', target_batch_id: 'a' });
  assert.deepEqual(slips('b', 'health', at(9), treatment(6, 7, 10)), [{ kind: 'after_emptied', at: at(5) }]);
  assert.equal(kinds('b', 'health', at(9), treatment(5, 7, 10)), '');

  const open = enter('c', 'health', at(9), treatment(4, null, 10));
  assert.equal(kinds('c', 'health', at(9), treatment(4, 7, 10), open), '');
});

test('mixing fish is asked about when one side is held for longer', () => {
  const { enter, slips } = stockedFarm();
  const merge = (from: string, into: string, n: number) =>
    slips(from, 'transfer', at(n), { mode: 'merge', target_batch_id: into, count: 10 });
  enter('a', 'health', at(2), treatment(2, 4, 10));
  assert.deepEqual(merge('a', 'b', 5), [{ kind: 'spreads_hold', target_id: 'b', until: day(14) }]);
  assert.deepEqual(merge('b', 'a', 5), [{ kind: 'joins_hold', target_id: 'a', until: day(14) }]);
  assert.deepEqual([merge('a', 'b', 1), merge('a', 'b', 14)], [[], []]);
  enter('b', 'health', at(2), treatment(2, 4, 10));
  assert.deepEqual(merge('a', 'b', 5), []);
  enter('a', 'health', at(3), treatment(3, null, 10));
  assert.deepEqual(merge('a', 'b', 5), [{ kind: 'spreads_hold', target_id: 'b', until: null }]);
});

test('moving fish is asked about in a quarantine, but not in a withdrawal period', () => {
  const { enter, kinds } = stockedFarm();
  enter('a', 'health', at(1), { kind: 'quarantine', start: day(1), end: day(8), withdrawal_days: 0 });
  enter('b', 'health', at(1), treatment(1, 8, 10));
  const move = (batch: string, n: number) => kinds(batch, 'transfer', at(n), { mode: 'whole', target_unit_id: 'lake' });
  assert.deepEqual([move('a', 7), move('a', 8), move('b', 7)], ['moves_quarantined', '', '']);
});

test('a unit’s occupants are those of the instant asked for', () => {
  const { enter, batches } = stockedFarm();
  enter('a', 'harvest', at(10), { count: 10_000, total_kg: 60 });
  enter('b', 'transfer', at(12), { mode: 'whole', target_unit_id: 'pond' });
  const inPond = (n: number) =>
    occupantsOf(batches(), 'pond', at(n))
      .map((batch) => batch.id)
      .join();
  assert.deepEqual([-1, 5, 11, 12].map(inPond), ['', 'a', '', 'b']);
});

test('a treatment concerns every batch that shared the water on one of its days, and no other', () => {
  const { enter, batches } = stockedFarm();
  enter('b', 'transfer', at(12), { mode: 'whole', target_unit_id: 'pond' });
  enter('b', 'transfer', at(14), { mode: 'whole', target_unit_id: 'cage' });
  enter('c', 'stocking', at(20), { ...STOCKING, unit_id: 'lake' });
  enter('a', 'transfer', at(25), { mode: 'whole', target_unit_id: 'lake' });
  const mates = (start: number, end: number | null, kind: 'treatment' | 'vaccine' = 'treatment') =>
    unitMatesOf(batches(), batches()[0]!, { kind, start: day(start), end: end === null ? null : day(end) }, TZ)
      .map((batch) => batch.id)
      .join();
  assert.deepEqual([mates(10, 16), mates(10, 12), mates(14, 16), mates(24, 26)], ['b', 'b', 'b', 'c']);
  assert.deepEqual([mates(10, 11), mates(15, 24)], ['', '']);
  assert.deepEqual([mates(10, null), mates(10, null, 'vaccine')], ['b,c', '']);
});

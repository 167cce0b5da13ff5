import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from '../../input/parse';
import { bandFor, feedTableSchema, gapsIn } from '../tables';

const band = (min_g: number, max_g: number) => ({ min_g, max_g, rate_pct: 5, product: `${min_g}-${max_g}` });
const BANDS = [band(50, 100), band(1, 10), band(10, 30)];

function problemOf(rows: unknown) {
  try {
    return void parse(feedTableSchema, { species: 'Tilapia', rows });
  } catch ({ details }: any) {
    return `${details.field} ${details.problem}`;
  }
}

test('a band holds its lower bound, and the top band its upper one too', () => {
  const found = [0.99, 1, 9.99, 10, 30, 50, 100, 100.01].map((grams) => bandFor(BANDS, grams)?.product);
  assert.deepEqual(found, [undefined, '1-10', '1-10', '10-30', undefined, '50-100', '50-100', undefined]);
  assert.equal(bandFor(BANDS, 9.999999999999998)?.product, '10-30');
});

test('gaps are the weights between bands', () => {
  assert.deepEqual(gapsIn(BANDS), [{ min_g: 30, max_g: 50 }]);
  assert.deepEqual(gapsIn([band(1, 100), band(5, 10), band(20, 30)]), []);
  assert.deepEqual(gapsIn([]), []);
});

test('a table is refused with the row at fault', () => {
  assert.equal(problemOf(BANDS), undefined);
  assert.equal(problemOf([...BANDS, band(29, 50)]), 'rows[3].min_g overlaps|3');
  assert.equal(problemOf([band(10, 10)]), 'rows[0].max_g above|10');
  assert.equal(problemOf([]), 'rows too_few|1');
  assert.equal(problemOf(undefined), 'rows required');
  assert.equal(problemOf('1-10'), 'rows not_list');
  assert.equal(problemOf([band(1, 10), null]), 'rows[1] not_object');
  assert.equal(problemOf([{ ...band(1, 10), rate_pct: 0 }]), 'rows[0].rate_pct at_least|0.01');
});

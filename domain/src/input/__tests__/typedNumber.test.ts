import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedNumber } from '../typedNumber';

test('numbers are read as people type them', () => {
  for (const typed of ['2,5', ' 2.5'])
    assert.deepEqual(readTypedNumber(typed, 'measure'), { kind: 'number', value: 2.5 });
  for (const typed of ['10 000', '10,000', '10.000'])
    assert.deepEqual(readTypedNumber(typed, 'count'), { kind: 'number', value: 10_000 });
  assert.deepEqual(readTypedNumber('1,250', 'measure'), { kind: 'ambiguous', asDecimal: 1.25, asThousands: 1250 });
  assert.deepEqual(readTypedNumber('1,2,3', 'measure'), { kind: 'unreadable' });
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import type { ObjectSchema } from 'yup';
import * as domain from '../..';
import { parseQuickly, quickPass } from '../quickPass';

const ID = '0b9d6c1e-7f3a-4c55-9a41-2f6e8d3b7c10';
const TEXTS = ['', ' ', ' Tilapia ', 'x'.repeat(121), 'x'.repeat(2001), 'a\0b', '7', 'true', 'a@example.com', 'UTC'];
const WORDS = ['whole', 'SPLIT', 'merge', ' Harvest', ID, ID.toUpperCase(), `${ID}0`];
const TIMES = [
  '2025-03-01',
  '2025-02-28',
  '2025-02-30',
  '2025-03-01T10:00+02:00',
  '2025-03-01T25:00Z',
  '2025-02-30T10:00:00.000Z',
];
const VALUES = [undefined, null, true, false, 0, -1, 1, 2.5, 15, 4000, 1e11, NaN, {}, [], ...TEXTS, ...WORDS, ...TIMES];

function byYup(schema: ObjectSchema<object>, given: object) {
  return schema.isValidSync(given, { disableStackTrace: true }) ? schema.validateSync(given) : undefined;
}

const PAYLOADS = [
  'stocking',
  'sampling',
  'mortality',
  'wholeTransfer',
  'split',
  'merge',
  'harvest',
  'recount',
  'feeding',
];

for (const name of ['envelope', ...PAYLOADS, 'reading']) {
  test(`the quick pass accepts and tidies each field of ${name}Schema exactly as yup does`, () => {
    const schema = (domain as any)[`${name}Schema`];
    const fields = Object.entries<any>(schema.fields);
    const fitting = (field: any) => VALUES.find((value) => field.isValidSync(value));
    const good = Object.fromEntries(fields.map(([key, field]) => [key, fitting(field)]));
    assert.ok(quickPass(schema, good));
    for (const [key] of fields) {
      for (const value of VALUES) {
        const given = { ...good, [key]: value };
        assert.deepEqual(quickPass(schema, given), byYup(schema, given), `${key} = ${value}`);
      }
    }
  });
}

test('a record with a test across its fields is left to yup', () => {
  const payload = { kind: 'treatment', start: '2025-03-02', end: '2025-03-01', withdrawal_days: 5 };
  assert.throws(() => parseQuickly(domain.healthSchema, payload), /end must not be before the start/);
});

test('a record with a test of its own is left to yup', () => {
  const schema = domain.recountSchema.test('never', () => false);
  assert.deepEqual(quickPass(domain.recountSchema, { count: 5 }), { count: 5 });
  assert.equal(quickPass(schema, { count: 5 }), undefined);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ObjectSchema } from 'yup';
import * as domain from '../..';
import { quickPass } from '../quickPass';

const ID = '0b9d6c1e-7f3a-4c55-9a41-2f6e8d3b7c10';
const TEXTS = ['', ' ', ' Tilapia ', 'x'.repeat(121), 'x'.repeat(2001), 'a\0b', '7', 'true', 'a@example.com', 'UTC'];
const WORDS = ['whole', 'SPLIT', 'merge', 'vaccine', 'pond', 'admin', ID, ID.toUpperCase(), `${ID}0`];
const TIMES = ['2025-03-01', '2025-02-28', '2025-02-30', '2025-03-01T10:00+02:00', '2025-03-01T25:00Z'];
const VALUES = [undefined, null, true, false, 0, -1, 1, 2.5, 15, 4000, 1e11, NaN, ...TEXTS, ...WORDS, ...TIMES];

function byYup(schema: ObjectSchema<object>, given: object) {
  return schema.isValidSync(given, { disableStackTrace: true }) ? schema.validateSync(given) : undefined;
}

test('the quick pass accepts and tidies exactly as yup does, for every field of every flat schema', () => {
  const compared: string[] = [];
  for (const [name, schema] of Object.entries<any>(domain)) {
    if (!(schema instanceof ObjectSchema)) continue;
    const fields = Object.entries<any>(schema.fields);
    const fitting = (field: any) => VALUES.find((value) => field.isValidSync?.(value, { parent: {} }));
    const good = Object.fromEntries(fields.map(([key, field]) => [key, fitting(field)]));
    if (!quickPass(schema, good)) continue;
    compared.push(name);
    for (const [key] of fields) {
      for (const value of VALUES) {
        const given = { ...good, [key]: value };
        assert.deepEqual(quickPass(schema, given), byYup(schema, given), `${name}.${key} = ${value}`);
      }
    }
  }
  for (const name of ['stocking', 'mortality', 'split', 'harvest', 'feeding', 'health', 'reading']) {
    assert.ok(compared.includes(`${name}Schema`), name);
  }
});

test('a schema with conditions or lists is left to yup', () => {
  assert.equal(quickPass(domain.stockMoveSchema, { client_id: ID, feed_lot_id: ID, kind: 'adjust', kg: 1 }), undefined);
  assert.equal(quickPass(domain.feedTableSchema, { species: 'Tilapia', rows: [] }), undefined);
});

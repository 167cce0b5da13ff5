import assert from 'node:assert/strict';
import { test } from 'node:test';
import { flag, list, measure, name, record } from '../fields';
import { parse } from '../parse';

const schema = record({ name: name(), kg: measure(0, 9), final: flag(), rows: list(name(), 3).optional() });

test('an object or list in the wrong place is refused by field, whatever its keys', () => {
  for (const field of ['name', 'kg', 'final']) {
    for (const wrong of [{ toString: 1 }, [{ toString: 1 }], [], ['1']]) {
      assert.throws(() => parse(schema, { [field]: wrong }), { code: 'invalid', message: new RegExp(`^${field} `) });
    }
  }
  assert.throws(() => parse(schema, { rows: { toString: 1 } }), { code: 'invalid' });
  assert.throws(() => parse(schema, [{ toString: 1 }]), { code: 'invalid' });
});

test('text loses what no database can store, and keeps whole emoji', () => {
  assert.equal(parse(schema, { name: 'Pond\0 🐟\ud83d' }).name, 'Pond 🐟');
});

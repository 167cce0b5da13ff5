import assert from 'node:assert/strict';
import { test } from 'node:test';
import { filletYield, parse, plantWeightsSchema, type Refusal } from '../..';

const WEIGHTS = { received_kg: 1000, gutted_kg: 880, fillet_kg: 520, rejects_kg: 15 };

function faultOf(change: object): string | null {
  try {
    parse(plantWeightsSchema, { ...WEIGHTS, ...change });
    return null;
  } catch (error) {
    const { field, problem } = (error as Refusal).details;
    return `${field} ${problem}`;
  }
}

test('the yield is fillet over received', () => assert.equal(filletYield(WEIGHTS), 52));

test('the weight that is off is named', () => {
  assert.equal(faultOf({ gutted_kg: 1001 }), 'gutted_kg above_received');
  assert.equal(faultOf({ fillet_kg: 881 }), 'fillet_kg above_gutted');
  assert.equal(faultOf({ gutted_kg: null, fillet_kg: 1001 }), 'fillet_kg above_received');
  assert.equal(faultOf({ rejects_kg: 1001 }), 'rejects_kg above_received');
  assert.equal(faultOf({ rejects_kg: -1 }), 'rejects_kg at_least|0');
  assert.equal(faultOf({ received_kg: 0 }), 'received_kg at_least|0.001');
  assert.equal(faultOf({ received_kg: null }), 'received_kg required');
});

test('weights may be equal, and gutted and rejects may be left out', () => {
  assert.equal(faultOf({ gutted_kg: 1000, fillet_kg: 1000, rejects_kg: 1000 }), null);
  assert.equal(faultOf({ gutted_kg: null, rejects_kg: undefined }), null);
});

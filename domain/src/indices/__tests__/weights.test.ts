import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { estimatedCount, sampleAverage, sampleBehind, sumOfScoops } from '../weights';

const scoop = (sample_count: number, total_weight_g: number) => ({ sample_count, total_weight_g });

test('scoops are summed, so a large one counts for more than a small one', () => {
  assert.equal(sampleAverage(sumOfScoops([scoop(30, 300), scoop(10, 200)])), 12.5);
  assert.deepEqual(sumOfScoops([scoop(1, 0.1), scoop(2, 0.2)]), scoop(3, 0.3));
});

test('a harvest by weight keeps its count when it is opened for a correction', () => {
  assert.equal(sampleBehind({ total_kg: 1000, count: estimatedCount(1000, 430) }), 430);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 1, max: 1e7 }), (grams, count) => {
      const total_kg = grams / 1000;
      assert.equal(estimatedCount(total_kg, sampleBehind({ total_kg, count })), count);
    }),
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { landmarks, thin, type WaterPoint } from '../series';

const line = fc
  .array(fc.integer({ min: 0, max: 60 }), { minLength: 1, maxLength: 900, size: 'max' })
  .map((values) => values.map((value, ms): WaterPoint => [ms, value]));
const valuesOf = (points: WaterPoint[]) => points.map(([, value]) => value);

test('a thinned line is short, in order and real, and keeps its low, high and last', () => {
  const property = fc.property(line, (points) => {
    const thinned = thin([...points].reverse());
    assert.ok(thinned.length <= 144);
    assert.deepEqual(
      thinned,
      points.filter((point) => thinned.includes(point)),
    );
    assert.equal(Math.min(...valuesOf(thinned)), Math.min(...valuesOf(points)));
    assert.equal(Math.max(...valuesOf(thinned)), Math.max(...valuesOf(points)));
    assert.equal(thinned.at(-1), points.at(-1));
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

test('landmarks taken reading by reading, in any order, are those of the whole', () => {
  const property = fc.property(
    line.chain((points) => fc.shuffledSubarray(points, { minLength: points.length })),
    (points) => {
      const running = points.reduce((kept: WaterPoint[], point) => landmarks([...kept, point]), []);
      assert.deepEqual(running, landmarks(points));
    },
  );
  fc.assert(property, { seed: 1, numRuns: 50 });
});

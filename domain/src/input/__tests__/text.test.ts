import assert from 'node:assert/strict';
import { test } from 'node:test';
import { distinctTexts } from '../text';

test('names are the same whatever their case, accents, spaces, apostrophes and dashes', () => {
  const typed = ['Silure d’Afrique', " SILURE  d'afrique", 'Truite arc–en‑ciel', 'truité arc-en-ciel', 'Tilapia'];
  assert.deepEqual(distinctTexts(typed), [typed[1], typed[3], 'Tilapia']);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readTypedTime } from '../typedTime';

test('times are read as people type them', () => {
  for (const typed of ['9:30', '09:30', '930', '0930', '9h30', '9 H 30', '9.30', '9,30', '9:30 am']) {
    assert.equal(readTypedTime(typed), '09:30', typed);
  }
  assert.deepEqual(['14', '14h', '2 PM', '12am'].map(readTypedTime), ['14:00', '14:00', '14:00', '00:00']);
});

test('what is no time of day is not guessed at', () => {
  for (const typed of ['', '24:00', '9:60', '9:3', '14pm', 'noon']) assert.equal(readTypedTime(typed), null, typed);
});

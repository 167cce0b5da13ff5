import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertHourPassed, feedingDaysDue } from '../timing';

test("the feeding deadline is 18:00 on the farm's clock, also on the day that the clocks change", () => {
  const due = (now: string) => feedingDaysDue('2026-03-28T17:00:00Z', now, 'Europe/Oslo');
  assert.deepEqual([due('2026-03-29T15:59:00Z'), due('2026-03-29T16:00:00Z')], [[], ['2026-03-29']]);
  assert.deepEqual(feedingDaysDue('2026-03-01T20:00:00Z', '2026-03-02T04:00:00Z', 'Pacific/Honolulu'), ['2026-03-01']);
});

test('a long stop catches up on a week, and a clock set back on nothing', () => {
  const days = feedingDaysDue('2026-01-01T12:00:00Z', '2026-03-10T12:00:00Z', 'UTC');
  assert.deepEqual([days.length, days[0], days.at(-1)], [7, '2026-03-03', '2026-03-09']);
  assert.deepEqual(feedingDaysDue('2026-03-10T19:00:00Z', '2026-03-08T12:00:00Z', 'UTC'), []);
});

test('an unchanged farm is looked at twice a day', () => {
  const passed = (from: string, to: string) => alertHourPassed(`2026-03-01T${from}Z`, `2026-03-01T${to}Z`, 'UTC');
  assert.deepEqual([passed('05:59', '06:00'), passed('06:00', '17:59'), passed('17:59', '18:00')], [true, false, true]);
});

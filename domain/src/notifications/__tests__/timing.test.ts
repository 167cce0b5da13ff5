import assert from 'node:assert/strict';
import { test } from 'node:test';
import { alertHourPassed, feedingDaysDue } from '../timing';

test("the feeding deadline is 18:00 on the farm's clock, also on the day that the clocks change", () => {
  const due = (now: string) => feedingDaysDue('2026-03-28T17:00:00Z', now, 'Europe/Oslo');
  assert.deepEqual([due('2026-03-29T15:59:00Z'), due('2026-03-29T16:00:00Z')], [[], ['2026-03-29']]);
});

test('farms on both sides of the date line, and off the hour, each get their own day', () => {
  const due = (from: string, to: string, tz: string) => feedingDaysDue(`2026-03-02T${from}Z`, `2026-03-02T${to}Z`, tz);
  assert.deepEqual(due('03:59', '04:00', 'Pacific/Kiritimati'), ['2026-03-02']);
  assert.deepEqual(due('03:59', '04:00', 'Pacific/Honolulu'), ['2026-03-01']);
  assert.deepEqual(due('12:14', '12:15', 'Asia/Kathmandu'), ['2026-03-02']);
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

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { endOfFarmDay, farmDay, farmInstant, farmTime, isDay, shiftDay, shiftInstant, startOfFarmDay } from '../days';

test('each farm day begins where the one before ends, also where midnight is skipped or repeated', () => {
  for (const tz of [
    'America/Santiago',
    'America/Havana',
    'Asia/Beirut',
    'Europe/Oslo',
    'Pacific/Kiritimati',
    'Asia/Kathmandu',
  ]) {
    for (let day = '2025-01-01'; day < '2026'; day = shiftDay(day, 1)) {
      const start = startOfFarmDay(day, tz);
      const days = [shiftInstant(start, -1), start, endOfFarmDay(day, tz)].map((at) => farmDay(at, tz));
      assert.deepEqual(days, [shiftDay(day, -1), day, day], `${tz} ${day}`);
    }
  }
});

test('a time on the farm’s clock goes to UTC and back', () => {
  const at = farmInstant('2025-07-01', '00:30', 'Europe/Oslo');
  assert.deepEqual([at, farmTime(at, 'Europe/Oslo')], ['2025-06-30T22:30:00.000Z', '00:30']);
});

test('a day must be on the calendar', () => {
  assert.deepEqual(['2024-02-29', '2025-02-29', '2025-2-9', '0025-02-09'].map(isDay), [true, false, false, false]);
});

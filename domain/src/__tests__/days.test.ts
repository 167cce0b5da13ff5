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

test('the farm’s clock is right on both sides of a clock change, in each zone', () => {
  const times = (tz: string) => ['00:59', '01:00', '23:59'].map((time) => farmTime(`2025-03-30T${time}:00.000Z`, tz));
  assert.deepEqual(times('Europe/Oslo'), ['01:59', '03:00', '01:59']);
  assert.deepEqual(times('Asia/Kathmandu'), ['06:44', '06:45', '05:44']);
});

test('a day must be on the calendar', () => {
  assert.deepEqual(['2024-02-29', '2025-02-29', '2025-2-9', '0025-02-09'].map(isDay), [true, false, false, false]);
});

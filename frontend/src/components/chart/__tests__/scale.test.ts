import { roundScale } from '../scale';

test('14.6 to 15 runs from the lowest tick to the highest', () => {
  const { ticks, stepsTo } = roundScale([14.6, 15], 5);
  expect(ticks.map((tick) => tick.toFixed(1))).toEqual(['14.6', '14.7', '14.8', '14.9', '15.0']);
  expect([14.6, 14.9, 15].map(stepsTo)).toEqual([0, 3, 4]);
});

test('no value falls outside its axis', () => {
  const lows = Array.from({ length: 2000 }, (_, n) => (n - 200) / 100);
  const ranges = lows.flatMap((low) => [0, 0.003, 0.04, 0.4, 0.9, 7].map((span) => [low, low + span]));
  const outside = ranges.filter((range) => {
    const { ticks, stepsTo } = roundScale(range, 5);
    return range.some((value) => stepsTo(value) < 0 || stepsTo(value) > ticks.length - 1);
  });
  expect(outside).toEqual([]);
});

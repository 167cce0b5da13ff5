import { roundScale } from '../scale';

test('a round value stands exactly on its own tick', () => {
  const { ticks, stepsTo } = roundScale([14.6, 15], 5);
  expect(ticks.map((tick) => tick.toFixed(1))).toEqual(['14.5', '14.6', '14.7', '14.8', '14.9', '15.0']);
  expect([14.6, 14.9, 15].map(stepsTo)).toEqual([1, 4, 5]);
  expect(roundScale([0, 140], 5).ticks).toEqual([0, 50, 100, 150]);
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

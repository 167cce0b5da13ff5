import { takeUnannounced } from '../push/announced';

test('an urgent alert behind the newest ten is announced, and one that only moves up is not', async () => {
  const missed = Array.from({ length: 12 }, (_, n) => ({ id: `missed ${n}`, at: '2026-03-01T18:00:00.000Z' }));
  const oxygen = { id: 'oxygen', at: '2026-03-01T17:55:00.000Z' };
  const look = (count: number, items: object[]) => takeUnannounced('user', { count, items } as never);
  await look(0, []);
  expect(await look(13, [...missed.slice(0, 10), oxygen])).toContain(oxygen);
  expect(await look(12, [...missed.slice(1, 11), oxygen])).toEqual([]);
});

import { createFormat } from '../format';

test('stock shows to the gram, where other weights are rounded', () => {
  const { kg, stock } = createFormat('fr', 'UTC');
  expect([kg(19.96), stock(19.96)]).toEqual(['20\u00a0kg', '19,96\u00a0kg']);
});

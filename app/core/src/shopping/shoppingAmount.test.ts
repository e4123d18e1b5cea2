import { toShoppingAmount } from './shoppingAmount';

test.each([
  [999, 'g', 'metric', 999, 'g'],
  [1100, 'g', 'metric', 1.1, 'kg'],
  [1101, 'g', 'metric', 1.2, 'kg'],
  [1500, 'ml', 'metric', 1.5, 'l'],
  [100, 'g', 'imperial', 3.6, 'oz'],
  [1000, 'g', 'imperial', 2.3, 'lb'],
  [330, 'ml', 'imperial', 330, 'ml'],
] as const)('%d %s in %s units is %d %s', (grams, basisUnit, units, value, unit) => {
  expect(toShoppingAmount({ grams, basisUnit }, units)).toMatchObject({ value, unit });
});

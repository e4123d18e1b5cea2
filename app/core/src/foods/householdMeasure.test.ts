import { toHouseholdMeasure } from './householdMeasure';

test.each([
  { foodId: 'white-rice-cooked', grams: 275, quantity: 1.75, unit: 'cups' },
  { foodId: 'white-rice-cooked', grams: 80, quantity: 0.5, unit: 'cup' },
  { foodId: 'almonds', grams: 5, quantity: 4, unit: 'nuts' },
  { foodId: 'whole-eggs', grams: 55, quantity: 1, unit: 'large egg' },
])('states $grams g of $foodId as $quantity $unit', ({ foodId, grams, quantity, unit }) => {
  expect(toHouseholdMeasure(foodId, grams)).toEqual({ quantity, unit });
});

test.each([0, 10, 35])('returns null for %d g of banana, far less than half of one', (grams) => {
  expect(toHouseholdMeasure('banana', grams)).toBeNull();
});

test('returns null for a food that is not a staple', () => {
  expect(toHouseholdMeasure('custom-1', 100)).toBeNull();
});

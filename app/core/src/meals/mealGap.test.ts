import { CHICKEN_ID, createChickenMeal, createStapleMeal, RICE_ID } from '../testing/mealFixtures';
import { calculateMealGap, findMostLackingGroup } from './mealGap';

test('reports each macro in whole grams', () => {
  expect(calculateMealGap(createChickenMeal()).macros).toMatchObject({
    protein: { totalG: 38, targetG: 37, gapG: 1, status: 'over' },
    carb: { totalG: 94, targetG: 94, gapG: 0, status: 'onTarget' },
  });
});

test.each([
  [99, true],
  [100, false],
])('with 94 g carbs against %d g, isOnTarget is %s', (carbG, expected) => {
  expect(calculateMealGap(createChickenMeal({ carbG })).isOnTarget).toBe(expected);
});

test('names the macro that is furthest from its target', () => {
  const gap = calculateMealGap(createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 280, almonds: 5 }));

  expect(gap.furthestMacro).toBe('carb');
  expect(gap.macros.carb).toMatchObject({ gapG: 14, status: 'short' });
});

test('findMostLackingGroup compares shortfalls by energy', () => {
  expect(findMostLackingGroup(createChickenMeal({ carbG: 106, fatG: 15 }))).toBe('fat');
});

import fc from 'fast-check';

import { FOOD_GROUPS, sumNutrients } from '../foods';
import { addItem } from '../meals';
import type { Meal } from '../plan';
import {
  CHICKEN_ID,
  createChickenDay,
  createStapleMeal,
  getStaple,
  markEaten,
} from '../testing/mealFixtures';
import { weekPlanArbitrary } from '../testing/weekPlanArbitrary';
import { createShoppingList } from './shoppingList';

function listSections(...meals: Meal[]) {
  return createShoppingList(meals.map((meal) => ({ ...createChickenDay(), meals: [meal] })));
}

function listItems(...meals: Meal[]) {
  return listSections(...meals).flatMap(({ items }) => items);
}

test('totals both states of a food as its raw weight, under one key', () => {
  const items = listItems(
    createStapleMeal({ [CHICKEN_ID]: 90 }),
    createStapleMeal({ 'chicken-breast-raw': 100 }),
  );

  expect(items).toMatchObject([
    { key: 'chicken-breast-raw', preparationState: 'raw', grams: 224, count: null },
  ]);
});

test.each([
  [5, 1, 'banana'],
  [120, 1, 'banana'],
  [150, 2, 'bananas'],
])('counts %d g as %d %s', (grams, quantity, unit) => {
  expect(listItems(createStapleMeal({ banana: grams }))[0]?.count).toEqual({ quantity, unit });
});

test('omits eaten items and skipped meals', () => {
  const items = listItems(
    markEaten(createStapleMeal({ banana: 100, almonds: 10 }), 'banana'),
    createStapleMeal({ apple: 100 }, { skipped: true }),
  );

  expect(items).toMatchObject([{ key: 'almonds' }]);
});

test('orders by store section and then by name', () => {
  expect(listSections(createStapleMeal({ almonds: 10, banana: 100, apple: 100 }))).toMatchObject([
    { section: 'produce', items: [{ key: 'apple' }, { key: 'banana' }] },
    { section: 'pantry', items: [{ key: 'almonds' }] },
  ]);
});

test('lists a catalog food unconverted, in the section "other"', () => {
  const catalogFood = { ...getStaple(CHICKEN_ID), id: 'f123', staple: false };

  expect(listSections(addItem(createStapleMeal({}), catalogFood, 60))).toMatchObject([
    { section: 'other', items: [{ key: 'f123', grams: 60 }] },
  ]);
});

test.each(FOOD_GROUPS)(
  'the listed %s foods supply as much of the macro as the planned ones',
  (group) => {
    fc.assert(
      fc.property(weekPlanArbitrary, ({ days }) => {
        const plannedItems = days
          .flatMap((day) => day.meals.flatMap((meal) => meal.items))
          .filter((item) => item.group === group);
        const listedPortions = createShoppingList(days)
          .flatMap(({ items }) => items.filter((item) => item.group === group))
          .map(({ key, grams }) => ({ per100g: getStaple(key).per100g, grams }));
        const maxRoundingErrorG = sumNutrients(
          listedPortions.map((portion) => ({ ...portion, grams: 0.5 })),
        )[group];

        const differenceG = sumNutrients(listedPortions)[group] - sumNutrients(plannedItems)[group];
        expect(Math.abs(differenceG)).toBeLessThanOrEqual(maxRoundingErrorG);
      }),
      { seed: 1, numRuns: 30 },
    );
  },
);

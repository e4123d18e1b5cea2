import fc from 'fast-check';

import { isFoodAllowed } from '../foods';
import { addItem } from '../meals/editItems';
import type { FoodPreferences } from '../profile';
import { createProfile } from '../testing/createProfile';
import {
  CHICKEN_ID,
  createChickenMeal,
  getStaple,
  markEaten,
  RICE_ID,
} from '../testing/mealFixtures';
import {
  createGeneratedWeek,
  foodPreferencesArbitrary,
  getMealAt,
  listFoodIds,
  listWeekItems,
  regenerateWeek,
  storeMeal,
} from '../testing/planFixtures';

const WEEK = createGeneratedWeek();

/** Monday's meal at index 2. */
const LUNCH = createChickenMeal();

describe('a new exclusion', () => {
  const profile = createProfile({ foodPreferences: { exclusions: ['treeNut'] } });

  test('replaces only the excluded food of a meal', () => {
    const week = regenerateWeek(storeMeal(WEEK, LUNCH), { profile });

    expect(listFoodIds(getMealAt(week, 0, 2).items)).toEqual([
      CHICKEN_ID,
      RICE_ID,
      expect.not.stringMatching('almonds'),
    ]);
  });

  test('replaces an excluded food in a partly eaten meal and keeps its other items', () => {
    const meal = markEaten(LUNCH, CHICKEN_ID);

    const week = regenerateWeek(storeMeal(WEEK, meal), { profile, weightKg: 100 });

    expect(getMealAt(week, 0, 2).items).toMatchObject([
      ...meal.items.slice(0, 2),
      { group: 'fat', foodId: expect.not.stringMatching('almonds') },
    ]);
  });

  test('keeps an excluded food that is eaten', () => {
    const meal = markEaten(LUNCH, 'almonds');

    const week = regenerateWeek(storeMeal(WEEK, meal), { profile });

    expect(getMealAt(week, 0, 2)).toBe(meal);
  });

  test('replaces an excluded addition with a similar food', () => {
    const meal = addItem(LUNCH, getStaple('almond-butter'), 20);

    const week = regenerateWeek(storeMeal(WEEK, meal), { profile });

    expect(getMealAt(week, 0, 2).items.at(-1)).toMatchObject({
      foodId: 'peanut-butter',
      grams: 20,
      origin: 'added',
    });
  });
});

test.each<Record<'original' | 'stricter', Partial<FoodPreferences>>>([
  { original: {}, stricter: { diet: 'vegan' } },
  { original: { diet: 'vegetarian' }, stricter: { diet: 'vegan' } },
  { original: {}, stricter: { excludedFoodIds: [CHICKEN_ID] } },
])('restores the plan of $original after $stricter is lifted', ({ original, stricter }) => {
  const profile = createProfile({ foodPreferences: original });
  const previousProfile = createProfile({ foodPreferences: stricter });

  const week = regenerateWeek(createGeneratedWeek(previousProfile), { profile, previousProfile });

  expect(week).toEqual(createGeneratedWeek(profile));
});

test('leaves no uneaten excluded food under any preferences', () => {
  const meal = markEaten(addItem(LUNCH, getStaple('cheddar'), 20), RICE_ID);

  fc.assert(
    fc.property(foodPreferencesArbitrary, (foodPreferences) => {
      const week = regenerateWeek(storeMeal(WEEK, meal), {
        profile: createProfile({ foodPreferences }),
      });

      const excludedItems = listWeekItems(week).filter(
        ({ eaten, foodId }) => !eaten && !isFoodAllowed(foodId, foodPreferences),
      );
      expect(excludedItems).toEqual([]);
    }),
    { seed: 1 },
  );
});

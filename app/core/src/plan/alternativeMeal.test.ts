import { isFoodAllowed } from '../foods';
import { addItem } from '../meals/editItems';
import { calculateMealGap } from '../meals/mealGap';
import type { Profile } from '../profile';
import { createProfile } from '../testing/createProfile';
import {
  createChickenMeal,
  getItemByFoodId,
  getStaple,
  markEaten,
  RICE_ID,
} from '../testing/mealFixtures';
import {
  createGeneratedWeek,
  getDayAt,
  getMealAt,
  listFoodIds,
  regenerateWeek,
  storeMeal,
} from '../testing/planFixtures';
import { generateAlternativeMeal } from './alternativeMeal';
import type { Meal } from './planDay';

const WEEK = createGeneratedWeek();

/** Returns the results of up to `callCount` successive calls for a meal of Monday. */
function listAlternatives(
  meal: Meal,
  callCount: number,
  profile: Profile = createProfile(),
): Meal[] {
  if (callCount === 0) return [];
  const day = getDayAt(storeMeal(WEEK, meal), 0);
  const alternative = generateAlternativeMeal({ profile, day, mealId: meal.id });
  return alternative ? [alternative, ...listAlternatives(alternative, callCount - 1, profile)] : [];
}

describe.each(getDayAt(WEEK, 0).meals)('ten calls for the meal at index $index', (meal) => {
  const alternatives = listAlternatives(meal, 10);

  test('return ten new combinations', () => {
    const combinations = [meal, ...alternatives].map(({ items }) => listFoodIds(items).join());

    expect(new Set(combinations).size).toBe(11);
  });

  test('return only meals that are on target', () => {
    expect(alternatives.filter((alternative) => !calculateMealGap(alternative).isOnTarget)).toEqual(
      [],
    );
  });

  test('change the protein each time', () => {
    const proteinIds = [meal, ...alternatives].map(({ items }) => items[0]?.foodId);

    expect(proteinIds.filter((foodId, index) => foodId === proteinIds[index - 1])).toEqual([]);
  });
});

test('obeys the food preferences', () => {
  const profile = createProfile({ foodPreferences: { diet: 'vegan', exclusions: ['treeNut'] } });

  const items = listAlternatives(createChickenMeal(), 10, profile).flatMap((meal) => meal.items);

  expect(items.filter(({ foodId }) => isFoodAllowed(foodId, profile.foodPreferences))).toHaveLength(
    30,
  );
});

test('keeps an eaten item as the only item of its group', () => {
  const meal = markEaten(createChickenMeal(), RICE_ID);

  const [alternative] = listAlternatives(meal, 1);

  expect(alternative?.items.filter(({ group }) => group === 'carb')).toEqual([
    getItemByFoodId(meal, RICE_ID),
  ]);
});

test('keeps an addition', () => {
  const meal = addItem(createChickenMeal(), getStaple('broccoli'), 100);

  const [alternative] = listAlternatives(meal, 1);

  expect(alternative?.items).toContain(getItemByFoodId(meal, 'broccoli'));
});

test('returns null if every item is eaten', () => {
  expect(listAlternatives(markEaten(createChickenMeal()), 1)).toEqual([]);
});

test.each(listAlternatives(getMealAt(WEEK, 0, 2), 3))(
  'alternative %# survives regeneration',
  (meal) => {
    expect(getMealAt(regenerateWeek(storeMeal(WEEK, meal)), 0, meal.index)).toEqual(meal);
  },
);

test("an alternative to the week's last chicken meal survives regeneration", () => {
  const day = getDayAt(WEEK, 6);
  const meal = getMealAt(WEEK, 6, 2);
  const alternative = generateAlternativeMeal({ profile: createProfile(), day, mealId: meal.id });

  const week = regenerateWeek(storeMeal(WEEK, alternative ?? meal), { today: day.date });

  expect(getMealAt(week, 6, 2)).toEqual(alternative);
});

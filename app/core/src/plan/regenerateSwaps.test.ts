import { addDays } from '../calendar';
import { STAPLES, type Food } from '../foods';
import { swapItem } from '../meals/editItems';
import { calculateMealGap } from '../meals/mealGap';
import { createProfile, MONDAY } from '../testing/createProfile';
import {
  CHICKEN_ID,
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
  listWeekItems,
  regenerateWeek,
  storeMeal,
} from '../testing/planFixtures';
import { planDaySchema, type Meal } from './planDay';
import type { RegenerationInput } from './weekPlan';

const WEEK = createGeneratedWeek();
const NEXT_MONDAY = addDays(MONDAY, 7);
const COD = getStaple('cod-cooked');
const DIET_SODA: Food = {
  id: 'custom-1',
  name: 'Diet soda',
  brand: null,
  group: 'carb',
  staple: false,
  per100g: { kcal: 0, protein: 0, carb: 0, fat: 0 },
  serving: { description: '1 can', grams: 355 },
  basisUnit: 'ml',
  preparationState: null,
};

/** Swaps `food` for the item of its group. */
function swapFood(food: Food, meal: Meal = createChickenMeal()): Meal {
  const item = meal.items.find(({ group }) => group === food.group);
  if (!item) throw new RangeError(`meal ${meal.id} has no ${food.group} item`);
  return swapItem(meal, item.id, food);
}

/** Stores a meal of Monday, regenerates the week and returns that meal. */
function regenerateMeal(meal: Meal, overrides: Partial<RegenerationInput> = {}): Meal {
  return getMealAt(regenerateWeek(storeMeal(WEEK, meal), overrides), 0, meal.index);
}

/** Stores a meal of Monday and returns the same meal of the next week. */
function inheritMeal(meal: Meal): Meal {
  const previousWeekDays = storeMeal(WEEK, meal);
  return getMealAt(
    regenerateWeek([], { weekStartDate: NEXT_MONDAY, previousWeekDays }),
    0,
    meal.index,
  );
}

test('keeps a swapped food and solves its grams again', () => {
  const meal = regenerateMeal(swapFood(COD), { weightKg: 110 });

  expect(meal.items[0]).toMatchObject({ foodId: COD.id, origin: 'swapped' });
  expect(calculateMealGap(meal).isOnTarget).toBe(true);
});

test('does not move swapped-out chicken to another meal', () => {
  const week = regenerateWeek(storeMeal(WEEK, swapFood(COD)));

  expect(listFoodIds(listWeekItems([getDayAt(week, 0)]))).not.toContain(CHICKEN_ID);
});

test('meets the protein target with salmon in a 6 g fat meal', () => {
  const meal = regenerateMeal(swapFood(getStaple('salmon-cooked')));

  expect(calculateMealGap(meal).macros.protein.gapG).toBeLessThanOrEqual(5);
});

test('keeps the foods beside a swap that puts the fat target out of reach', () => {
  const meal = regenerateMeal(swapFood(getStaple('salmon-cooked')));

  expect(listFoodIds(meal.items)).toEqual(['salmon-cooked', RICE_ID, 'almonds']);
});

test.each([getStaple('broccoli'), DIET_SODA])(
  'keeps the grams of $name, which cannot supply the carbs',
  (food) => {
    const swappedMeal = swapFood(food);

    const carbItems = regenerateMeal(swappedMeal).items.filter(({ group }) => group === 'carb');

    expect(carbItems).toEqual([getItemByFoodId(swappedMeal, food.id)]);
  },
);

test('keeps any swapped staple, at 1,000 g or less', () => {
  for (const staple of STAPLES) {
    const meal = planDaySchema.shape.meals.element.parse(regenerateMeal(swapFood(staple)));

    expect(getItemByFoodId(meal, staple.id).grams).toBeLessThanOrEqual(1000);
  }
});

test('converts a swapped food to the state that preferredFoodIds names', () => {
  const meal = regenerateMeal(swapFood(COD), { preferredFoodIds: ['cod-raw'] });

  expect(meal.items[0]).toMatchObject({ foodId: 'cod-raw', origin: 'swapped' });
});

test('replaces a swapped food that no longer fits its group', () => {
  const meal = regenerateMeal(swapFood({ ...getStaple('lentils-cooked'), group: 'protein' }));

  expect(meal.items[0]).toMatchObject({ foodId: CHICKEN_ID, origin: 'generated' });
});

test('replaces a swapped food that is excluded', () => {
  const profile = createProfile({ foodPreferences: { exclusions: ['fish'] } });

  const meal = regenerateMeal(swapFood(COD), { profile });

  expect(meal.items[0]).toMatchObject({ foodId: CHICKEN_ID, origin: 'generated' });
});

describe('a new week', () => {
  test('inherits the swap of the same weekday and meal index, uneaten', () => {
    const meal = inheritMeal(markEaten(swapFood(COD)));

    expect(meal.items[0]).toMatchObject({
      foodId: COD.id,
      origin: 'swapped',
      eaten: false,
      mealId: `${NEXT_MONDAY}-2`,
    });
  });

  test('selects main-meal foods around cod that was swapped into a snack', () => {
    const meal = inheritMeal(swapFood(COD, getMealAt(WEEK, 0, 1)));

    for (const { foodId } of meal.items) {
      expect(getStaple(foodId).selection?.mealTypes).toContain('main');
    }
  });

  test('does not inherit into a day that is already stored', () => {
    const nextWeek = createGeneratedWeek(createProfile(), NEXT_MONDAY);

    const week = regenerateWeek(nextWeek, {
      weekStartDate: NEXT_MONDAY,
      previousWeekDays: storeMeal(WEEK, swapFood(COD)),
    });

    expect(week).toEqual(nextWeek);
  });
});

test('the first week after an absence inherits the swaps of the last stored week', () => {
  const meal = swapFood(COD);

  const week = regenerateWeek([], {
    weekStartDate: addDays(NEXT_MONDAY, 21),
    previousWeekDays: storeMeal(WEEK, meal),
  });

  expect(getMealAt(week, 0, meal.index).items[0].foodId).toBe(COD.id);
});

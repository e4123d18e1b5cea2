import { findStaple, type Staple } from '../foods';
import { createMealItem, type Meal, type MealItem, type PlanDay } from '../plan';
import { MONDAY } from './createProfile';

export const CHICKEN_ID = 'chicken-breast-cooked';
export const RICE_ID = 'white-rice-cooked';

export function getStaple(foodId: string): Staple {
  const staple = findStaple(foodId);
  if (!staple) throw new RangeError(`foodId "${foodId}" is not a staple`);
  return staple;
}

/** Returns a meal of staples with targets of 37 g protein, 94 g carbs and 6 g fat. */
export function createStapleMeal(
  gramsByFoodId: Record<string, number>,
  overrides: Partial<Meal> = {},
): Meal {
  const { date = MONDAY, index = 2 } = overrides;
  const meal: Meal = {
    id: `${date}-${index}`,
    date,
    index,
    time: '13:30',
    isAfterMidnight: false,
    trainingRole: null,
    skipped: false,
    removedGroups: [],
    proteinG: 37,
    carbG: 94,
    fatG: 6,
    ...overrides,
    items: [],
  };
  for (const [foodId, grams] of Object.entries(gramsByFoodId)) {
    meal.items.push(createMealItem({ meal, food: getStaple(foodId), grams, origin: 'generated' }));
  }
  return meal;
}

/** Returns chicken, rice and almonds, within 1 g of each default target. */
export function createChickenMeal(overrides: Partial<Meal> = {}): Meal {
  return createStapleMeal({ [CHICKEN_ID]: 90, [RICE_ID]: 330, almonds: 5 }, overrides);
}

/** Returns a high day of the reference profile whose first `eatenMealCount` meals are eaten. */
export function createChickenDay({ date = MONDAY, eatenMealCount = 0 } = {}): PlanDay {
  const gramsByFoodId = { [CHICKEN_ID]: 95, [RICE_ID]: 215, almonds: 10 };
  const targets = { proteinG: 37, carbG: 62, fatG: 9 };
  const meals = ['06:30', '10:00', '13:30', '17:00', '20:30'].map((time, index) =>
    index === 2
      ? createChickenMeal({ date })
      : createStapleMeal(gramsByFoodId, { date, index, time, ...targets }),
  );
  return {
    date,
    dayType: 'high',
    kcal: 2496,
    proteinG: 187,
    carbG: 343,
    fatG: 42,
    isBackfilled: false,
    meals: meals.map((meal) => (meal.index < eatenMealCount ? markEaten(meal) : meal)),
    offPlanEntries: [],
  };
}

export function updateMealAt(day: PlanDay, index: number, update: (meal: Meal) => Meal): PlanDay {
  return { ...day, meals: day.meals.map((meal) => (meal.index === index ? update(meal) : meal)) };
}

export function getItemByFoodId(meal: Meal, foodId: string): MealItem {
  const item = meal.items.find((candidate) => candidate.foodId === foodId);
  if (!item) throw new RangeError(`foodId "${foodId}" is not in meal ${meal.id}`);
  return item;
}

export function toGramsByFoodId({ items }: Meal): Record<string, number> {
  return Object.fromEntries(items.map(({ foodId, grams }) => [foodId, grams]));
}

/** Marks the items of `foodId` eaten, or every item if it is omitted. */
export function markEaten(meal: Meal, foodId?: string): Meal {
  const items = meal.items.map((item) =>
    foodId === undefined || item.foodId === foodId ? { ...item, eaten: true } : item,
  );
  return { ...meal, items };
}

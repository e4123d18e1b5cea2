import type { Meal, MealItem, PlanDay } from '../plan/planDay';

export function getMeal(day: PlanDay, mealId: string): Meal {
  const meal = day.meals.find(({ id }) => id === mealId);
  if (!meal) throw new RangeError(`mealId "${mealId}" is not a meal of ${day.date}`);
  return meal;
}

export function getMealItem(meal: Meal, itemId: string): MealItem {
  const item = meal.items.find(({ id }) => id === itemId);
  if (!item) throw new RangeError(`itemId "${itemId}" is not an item of meal ${meal.id}`);
  return item;
}

/** Replaces each meal of `day` with the element of `meals` that has its id, if there is one. */
export function replaceMeals(day: PlanDay, meals: readonly Meal[]): PlanDay {
  return { ...day, meals: day.meals.map((meal) => meals.find(({ id }) => id === meal.id) ?? meal) };
}

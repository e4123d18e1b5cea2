import type { Nutrients } from '../foods/food';
import { sumNutrients } from '../foods/nutrients';
import type { Meal, PlanDay } from '../plan/planDay';

/** Returns the total of the eaten items and the off-plan entries of `day`. */
export function sumEatenNutrients(day: PlanDay): Nutrients {
  const eatenItems = day.meals.flatMap((meal) => meal.items.filter((item) => item.eaten));
  return sumNutrients([...eatenItems, ...day.offPlanEntries]);
}

export function hasEatenItem(meal: Meal): boolean {
  return meal.items.some((item) => item.eaten);
}

export function isMealEaten(meal: Meal): boolean {
  return meal.items.length > 0 && meal.items.every((item) => item.eaten);
}

/** Returns whether `meal` is not skipped and has an uneaten item. */
export function isMealPending(meal: Meal): boolean {
  return !meal.skipped && meal.items.some((item) => !item.eaten);
}

/** Returns whether `day` counts toward adherence and averages. */
export function isDayTracked(day: PlanDay): boolean {
  return !day.isBackfilled || day.meals.some(hasEatenItem) || day.offPlanEntries.length > 0;
}

/** Sets `eaten` on the items with `itemIds`. Eating from a skipped meal ends the skip. */
export function markItemsEaten(meal: Meal, itemIds: readonly string[], eaten: boolean): Meal {
  return {
    ...meal,
    skipped: meal.skipped && !eaten,
    items: meal.items.map((item) => (itemIds.includes(item.id) ? { ...item, eaten } : item)),
  };
}

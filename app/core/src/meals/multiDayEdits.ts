import { getWeekStartDate, type LocalDate } from '../calendar';
import { findCounterpart, type Food } from '../foods';
import { hasEatenItem } from '../intake/intake';
import { createMealItem } from '../plan/mealItems';
import type { Meal, MealItem, PlanDay } from '../plan/planDay';
import { swapItem, switchItemState } from './editItems';
import { fitMealToTarget } from './fitMeal';
import { isSameFood } from './stapleStates';

export interface WeekSwap {
  /** The food to replace, in either of its states. */
  replacedFoodId: string;
  food: Food;
  /** Any date of the week to change. */
  weekDate: LocalDate;
  today: LocalDate;
}

/** Applies `edit` to each uneaten item that `isMatch` accepts, and returns the changed meals. */
function editMatchingItems(
  meals: readonly Meal[],
  isMatch: (item: MealItem) => boolean,
  edit: (meal: Meal, itemId: string) => Meal,
): Meal[] {
  return meals.flatMap((meal) => {
    const items = meal.items.filter((item) => !item.eaten && isMatch(item));
    return items.length === 0 ? [] : [items.reduce((result, { id }) => edit(result, id), meal)];
  });
}

/**
 * Repeats a swap for the week's uneaten items from `today` on, each with its own preset grams.
 * Returns the changed meals.
 */
export function swapAcrossWeek(
  days: readonly PlanDay[],
  { replacedFoodId, food, weekDate, today }: WeekSwap,
): Meal[] {
  const weekStartDate = getWeekStartDate(weekDate);
  const remainingMeals = days
    .filter(({ date }) => date >= today && getWeekStartDate(date) === weekStartDate)
    .flatMap((day) => day.meals.filter((meal) => !meal.skipped));
  return editMatchingItems(
    remainingMeals,
    ({ foodId }) => foodId !== food.id && isSameFood(foodId, replacedFoodId),
    (meal, itemId) => swapItem(meal, itemId, food),
  );
}

/** Converts each uneaten item of the other state of `foodId` to it. Returns the changed meals. */
export function switchStateAcrossDays(days: readonly PlanDay[], foodId: string): Meal[] {
  const counterpartId = findCounterpart(foodId)?.id;
  return editMatchingItems(
    days.flatMap((day) => day.meals),
    (item) => item.foodId === counterpartId,
    switchItemState,
  );
}

function copyItems(source: Meal, destination: Meal): Meal {
  const meal: Meal = { ...destination, removedGroups: source.removedGroups, items: [] };
  for (const item of source.items) {
    // As `swapped`, a copied food survives regeneration.
    const origin = item.origin === 'added' ? 'added' : 'swapped';
    const food = { ...item, id: item.foodId };
    meal.items.push(createMealItem({ meal, food, grams: item.grams, origin }));
  }
  return meal;
}

/**
 * Returns the meal of `day` that a copy of `source` replaces: the one with its index, unless that
 * is `source` itself, is skipped or has an eaten item.
 */
function findCopyDestination(source: Meal, day: PlanDay): Meal | undefined {
  return day.meals.find(
    (meal) =>
      meal.index === source.index && meal.id !== source.id && !meal.skipped && !hasEatenItem(meal),
  );
}

/** Returns the destination meals in `days` with the foods of `source`, fitted to their targets. */
export function copyMealToDays(source: Meal, days: readonly PlanDay[]): Meal[] {
  return days
    .flatMap((day) => findCopyDestination(source, day) ?? [])
    .map((destination) => copyItems(source, destination))
    .map((meal) => fitMealToTarget(meal, { keepsEveryItem: true }).meal);
}

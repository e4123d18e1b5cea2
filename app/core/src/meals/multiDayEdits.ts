import { getWeekStartDate, type LocalDate } from '../calendar';
import type { Food } from '../foods';
import { hasEatenItem } from '../intake/intake';
import { createMealItem } from '../plan/mealItems';
import type { Meal, PlanDay } from '../plan/planDay';
import { swapItem } from './editItems';
import { fitMealToTarget } from './fitMeal';
import { replaceMeals } from './mealLookup';
import { isSameFood } from './stapleStates';

/** The new values of the meals that an edit changes, and of the days that hold them. */
export interface MultiDayEdit {
  meals: Meal[];
  days: PlanDay[];
}

export interface WeekSwap {
  /** The food to replace, in either of its states. */
  replacedFoodId: string;
  food: Food;
  /** Any date of the week to change. */
  weekDate: LocalDate;
  today: LocalDate;
}

function createMultiDayEdit(days: readonly PlanDay[], meals: Meal[]): MultiDayEdit {
  const changedDays = days.filter((day) => meals.some((meal) => meal.date === day.date));
  return { meals, days: changedDays.map((day) => replaceMeals(day, meals)) };
}

/** Repeats a swap for the week's uneaten items from `today` on, each with its own preset grams. */
export function swapAcrossWeek(
  days: readonly PlanDay[],
  { replacedFoodId, food, weekDate, today }: WeekSwap,
): MultiDayEdit {
  const weekStartDate = getWeekStartDate(weekDate);
  const remainingMeals = days
    .filter(({ date }) => date >= today && getWeekStartDate(date) === weekStartDate)
    .flatMap((day) => day.meals.filter((meal) => !meal.skipped));

  const swappedMeals = remainingMeals.flatMap((meal) => {
    const swappedMeal = meal.items
      .filter(
        ({ eaten, foodId }) => !eaten && foodId !== food.id && isSameFood(foodId, replacedFoodId),
      )
      .reduce((result, item) => swapItem(result, item.id, food), meal);
    return swappedMeal === meal ? [] : [swappedMeal];
  });
  return createMultiDayEdit(days, swappedMeals);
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
export function findCopyDestination(source: Meal, day: PlanDay): Meal | undefined {
  return day.meals.find(
    (meal) =>
      meal.index === source.index && meal.id !== source.id && !meal.skipped && !hasEatenItem(meal),
  );
}

/** Copies the foods of `source` to `days`, with grams fitted to each destination's targets. */
export function copyMealToDays(source: Meal, days: readonly PlanDay[]): MultiDayEdit {
  const copiedMeals = days
    .flatMap((day) => findCopyDestination(source, day) ?? [])
    .map((destination) => copyItems(source, destination))
    .map((meal) => fitMealToTarget(meal, { keepsEveryItem: true }).meal);
  return createMultiDayEdit(days, copiedMeals);
}

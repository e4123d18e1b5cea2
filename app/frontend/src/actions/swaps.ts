import {
  addItem,
  swapAcrossWeek,
  swapItem,
  type Food,
  type Meal,
  type MealSlot,
  type WeekSwap,
} from '@macrocycle/core';

import { getActivePlan, type ActionContext } from './action';
import { recordFoodUse } from './foodUsage';
import { editUpcomingMeals } from './mealEdits';
import { editMeal, type Revision } from './planEdits';

export interface FoodSelection {
  slot: MealSlot;
  food: Food;
}

/** Swaps the item of `slot` for `food`, or adds `food` if `slot` has no item, at the preset grams. */
export async function applyFood(
  context: ActionContext,
  { slot: { meal, itemId }, food }: FoodSelection,
): Promise<Revision<Meal>> {
  await recordFoodUse(context, food);
  return editMeal(context, {
    meal,
    edit: (storedMeal) =>
      itemId === null ? addItem(storedMeal, food) : swapItem(storedMeal, itemId, food),
  });
}

export async function applyWeekSwap(
  context: ActionContext,
  weekSwap: Omit<WeekSwap, 'today'>,
): Promise<Revision<Meal[]>> {
  const { today } = await getActivePlan(context);
  return editUpcomingMeals(context, (days) => swapAcrossWeek(days, { ...weekSwap, today }));
}

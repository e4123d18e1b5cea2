import {
  addDays,
  copyMealToDays,
  DAYS_PER_WEEK,
  getMealItem,
  getWeekEndDate,
  moveMeal,
  setItemPortion,
  setPreferredState,
  switchStateAcrossDays,
  type DayRebalance,
  type FoodEntry,
  type LocalDate,
  type LocalTime,
  type Meal,
  type MoveMealResult,
  type PlanDay,
} from '@macrocycle/core';
import intersectionBy from 'lodash/intersectionBy';

import { readPlanDay, readPlanDays, writeMeals } from '@/db/plan';
import { readSettings, updateSettings } from '@/db/settings';

import { getActivePlan, type ActionContext } from './action';
import { editMeal, type MealReference, type Revision } from './planEdits';

/** Returns the stored days from today to the end of next week. */
export async function readUpcomingDays(context: ActionContext): Promise<PlanDay[]> {
  const { today } = await getActivePlan(context);
  return readPlanDays(context.connection, today, getWeekEndDate(addDays(today, DAYS_PER_WEEK)));
}

/** Stores the changed meals that `edit` returns for the upcoming days. */
export async function editUpcomingMeals(
  context: ActionContext,
  edit: (days: PlanDay[]) => Meal[],
): Promise<Revision<Meal[]>> {
  const days = await readUpcomingDays(context);
  const storedMeals = days.flatMap((day) => day.meals);
  const current = edit(days);
  await writeMeals(context.connection, current);
  return { previous: intersectionBy(storedMeals, current, 'id'), current };
}

export function applyRebalance(
  context: ActionContext,
  { mealFits }: DayRebalance,
): Promise<Revision<Meal[]>> {
  return editUpcomingMeals(context, () => mealFits.map(({ meal }) => meal));
}

export interface PortionChange {
  meal: MealReference;
  /** The item of `meal` with its new grams and state. */
  entry: FoodEntry;
}

/**
 * Stores the portion of an item. A switch between raw and cooked also becomes the preference for
 * that food and converts its upcoming uneaten items, so that the plan never mixes the two states.
 */
export async function saveItemPortion(
  context: ActionContext,
  { meal, entry }: PortionChange,
): Promise<void> {
  const { previous } = await editMeal(context, {
    meal,
    edit: (storedMeal) => setItemPortion(storedMeal, entry),
  });
  if (getMealItem(previous, entry.id).foodId === entry.foodId) return;

  const { preferredFoodIds } = await readSettings(context.connection);
  await updateSettings(context.connection, {
    preferredFoodIds: setPreferredState(preferredFoodIds, entry.foodId),
  });
  await editUpcomingMeals(context, (days) => switchStateAcrossDays(days, entry.foodId));
}

export interface MealCopy {
  source: Meal;
  dates: LocalDate[];
}

export function copyMeal(
  context: ActionContext,
  { source, dates }: MealCopy,
): Promise<Revision<Meal[]>> {
  return editUpcomingMeals(context, (days) =>
    copyMealToDays(
      source,
      days.filter((day) => dates.includes(day.date)),
    ),
  );
}

export interface MealTimeChange {
  meal: MealReference;
  time: LocalTime;
}

export type MealTimeResult = MoveMealResult & Revision<Meal[]>;

/** Stores nothing unless the `status` of the result is `moved`. */
export async function changeMealTime(
  context: ActionContext,
  { meal, time }: MealTimeChange,
): Promise<MealTimeResult> {
  const { profile } = await getActivePlan(context);
  const day = await readPlanDay(context.connection, meal.date);
  const result = moveMeal(day, meal.id, time, profile);
  if (result.status !== 'moved') return { ...result, previous: [], current: [] };
  await writeMeals(context.connection, result.day.meals);
  return { ...result, previous: day.meals, current: result.day.meals };
}

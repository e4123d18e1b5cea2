import { getMeal, markItemsEaten, type LocalDate, type Meal, type PlanDay } from '@macrocycle/core';

import { readPlanDay, writeMeals, writePlanDays } from '@/db/plan';

import { getActivePlan, type ActionContext } from './action';

/** A value before and after an edit. */
export interface Revision<Value> {
  previous: Value;
  current: Value;
}

export interface DayEdit {
  date: LocalDate;
  edit: (day: PlanDay) => PlanDay;
}

/** Applies `edit` to the stored day, so that it never overwrites a concurrent change. */
export async function editDay(
  { connection }: ActionContext,
  { date, edit }: DayEdit,
): Promise<Revision<PlanDay>> {
  const previous = await readPlanDay(connection, date);
  const current = edit(previous);
  await writePlanDays(connection, [current]);
  return { previous, current };
}

export type MealReference = Pick<Meal, 'id' | 'date'>;

export interface MealEdit {
  meal: MealReference;
  edit: (meal: Meal) => Meal;
}

/** Applies `edit` to the stored meal, so that it never overwrites a concurrent change. */
export async function editMeal(
  { connection }: ActionContext,
  { meal, edit }: MealEdit,
): Promise<Revision<Meal>> {
  const previous = getMeal(await readPlanDay(connection, meal.date), meal.id);
  const current = edit(previous);
  await writeMeals(connection, [current]);
  return { previous, current };
}

export interface EatenChange {
  meal: MealReference;
  itemIds: string[];
  eaten: boolean;
}

export async function setItemsEaten(
  context: ActionContext,
  { meal, itemIds, eaten }: EatenChange,
): Promise<void> {
  const { today } = await getActivePlan(context);
  if (eaten && meal.date > today) {
    throw new RangeError(`meal.date ${meal.date} is after the plan date ${today}`);
  }
  await editMeal(context, {
    meal,
    edit: (storedMeal) => markItemsEaten(storedMeal, itemIds, eaten),
  });
}

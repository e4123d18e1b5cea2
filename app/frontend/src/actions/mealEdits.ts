import { addDays, DAYS_PER_WEEK, getWeekEndDate, type Meal, type PlanDay } from '@macrocycle/core';
import intersectionBy from 'lodash/intersectionBy';

import { readPlanDays, writeMeals } from '@/db/plan';

import { getActivePlan, type ActionContext } from './action';
import type { Revision } from './planEdits';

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

/** Undoes an edit, given the `previous` meals of its revision. */
export function restoreMeals({ connection }: ActionContext, meals: Meal[]): Promise<void> {
  return writeMeals(connection, meals);
}

import type { Meal } from '@macrocycle/core';
import castArray from 'lodash/castArray';
import isEqual from 'lodash/isEqual';

import { readPlanDays, writeMeals } from '@/db/plan';
import type { SqlConnection } from '@/db/sqlConnection';

import type { ActionContext } from './action';
import type { Revision } from './planEdits';

/** `conflict`: the data changed after the edit, so nothing was stored. */
export type UndoResult = 'undone' | 'conflict';

async function isMealStored(connection: SqlConnection, meal: Meal): Promise<boolean> {
  const days = await readPlanDays(connection, meal.date, meal.date);
  return days.flatMap((day) => day.meals).some((storedMeal) => isEqual(storedMeal, meal));
}

/** Stores `previous`, unless a stored meal no longer equals its value in `current`. */
export async function undoMealEdit(
  { connection }: ActionContext,
  { previous, current }: Revision<Meal | Meal[]>,
): Promise<UndoResult> {
  for (const meal of castArray(current)) {
    if (!(await isMealStored(connection, meal))) return 'conflict';
  }
  await writeMeals(connection, castArray(previous));
  return 'undone';
}

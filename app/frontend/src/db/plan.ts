import type { LocalDate, Meal, PlanDay } from '@macrocycle/core';
import groupBy from 'lodash/groupBy';

import type { SqlConnection } from './sqlConnection';
import { readRows, replaceRows } from './rows';
import { MEALS, MEAL_ITEMS, OFF_PLAN_ENTRIES, PLAN_DAYS } from './tables';

/** Returns the stored days from `startDate` to `endDate` inclusive, in date order. */
export async function readPlanDays(
  connection: SqlConnection,
  startDate: LocalDate,
  endDate: LocalDate,
): Promise<PlanDay[]> {
  const dateRange = [startDate, endDate];
  const where = 'WHERE date BETWEEN ? AND ?';
  const days = await readRows(connection, PLAN_DAYS, `${where} ORDER BY date`, dateRange);
  const meals = await readRows(connection, MEALS, `${where} ORDER BY date, "index"`, dateRange);
  const items = await readRows(
    connection,
    MEAL_ITEMS,
    `JOIN meals ON meals.id = mealId ${where} ORDER BY sequence`,
    dateRange,
  );
  const entries = await readRows(
    connection,
    OFF_PLAN_ENTRIES,
    `${where} ORDER BY date, sequence`,
    dateRange,
  );

  const mealsByDate = groupBy(meals, 'date');
  const itemsByMealId = groupBy(items, 'mealId');
  const entriesByDate = groupBy(entries, 'date');
  return days.map((day) => ({
    ...day,
    meals: (mealsByDate[day.date] ?? []).map((meal) => ({
      ...meal,
      items: itemsByMealId[meal.id] ?? [],
    })),
    offPlanEntries: (entriesByDate[day.date] ?? []).map(({ date, ...entry }) => entry),
  }));
}

export async function readPlanDay(connection: SqlConnection, date: LocalDate): Promise<PlanDay> {
  const [day] = await readPlanDays(connection, date, date);
  if (!day) throw new RangeError(`No plan day is stored for date ${date}`);
  return day;
}

/** Stores `meals`, replacing their previous items. */
export async function writeMeals(connection: SqlConnection, meals: readonly Meal[]): Promise<void> {
  await replaceRows(connection, MEALS, meals);
  await replaceRows(
    connection,
    MEAL_ITEMS,
    meals.flatMap((meal) => meal.items),
  );
}

/** Stores `days`, replacing their previous meals and off-plan entries. */
export async function writePlanDays(
  connection: SqlConnection,
  days: readonly PlanDay[],
): Promise<void> {
  const meals = days.flatMap((day) => day.meals);
  const entries = days.flatMap(({ date, offPlanEntries }) =>
    offPlanEntries.map((entry) => ({ ...entry, date })),
  );
  await replaceRows(connection, PLAN_DAYS, days);
  await writeMeals(connection, meals);
  await replaceRows(connection, OFF_PLAN_ENTRIES, entries);
}

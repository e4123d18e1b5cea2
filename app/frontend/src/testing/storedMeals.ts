import { getMeal, type LocalDate, type Meal } from '@macrocycle/core';
import { createChickenMeal } from '@macrocycle/core/src/testing/mealFixtures';

import type { Database } from '@/db/database';
import { readPlanDay, writeMeals } from '@/db/plan';

import { createTestDatabase, FIRST_DAY, MONDAY } from './testDatabase';

/** Monday's third meal. The generator also serves chicken in the third meal of every other day. */
export const LUNCH = createChickenMeal();

/** Returns a database that holds the first week of `scenario`, with `meal` written over it. */
export async function createDatabaseWithMeal(
  meal = LUNCH,
  scenario = FIRST_DAY,
): Promise<Database> {
  const database = await createTestDatabase(scenario);
  await database.runTransaction((connection) => writeMeals(connection, [meal]));
  return database;
}

export async function readLunch(database: Database, date: LocalDate = MONDAY): Promise<Meal> {
  const day = await database.runTransaction((connection) => readPlanDay(connection, date));
  return getMeal(day, `${date}-${LUNCH.index}`);
}

export async function readLunchFoodIds(database: Database, date?: LocalDate): Promise<string[]> {
  return (await readLunch(database, date)).items.map(({ foodId }) => foodId);
}

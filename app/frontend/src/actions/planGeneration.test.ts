import { addDays, generateWeekPlan, toInstant } from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readPlanDays } from '@/db/plan';
import { createTestDatabase, DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { getActivePlan, runAction } from './action';
import { ensureCurrentWeek, ensureNextWeek, loadWeekDays } from './planGeneration';
import { logWeight } from './weightEntries';

const NEXT_MONDAY = addDays(MONDAY, 7);

function readDays(database: Database, startDate = MONDAY) {
  return database.runTransaction((connection) => readPlanDays(connection, startDate, '2099-12-31'));
}

async function readNextWeekFoodIds(database: Database) {
  const days = await readDays(database, NEXT_MONDAY);
  return days.flatMap((day) => day.meals).map((meal) => meal.items.map((item) => item.foodId));
}

function planNextWeek(database: Database) {
  return runAction(database, ensureNextWeek, undefined, DEFAULT_NOW);
}

function launchOn(database: Database, date: string) {
  return runAction(database, ensureCurrentWeek, undefined, toInstant(date, '06:10'));
}

function logWeightOn(database: Database, date: string, weightKg: number) {
  return runAction(database, logWeight, { date, weightKg }, toInstant(date, '14:00'));
}

test('the stored week equals the generated week', async () => {
  const database = await createTestDatabase();
  const activePlan = await runAction(database, getActivePlan, undefined, DEFAULT_NOW);

  expect(await readDays(database)).toEqual(
    generateWeekPlan({ ...activePlan, weekStartDate: MONDAY }),
  );
});

test('a new week uses the latest weight', async () => {
  const database = await createTestDatabase();
  await logWeightOn(database, MONDAY, 80);

  await launchOn(database, NEXT_MONDAY);

  expect((await readDays(database, NEXT_MONDAY))[0].proteinG).toBe(176);
});

test('a week is generated once', async () => {
  const database = await createTestDatabase();
  await launchOn(database, NEXT_MONDAY);
  const expectedDays = await readDays(database);
  await logWeightOn(database, NEXT_MONDAY, 80);

  await launchOn(database, addDays(NEXT_MONDAY, 1));

  expect(await readDays(database)).toEqual(expectedDays);
});

test('a week generated in advance is regenerated on its Monday', async () => {
  const database = await createTestDatabase();
  await planNextWeek(database);
  await logWeightOn(database, MONDAY, 80);

  await launchOn(database, NEXT_MONDAY);

  expect((await readDays(database, NEXT_MONDAY))[0].proteinG).toBe(176);
});

test('after an absence only the current week is generated', async () => {
  const database = await createTestDatabase();

  await launchOn(database, addDays(MONDAY, 30));

  expect(await readDays(database)).toHaveLength(14);
});

test("Monday's regeneration keeps the foods of a week generated in advance", async () => {
  const database = await createTestDatabase();
  await planNextWeek(database);
  const expectedFoodIds = await readNextWeekFoodIds(database);
  await logWeightOn(database, MONDAY, 80);

  await launchOn(database, NEXT_MONDAY);

  expect(expectedFoodIds).toHaveLength(35);
  expect(await readNextWeekFoodIds(database)).toEqual(expectedFoodIds);
});

test('next week is generated in advance only once', async () => {
  const database = await createTestDatabase();
  await planNextWeek(database);
  const expectedDays = await readDays(database);
  await logWeightOn(database, MONDAY, 80);

  await planNextWeek(database);

  expect(await readDays(database)).toEqual(expectedDays);
});

test.each([
  ['next week', NEXT_MONDAY, 7],
  ['the week after next', addDays(NEXT_MONDAY, 7), 0],
  ['a past week', addDays(MONDAY, -7), 0],
])('loading %s, from %s, generates %i days', async (_name, startDate, expectedDayCount) => {
  const database = await createTestDatabase();

  const days = await runAction(database, loadWeekDays, startDate, DEFAULT_NOW);

  expect(days).toHaveLength(expectedDayCount);
});

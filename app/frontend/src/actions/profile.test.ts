import {
  addDays,
  getMeal,
  isFoodAllowed,
  profileAnswersSchema,
  STAPLES,
  swapDayTypes,
  swapItem,
  toInstant,
  type PlanDay,
  type Profile,
  type ProfileAnswers,
} from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readPlanDays } from '@/db/plan';
import { readLatestWeightEntries } from '@/db/weightEntries';
import { createTestDatabase, FIRST_DAY, MONDAY } from '@/testing/testDatabase';

import { getActivePlan, runAction } from './action';
import { editMeal } from './planEdits';
import { generateWeek } from './planGeneration';
import { editProfile, listExcludedFoods, saveProfileAnswers } from './profile';

const TODAY = addDays(MONDAY, 2);
const TOMORROW = addDays(TODAY, 1);
const NEXT_MONDAY = addDays(MONDAY, 7);
/** Today's first two meals are eaten. */
const NOW = toInstant(TODAY, '13:05');

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase({ ...FIRST_DAY, elapsedDayCount: 2, adherenceShare: 1 }, NOW);
});

function readActivePlan() {
  return runAction(database, getActivePlan, undefined, NOW);
}

function readDays(startDate: string, endDate = startDate) {
  return database.runTransaction((connection) => readPlanDays(connection, startDate, endDate));
}

function readWeightEntries() {
  return database.runTransaction((connection) => readLatestWeightEntries(connection));
}

function listItems(days: PlanDay[]) {
  return days.flatMap((day) => day.meals).flatMap((meal) => meal.items);
}

async function saveAnswers(changes: Partial<ProfileAnswers>) {
  const { profile, weightKg } = await readActivePlan();
  const answers = profileAnswersSchema.parse({ ...profile, weightKg, ...changes });
  await runAction(database, saveProfileAnswers, answers, NOW);
}

function saveFields(changes: Partial<Profile>) {
  return runAction(database, editProfile, (profile) => ({ ...profile, ...changes }), NOW);
}

describe('saveProfileAnswers', () => {
  test('regenerates from today with the new weight', async () => {
    await saveAnswers({ weightKg: 80 });

    const days = await readDays(MONDAY, NEXT_MONDAY);
    expect(days.map((day) => day.proteinG)).toEqual([187, 187, 176, 176, 176, 176, 176]);
  });

  test('changes no past day', async () => {
    const expectedDays = await readDays(MONDAY, addDays(TODAY, -1));

    await saveAnswers({ weightKg: 80, activity: 1.9, mealsPerDay: 3 });

    expect(await readDays(MONDAY, addDays(TODAY, -1))).toEqual(expectedDays);
  });

  test('changes no eaten meal', async () => {
    const [previousDay] = await readDays(TODAY);

    await saveAnswers({ weightKg: 80, mealsPerDay: 3, wakeTime: '08:00' });

    const [day] = await readDays(TODAY);
    expect(day.meals.slice(0, 2)).toEqual(previousDay.meals.slice(0, 2));
  });

  test('keeps a swapped food', async () => {
    const [{ meals }] = await readDays(TOMORROW);
    const meal = meals[2];
    const [venison] = STAPLES.filter(({ id }) => id === 'venison-cooked');
    const swappedMeal = swapItem(meal, meal.items[0].id, venison);
    await runAction(database, editMeal, { meal, edit: () => swappedMeal }, NOW);

    await saveAnswers({ weightKg: 80 });

    const [day] = await readDays(TOMORROW);
    expect(getMeal(day, meal.id).items[0]).toMatchObject({ foodId: venison.id, origin: 'swapped' });
  });

  test("saves a changed weight as today's entry", async () => {
    await saveAnswers({ weightKg: 80 });

    expect(await readWeightEntries()).toMatchObject([{ date: TODAY, weightKg: 80 }]);
  });

  test('keeps startWeightKg when the weight changes', async () => {
    await saveAnswers({ weightKg: 80 });

    expect((await readActivePlan()).profile.startWeightKg).toBe(85);
  });

  test('saves no entry for an unchanged weight', async () => {
    await saveAnswers({ activity: 1.9 });

    expect(await readWeightEntries()).toEqual([]);
  });

  test('restarts the diet for a new goal', async () => {
    await saveFields({ adjustmentKcal: -150 });

    await saveAnswers({ goal: 'event' });

    const { profile } = await readActivePlan();
    expect(profile).toMatchObject({ dietStartDate: TODAY, adjustmentKcal: 0 });
  });

  test('stores neither the profile nor the weight if regeneration fails', async () => {
    const expectedPlan = await readActivePlan();
    await database.runTransaction((connection) =>
      connection.runStatement('DROP TABLE planWeeks', []),
    );

    await expect(saveAnswers({ weightKg: 80, activity: 1.9 })).rejects.toThrow('planWeeks');

    expect(await readActivePlan()).toEqual(expectedPlan);
  });
});

describe('editProfile', () => {
  const foodPreferences = { diet: 'vegan' as const, exclusions: [], excludedFoodIds: [] };

  async function listUneatenExcludedItems(startDate: string, endDate: string) {
    return listItems(await readDays(startDate, endDate)).filter(
      ({ eaten, foodId }) => !eaten && !isFoodAllowed(foodId, foodPreferences),
    );
  }

  test.each([
    ['this week', TODAY, addDays(MONDAY, 6)],
    ['next week', NEXT_MONDAY, addDays(NEXT_MONDAY, 6)],
  ])('replaces the uneaten excluded staples of %s', async (_, startDate, endDate) => {
    await runAction(database, generateWeek, NEXT_MONDAY, NOW);
    expect(await listUneatenExcludedItems(startDate, endDate)).not.toEqual([]);

    await saveFields({ foodPreferences });

    expect(await listUneatenExcludedItems(startDate, endDate)).toEqual([]);
  });

  test('keeps eaten items that the new preferences exclude', async () => {
    const expectedItems = listItems(await readDays(TODAY)).filter((item) => item.eaten);

    await saveFields({ foodPreferences });

    expect(listItems(await readDays(TODAY)).filter((item) => item.eaten)).toEqual(expectedItems);
  });

  test('serves chicken again after the diet is lifted', async () => {
    await saveFields({ foodPreferences });

    await saveFields({ foodPreferences: { ...foodPreferences, diet: 'any' } });

    expect(listItems(await readDays(TOMORROW)).map(({ name }) => name)).toContain('Chicken breast');
  });

  test('moves day types to their new weekdays', async () => {
    const { profile } = await readActivePlan();

    await saveFields({ weeklyCycle: swapDayTypes(profile.weeklyCycle, 3, 4) });

    const days = await readDays(TOMORROW, addDays(TOMORROW, 1));
    expect(days.map((day) => day.dayType)).toEqual(['high', 'low']);
  });
});

test('listExcludedFoods omits an id without a food', async () => {
  const excludedFoodIds = ['deleted-food', 'venison-cooked'];
  await saveFields({ foodPreferences: { diet: 'any', exclusions: [], excludedFoodIds } });

  const foods = await runAction(database, listExcludedFoods, undefined, NOW);

  expect(foods.map((food) => food.id)).toEqual(['venison-cooked']);
});

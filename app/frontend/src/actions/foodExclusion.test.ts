import { CHICKEN_ID } from '@macrocycle/core/src/testing/mealFixtures';

import { createDatabaseWithMeal } from '@/testing/storedMeals';
import { DEFAULT_NOW } from '@/testing/testDatabase';

import { getActivePlan, runAction, type ActionContext } from './action';
import { excludeFood, undoExclusion } from './foodExclusion';
import { readUpcomingDays } from './mealEdits';
import { setUnits } from './units';

async function readPlanState(context: ActionContext) {
  return { activePlan: await getActivePlan(context), days: await readUpcomingDays(context) };
}

test('an excluded food leaves every upcoming meal', async () => {
  const database = await createDatabaseWithMeal();

  await runAction(database, excludeFood, CHICKEN_ID, DEFAULT_NOW);

  const days = await runAction(database, readUpcomingDays, undefined, DEFAULT_NOW);
  const items = days.flatMap((day) => day.meals).flatMap((meal) => meal.items);
  expect(items.map(({ foodId }) => foodId)).not.toContain(CHICKEN_ID);
});

test('Undo restores the profile and the meals', async () => {
  const database = await createDatabaseWithMeal();
  const expectedState = await runAction(database, readPlanState, undefined, DEFAULT_NOW);
  const revision = await runAction(database, excludeFood, CHICKEN_ID, DEFAULT_NOW);

  await runAction(database, undoExclusion, revision, DEFAULT_NOW);

  expect(await runAction(database, readPlanState, undefined, DEFAULT_NOW)).toEqual(expectedState);
});

test('Undo keeps a later change of the profile', async () => {
  const database = await createDatabaseWithMeal();
  const revision = await runAction(database, excludeFood, CHICKEN_ID, DEFAULT_NOW);
  await runAction(database, setUnits, 'imperial', DEFAULT_NOW);

  await runAction(database, undoExclusion, revision, DEFAULT_NOW);

  const { profile } = await runAction(database, getActivePlan, undefined, DEFAULT_NOW);
  expect(profile.units).toBe('imperial');
});

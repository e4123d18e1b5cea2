import { CHICKEN_ID } from '@macrocycle/core/src/testing/mealFixtures';

import { createDatabaseWithMeal } from '@/testing/storedMeals';
import { DEFAULT_NOW } from '@/testing/testDatabase';

import { getActivePlan, runAction, type ActionContext } from './action';
import { excludeFood, restorePlanSnapshot } from './foodExclusion';
import { readUpcomingDays } from './mealEdits';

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

test('restoring the snapshot undoes an exclusion', async () => {
  const database = await createDatabaseWithMeal();
  const expectedState = await runAction(database, readPlanState, undefined, DEFAULT_NOW);
  const snapshot = await runAction(database, excludeFood, CHICKEN_ID, DEFAULT_NOW);

  await runAction(database, restorePlanSnapshot, snapshot);

  expect(await runAction(database, readPlanState, undefined, DEFAULT_NOW)).toEqual(expectedState);
});

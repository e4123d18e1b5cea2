import { addDays, fitMealToTarget, rebalanceDay, resetMeal, type Meal } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { logQuickAdd } from '@macrocycle/core/src/testing/logQuickAdd';
import {
  CHICKEN_ID,
  getItemByFoodId,
  getStaple,
  markEaten,
} from '@macrocycle/core/src/testing/mealFixtures';

import type { Database } from '@/db/database';
import { readPlanDay } from '@/db/plan';
import { createDatabaseWithMeal, LUNCH } from '@/testing/storedMeals';
import { DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { getActivePlan, runAction, type ActionContext } from './action';
import { applyRebalance, changeMealTime, copyMeal, readUpcomingDays } from './mealEdits';
import { editMeal, type Revision } from './planEdits';
import { editProfile } from './profile';
import { applyFood, applyWeekSwap } from './swaps';
import { undoMealEdit } from './undo';

type Step<Result = unknown> = (context: ActionContext) => Promise<Result>;

const CHICKEN_SLOT = { meal: LUNCH, itemId: getItemByFoodId(LUNCH, CHICKEN_ID).id };

const EDITS = {
  swap: (context) => applyFood(context, { slot: CHICKEN_SLOT, food: createCatalogFood() }),
  weekSwap: (context) =>
    applyWeekSwap(context, {
      replacedFoodId: CHICKEN_ID,
      food: getStaple('cod-cooked'),
      weekDate: MONDAY,
    }),
  copy: (context) => copyMeal(context, { source: LUNCH, dates: [addDays(MONDAY, 1)] }),
  move: (context) => changeMealTime(context, { meal: LUNCH, time: '17:30' }),
  fit: (context) =>
    editMeal(context, {
      meal: LUNCH,
      edit: (meal) => fitMealToTarget({ ...meal, carbG: 40 }).meal,
    }),
  reset: async (context) => {
    const activePlan = await getActivePlan(context);
    const day = await readPlanDay(context.connection, MONDAY);
    return editMeal(context, {
      meal: LUNCH,
      edit: ({ id }) => resetMeal({ ...activePlan, day, mealId: id }),
    });
  },
  rebalance: async (context) => {
    const { profile } = await getActivePlan(context);
    const day = await readPlanDay(context.connection, MONDAY);
    return applyRebalance(context, rebalanceDay(logQuickAdd(day, { kcal: 400 }), profile));
  },
} satisfies Record<string, Step<Revision<Meal | Meal[]>>>;

const LATER_CHANGES: Record<string, Step> = {
  'an eaten meal': (context) => editMeal(context, { meal: LUNCH, edit: (meal) => markEaten(meal) }),
  'new targets': (context) => editProfile(context, (profile) => ({ ...profile, activity: 1.9 })),
  'a new meal count': (context) =>
    editProfile(context, (profile) => ({ ...profile, mealsPerDay: 3 })),
};

let database: Database;

beforeEach(async () => {
  database = await createDatabaseWithMeal();
});

function runStep<Result>(step: Step<Result>) {
  return runAction(database, step, undefined, DEFAULT_NOW);
}

test.each(Object.entries(EDITS))('Undo restores the plan after a %s', async (_name, edit) => {
  const expectedDays = await runStep(readUpcomingDays);
  const revision = await runStep<Revision<Meal | Meal[]>>(edit);

  expect(await runAction(database, undoMealEdit, revision)).toBe('undone');
  expect(await runStep(readUpcomingDays)).toEqual(expectedDays);
});

test.each(Object.entries(LATER_CHANGES))('Undo does not overwrite %s', async (_name, change) => {
  const revision = await runStep(EDITS.weekSwap);
  await runStep(change);
  const expectedDays = await runStep(readUpcomingDays);

  expect(await runAction(database, undoMealEdit, revision)).toBe('conflict');
  expect(await runStep(readUpcomingDays)).toEqual(expectedDays);
});

test('a later change of another meal does not prevent Undo', async () => {
  const revision = await runStep(EDITS.swap);
  await runStep(EDITS.copy);

  expect(await runAction(database, undoMealEdit, revision)).toBe('undone');
});

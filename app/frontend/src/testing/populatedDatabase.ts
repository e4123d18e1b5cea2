import { addDays, toFoodLabel } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { logQuickAdd } from '@macrocycle/core/src/testing/logQuickAdd';
import { getMealAt } from '@macrocycle/core/src/testing/planFixtures';

import { runAction, type ActionContext } from '@/actions/action';
import { saveAnswer, saveQuestion } from '@/actions/chat';
import { saveCustomFood } from '@/actions/customFoods';
import { setFoodFavorite } from '@/actions/foodUsage';
import { editDay } from '@/actions/planEdits';
import { setItemsTicked } from '@/actions/shoppingTicks';
import { applyFood } from '@/actions/swaps';
import { logWeight } from '@/actions/weightEntries';
import type { Database } from '@/db/database';
import { readPlanDays } from '@/db/plan';
import { replaceRows } from '@/db/rows';
import { CHECK_INS } from '@/db/tables';

import { loadScenario } from '../../../../dev/demo/loadScenario';
import { createTestDatabase, DEFAULT_NOW, FIRST_DAY, MONDAY } from './testDatabase';

/** Replaces all data with one week that has a row in every table. */
export async function populateDatabase(context: ActionContext): Promise<void> {
  const { connection } = context;
  await loadScenario(context, {
    ...FIRST_DAY,
    adherenceShare: 1,
    profile: { mealsPerDay: 3, units: 'imperial', targetWeightKg: 78 },
    settings: { colorMode: 'dark', reminderLeadMinutes: 15 },
  });
  await logWeight(context, { date: addDays(MONDAY, -14), weightKg: 86 });
  await logWeight(context, { date: MONDAY, weightKg: 84.8 });
  await replaceRows(connection, CHECK_INS, [
    { date: MONDAY, outcome: 'onPace', stepKcal: 0, accepted: false },
  ]);

  const label = toFoodLabel(createCatalogFood({ name: 'Crème "brûlée" whey 米' }));
  const customFood = await saveCustomFood(context, { id: 'custom-1', barcode: null, label });
  await setFoodFavorite(context, { food: customFood, isFavorite: true });

  const meal = getMealAt(await readPlanDays(connection, MONDAY, MONDAY), 0, 2);
  const slot = { meal, itemId: meal.items[0]?.id ?? null };
  await applyFood(context, { slot, food: createCatalogFood() });
  await editDay(context, { date: MONDAY, edit: (day) => logQuickAdd(day, { kcal: 150 }) });
  await setItemsTicked(context, { weekStartDate: MONDAY, itemKeys: ['f1'], isTicked: true });

  await saveQuestion(context, { id: 'question-1', text: 'Can I swap rice for potatoes?' });
  await saveAnswer(context, { questionId: 'question-1', text: 'Yes.\nUse Swap on the rice.' });
}

export async function createPopulatedDatabase(): Promise<Database> {
  const database = await createTestDatabase(null);
  await runAction(database, populateDatabase, undefined, DEFAULT_NOW);
  return database;
}

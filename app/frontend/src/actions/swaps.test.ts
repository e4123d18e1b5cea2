import { addDays, toInstant } from '@macrocycle/core';
import { CHICKEN_ID, getItemByFoodId, getStaple } from '@macrocycle/core/src/testing/mealFixtures';

import { createDatabaseWithMeal, LUNCH, readLunch, readLunchFoodIds } from '@/testing/storedMeals';
import { DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { readFoodLibrary } from './foodUsage';
import { ensureCurrentWeek } from './planGeneration';
import { editProfile } from './profile';
import { applyFood } from './swaps';

const NEXT_MONDAY = addDays(MONDAY, 7);
const cod = getStaple('cod-cooked');

async function createDatabaseWithSwap() {
  const database = await createDatabaseWithMeal();
  const slot = { meal: LUNCH, itemId: getItemByFoodId(LUNCH, CHICKEN_ID).id };
  await runAction(database, applyFood, { slot, food: cod }, DEFAULT_NOW);
  return database;
}

test('a swap lists its food among the recent foods', async () => {
  const database = await createDatabaseWithSwap();

  const { recents } = await runAction(database, readFoodLibrary, undefined);

  expect(recents).toMatchObject([{ id: cod.id }]);
});

test('a slot without an item appends the food', async () => {
  const database = await createDatabaseWithMeal();

  await runAction(database, applyFood, { slot: { meal: LUNCH, itemId: null }, food: cod });

  expect((await readLunch(database)).items).toMatchObject([...LUNCH.items, { foodId: cod.id }]);
});

test('a swap survives a profile edit', async () => {
  const database = await createDatabaseWithSwap();

  await runAction(database, editProfile, (profile) => ({ ...profile, activity: 1.9 }), DEFAULT_NOW);

  expect(await readLunchFoodIds(database)).toContain(cod.id);
});

test("a swap survives Monday's regeneration", async () => {
  const database = await createDatabaseWithSwap();

  await runAction(database, ensureCurrentWeek, undefined, toInstant(NEXT_MONDAY, '07:00'));

  expect(await readLunchFoodIds(database, NEXT_MONDAY)).toContain(cod.id);
});

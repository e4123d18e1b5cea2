import { addDays, convertEntryToCounterpart, toInstant, type FoodEntry } from '@macrocycle/core';
import { CHICKEN_ID, getItemByFoodId, markEaten } from '@macrocycle/core/src/testing/mealFixtures';

import type { Database } from '@/db/database';
import { readSettings } from '@/db/settings';
import { createDatabaseWithMeal, LUNCH, readLunchFoodIds } from '@/testing/storedMeals';
import { DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { changeMealTime, copyMeal, readUpcomingDays, saveItemPortion } from './mealEdits';
import { ensureCurrentWeek } from './planGeneration';

const TUESDAY = addDays(MONDAY, 1);
const NEXT_MONDAY = addDays(MONDAY, 7);

describe('saveItemPortion', () => {
  const cookedChicken = getItemByFoodId(LUNCH, CHICKEN_ID);
  const rawChicken = convertEntryToCounterpart(cookedChicken);
  let database: Database;

  function saveEntry(entry: FoodEntry, now = DEFAULT_NOW) {
    return runAction(database, saveItemPortion, { meal: LUNCH, entry }, now);
  }

  beforeEach(async () => {
    database = await createDatabaseWithMeal();
  });

  test('a change of grams alone sets no preference', async () => {
    await saveEntry({ ...cookedChicken, grams: 175 });

    expect(await database.runTransaction(readSettings)).toMatchObject({ preferredFoodIds: [] });
  });

  test('a switch to raw converts the food in later meals', async () => {
    await saveEntry(rawChicken);

    expect(await readLunchFoodIds(database, TUESDAY)).toContain(rawChicken.foodId);
  });

  test('a switch to raw converts no other meal of a past day', async () => {
    await saveEntry(rawChicken, toInstant(addDays(TUESDAY, 1), '12:00'));

    expect(await readLunchFoodIds(database, TUESDAY)).toContain(CHICKEN_ID);
  });

  test('a switch to raw applies to the next generated week', async () => {
    await saveEntry(rawChicken);

    await runAction(database, ensureCurrentWeek, undefined, toInstant(NEXT_MONDAY, '07:00'));

    expect(await readLunchFoodIds(database, NEXT_MONDAY)).toContain(rawChicken.foodId);
  });

  test('a switch back replaces the preference', async () => {
    await saveEntry(rawChicken);
    await saveEntry(cookedChicken);

    expect(await database.runTransaction(readSettings)).toMatchObject({
      preferredFoodIds: [CHICKEN_ID],
    });
  });
});

test('copyMeal changes only the given dates', async () => {
  const database = await createDatabaseWithMeal();

  const { current } = await runAction(
    database,
    copyMeal,
    { source: LUNCH, dates: [TUESDAY] },
    DEFAULT_NOW,
  );

  expect(current).toMatchObject([{ date: TUESDAY, index: LUNCH.index }]);
});

test('changeMealTime stores nothing if the move crosses an eaten meal', async () => {
  const database = await createDatabaseWithMeal(markEaten(LUNCH));
  const change = { meal: { id: `${MONDAY}-1`, date: MONDAY }, time: '15:00' };
  const expectedDays = await runAction(database, readUpcomingDays, undefined, DEFAULT_NOW);

  await runAction(database, changeMealTime, change, DEFAULT_NOW);

  expect(await runAction(database, readUpcomingDays, undefined, DEFAULT_NOW)).toEqual(expectedDays);
});

import { createFoodEntry } from '@macrocycle/core';
import { getStaple } from '@macrocycle/core/src/testing/mealFixtures';

import { createTestDatabase, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { readFoodLibrary } from './foodUsage';
import { saveOffPlanEntry } from './offPlanEntries';

test('a food logged off plan is listed among the recent foods', async () => {
  const database = await createTestDatabase();
  const food = getStaple('banana');
  const entry = createFoodEntry({ id: 'entry-1', food, grams: 120 });

  await runAction(database, saveOffPlanEntry, { date: MONDAY, entry, food });

  const { recents } = await runAction(database, readFoodLibrary, undefined);
  expect(recents).toEqual([food]);
});

import { toInstant } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { getStaple } from '@macrocycle/core/src/testing/mealFixtures';

import { createTestDatabase, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { readFoodLibrary, recordFoodUse, setFoodFavorite } from './foodUsage';

const BANANA = getStaple('banana');
const WHEY = createCatalogFood();

test('recent foods are listed once each, the latest first', async () => {
  const database = await createTestDatabase(null);
  await runAction(database, recordFoodUse, WHEY, toInstant(MONDAY, '08:00'));
  await runAction(database, recordFoodUse, BANANA, toInstant(MONDAY, '09:00'));
  await runAction(database, recordFoodUse, WHEY, toInstant(MONDAY, '10:00'));

  const { recents } = await runAction(database, readFoodLibrary, undefined);

  expect(recents).toMatchObject([WHEY, BANANA]);
});

test('a favorite stays one after it is used', async () => {
  const database = await createTestDatabase(null);
  await runAction(database, setFoodFavorite, { food: WHEY, isFavorite: true });
  await runAction(database, recordFoodUse, WHEY);

  const { favorites } = await runAction(database, readFoodLibrary, undefined);

  expect(favorites).toMatchObject([WHEY]);
});

test('marking a favorite does not make it recent', async () => {
  const database = await createTestDatabase(null);
  await runAction(database, setFoodFavorite, { food: BANANA, isFavorite: true });

  const { recents } = await runAction(database, readFoodLibrary, undefined);

  expect(recents).toEqual([]);
});

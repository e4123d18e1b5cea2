import { MAX_CACHED_FOODS } from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';
import { getStaple } from '@macrocycle/core/src/testing/mealFixtures';
import range from 'lodash/range';

import type { Database } from '@/db/database';
import { readSavedFoodsBySource } from '@/db/savedFoods';
import { createTestDatabase, DEFAULT_NOW } from '@/testing/testDatabase';

import { runAction } from './action';
import { cacheFoods } from './foodCache';
import { recordFoodUse, setFoodFavorite } from './foodUsage';

const WHEY = createCatalogFood();
const EARLIER = new Date('2027-01-01T00:00:00Z');

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase(null);
});

function readCachedFoods() {
  return database.runTransaction((connection) => readSavedFoodsBySource(connection, 'provider'));
}

async function fillCache() {
  const foods = range(MAX_CACHED_FOODS).map((index) => createCatalogFood({ id: `new-${index}` }));
  await runAction(database, cacheFoods, foods, DEFAULT_NOW);
  return (await readCachedFoods()).map(({ id }) => id);
}

test('a full cache evicts its oldest food', async () => {
  await runAction(database, cacheFoods, [WHEY], EARLIER);

  const cachedIds = await fillCache();

  expect(cachedIds).toHaveLength(MAX_CACHED_FOODS);
  expect(cachedIds).not.toContain(WHEY.id);
});

test('a full cache keeps a used food and stays within the limit', async () => {
  await runAction(database, recordFoodUse, WHEY, EARLIER);

  const cachedIds = await fillCache();

  expect(cachedIds).toHaveLength(MAX_CACHED_FOODS);
  expect(cachedIds).toContain(WHEY.id);
});

test('a full cache keeps a favorite', async () => {
  await runAction(database, setFoodFavorite, { food: WHEY, isFavorite: true }, EARLIER);

  expect(await fillCache()).toContain(WHEY.id);
});

test('a full cache evicts a former favorite that was never used', async () => {
  await runAction(database, setFoodFavorite, { food: WHEY, isFavorite: true }, EARLIER);
  await runAction(database, setFoodFavorite, { food: WHEY, isFavorite: false }, EARLIER);

  expect(await fillCache()).not.toContain(WHEY.id);
});

test('a refresh updates the food and keeps its scanned barcode', async () => {
  const barcode = '00400000000039';
  await runAction(database, cacheFoods, [{ ...WHEY, barcode }]);

  await runAction(database, cacheFoods, [{ ...WHEY, name: 'New Recipe Whey' }]);

  expect(await readCachedFoods()).toMatchObject([{ name: 'New Recipe Whey', barcode }]);
});

test('staples are not cached', async () => {
  await runAction(database, cacheFoods, [getStaple('banana')]);

  expect(await readCachedFoods()).toEqual([]);
});

import {
  createFoodEntry,
  sumEatenNutrients,
  upsertOffPlanEntry,
  type FoodLabel,
  type SavedFood,
} from '@macrocycle/core';
import { createCatalogFood } from '@macrocycle/core/src/testing/createCatalogFood';

import type { Database } from '@/db/database';
import { readPlanDay } from '@/db/plan';
import { findSavedFoodByBarcode } from '@/db/savedFoods';
import { createTestDatabase, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { deleteCustomFood, restoreCustomFood, saveCustomFood } from './customFoods';
import { cacheFoods } from './foodCache';
import { readFoodLibrary, setFoodFavorite } from './foodUsage';
import { editDay } from './planEdits';

const LABEL: FoodLabel = {
  name: 'Farm chicken',
  brand: '',
  basis: 'per100',
  basisUnit: 'g',
  servingDescription: '',
  servingGrams: null,
  kcal: 120,
  protein: 22.5,
  carb: 0,
  fat: 2.6,
};
const INPUT = { id: 'custom-1', barcode: '00012345678905', label: LABEL };

let database: Database;
let food: SavedFood;

beforeEach(async () => {
  database = await createTestDatabase();
  food = await runAction(database, saveCustomFood, INPUT);
});

function eatFood(grams: number) {
  const entry = createFoodEntry({ id: 'entry-1', food, grams });
  return runAction(database, editDay, {
    date: MONDAY,
    edit: (day) => upsertOffPlanEntry(day, entry),
  });
}

async function readEatenProteinG() {
  const day = await database.runTransaction((connection) => readPlanDay(connection, MONDAY));
  return sumEatenNutrients(day).protein;
}

function readLibrary() {
  return runAction(database, readFoodLibrary, undefined);
}

test('an edit replaces the food', async () => {
  await runAction(database, saveCustomFood, { ...INPUT, label: { ...LABEL, protein: 31 } });

  expect((await readLibrary()).customFoods).toMatchObject([{ per100g: { protein: 31 } }]);
});

test('an edit does not change what was eaten', async () => {
  await eatFood(200);

  await runAction(database, saveCustomFood, { ...INPUT, label: { ...LABEL, protein: 31 } });

  expect(await readEatenProteinG()).toBe(45);
});

test('a deletion does not change what was eaten', async () => {
  await eatFood(200);

  await runAction(database, deleteCustomFood, food);

  expect(await readEatenProteinG()).toBe(45);
});

test('a deletion removes the food from every list', async () => {
  await runAction(database, setFoodFavorite, { food, isFavorite: true });

  await runAction(database, deleteCustomFood, food);

  expect(await readLibrary()).toEqual({ favorites: [], recents: [], customFoods: [] });
});

test('a restored food is a favorite again', async () => {
  await runAction(database, setFoodFavorite, { food, isFavorite: true });
  const deletedFood = await runAction(database, deleteCustomFood, food);

  await runAction(database, restoreCustomFood, deletedFood);

  expect(await readLibrary()).toEqual({ favorites: [food], recents: [], customFoods: [food] });
});

test('a barcode finds the custom food before a catalog food', async () => {
  await runAction(database, cacheFoods, [{ ...createCatalogFood(), barcode: INPUT.barcode }]);

  const foundFood = await database.runTransaction((connection) =>
    findSavedFoodByBarcode(connection, INPUT.barcode),
  );

  expect(foundFood).toEqual(food);
});

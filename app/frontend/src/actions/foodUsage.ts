import { findStaple, type Food, type FoodLibrary, type SavedFood } from '@macrocycle/core';

import { readFavoriteUsages, readLatestUsages, updateFoodUsage } from '@/db/foodUsages';
import { readSavedFoodsById, readSavedFoodsBySource } from '@/db/savedFoods';
import type { SqlConnection } from '@/db/sqlConnection';
import type { FoodUsage } from '@/db/tables';

import type { ActionContext } from './action';
import { cacheFoods } from './foodCache';

/** Enough that each group still has recent foods after filtering. */
const RECENT_USAGE_COUNT = 60;

/** Also caches a catalog food that is not saved, so that every usage refers to a known food. */
async function saveFoodUsage(
  context: ActionContext,
  food: Food,
  changes: Partial<FoodUsage>,
): Promise<void> {
  await updateFoodUsage(context.connection, food.id, changes);
  const [savedFood] = await readSavedFoodsById(context.connection, [food.id]);
  if (!savedFood && !findStaple(food.id)) await cacheFoods(context, [food]);
}

/** Lists `food` among the recent foods, which also exempts it from cache eviction. */
export function recordFoodUse(context: ActionContext, food: Food): Promise<void> {
  return saveFoodUsage(context, food, { lastUsedAt: context.now.toISOString() });
}

export interface FavoriteChange {
  food: Food;
  isFavorite: boolean;
}

export function setFoodFavorite(
  context: ActionContext,
  { food, isFavorite }: FavoriteChange,
): Promise<void> {
  return saveFoodUsage(context, food, { isFavorite });
}

async function resolveFoods(connection: SqlConnection, usages: FoodUsage[]): Promise<Food[]> {
  const foodIds = usages.map(({ foodId }) => foodId);
  const savedFoods = await readSavedFoodsById(connection, foodIds);
  return foodIds.flatMap<Food>(
    (foodId) => findStaple(foodId) ?? savedFoods.find(({ id }) => id === foodId) ?? [],
  );
}

export async function readFoodLibrary({
  connection,
}: ActionContext): Promise<FoodLibrary<SavedFood>> {
  const favoriteUsages = await readFavoriteUsages(connection);
  const latestUsages = await readLatestUsages(connection, RECENT_USAGE_COUNT);
  return {
    favorites: await resolveFoods(connection, favoriteUsages),
    recents: await resolveFoods(connection, latestUsages),
    customFoods: await readSavedFoodsBySource(connection, 'custom'),
  };
}

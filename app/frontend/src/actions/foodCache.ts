import { findStaple, MAX_CACHED_FOODS, type Food, type SavedFood } from '@macrocycle/core';

import { evictCachedFoods, readSavedFoodsById, writeSavedFoods } from '@/db/savedFoods';

import type { ActionContext } from './action';

/** A catalog food, with its barcode if it was found by one. */
type CatalogFood = Food & Partial<Pick<SavedFood, 'barcode'>>;

/** Stores or refreshes `foods` for offline use. Staples are bundled with the app and skipped. */
export async function cacheFoods(
  { connection, now }: ActionContext,
  foods: readonly CatalogFood[],
): Promise<void> {
  const catalogFoods = foods.filter(({ id }) => !findStaple(id));
  const storedFoods = await readSavedFoodsById(
    connection,
    catalogFoods.map(({ id }) => id),
  );
  await writeSavedFoods(
    connection,
    catalogFoods.map((food) => ({
      ...food,
      source: 'provider',
      barcode: food.barcode ?? storedFoods.find(({ id }) => id === food.id)?.barcode ?? null,
      cachedAt: now.toISOString(),
    })),
  );
  await evictCachedFoods(connection, MAX_CACHED_FOODS);
}

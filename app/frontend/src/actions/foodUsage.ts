import { findStaple, type Food } from '@macrocycle/core';

import { writeLastUse } from '@/db/foodUsages';
import { findSavedFood, writeSavedFoods } from '@/db/savedFoods';

import type { ActionContext } from './action';

/** Saves a catalog food that is not cached yet, or no longer. Staples are bundled with the app. */
async function ensureFoodSaved({ connection, now }: ActionContext, food: Food): Promise<void> {
  if (findStaple(food.id) || (await findSavedFood(connection, food.id))) return;
  await writeSavedFoods(connection, [
    { ...food, source: 'provider', barcode: null, cachedAt: now.toISOString() },
  ]);
}

/** Lists `food` among the recent foods, which also exempts it from cache eviction. */
export async function recordFoodUse(context: ActionContext, food: Food): Promise<void> {
  await ensureFoodSaved(context, food);
  await writeLastUse(context.connection, food.id, context.now.toISOString());
}

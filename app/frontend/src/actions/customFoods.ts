import { createCustomFood, type FoodLabel, type SavedFood } from '@macrocycle/core';

import { deleteFoodUsage, findFoodUsage, updateFoodUsage } from '@/db/foodUsages';
import { deleteSavedFood, writeSavedFoods } from '@/db/savedFoods';
import type { FoodUsage } from '@/db/tables';

import type { ActionContext } from './action';

export interface CustomFoodInput extends Pick<SavedFood, 'id' | 'barcode'> {
  label: FoodLabel;
}

/** Creates or replaces the food `id`. Meal items and off-plan entries keep their own snapshot. */
export async function saveCustomFood(
  { connection, now }: ActionContext,
  { id, barcode, label }: CustomFoodInput,
): Promise<SavedFood> {
  const food = createCustomFood(label, { id, barcode, cachedAt: now.toISOString() });
  await writeSavedFoods(connection, [food]);
  return food;
}

export interface DeletedFood {
  food: SavedFood;
  usage: FoodUsage | null;
}

/** Returns the input of `restoreCustomFood`. */
export async function deleteCustomFood(
  { connection }: ActionContext,
  food: SavedFood,
): Promise<DeletedFood> {
  const usage = await findFoodUsage(connection, food.id);
  await deleteFoodUsage(connection, food.id);
  await deleteSavedFood(connection, food.id);
  return { food, usage };
}

export async function restoreCustomFood(
  { connection }: ActionContext,
  { food, usage }: DeletedFood,
): Promise<void> {
  await writeSavedFoods(connection, [food]);
  if (usage) await updateFoodUsage(connection, food.id, usage);
}

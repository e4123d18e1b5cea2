import type { SavedFood } from '@macrocycle/core';

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { SAVED_FOODS } from './tables';

const SELECT_USED_FOOD_IDS =
  'SELECT foodId FROM foodUsages WHERE isFavorite OR lastUsedAt IS NOT NULL';

export function readSavedFoodsById(
  connection: SqlConnection,
  foodIds: string[],
): Promise<SavedFood[]> {
  const placeholders = foodIds.map(() => '?').join(', ');
  return readRows(connection, SAVED_FOODS, `WHERE id IN (${placeholders})`, foodIds);
}

/** Returns the foods in alphabetical order. */
export function readSavedFoodsBySource(
  connection: SqlConnection,
  source: SavedFood['source'],
): Promise<SavedFood[]> {
  const clause = 'WHERE source = ? ORDER BY name COLLATE NOCASE, id';
  return readRows(connection, SAVED_FOODS, clause, [source]);
}

/** Prefers a custom food to a catalog food, and then the most recently saved. */
export async function findSavedFoodByBarcode(
  connection: SqlConnection,
  barcode: string,
): Promise<SavedFood | null> {
  const clause = `WHERE barcode = ? ORDER BY source = 'custom' DESC, cachedAt DESC LIMIT 1`;
  const [food] = await readRows(connection, SAVED_FOODS, clause, [barcode]);
  return food ?? null;
}

export function writeSavedFoods(
  connection: SqlConnection,
  foods: readonly SavedFood[],
): Promise<void> {
  return replaceRows(connection, SAVED_FOODS, foods);
}

export function deleteSavedFood(connection: SqlConnection, foodId: string): Promise<void> {
  return connection.runStatement('DELETE FROM savedFoods WHERE id = ?', [foodId]);
}

/** Deletes the oldest catalog foods beyond `maxCount`, but never a used or favorite one. */
export function evictCachedFoods(connection: SqlConnection, maxCount: number): Promise<void> {
  return connection.runStatement(
    `DELETE FROM savedFoods
     WHERE id NOT IN (${SELECT_USED_FOOD_IDS}) AND id IN (
       SELECT id FROM savedFoods WHERE source = 'provider'
       ORDER BY id IN (${SELECT_USED_FOOD_IDS}) DESC, cachedAt DESC
       LIMIT -1 OFFSET ?
     )`,
    [maxCount],
  );
}

import type { SavedFood } from '@macrocycle/core';

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { SAVED_FOODS } from './tables';

export async function findSavedFood(
  connection: SqlConnection,
  foodId: string,
): Promise<SavedFood | null> {
  const [food] = await readRows(connection, SAVED_FOODS, 'WHERE id = ?', [foodId]);
  return food ?? null;
}

export function writeSavedFoods(
  connection: SqlConnection,
  foods: readonly SavedFood[],
): Promise<void> {
  return replaceRows(connection, SAVED_FOODS, foods);
}

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { FOOD_USAGES, type FoodUsage } from './tables';

export function readFavoriteUsages(connection: SqlConnection): Promise<FoodUsage[]> {
  return readRows(connection, FOOD_USAGES, 'WHERE isFavorite ORDER BY lastUsedAt DESC, foodId');
}

/** Returns the usages of the `foodCount` most recently used foods, the latest first. */
export function readLatestUsages(
  connection: SqlConnection,
  foodCount: number,
): Promise<FoodUsage[]> {
  const clause = 'WHERE lastUsedAt IS NOT NULL ORDER BY lastUsedAt DESC LIMIT ?';
  return readRows(connection, FOOD_USAGES, clause, [foodCount]);
}

export async function findFoodUsage(
  connection: SqlConnection,
  foodId: string,
): Promise<FoodUsage | null> {
  const [usage] = await readRows(connection, FOOD_USAGES, 'WHERE foodId = ?', [foodId]);
  return usage ?? null;
}

/** Applies `changes` to the usage of `foodId`, creating it if there is none. */
export async function updateFoodUsage(
  connection: SqlConnection,
  foodId: string,
  changes: Partial<FoodUsage>,
): Promise<void> {
  const usage = await findFoodUsage(connection, foodId);
  await replaceRows(connection, FOOD_USAGES, [
    { foodId, isFavorite: false, lastUsedAt: null, ...usage, ...changes },
  ]);
}

export function deleteFoodUsage(connection: SqlConnection, foodId: string): Promise<void> {
  return connection.runStatement('DELETE FROM foodUsages WHERE foodId = ?', [foodId]);
}

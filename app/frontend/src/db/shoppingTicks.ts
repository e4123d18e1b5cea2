import type { LocalDate } from '@macrocycle/core';

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { SHOPPING_TICKS, type ShoppingTick } from './tables';

export async function readTickedItemKeys(
  connection: SqlConnection,
  weekStartDate: LocalDate,
): Promise<string[]> {
  const clause = 'WHERE weekStartDate = ?';
  const ticks = await readRows(connection, SHOPPING_TICKS, clause, [weekStartDate]);
  return ticks.map(({ itemKey }) => itemKey);
}

export function writeShoppingTicks(
  connection: SqlConnection,
  ticks: readonly ShoppingTick[],
): Promise<void> {
  return replaceRows(connection, SHOPPING_TICKS, ticks);
}

export async function deleteShoppingTicks(
  connection: SqlConnection,
  ticks: readonly ShoppingTick[],
): Promise<void> {
  for (const { weekStartDate, itemKey } of ticks) {
    await connection.runStatement(
      'DELETE FROM shoppingTicks WHERE weekStartDate = ? AND itemKey = ?',
      [weekStartDate, itemKey],
    );
  }
}

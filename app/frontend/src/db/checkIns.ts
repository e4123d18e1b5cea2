import type { CheckIn, LocalDate } from '@macrocycle/core';

import { readRows, replaceRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { CHECK_INS } from './tables';

export function readCheckInsFrom(
  connection: SqlConnection,
  startDate: LocalDate,
): Promise<CheckIn[]> {
  return readRows(connection, CHECK_INS, 'WHERE date >= ? ORDER BY date', [startDate]);
}

/** Replaces the check-ins dated `startDate` or later with `checkIns`. */
export async function replaceCheckInsFrom(
  connection: SqlConnection,
  startDate: LocalDate,
  checkIns: readonly CheckIn[],
): Promise<void> {
  await connection.runStatement('DELETE FROM checkIns WHERE date >= ?', [startDate]);
  await replaceRows(connection, CHECK_INS, checkIns);
}

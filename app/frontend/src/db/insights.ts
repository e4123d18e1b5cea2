import type { Insight, LocalDate } from '@macrocycle/core';

import type { SqlConnection } from './sqlConnection';
import { replaceRows } from './rows';
import { INSIGHTS } from './tables';

/** Replaces the insights of `date` with `insights`. */
export async function writeInsights(
  connection: SqlConnection,
  date: LocalDate,
  insights: readonly Insight[],
): Promise<void> {
  await connection.runStatement('DELETE FROM insights WHERE date = ?', [date]);
  await replaceRows(connection, INSIGHTS, insights);
}

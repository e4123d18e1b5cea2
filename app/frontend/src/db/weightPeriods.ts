import type { LocalDate, WeightEntry } from '@macrocycle/core';

import { readRows } from './rows';
import type { SqlConnection } from './sqlConnection';
import { WEIGHT_ENTRIES } from './tables';

/** Returns the entry that was current on `startDate`, and every later one up to `endDate`. */
export function readWeightPeriod(
  connection: SqlConnection,
  startDate: LocalDate,
  endDate = startDate,
): Promise<WeightEntry[]> {
  const clause = `WHERE date BETWEEN
    coalesce((SELECT max(date) FROM weightEntries WHERE date <= ?), ?) AND ?`;
  return readRows(connection, WEIGHT_ENTRIES, clause, [startDate, startDate, endDate]);
}

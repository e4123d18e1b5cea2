import type { LocalDate, WeightEntry } from '@macrocycle/core';

import type { SqlConnection } from './sqlConnection';
import { readRows, replaceRows } from './rows';
import { WEIGHT_ENTRIES } from './tables';

/** Covers the longest chart and its trend window, at one entry per date. */
const RECENT_ENTRY_COUNT = 180;

/** Returns the latest `entryCount` entries, the latest first. */
export function readLatestWeightEntries(
  connection: SqlConnection,
  entryCount = RECENT_ENTRY_COUNT,
): Promise<WeightEntry[]> {
  return readRows(connection, WEIGHT_ENTRIES, 'ORDER BY date DESC LIMIT ?', [entryCount]);
}

export async function readWeightEntry(
  connection: SqlConnection,
  date: LocalDate,
): Promise<WeightEntry | null> {
  const [entry] = await readRows(connection, WEIGHT_ENTRIES, 'WHERE date = ?', [date]);
  return entry ?? null;
}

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

/** Deletes the entries of `dates` and returns them. */
export function deleteWeightEntries(
  connection: SqlConnection,
  dates: LocalDate[],
): Promise<WeightEntry[]> {
  const placeholders = dates.map(() => '?').join(', ');
  return connection.selectRows(
    `DELETE FROM weightEntries WHERE date IN (${placeholders}) RETURNING *`,
    dates,
  );
}

/** Replaces a stored entry with the same `id` or `date`. */
export function writeWeightEntries(
  connection: SqlConnection,
  entries: readonly WeightEntry[],
): Promise<void> {
  return replaceRows(connection, WEIGHT_ENTRIES, entries);
}

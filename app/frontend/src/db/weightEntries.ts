import type { WeightEntry } from '@macrocycle/core';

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

/** Replaces a stored entry with the same `id` or `date`. */
export function writeWeightEntries(
  connection: SqlConnection,
  entries: readonly WeightEntry[],
): Promise<void> {
  return replaceRows(connection, WEIGHT_ENTRIES, entries);
}

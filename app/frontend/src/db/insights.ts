import type { Insight, LocalDate } from '@macrocycle/core';

import type { SqlConnection } from './sqlConnection';
import { readRows, replaceRows } from './rows';
import { INSIGHTS } from './tables';

/** Covers the longest Progress period, at two insights per date. */
const RECENT_INSIGHT_COUNT = 180;

export function readLatestInsights(connection: SqlConnection): Promise<Insight[]> {
  return readRows(connection, INSIGHTS, 'ORDER BY date DESC LIMIT ?', [RECENT_INSIGHT_COUNT]);
}

export function readInsightsFrom(
  connection: SqlConnection,
  startDate: LocalDate,
): Promise<Insight[]> {
  return readRows(connection, INSIGHTS, 'WHERE date >= ? ORDER BY date, kind', [startDate]);
}

/** Replaces the insights dated `startDate` or later with `insights`. */
export async function replaceInsightsFrom(
  connection: SqlConnection,
  startDate: LocalDate,
  insights: readonly Insight[],
): Promise<void> {
  await connection.runStatement('DELETE FROM insights WHERE date >= ?', [startDate]);
  await replaceRows(connection, INSIGHTS, insights);
}

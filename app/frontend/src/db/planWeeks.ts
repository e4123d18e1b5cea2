import type { LocalDate } from '@macrocycle/core';

import type { SqlConnection } from './sqlConnection';
import { readRows, replaceRows } from './rows';
import { PLAN_WEEKS, type PlanWeek } from './tables';

export async function readPlanWeek(
  connection: SqlConnection,
  startDate: LocalDate,
): Promise<PlanWeek | null> {
  const [week] = await readRows(connection, PLAN_WEEKS, 'WHERE startDate = ?', [startDate]);
  return week ?? null;
}

/** Returns the latest stored week before `startDate`, which after an absence is not the adjacent one. */
export async function readPreviousPlanWeek(
  connection: SqlConnection,
  startDate: LocalDate,
): Promise<PlanWeek | null> {
  const clause = 'WHERE startDate < ? ORDER BY startDate DESC LIMIT 1';
  const [week] = await readRows(connection, PLAN_WEEKS, clause, [startDate]);
  return week ?? null;
}

export async function readFirstPlanWeek(connection: SqlConnection): Promise<PlanWeek | null> {
  const [week] = await readRows(connection, PLAN_WEEKS, 'ORDER BY startDate LIMIT 1');
  return week ?? null;
}

export function writePlanWeeks(
  connection: SqlConnection,
  weeks: readonly PlanWeek[],
): Promise<void> {
  return replaceRows(connection, PLAN_WEEKS, weeks);
}

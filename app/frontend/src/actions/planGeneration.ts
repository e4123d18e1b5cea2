import {
  addDays,
  DAYS_PER_WEEK,
  getWeekEndDate,
  getWeekStartDate,
  regenerateWeekPlan,
  type LocalDate,
  type PlanDay,
  type Profile,
} from '@macrocycle/core';
import difference from 'lodash/difference';

import { readPlanDays, writePlanDays } from '@/db/plan';
import { readPlanWeek, readPreviousPlanWeek, writePlanWeeks } from '@/db/planWeeks';
import { readSettings } from '@/db/settings';
import type { SqlConnection } from '@/db/sqlConnection';

import { findActivePlan, getActivePlan, type ActionContext, type ActivePlan } from './action';

function readWeekDays(connection: SqlConnection, weekStartDate: LocalDate): Promise<PlanDay[]> {
  return readPlanDays(connection, weekStartDate, getWeekEndDate(weekStartDate));
}

/** Generates the week from `weekStartDate`, or regenerates it if it is stored. */
export async function generateWeek(
  context: ActionContext,
  weekStartDate: LocalDate,
  previousProfile?: Profile,
): Promise<void> {
  const { connection } = context;
  const activePlan = await getActivePlan(context);
  const { preferredFoodIds } = await readSettings(connection);
  const storedDays = await readWeekDays(connection, weekStartDate);
  const previousWeek = await readPreviousPlanWeek(connection, weekStartDate);
  const previousWeekDays = previousWeek
    ? await readWeekDays(connection, previousWeek.startDate)
    : [];

  const days = regenerateWeekPlan({
    ...activePlan,
    previousProfile: previousProfile ?? activePlan.profile,
    weekStartDate,
    preferredFoodIds,
    storedDays,
    previousWeekDays,
  });
  await writePlanDays(connection, difference(days, storedDays));
  await writePlanWeeks(connection, [
    { startDate: weekStartDate, generationDate: activePlan.today },
  ]);
}

/** Regenerates the stored plan from today onward. A profile edit passes `previousProfile`. */
export async function regeneratePlan(
  context: ActionContext,
  previousProfile?: Profile,
): Promise<void> {
  const { today } = await getActivePlan(context);
  const weekStartDate = getWeekStartDate(today);
  await generateWeek(context, weekStartDate, previousProfile);

  const nextWeek = await readPlanWeek(context.connection, addDays(weekStartDate, DAYS_PER_WEEK));
  if (nextWeek) await generateWeek(context, nextWeek.startDate, previousProfile);
}

/**
 * Returns the active plan, after generating the current week unless that has been done since its
 * Monday. Returns null before onboarding.
 */
export async function ensureCurrentWeek(context: ActionContext): Promise<ActivePlan | null> {
  const activePlan = await findActivePlan(context);
  if (!activePlan) return null;

  const weekStartDate = getWeekStartDate(activePlan.today);
  const week = await readPlanWeek(context.connection, weekStartDate);
  if (!week || week.generationDate < weekStartDate) await generateWeek(context, weekStartDate);
  return activePlan;
}

/** Generates the week after the current one unless it is stored. */
export async function ensureNextWeek(context: ActionContext): Promise<void> {
  const { today } = await getActivePlan(context);
  const weekStartDate = addDays(getWeekStartDate(today), DAYS_PER_WEEK);
  const week = await readPlanWeek(context.connection, weekStartDate);
  if (!week) await generateWeek(context, weekStartDate);
}

/** Returns the days from `startDate` to the end of its week, generating next week on first read. */
export async function loadWeekDays(
  context: ActionContext,
  startDate: LocalDate,
): Promise<PlanDay[]> {
  const activePlan = await findActivePlan(context);
  if (!activePlan) return [];

  const endDate = getWeekEndDate(startDate);
  const isNextWeek = endDate === addDays(getWeekEndDate(activePlan.today), DAYS_PER_WEEK);
  if (isNextWeek) await ensureNextWeek(context);
  return readPlanDays(context.connection, startDate, endDate);
}

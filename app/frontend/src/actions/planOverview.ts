import {
  addDays,
  calculateGoalResult,
  calculatePlanBasis,
  calculatePlanOverview,
  getTargetDate,
  getWeekEndDate,
  getWeekStartDate,
  MAX_FINAL_ENTRY_DISTANCE_DAYS,
  type GoalResult,
  type PlanBasis,
  type PlanBasisInput,
  type PlanOverview,
  type PlanOverviewInput,
} from '@macrocycle/core';
import unionBy from 'lodash/unionBy';

import { readCheckInsFrom } from '@/db/checkIns';
import { readPlanDays } from '@/db/plan';
import { readLatestWeightEntries, readWeightEntry, readWeightPeriod } from '@/db/weightEntries';

import { findActivePlan, getActivePlan, type ActionContext } from './action';

async function readPlanBasisInput(context: ActionContext): Promise<PlanBasisInput> {
  const { connection } = context;
  const { profile, today } = await getActivePlan(context);
  return {
    profile,
    today,
    weightEntries: await readLatestWeightEntries(connection),
    weekDays: await readPlanDays(connection, getWeekStartDate(today), getWeekEndDate(today)),
  };
}

/** Returns null before onboarding. */
export async function findPlanBasis(context: ActionContext): Promise<PlanBasis | null> {
  const activePlan = await findActivePlan(context);
  return activePlan && calculatePlanBasis(await readPlanBasisInput(context));
}

export async function readPlanOverviewInput(context: ActionContext): Promise<PlanOverviewInput> {
  const { connection } = context;
  const input = await readPlanBasisInput(context);
  const { bodyFatDate, dietStartDate } = input.profile;
  // The weigh-in that determines the lean mass can be older than the latest entries.
  const bodyFatEntries = bodyFatDate ? await readWeightPeriod(connection, bodyFatDate) : [];
  return {
    ...input,
    weightEntries: unionBy(input.weightEntries, bodyFatEntries, 'date'),
    checkIns: await readCheckInsFrom(connection, dietStartDate),
  };
}

export async function getPlanOverview(context: ActionContext): Promise<PlanOverview> {
  return calculatePlanOverview(await readPlanOverviewInput(context));
}

/**
 * Returns null until the target date has a weigh-in. Once that date has passed, the nearest weigh-in
 * within `MAX_FINAL_ENTRY_DISTANCE_DAYS` also gives a result.
 */
export async function findGoalResult(context: ActionContext): Promise<GoalResult | null> {
  const { connection } = context;
  // Summary refetches this once more after all data is deleted.
  const activePlan = await findActivePlan(context);
  const targetDate = activePlan && getTargetDate(activePlan.profile);
  if (!targetDate) return null;

  const { profile, today } = activePlan;
  if (today === targetDate && !(await readWeightEntry(connection, today))) return null;

  const startEntries = await readWeightPeriod(connection, profile.dietStartDate);
  const finalEntries = await readWeightPeriod(
    connection,
    addDays(targetDate, -MAX_FINAL_ENTRY_DISTANCE_DAYS),
    addDays(targetDate, MAX_FINAL_ENTRY_DISTANCE_DAYS),
  );
  const weightEntries = unionBy(startEntries, finalEntries, 'date');
  return calculateGoalResult({ profile, weightEntries, today });
}

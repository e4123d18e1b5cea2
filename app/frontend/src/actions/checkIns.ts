import {
  addDays,
  ADHERENCE_DAY_COUNT,
  answerCheckIn,
  calculatePlanOverview,
  calculateProposedForecast,
  DAYS_PER_WEEK,
  evaluateCheckIn,
  isCheckInDue,
  resetAdjustment,
  type CheckIn,
  type CheckInEvaluation,
  type Forecast,
  type PlanOverview,
} from '@macrocycle/core';

import { readCheckInsFrom, replaceCheckInsFrom } from '@/db/checkIns';
import { readPlanDays } from '@/db/plan';
import { readLatestWeightEntries } from '@/db/weightEntries';

import { findActivePlan, getActivePlan, type ActionContext } from './action';
import { readPlanOverviewInput } from './planOverview';
import { saveProfile } from './profile';

export interface CheckInReview {
  overview: PlanOverview;
  /** Null if no check-in is due. */
  evaluation: CheckInEvaluation | null;
  /** The forecast once the proposal is accepted. Null without a proposal or a target date. */
  proposedForecast: Forecast | null;
}

export interface CheckInAnswer {
  evaluation: CheckInEvaluation;
  accepted: boolean;
}

/** The check-ins of the current goal and the adjustment that results from them. */
export interface CheckInHistory {
  adjustmentKcal: number;
  checkIns: CheckIn[];
}

/** Reads only the last week's check-ins, because Summary calls it after every action. */
export async function hasDueCheckIn(context: ActionContext): Promise<boolean> {
  const { connection } = context;
  const activePlan = await findActivePlan(context);
  if (!activePlan) return false;
  return isCheckInDue({
    ...activePlan,
    weightEntries: await readLatestWeightEntries(connection, 1),
    checkIns: await readCheckInsFrom(connection, addDays(activePlan.today, -DAYS_PER_WEEK)),
  });
}

export async function getCheckInReview(context: ActionContext): Promise<CheckInReview> {
  const { connection, now } = context;
  const input = await readPlanOverviewInput(context);
  const overview = calculatePlanOverview(input);
  if (!isCheckInDue(input)) return { overview, evaluation: null, proposedForecast: null };

  const { today } = input;
  const planDays = await readPlanDays(connection, addDays(today, -ADHERENCE_DAY_COUNT), today);
  const evaluation = evaluateCheckIn({ ...input, planDays, now });
  const proposedForecast = evaluation.proposal && calculateProposedForecast(input, evaluation);
  return { overview, evaluation, proposedForecast };
}

/** Replaces the stored history. Only a changed `adjustmentKcal` regenerates the plan. */
export async function saveCheckInHistory(
  context: ActionContext,
  { adjustmentKcal, checkIns }: CheckInHistory,
): Promise<void> {
  const { profile } = await getActivePlan(context);
  await replaceCheckInsFrom(context.connection, profile.dietStartDate, checkIns);
  if (adjustmentKcal !== profile.adjustmentKcal) {
    await saveProfile(context, { ...profile, adjustmentKcal });
  }
}

/** Returns the previous history for Undo, or null if the check-in was already answered. */
export async function saveCheckInAnswer(
  context: ActionContext,
  { evaluation, accepted }: CheckInAnswer,
): Promise<CheckInHistory | null> {
  if (!(await hasDueCheckIn(context))) return null;

  const { profile } = await getActivePlan(context);
  const checkIns = await readCheckInsFrom(context.connection, profile.dietStartDate);
  const answer = answerCheckIn(profile, evaluation, { accepted });
  await saveCheckInHistory(context, {
    adjustmentKcal: answer.profile.adjustmentKcal,
    checkIns: [...checkIns, answer.checkIn],
  });
  return { adjustmentKcal: profile.adjustmentKcal, checkIns };
}

/** Clears the accepted changes and returns the previous history for Undo. */
export async function resetAcceptedChanges(context: ActionContext): Promise<CheckInHistory> {
  const { profile } = await getActivePlan(context);
  const checkIns = await readCheckInsFrom(context.connection, profile.dietStartDate);
  const reset = resetAdjustment(profile, checkIns);
  await saveCheckInHistory(context, {
    adjustmentKcal: reset.profile.adjustmentKcal,
    checkIns: reset.checkIns,
  });
  return { adjustmentKcal: profile.adjustmentKcal, checkIns };
}

import {
  addDays,
  ADHERENCE_DAY_COUNT,
  calculateEnergyPlan,
  evaluateInsights,
  getMaxWeightDate,
  isWeightOutdated,
  weightEntrySchema,
  type Insight,
  type LocalDate,
  type WeightEntry,
} from '@macrocycle/core';
import min from 'lodash/min';

import { readInsightsFrom, replaceInsightsFrom } from '@/db/insights';
import { readPlanDays } from '@/db/plan';
import {
  deleteWeightEntries,
  readLatestWeightEntries,
  writeWeightEntries,
} from '@/db/weightEntries';

import { getActivePlan, type ActionContext, type ActivePlan } from './action';
import { regeneratePlan } from './planGeneration';

export interface WeightInput extends Omit<WeightEntry, 'id'> {
  /** The date of the entry that is being edited. Omitted for a new entry. */
  storedDate?: LocalDate;
}

/** What a save or a delete replaced, for `undoWeightChange`. */
export interface WeightChange {
  dates: LocalDate[];
  previousEntries: WeightEntry[];
  insightStartDate: LocalDate;
  previousInsights: Insight[];
  isPlanUpdated: boolean;
}

function isUnderweight({ profile, weightKg, today }: ActivePlan): boolean {
  const { safetyLimits } = calculateEnergyPlan({ profile, weightKg, date: today });
  return safetyLimits.includes('underweight');
}

/**
 * Replaces the entries of `dates` with `entries`. A new weight normally applies from Monday. The
 * plan is regenerated at once if no other weight is recent, as after an absence, or if the weight
 * crosses the `underweight` safety limit.
 */
async function replaceEntries(
  context: ActionContext,
  dates: LocalDate[],
  entries: WeightEntry[],
): Promise<Pick<WeightChange, 'previousEntries' | 'isPlanUpdated'>> {
  const { connection } = context;
  const previousPlan = await getActivePlan(context);
  const previousEntries = await deleteWeightEntries(connection, dates);
  const otherEntries = await readLatestWeightEntries(connection, 1);
  await writeWeightEntries(connection, entries);

  const nextPlan = await getActivePlan(context);
  const replacesOutdatedWeight =
    nextPlan.weightKg !== previousPlan.weightKg &&
    isWeightOutdated(nextPlan.profile, otherEntries, nextPlan.today);
  const isPlanUpdated =
    replacesOutdatedWeight || isUnderweight(nextPlan) !== isUnderweight(previousPlan);
  if (isPlanUpdated) await regeneratePlan(context);
  return { previousEntries, isPlanUpdated };
}

/** Replaces the entries of `dates` with `entries` and runs the insights. */
async function applyWeightChange(
  context: ActionContext,
  dates: LocalDate[],
  entries: WeightEntry[],
): Promise<WeightChange> {
  const { connection, now } = context;
  const { profile, today } = await getActivePlan(context);
  const { previousEntries, isPlanUpdated } = await replaceEntries(context, dates, entries);

  // An edit or a delete invalidates every insight that was calculated with the previous entry.
  const insightStartDate = min([today, ...previousEntries.map((entry) => entry.date)]) ?? today;
  const previousInsights = await readInsightsFrom(connection, insightStartDate);
  const weightEntries = await readLatestWeightEntries(connection);
  const planDays = await readPlanDays(connection, addDays(today, -ADHERENCE_DAY_COUNT), today);
  const insights = evaluateInsights({ profile, weightEntries, planDays, now });
  await replaceInsightsFrom(connection, insightStartDate, insights);

  return { dates, previousEntries, insightStartDate, previousInsights, isPlanUpdated };
}

/** Saves the weight of `date`, in place of the entries of `date` and `storedDate`. */
export async function saveWeightEntry(
  context: ActionContext,
  { date, weightKg, storedDate }: WeightInput,
): Promise<WeightChange> {
  const entry = weightEntrySchema.parse({ id: date, date, weightKg });
  const maxDate = getMaxWeightDate(context.now, storedDate);
  if (date > maxDate) throw new RangeError(`date must be ${maxDate} or earlier, got ${date}`);
  return applyWeightChange(context, storedDate ? [date, storedDate] : [date], [entry]);
}

/** Saves a new weigh-in, for callers that offer no Undo. */
export async function logWeight(
  context: ActionContext,
  { date, weightKg }: Omit<WeightEntry, 'id'>,
): Promise<void> {
  await saveWeightEntry(context, { date, weightKg });
}

export function deleteWeightEntry(context: ActionContext, date: LocalDate): Promise<WeightChange> {
  return applyWeightChange(context, [date], []);
}

/** Restores the entries and the insights that `change` replaced. */
export async function undoWeightChange(
  context: ActionContext,
  change: WeightChange,
): Promise<void> {
  await replaceEntries(context, change.dates, change.previousEntries);
  await replaceInsightsFrom(context.connection, change.insightStartDate, change.previousInsights);
}

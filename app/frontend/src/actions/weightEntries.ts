import {
  addDays,
  ADHERENCE_DAY_COUNT,
  evaluateInsights,
  weightEntrySchema,
  type WeightEntry,
} from '@macrocycle/core';

import { writeInsights } from '@/db/insights';
import { readPlanDays } from '@/db/plan';
import { readLatestWeightEntries, writeWeightEntries } from '@/db/weightEntries';

import { getActivePlan, type ActionContext } from './action';

async function refreshInsights(context: ActionContext): Promise<void> {
  const { connection, now } = context;
  const { profile, today } = await getActivePlan(context);
  const weightEntries = await readLatestWeightEntries(connection);
  const planDays = await readPlanDays(connection, addDays(today, -ADHERENCE_DAY_COUNT), today);
  await writeInsights(
    connection,
    today,
    evaluateInsights({ profile, weightEntries, planDays, now }),
  );
}

/** Saves the weight of `date`, in place of an earlier entry for it, and runs the insights. */
export async function logWeight(
  context: ActionContext,
  { date, weightKg }: Omit<WeightEntry, 'id'>,
): Promise<void> {
  await writeWeightEntries(context.connection, [
    weightEntrySchema.parse({ id: date, date, weightKg }),
  ]);
  await refreshInsights(context);
}

import { z } from 'zod';

import { getPlanDate, localDateSchema, toLocalDate } from '../calendar';
import type { PlanDay } from '../plan/planDay';
import { isFatLossGoal, type Goal, type Profile } from '../profile';
import { calculateEnergyPlan } from '../targets';
import { calculateDietTrend } from './dietTrend';
import { ADHERENCE_DAY_COUNT, calculateAdherencePct, isAdherenceLow } from './intakeHistory';
import { getCurrentWeightKg, type WeightEntry } from './weightEntry';

export const MAX_WEEKLY_LOSS_PCT = 1;
export const MIN_WEEKLY_LOSS_PCT = 0.25;

const insightFiguresSchema = z.object({
  /** Negative for a gain. */
  weeklyLossKg: z.number(),
  weeklyLossPct: z.number(),
  /** Null if no item was due in the last 7 days. */
  adherencePct: z.number().min(0).max(100).nullable(),
  isEarlyEstimate: z.boolean(),
  /** Whether the plan had no deficit, so no loss was expected. */
  isAtMaintenance: z.boolean(),
});
type InsightFigures = z.infer<typeof insightFiguresSchema>;

/** An insight stores figures, not text, so that the app words it in the user's current units. */
export const insightSchema = insightFiguresSchema.extend({
  /** `<date>-<kind>`. */
  id: z.string().min(1),
  date: localDateSchema,
  kind: z.enum(['rate_fast', 'rate_slow', 'adherence_low', 'on_track']),
});
export type Insight = z.infer<typeof insightSchema>;
export type InsightKind = Insight['kind'];

export interface ProgressInput {
  profile: Profile;
  weightEntries: readonly WeightEntry[];
  /** At least the last `ADHERENCE_DAY_COUNT` days. */
  planDays: readonly PlanDay[];
  now: Date;
}

/** Omits the entries of earlier goals. The first goal keeps entries dated before onboarding. */
function listGoalEntries({ profile, weightEntries }: ProgressInput): WeightEntry[] {
  const isFirstGoal = profile.dietStartDate <= toLocalDate(new Date(profile.createdAt));
  return weightEntries.filter((entry) => isFirstGoal || entry.date >= profile.dietStartDate);
}

function selectInsightKinds(goal: Goal, figures: InsightFigures): InsightKind[] {
  const isLossExpected = isFatLossGoal(goal) && !figures.isAtMaintenance;
  const kinds: InsightKind[] = [];
  if (figures.weeklyLossPct > MAX_WEEKLY_LOSS_PCT) kinds.push('rate_fast');
  if (figures.weeklyLossPct < MIN_WEEKLY_LOSS_PCT && isLossExpected) kinds.push('rate_slow');
  if (isAdherenceLow(figures.adherencePct)) kinds.push('adherence_low');
  return kinds.length > 0 ? kinds : ['on_track'];
}

/**
 * Returns the insights for the plan date of `now`, which replace those stored for that date. There
 * are none until the entries give a weight trend.
 */
export function evaluateInsights(input: ProgressInput): Insight[] {
  const { profile, weightEntries, now } = input;
  const trend = calculateDietTrend(profile, listGoalEntries(input));
  if (!trend) return [];

  const date = getPlanDate(now, profile);
  const weightKg = getCurrentWeightKg(profile, weightEntries);
  const figures: InsightFigures = {
    weeklyLossKg: trend.weeklyLossKg,
    weeklyLossPct: trend.weeklyLossPct,
    adherencePct: calculateAdherencePct({ ...input, dayCount: ADHERENCE_DAY_COUNT }),
    isEarlyEstimate: trend.isEarlyEstimate,
    isAtMaintenance: calculateEnergyPlan({ profile, weightKg, date }).isAtMaintenance,
  };
  const kinds = selectInsightKinds(profile.goal, figures);
  return kinds.map((kind) => ({ id: `${date}-${kind}`, date, kind, ...figures }));
}

import sortBy from 'lodash/sortBy';

import { countDaysBetween, type LocalDate } from '../calendar';
import { getWeightKgOnDate, type WeightEntry } from '../progress';
import { getTargetDate } from '../targets';
import type { WeightHistory } from './observedTrend';

export const MAX_FINAL_ENTRY_DISTANCE_DAYS = 7;

export interface GoalResult {
  startWeightKg: number;
  finalWeightKg: number;
  /** Negative for a gain. */
  lossKg: number;
  /** `finalWeightKg` minus the target weight, or null without one. */
  aboveTargetKg: number | null;
}

/** Returns the entry nearest to `targetDate` within a week, the earlier one on a tie. */
function findFinalEntry(
  weightEntries: readonly WeightEntry[],
  targetDate: LocalDate,
): WeightEntry | undefined {
  const countDistanceDays = ({ date }: WeightEntry): number =>
    Math.abs(countDaysBetween(date, targetDate));
  const nearbyEntries = weightEntries.filter(
    (entry) => countDistanceDays(entry) <= MAX_FINAL_ENTRY_DISTANCE_DAYS,
  );
  return sortBy(nearbyEntries, countDistanceDays, (entry) => entry.date)[0];
}

/** Returns null before the target date, and if no weigh-in lies within a week of it. */
export function calculateGoalResult({
  profile,
  weightEntries,
  today,
}: WeightHistory): GoalResult | null {
  const targetDate = getTargetDate(profile);
  if (!targetDate || today < targetDate) return null;
  const finalWeightKg = findFinalEntry(weightEntries, targetDate)?.weightKg;
  if (finalWeightKg === undefined) return null;

  const startWeightKg = getWeightKgOnDate(profile, weightEntries, profile.dietStartDate);
  return {
    startWeightKg,
    finalWeightKg,
    lossKg: startWeightKg - finalWeightKg,
    aboveTargetKg: profile.targetWeightKg === null ? null : finalWeightKg - profile.targetWeightKg,
  };
}

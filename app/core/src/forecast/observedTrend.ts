import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../calendar';
import type { Profile } from '../profile';
import { calculateDietTrend, countDietDays, type WeightEntry, type WeightTrend } from '../progress';

const MIN_ENTRY_COUNT = 3;
const MIN_SPAN_DAYS = 13;
const MAX_ENTRY_AGE_DAYS = 7;

export interface WeightHistory {
  profile: Profile;
  weightEntries: readonly WeightEntry[];
  today: LocalDate;
}

/**
 * Returns the trend that forecasts and check-ins use, or null if the weigh-ins are too few or too
 * old. It omits the diet's first week, whose loss includes water.
 */
export function calculateObservedTrend(history: WeightHistory): WeightTrend | null {
  const { profile, weightEntries, today } = history;
  const secondWeekStartDate = addDays(profile.dietStartDate, DAYS_PER_WEEK);
  const entries = weightEntries.filter((entry) => entry.date >= secondWeekStartDate);
  const trend = calculateDietTrend(profile, entries);
  const isReliable =
    trend !== null &&
    trend.entryCount >= MIN_ENTRY_COUNT &&
    trend.spanDays >= MIN_SPAN_DAYS &&
    countDaysBetween(trend.endDate, today) <= MAX_ENTRY_AGE_DAYS;
  return isReliable ? trend : null;
}

/** Extends `trend` from its last weigh-in to `today`. */
export function extrapolateWeightKg({ profile, today }: WeightHistory, trend: WeightTrend): number {
  const weekCount = countDietDays(profile, trend.endDate, today) / DAYS_PER_WEEK;
  return trend.trendWeightKg - trend.weeklyLossKg * weekCount;
}

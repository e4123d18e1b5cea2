import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStartDate,
  localDateSchema,
  toLocalDate,
  type LocalDate,
} from '../calendar';
import { weightKgSchema, type Profile } from '../profile';

/** A weigh-in. There is at most one per date. Functions accept entries in any order. */
export const weightEntrySchema = z.object({
  id: z.string().min(1),
  date: localDateSchema,
  weightKg: weightKgSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** Returns the weight of the latest entry, or `startWeightKg` if there is none. */
export function getCurrentWeightKg(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
): number {
  return maxBy(weightEntries, (entry) => entry.date)?.weightKg ?? profile.startWeightKg;
}

/** Returns the weight that was current on `date`. */
export function getWeightKgOnDate(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
  date: LocalDate,
): number {
  const earlierEntries = weightEntries.filter((entry) => entry.date <= date);
  return getCurrentWeightKg(profile, earlierEntries);
}

/**
 * Returns the last date that an entry can have. That is the calendar date, which is ahead of the
 * plan date for a user who is awake at midnight. An edited entry can keep its `storedDate`, which
 * is in the future after a move to an earlier time zone.
 */
export function getMaxWeightDate(now: Date, storedDate?: LocalDate): LocalDate {
  const calendarDate = toLocalDate(now);
  return storedDate && storedDate > calendarDate ? storedDate : calendarDate;
}

/** Returns whether neither a weigh-in nor onboarding gave a weight in this week or the last. */
export function isWeightOutdated(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
  today: LocalDate,
): boolean {
  const previousWeekStartDate = addDays(getWeekStartDate(today), -DAYS_PER_WEEK);
  const onboardingDate = toLocalDate(new Date(profile.createdAt));
  const weightDates = [onboardingDate, ...weightEntries.map((entry) => entry.date)];
  return weightDates.every((date) => date < previousWeekStartDate);
}

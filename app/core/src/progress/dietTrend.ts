import clamp from 'lodash/clamp';
import sumBy from 'lodash/sumBy';

import { countDaysBetween, type LocalDate } from '../calendar';
import type { Profile } from '../profile';
import { listDietBreaks } from '../targets';
import type { WeightEntry } from './weightEntry';
import { calculateWeightTrend, type WeightTrend } from './weightTrend';

/** The days after a diet break on which its glycogen and water are assumed to raise the weight. */
const WATER_RETENTION_DAYS = 3;

/** Returns the days from `startDate` to the later `endDate` that are not in a diet break. */
export function countDietDays(profile: Profile, startDate: LocalDate, endDate: LocalDate): number {
  const dayCount = countDaysBetween(startDate, endDate);
  const toOffset = (date: LocalDate): number =>
    clamp(countDaysBetween(startDate, date), 0, dayCount);
  const breakDayCount = sumBy(
    listDietBreaks(profile),
    (dietBreak) => toOffset(dietBreak.resumeDate) - toOffset(dietBreak.startDate),
  );
  return dayCount - breakDayCount;
}

/** Returns whether a diet break raises the morning weight on `date`. */
export function isAffectedByDietBreak(profile: Profile, date: LocalDate): boolean {
  return listDietBreaks(profile).some(
    ({ startDate, resumeDate }) =>
      date > startDate && countDaysBetween(resumeDate, date) < WATER_RETENTION_DAYS,
  );
}

/** Returns the weight trend without the days and weigh-ins of diet breaks. */
export function calculateDietTrend(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
): WeightTrend | null {
  return calculateWeightTrend(
    weightEntries.filter((entry) => !isAffectedByDietBreak(profile, entry.date)),
    (startDate, endDate) => countDietDays(profile, startDate, endDate),
  );
}

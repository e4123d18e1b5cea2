import { countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../calendar';
import type { Profile } from '../profile';
import { getTargetDate } from '../targets';

export interface DietWeek {
  /** One-based, counted from `dietStartDate`, and at most `weekCount`. */
  weekNumber: number;
  /** Null without a target date. */
  weekCount: number | null;
  /** 0 on the target date, negative after it, and null without one. */
  daysLeft: number | null;
}

export function getDietWeek(profile: Profile, today: LocalDate): DietWeek {
  const elapsedDays = Math.max(0, countDaysBetween(profile.dietStartDate, today));
  const weekNumber = Math.floor(elapsedDays / DAYS_PER_WEEK) + 1;
  const targetDate = getTargetDate(profile);
  if (!targetDate) return { weekNumber, weekCount: null, daysLeft: null };

  const dayCount = countDaysBetween(profile.dietStartDate, targetDate);
  const weekCount = Math.max(1, Math.ceil(dayCount / DAYS_PER_WEEK));
  return {
    weekNumber: Math.min(weekNumber, weekCount),
    weekCount,
    daysLeft: countDaysBetween(today, targetDate),
  };
}

import { countDaysBetween, type LocalDate } from '../calendar';
import { isFatLossGoal, type Profile } from '../profile';

export const DIET_BREAK_DAYS = 7;

/** Returns the target date of a competition or event goal, and null for the health goal. */
export function getTargetDate({ goal, targetDate }: Profile): LocalDate | null {
  return isFatLossGoal(goal) ? targetDate : null;
}

export function hasTargetDatePassed(profile: Profile, date: LocalDate): boolean {
  const targetDate = getTargetDate(profile);
  return targetDate !== null && date > targetDate;
}

/** Returns the first day of the diet break that contains `date`, or null. */
export function findDietBreakStartDate(profile: Profile, date: LocalDate): LocalDate | null {
  return (
    profile.dietBreakStartDates.find(
      (startDate) => startDate <= date && countDaysBetween(startDate, date) < DIET_BREAK_DAYS,
    ) ?? null
  );
}

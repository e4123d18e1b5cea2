import { addDays, type LocalDate } from '../calendar';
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

export interface DietBreak {
  startDate: LocalDate;
  /** The first day after the break. */
  resumeDate: LocalDate;
}

export function listDietBreaks({ dietBreakStartDates, dietResumeDates }: Profile): DietBreak[] {
  return dietBreakStartDates.map((startDate) => ({
    startDate,
    resumeDate: dietResumeDates.reduce(
      (earliest, date) => (date > startDate && date < earliest ? date : earliest),
      addDays(startDate, DIET_BREAK_DAYS),
    ),
  }));
}

/** Returns the diet break that contains `date`, or null. */
export function findDietBreak(profile: Profile, date: LocalDate): DietBreak | null {
  const dietBreaks = listDietBreaks(profile);
  return (
    dietBreaks.find(({ startDate, resumeDate }) => startDate <= date && date < resumeDate) ?? null
  );
}

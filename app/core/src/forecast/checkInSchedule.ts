import { countDaysBetween, DAYS_PER_WEEK, listDates, type LocalDate } from '../calendar';
import type { Profile } from '../profile';
import { getCurrentWeightKg, isAffectedByDietBreak } from '../progress';
import { calculateEnergyPlan, findDietBreak, getTargetDate } from '../targets';
import type { ForecastInput } from './forecast';

const DAYS_TO_FIRST_CHECK_IN = 21;
/** Keeps a late answer and the next week's check-in from acting twice on the same weigh-ins. */
const MIN_DAYS_BETWEEN_CHECK_INS = 4;
const LOOKAHEAD_DAYS = 5 * DAYS_PER_WEEK;

/** Returns the days since the latest weekly check-in date, or null if `date` allows no check-in. */
export function countDaysSinceScheduledCheckIn(profile: Profile, date: LocalDate): number | null {
  const dayCount = countDaysBetween(profile.dietStartDate, date) - DAYS_TO_FIRST_CHECK_IN;
  const targetDate = getTargetDate(profile);
  const isTooLate = targetDate !== null && countDaysBetween(date, targetDate) < DAYS_PER_WEEK;
  const isPaused = findDietBreak(profile, date) !== null || isAffectedByDietBreak(profile, date);
  return dayCount < 0 || isTooLate || isPaused ? null : dayCount % DAYS_PER_WEEK;
}

/** Returns whether this week's check-in is open. It stays open until the user answers it. */
export function isCheckInDue({ profile, weightEntries, checkIns, today }: ForecastInput): boolean {
  const daysSinceScheduled = countDaysSinceScheduledCheckIn(profile, today);
  if (daysSinceScheduled === null) return false;

  const isAnswered = checkIns.some((checkIn) => {
    const ageDays = countDaysBetween(checkIn.date, today);
    return ageDays <= daysSinceScheduled || ageDays < MIN_DAYS_BETWEEN_CHECK_INS;
  });
  if (isAnswered) return false;

  const weightKg = getCurrentWeightKg(profile, weightEntries);
  return !calculateEnergyPlan({ profile, weightKg, date: today }).isDeficitSuspended;
}

/** Returns the first date from `today` on with a check-in due, or null if none remains. */
export function getNextCheckInDate(input: ForecastInput): LocalDate | null {
  const dates = listDates(input.today, LOOKAHEAD_DAYS);
  return dates.find((today) => isCheckInDue({ ...input, today })) ?? null;
}

import { addYears } from 'date-fns/addYears';
import { subYears } from 'date-fns/subYears';

import { addDays, parseLocalDate, toLocalDate, type LocalDate } from '../calendar';

export const MIN_AGE_YEARS = 16;
const MAX_AGE_YEARS = 120;
export const MIN_DAYS_TO_TARGET_DATE = 14;
/** Bounds the forecast, which simulates every day up to the target date. */
export const MAX_YEARS_TO_TARGET_DATE = 3;

/** Applies only to a new or changed target date, so a profile stays editable in its last weeks. */
export function getEarliestTargetDate(today: LocalDate): LocalDate {
  return addDays(today, MIN_DAYS_TO_TARGET_DATE);
}

export function getLatestTargetDate(today: LocalDate): LocalDate {
  return toLocalDate(addYears(parseLocalDate(today), MAX_YEARS_TO_TARGET_DATE));
}

export function getEarliestBirthDate(today: LocalDate): LocalDate {
  return toLocalDate(subYears(parseLocalDate(today), MAX_AGE_YEARS));
}

/** Returns the birth date of a user who turns `MIN_AGE_YEARS` on `today`. */
export function getLatestBirthDate(today: LocalDate): LocalDate {
  return toLocalDate(subYears(parseLocalDate(today), MIN_AGE_YEARS));
}

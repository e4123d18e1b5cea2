import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

/** A calendar date without a time zone, as `YYYY-MM-DD`. String order is date order. */
export const localDateSchema = z.iso.date();
export type LocalDate = z.infer<typeof localDateSchema>;

export const DAYS_PER_WEEK = 7;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the date of `instant` in the device's time zone. */
export function toLocalDate(instant: Date): LocalDate {
  return lightFormat(instant, 'yyyy-MM-dd');
}

/** Returns the start of `date` in the device's time zone, for pickers and `Intl` formatting. */
export function parseLocalDate(date: LocalDate): Date {
  return parseISO(date);
}

// ECMAScript parses a date-only string as UTC, so the arithmetic below has no daylight saving time.

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the number of days from `startDate` to `endDate`, negative if `endDate` is earlier. */
export function countDaysBetween(startDate: LocalDate, endDate: LocalDate): number {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

/** Returns 0 for Monday through 6 for Sunday. */
export function getWeekdayIndex(date: LocalDate): number {
  return (new Date(date).getUTCDay() + 6) % DAYS_PER_WEEK;
}

/** Returns the Monday on or before `date`. */
export function getWeekStartDate(date: LocalDate): LocalDate {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the Sunday on or after `date`. */
export function getWeekEndDate(date: LocalDate): LocalDate {
  return addDays(getWeekStartDate(date), DAYS_PER_WEEK - 1);
}

/** Returns `dayCount` consecutive dates, beginning with `startDate`. */
export function listDates(startDate: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, offset) => addDays(startDate, offset));
}

/** Returns the number of completed years from `birthDate` to `date`. */
export function calculateAgeYears(birthDate: LocalDate, date: LocalDate): number {
  const yearDifference = Number(date.slice(0, 4)) - Number(birthDate.slice(0, 4));
  const isBeforeBirthday = date.slice(5) < birthDate.slice(5);
  return isBeforeBirthday ? yearDifference - 1 : yearDifference;
}

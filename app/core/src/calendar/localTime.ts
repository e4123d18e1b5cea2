import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

import type { LocalDate } from './localDate';

/** A wall-clock time without a time zone, as `HH:mm`. */
export const localTimeSchema = z.iso.time({ precision: -1 });
export type LocalTime = z.infer<typeof localTimeSchema>;

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;

/** Returns the wall-clock time of `instant` in the device's time zone. */
export function toLocalTime(instant: Date): LocalTime {
  return lightFormat(instant, 'HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime): Date {
  return parseISO(`${date}T${time}`);
}

/** Returns the minutes from midnight to `time`. */
export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

function wrapMinutes(minutes: number): number {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Adds an integer `minuteCount` to `time`, wrapping at midnight. */
export function addMinutes(time: LocalTime, minuteCount: number): LocalTime {
  const minuteOfDay = wrapMinutes(toMinuteOfDay(time) + minuteCount);
  const hours = String(Math.floor(minuteOfDay / MINUTES_PER_HOUR));
  const minutes = String(minuteOfDay % MINUTES_PER_HOUR);
  return `${hours.padStart(2, '0')}:${minutes.padStart(2, '0')}`;
}

/** Returns the minutes from `startTime` to the next occurrence of `endTime`, 0 to 1,439. */
export function countMinutesBetween(startTime: LocalTime, endTime: LocalTime): number {
  return wrapMinutes(toMinuteOfDay(endTime) - toMinuteOfDay(startTime));
}

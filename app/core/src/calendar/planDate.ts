import { addDays, toLocalDate, type LocalDate } from './localDate';
import { toLocalTime, toMinuteOfDay, type LocalTime } from './localTime';

export interface SleepSchedule {
  wakeTime: LocalTime;
  sleepTime: LocalTime;
}

/**
 * Returns the date of the plan day in effect at `now`. It advances at midnight or, for a user who
 * is awake at midnight, midway between `sleepTime` and `wakeTime`.
 */
export function getPlanDate(now: Date, { wakeTime, sleepTime }: SleepSchedule): LocalDate {
  const isAwakeAtMidnight = sleepTime > '00:00' && sleepTime < wakeTime;
  const rolloverMinute = isAwakeAtMidnight
    ? (toMinuteOfDay(sleepTime) + toMinuteOfDay(wakeTime)) / 2
    : 0;
  const isBeforeRollover = toMinuteOfDay(toLocalTime(now)) < rolloverMinute;
  return addDays(toLocalDate(now), isBeforeRollover ? -1 : 0);
}

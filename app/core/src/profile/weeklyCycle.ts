import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';

export const DAY_TYPES = ['high', 'medium', 'low'] as const;
export const dayTypeSchema = z.enum(DAY_TYPES);
export type DayType = z.infer<typeof dayTypeSchema>;

/** Day types from Monday to Sunday. */
export const DEFAULT_WEEKLY_CYCLE: DayType[] = [
  'high',
  'low',
  'medium',
  'low',
  'high',
  'low',
  'medium',
];

/** A permutation of `DEFAULT_WEEKLY_CYCLE`. */
export const weeklyCycleSchema = z
  .array(dayTypeSchema)
  .refine((weeklyCycle) => isEqual(countBy(weeklyCycle), countBy(DEFAULT_WEEKLY_CYCLE)), {
    error: 'weeklyCycle must have 2 high, 2 medium and 3 low days',
  });

function getDayTypeAt(dayTypes: readonly DayType[], index: number): DayType {
  const dayType = dayTypes[index];
  if (!dayType) throw new RangeError(`dayTypes has no element at index ${index}`);
  return dayType;
}

/** Exchanges the day types at two weekday indexes. */
export function swapDayTypes(
  weeklyCycle: readonly DayType[],
  firstIndex: number,
  secondIndex: number,
): DayType[] {
  const swappedCycle = [...weeklyCycle];
  swappedCycle[firstIndex] = getDayTypeAt(weeklyCycle, secondIndex);
  swappedCycle[secondIndex] = getDayTypeAt(weeklyCycle, firstIndex);
  return swappedCycle;
}

/** Permutes `weeklyCycle` so that no rest day has more carbs than a training day. */
export function alignCycleWithTraining(
  weeklyCycle: readonly DayType[],
  trainingWeekdays: readonly number[],
): DayType[] {
  const rankedDayTypes = sortBy(weeklyCycle, (dayType) => DAY_TYPES.indexOf(dayType));
  const rankedWeekdays = sortBy(
    [...weeklyCycle.keys()],
    (weekdayIndex) => !trainingWeekdays.includes(weekdayIndex),
    (weekdayIndex) => DAY_TYPES.indexOf(getDayTypeAt(weeklyCycle, weekdayIndex)),
  );
  return weeklyCycle.map((_, weekdayIndex) =>
    getDayTypeAt(rankedDayTypes, rankedWeekdays.indexOf(weekdayIndex)),
  );
}

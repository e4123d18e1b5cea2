import countBy from 'lodash/countBy';
import isEqual from 'lodash/isEqual';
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

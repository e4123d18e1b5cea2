import { z } from 'zod';

import {
  countMinutesBetween,
  localDateSchema,
  localTimeSchema,
  toLocalDate,
  type SleepSchedule,
} from '../calendar';
import { foodPreferencesSchema } from './foodPreferences';
import { DEFAULT_WEEKLY_CYCLE, weeklyCycleSchema } from './weeklyCycle';

export const GOALS = ['competition', 'event', 'health'] as const;
export type Goal = (typeof GOALS)[number];

export const SEXES = ['male', 'female'] as const;
export type Sex = (typeof SEXES)[number];

export const ACTIVITY_FACTORS = [1.2, 1.375, 1.55, 1.725, 1.9] as const;
export type ActivityFactor = (typeof ACTIVITY_FACTORS)[number];

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

/** An inclusive range. */
export interface NumberRange {
  min: number;
  max: number;
}

export const HEIGHT_CM_RANGE: NumberRange = { min: 120, max: 230 };
export const WEIGHT_KG_RANGE: NumberRange = { min: 35, max: 250 };
export const BODY_FAT_PCT_RANGE: NumberRange = { min: 3, max: 60 };
export const MEALS_PER_DAY_RANGE: NumberRange = { min: 3, max: 7 };
export const MIN_AWAKE_MINUTES = 360;

function createRangeSchema({ min, max }: NumberRange): z.ZodNumber {
  return z.number().min(min).max(max);
}

export const weightKgSchema = createRangeSchema(WEIGHT_KG_RANGE);

/** Returns whether `goal` has a target date and the 20% deficit. */
export function isFatLossGoal(goal: Goal): boolean {
  return goal !== 'health';
}

export function isValidSleepSchedule({ wakeTime, sleepTime }: SleepSchedule): boolean {
  return countMinutesBetween(wakeTime, sleepTime) >= MIN_AWAKE_MINUTES;
}

/** The fields of a profile, without the rules that relate them. */
export const profileFieldsSchema = z.object({
  goal: z.enum(GOALS),
  targetDate: localDateSchema.nullable(),
  sex: z.enum(SEXES),
  birthDate: localDateSchema,
  heightCm: createRangeSchema(HEIGHT_CM_RANGE),
  startWeightKg: weightKgSchema,
  bodyFatPct: createRangeSchema(BODY_FAT_PCT_RANGE).nullable(),
  activity: z.literal(ACTIVITY_FACTORS),
  mealsPerDay: createRangeSchema(MEALS_PER_DAY_RANGE).int(),
  wakeTime: localTimeSchema,
  sleepTime: localTimeSchema,
  units: z.enum(UNIT_SYSTEMS),
  createdAt: z.iso.datetime({ offset: true, local: true }),

  /** The first day of the current goal. Defaults to the date of `createdAt`. */
  dietStartDate: localDateSchema.optional(),
  targetWeightKg: weightKgSchema.nullable().default(null),
  /** The sum of the accepted check-in steps, added to the base calories. */
  adjustmentKcal: z.number().default(0),
  /** The first day of each seven-day diet break. */
  dietBreakStartDates: z.array(localDateSchema).default([]),
  /** The dates on which the user resumed the diet before a break's seventh day had passed. */
  dietResumeDates: z.array(localDateSchema).default([]),
  /** The date of the last edit of `bodyFatPct`. If null, it was measured at `startWeightKg`. */
  bodyFatDate: localDateSchema.nullable().default(null),
  weeklyCycle: weeklyCycleSchema.default(DEFAULT_WEEKLY_CYCLE),
  /** Weekday indexes, 0 for Monday. */
  trainingWeekdays: z.array(z.int().min(0).max(6)).default([]),
  trainingTime: localTimeSchema.default('17:00'),
  foodPreferences: foodPreferencesSchema.prefault({}),
});

/**
 * The stored profile. Rules that depend on the current date (minimum age, earliest target date)
 * belong to the profile form, because a stored profile must stay valid as time passes.
 */
export const profileSchema = profileFieldsSchema
  .refine(({ goal, targetDate }) => !isFatLossGoal(goal) || targetDate !== null, {
    path: ['targetDate'],
    error: 'targetDate is required when goal is competition or event',
  })
  .refine(isValidSleepSchedule, {
    path: ['sleepTime'],
    error: `sleepTime must be at least ${MIN_AWAKE_MINUTES} minutes after wakeTime`,
  })
  .transform((profile) => ({
    ...profile,
    dietStartDate: profile.dietStartDate ?? toLocalDate(new Date(profile.createdAt)),
  }));
export type Profile = z.output<typeof profileSchema>;
export type ProfileInput = z.input<typeof profileSchema>;

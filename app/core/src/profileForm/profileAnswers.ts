import type { z } from 'zod';

import { getPlanDate, type LocalDate } from '../calendar';
import {
  applyGoalChange,
  profileFieldsSchema,
  profileSchema,
  weightKgSchema,
  type Profile,
} from '../profile';

/** The valid result of the profile form, in metric units. */
export const profileAnswersSchema = profileFieldsSchema
  .pick({
    goal: true,
    targetDate: true,
    sex: true,
    birthDate: true,
    units: true,
    heightCm: true,
    bodyFatPct: true,
    activity: true,
    mealsPerDay: true,
    wakeTime: true,
    sleepTime: true,
  })
  .extend({ weightKg: weightKgSchema, targetWeightKg: weightKgSchema.nullable() });
export type ProfileAnswers = z.infer<typeof profileAnswersSchema>;

/** Returns the profile of a user who finishes onboarding at `now`. */
export function createInitialProfile({ weightKg, ...fields }: ProfileAnswers, now: Date): Profile {
  return profileSchema.parse({
    ...fields,
    startWeightKg: weightKg,
    createdAt: now.toISOString(),
    dietStartDate: getPlanDate(now, fields),
  });
}

/** Returns `profile` after an edit. `weightKg` is omitted because it belongs in a weight entry. */
export function applyProfileAnswers(
  profile: Profile,
  { weightKg, ...fields }: ProfileAnswers,
  today: LocalDate,
): Profile {
  return applyGoalChange(profile, { ...profile, ...fields }, today);
}

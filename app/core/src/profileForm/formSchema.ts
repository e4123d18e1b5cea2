import { z } from 'zod';

import type { LocalDate } from '../calendar';
import { validateTargetWeight, type TargetWeightError } from '../forecast';
import {
  getEarliestBirthDate,
  getEarliestTargetDate,
  getLatestBirthDate,
  getLatestTargetDate,
  isFatLossGoal,
  isValidSleepSchedule,
  type Profile,
} from '../profile';
import type { ProfileFieldName, ProfileFormValues } from './formValues';
import { parseFeetAndInches, type MeasurementInput } from './measurementInput';
import { profileAnswersSchema, type ProfileAnswers } from './profileAnswers';

export type ProfileFormError =
  | TargetWeightError
  | 'targetDateMissing'
  | 'targetDateTooEarly'
  | 'targetDateTooLate'
  | 'sexMissing'
  | 'birthDateMissing'
  | 'birthDateTooEarly'
  | 'birthDateTooLate'
  | 'feetAndInchesMalformed'
  | 'heightOutOfRange'
  | 'weightOutOfRange'
  | 'bodyFatOutOfRange'
  | 'activityMissing'
  | 'awakeTimeTooShort';

export interface ProfileFormContext {
  today: LocalDate;
  /** Null during onboarding. */
  storedProfile: Profile | null;
}

function hasInvalidText({ text, value }: MeasurementInput): boolean {
  return value === null && text.trim() !== '';
}

/**
 * Returns the stored targets, which stay valid while unchanged. Returns null if `values` start the
 * next goal after the stored target date, because the old targets do not carry over unchecked.
 */
function findAcceptedTargets(
  { goal, targetDate }: ProfileFormValues,
  { today, storedProfile }: ProfileFormContext,
): Pick<Profile, 'targetDate' | 'targetWeightKg'> | null {
  if (!storedProfile?.targetDate) return null;
  const isSameGoal = goal === storedProfile.goal && targetDate === storedProfile.targetDate;
  return isSameGoal || storedProfile.targetDate > today ? storedProfile : null;
}

function findTargetDateError(
  values: ProfileFormValues,
  context: ProfileFormContext,
): ProfileFormError | null {
  const { goal, targetDate } = values;
  if (!isFatLossGoal(goal)) return null;
  if (targetDate === null) return 'targetDateMissing';
  if (targetDate === findAcceptedTargets(values, context)?.targetDate) return null;
  if (targetDate < getEarliestTargetDate(context.today)) return 'targetDateTooEarly';
  return targetDate > getLatestTargetDate(context.today) ? 'targetDateTooLate' : null;
}

function findTargetWeightError(
  values: ProfileFormValues,
  context: ProfileFormContext,
): ProfileFormError | null {
  const { goal, height, weight, targetWeight } = values;
  if (!isFatLossGoal(goal)) return null;
  if (hasInvalidText(targetWeight)) return 'weightOutOfRange';
  if (targetWeight.value === null || weight.value === null || height.value === null) return null;
  if (targetWeight.value === findAcceptedTargets(values, context)?.targetWeightKg) return null;
  return validateTargetWeight({
    heightCm: height.value,
    weightKg: weight.value,
    targetWeightKg: targetWeight.value,
  });
}

function findBirthDateError(
  birthDate: LocalDate | null,
  today: LocalDate,
): ProfileFormError | null {
  if (birthDate === null) return 'birthDateMissing';
  if (birthDate < getEarliestBirthDate(today)) return 'birthDateTooEarly';
  return birthDate > getLatestBirthDate(today) ? 'birthDateTooLate' : null;
}

function findHeightError({ height, units }: ProfileFormValues): ProfileFormError | null {
  if (height.value !== null) return null;
  const isMalformed = units === 'imperial' && parseFeetAndInches(height.text) === null;
  return isMalformed ? 'feetAndInchesMalformed' : 'heightOutOfRange';
}

function findFieldErrors(
  values: ProfileFormValues,
  context: ProfileFormContext,
): Partial<Record<ProfileFieldName, ProfileFormError | null>> {
  return {
    targetDate: findTargetDateError(values, context),
    sex: values.sex === null ? 'sexMissing' : null,
    birthDate: findBirthDateError(values.birthDate, context.today),
    height: findHeightError(values),
    weight: values.weight.value === null ? 'weightOutOfRange' : null,
    targetWeight: findTargetWeightError(values, context),
    bodyFat: hasInvalidText(values.bodyFat) ? 'bodyFatOutOfRange' : null,
    activity: values.activity === null ? 'activityMissing' : null,
    sleepTime: isValidSleepSchedule(values) ? null : 'awakeTimeTooShort',
  };
}

function toProfileAnswers(values: ProfileFormValues): ProfileAnswers {
  const hasTargets = isFatLossGoal(values.goal);
  return profileAnswersSchema.parse({
    ...values,
    heightCm: values.height.value,
    weightKg: values.weight.value,
    bodyFatPct: values.bodyFat.value,
    targetDate: hasTargets ? values.targetDate : null,
    targetWeightKg: hasTargets ? values.targetWeight.value : null,
  });
}

/** The rules of onboarding and of the profile editor. Each issue's message is a `ProfileFormError`. */
export function createProfileFormSchema(
  context: ProfileFormContext,
): z.ZodType<ProfileAnswers, ProfileFormValues> {
  return z
    .custom<ProfileFormValues>()
    .superRefine((values, refinement) => {
      for (const [fieldName, error] of Object.entries(findFieldErrors(values, context))) {
        if (error) refinement.addIssue({ code: 'custom', path: [fieldName], message: error });
      }
    })
    .transform(toProfileAnswers);
}

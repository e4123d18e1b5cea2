import type { ProfileFieldName, ProfileFormValues } from '@macrocycle/core';
import type { FieldErrors } from 'react-hook-form';

export const FORM_SECTIONS = ['goal', 'targetDate', 'body', 'activity', 'schedule'] as const;
export type FormSection = (typeof FORM_SECTIONS)[number];

export const FIELD_NAMES_BY_SECTION = {
  goal: ['goal'],
  targetDate: ['targetDate'],
  body: ['sex', 'units', 'birthDate', 'height', 'weight', 'targetWeight', 'bodyFat'],
  activity: ['activity'],
  schedule: ['wakeTime', 'sleepTime', 'mealsPerDay'],
} as const satisfies Record<FormSection, ProfileFieldName[]>;

export function findInvalidSection(
  errors: FieldErrors<ProfileFormValues>,
): FormSection | undefined {
  return FORM_SECTIONS.find((section) =>
    FIELD_NAMES_BY_SECTION[section].some((fieldName) => errors[fieldName]),
  );
}

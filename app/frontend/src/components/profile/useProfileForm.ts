import { zodResolver } from '@hookform/resolvers/zod';
import {
  createProfileFormSchema,
  type ProfileAnswers,
  type ProfileFieldName,
  type ProfileFormContext,
  type ProfileFormError,
  type ProfileFormValues,
} from '@macrocycle/core';
import { useDeferredValue } from 'react';
import {
  useController,
  useForm,
  useFormContext,
  useWatch,
  type FieldPathValue,
  type UseFormReturn,
} from 'react-hook-form';

import { FIELD_NAMES_BY_SECTION } from './formSections';
import { useErrorMessage } from './useErrorMessage';

const FIELD_NAMES = Object.values(FIELD_NAMES_BY_SECTION).flat();

/** Creates the form of onboarding and of the profile editor, to be passed to `FormProvider`. */
export function useProfileForm(
  defaultValues: ProfileFormValues,
  context: ProfileFormContext,
): UseFormReturn<ProfileFormValues, unknown, ProfileAnswers> {
  return useForm({
    defaultValues,
    // useProfileField decides when a field is validated between submissions.
    reValidateMode: 'onSubmit',
    resolver: zodResolver(createProfileFormSchema(context)),
  });
}

interface ProfileField<Value> {
  value: Value;
  error: string | undefined;
  /** Also validates every invalid field again, because one field can correct another's error. */
  setValue: (value: Value) => void;
  validateField: () => void;
}

export function useProfileField<Name extends ProfileFieldName>(
  name: Name,
): ProfileField<FieldPathValue<ProfileFormValues, Name>> {
  const { control, getFieldState, trigger } = useFormContext<ProfileFormValues>();
  const { field, fieldState } = useController({ control, name });
  const error = useErrorMessage(fieldState.error?.message as ProfileFormError | undefined);
  return {
    value: field.value,
    error,
    setValue: (value) => {
      field.onChange(value);
      void trigger(FIELD_NAMES.filter((fieldName) => getFieldState(fieldName).invalid));
    },
    validateField: () => void trigger(name),
  };
}

export function useProfileValue<Name extends ProfileFieldName>(
  name: Name,
): FieldPathValue<ProfileFormValues, Name> {
  return useWatch<ProfileFormValues, Name>({ name });
}

/** Returns the answers while every field is valid, deferred so that a preview never delays typing. */
export function useValidAnswers(context: ProfileFormContext): ProfileAnswers | undefined {
  const values = useDeferredValue(useWatch<ProfileFormValues>());
  return createProfileFormSchema(context).safeParse(values).data;
}

import type { ProfileFormValues } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

import { FIELD_NAMES_BY_SECTION } from './formSections';

/** Counts the invalid body fields above the submit button, since they can be scrolled out of view. */
export function BodyErrorSummary(): ReactNode {
  const { t } = useTranslation();
  const { errors } = useFormState<ProfileFormValues>();
  const count = FIELD_NAMES_BY_SECTION.body.filter((fieldName) => errors[fieldName]).length;
  if (count === 0) return null;
  return (
    <Text variant="caption" color="danger" align="center">
      {t('profile.invalidFields', { count })}
    </Text>
  );
}

import { parseHeightInput, type HeightText } from '@macrocycle/core';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow, NumberField } from '@/components/ui';

import { useProfileField, useProfileValue } from './useProfileForm';

/** One field for centimeters, or two for feet and inches. */
export function HeightFields(): ReactNode {
  const { t } = useTranslation();
  const units = useProfileValue('units');
  const { value, error, setValue, validateField } = useProfileField('height');

  function getInputProps(part: keyof HeightText): Partial<ComponentProps<typeof NumberField>> {
    return {
      unit: t(`profile.unit.${part}`),
      value: value.text[part],
      onChangeText: (text) => setValue(parseHeightInput({ ...value.text, [part]: text }, units)),
      onBlur: validateField,
    };
  }

  if (units === 'metric') {
    return (
      <NumberField {...getInputProps('cm')} label={t('profile.fields.height')} error={error} />
    );
  }
  return (
    <FieldRow>
      <NumberField
        {...getInputProps('feet')}
        label={t('profile.fields.heightFeet')}
        inputMode="numeric"
        error={error}
      />
      <NumberField {...getInputProps('inches')} label={t('profile.fields.heightInches')} />
    </FieldRow>
  );
}

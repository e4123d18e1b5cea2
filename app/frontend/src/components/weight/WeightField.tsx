import { parseWeightInput } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { NumberField } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';

import type { WeightForm } from './useWeightForm';

interface WeightFieldProps {
  control: WeightForm['control'];
  /** Focuses the field and selects its text, so that typing replaces the prefilled weight. */
  isNewEntry: boolean;
}

export function WeightField({ control, isNewEntry }: WeightFieldProps): ReactNode {
  const { t } = useTranslation();
  const { units } = useActivePlan().profile;
  const { field, fieldState } = useController({ control, name: 'weight' });
  // On iOS, `selectTextOnFocus` has no effect on the focus that `autoFocus` causes.
  const [isTextSelected, setIsTextSelected] = useState(isNewEntry);
  const { text } = field.value;
  return (
    <NumberField
      label={t('weight.sheet.weight')}
      hint={isNewEntry ? t('weight.sheet.weightHint') : undefined}
      error={fieldState.error?.message}
      unit={t(`units.weight.${units}`)}
      size={36}
      autoFocus={isNewEntry}
      selection={isTextSelected ? { start: 0, end: text.length } : undefined}
      value={text}
      onPressIn={() => setIsTextSelected(false)}
      onChangeText={(nextText) => {
        setIsTextSelected(false);
        field.onChange(parseWeightInput(nextText, units));
      }}
    />
  );
}

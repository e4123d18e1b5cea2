import {
  basisUnitSchema,
  GRAMS_RANGE,
  MAX_LABEL_TEXT_LENGTH,
  type FoodLabelErrorCode,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useController, type RefCallBack } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Column,
  Field,
  FieldRow,
  NumberField,
  Section,
  SegmentedControl,
  TextField,
} from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';

import type { AmountFieldName, LabelFormControl } from './labelForm';

/** The fields that report a conflict between several amounts. */
const CONFLICT_FIELD_NAMES: AmountFieldName[] = ['servingGrams', 'kcal', 'fat'];

interface InputProps {
  /** Lets the form focus the first invalid field, which scrolls it into view. */
  ref: RefCallBack;
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

function useInputProps(
  control: LabelFormControl,
  name: AmountFieldName | 'name' | 'brand' | 'servingDescription',
): InputProps {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rules = { deps: CONFLICT_FIELD_NAMES };
  const { field, fieldState } = useController({ control, name, rules });
  const code = fieldState.error?.message as FoodLabelErrorCode | undefined;
  const messageKey = name === 'name' && code === 'required' ? 'nameRequired' : code;
  const limits = {
    min: formatNumber(GRAMS_RANGE.min),
    max: formatNumber(GRAMS_RANGE.max),
    maxLength: MAX_LABEL_TEXT_LENGTH,
  };
  return {
    ref: field.ref,
    value: field.value,
    error: messageKey && t(`customFoods.error.${messageKey}`, limits),
    onChangeText: field.onChange,
  };
}

function BasisFields({ control }: { control: LabelFormControl }): ReactNode {
  const { t } = useTranslation();
  const rules = { deps: CONFLICT_FIELD_NAMES };
  const { field: basis } = useController({ control, name: 'basis', rules });
  const { field: basisUnit } = useController({ control, name: 'basisUnit', rules });
  const servingGrams = useInputProps(control, 'servingGrams');
  const unit = t(`units.${basisUnit.value}`);
  return (
    <>
      <SegmentedControl
        label={t('customFoods.basis')}
        options={[
          { value: 'perServing', label: t('customFoods.perServing') },
          { value: 'per100', label: t('customFoods.per100', { unit }) },
        ]}
        value={basis.value}
        onChange={basis.onChange}
      />
      <FieldRow>
        <NumberField
          label={t(`customFoods.servingGrams.${basis.value}`)}
          unit={unit}
          {...servingGrams}
        />
        <Field label={t('customFoods.basisUnit')}>
          <SegmentedControl
            label={t('customFoods.basisUnit')}
            options={basisUnitSchema.options.map((value) => ({
              value,
              label: t(`units.${value}`),
            }))}
            value={basisUnit.value}
            onChange={basisUnit.onChange}
          />
        </Field>
      </FieldRow>
    </>
  );
}

interface LabelFieldsProps {
  control: LabelFormControl;
  /** Shown directly under the macros. */
  children: ReactNode;
}

export function LabelFields({ control, children }: LabelFieldsProps): ReactNode {
  const { t } = useTranslation();
  const name = useInputProps(control, 'name');
  const brand = useInputProps(control, 'brand');
  const servingDescription = useInputProps(control, 'servingDescription');
  const kcal = useInputProps(control, 'kcal');
  const protein = useInputProps(control, 'protein');
  const carb = useInputProps(control, 'carb');
  const fat = useInputProps(control, 'fat');
  return (
    <>
      <TextField label={t('customFoods.name')} {...name} />
      <Section title={t('customFoods.label')}>
        <Column gap={SPACING.cardGap}>
          <BasisFields control={control} />
          <FieldRow>
            <NumberField label={t('customFoods.kcal')} unit={t('units.kcal')} {...kcal} />
            <NumberField label={t('nutrition.macro.protein')} unit={t('units.g')} {...protein} />
          </FieldRow>
          <FieldRow>
            <NumberField label={t('nutrition.macro.carb')} unit={t('units.g')} {...carb} />
            <NumberField label={t('nutrition.macro.fat')} unit={t('units.g')} {...fat} />
          </FieldRow>
          {children}
        </Column>
      </Section>
      <Section title={t('customFoods.optional')}>
        <FieldRow>
          <TextField label={t('customFoods.brand')} autoCapitalize="words" {...brand} />
          <TextField
            label={t('customFoods.servingDescription')}
            placeholder={t('customFoods.servingDescriptionExample')}
            autoCapitalize="none"
            {...servingDescription}
          />
        </FieldRow>
      </Section>
    </>
  );
}

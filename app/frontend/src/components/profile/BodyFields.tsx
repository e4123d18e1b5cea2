import {
  addDays,
  convertMeasurementInputs,
  getEarliestBirthDate,
  getLatestBirthDate,
  isFatLossGoal,
  parseBodyFatInput,
  parseWeightInput,
  SEXES,
  UNIT_SYSTEMS,
  type LocalDate,
  type MeasurementInput,
  type ProfileFormValues,
  type UnitSystem,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField, Field, FieldRow, NumberField, SegmentedControl } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { HeightFields } from './HeightFields';
import { RequiredPaceNote } from './RequiredPaceNote';
import { useProfileField, useProfileValue } from './useProfileForm';

/** The birth date picker opens about 30 years before today. */
const DEFAULT_AGE_IN_DAYS = 10_957;
const MIN_SEGMENTED_FIELD_WIDTH = 150;

function SexField(): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue } = useProfileField('sex');
  const label = t('profile.fields.sex');
  const options = SEXES.map((sex) => ({ value: sex, label: t(`profile.sex.${sex}`) }));
  return (
    <Field label={label} error={error}>
      <SegmentedControl label={label} options={options} value={value} onChange={setValue} />
    </Field>
  );
}

function UnitsField(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { getValues, setValue } = useFormContext<ProfileFormValues>();
  const field = useProfileField('units');
  const label = t('profile.fields.units');
  const options = UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.units.${value}`) }));

  function selectUnits(units: UnitSystem): void {
    if (units === field.value) return;
    const inputs = convertMeasurementInputs(getValues(), units, formatNumber);
    setValue('height', inputs.height);
    setValue('weight', inputs.weight);
    setValue('targetWeight', inputs.targetWeight);
    field.setValue(units);
  }

  return (
    <Field label={label}>
      <SegmentedControl
        label={label}
        options={options}
        value={field.value}
        onChange={selectUnits}
      />
    </Field>
  );
}

function BirthDateField({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue, validateField } = useProfileField('birthDate');
  return (
    <DateField
      label={t('profile.fields.birthDate')}
      error={error}
      value={value}
      defaultDate={addDays(today, -DEFAULT_AGE_IN_DAYS)}
      minDate={getEarliestBirthDate(today)}
      maxDate={getLatestBirthDate(today)}
      onChange={(date) => {
        setValue(date);
        validateField();
      }}
    />
  );
}

interface MeasurementFieldProps {
  name: 'weight' | 'targetWeight' | 'bodyFat';
  unit: string;
  isOptional?: boolean;
  parseText: (text: string) => MeasurementInput;
}

function MeasurementField({ name, unit, isOptional, parseText }: MeasurementFieldProps): ReactNode {
  const { t } = useTranslation();
  const { value, error, setValue, validateField } = useProfileField(name);
  return (
    <NumberField
      label={t(`profile.fields.${name}`)}
      unit={unit}
      placeholder={isOptional ? t('profile.optional') : undefined}
      variant={value.text ? 'numeric' : 'body'}
      error={error}
      value={value.text}
      onChangeText={(text) => setValue(parseText(text))}
      onBlur={validateField}
    />
  );
}

export function BodyFields({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const hasTargetWeight = isFatLossGoal(useProfileValue('goal'));
  const units = useProfileValue('units');
  const weightProps = {
    unit: t(`units.weight.${units}`),
    parseText: (text: string): MeasurementInput => parseWeightInput(text, units),
  };
  return (
    <>
      <FieldRow minFieldWidth={MIN_SEGMENTED_FIELD_WIDTH}>
        <SexField />
        <UnitsField />
      </FieldRow>
      <BirthDateField today={today} />
      <HeightFields />
      <FieldRow>
        <MeasurementField name="weight" {...weightProps} />
        {hasTargetWeight && <MeasurementField name="targetWeight" isOptional {...weightProps} />}
      </FieldRow>
      {hasTargetWeight && <RequiredPaceNote today={today} />}
      <MeasurementField
        name="bodyFat"
        isOptional
        unit={t('profile.unit.percent')}
        parseText={parseBodyFatInput}
      />
    </>
  );
}

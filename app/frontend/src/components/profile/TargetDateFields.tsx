import {
  addDays,
  DAYS_PER_WEEK,
  getEarliestTargetDate,
  getLatestTargetDate,
  type LocalDate,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField, Field, SegmentedControl } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import { useProfileField, useProfileValue } from './useProfileForm';

const PRESET_WEEK_COUNTS = [8, 12, 16, 20, 24];
const DEFAULT_WEEK_COUNT = 16;

/** Renders nothing for the health goal. */
export function TargetDateFields({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const goal = useProfileValue('goal');
  const { value, error, setValue, validateField } = useProfileField('targetDate');
  if (goal === 'health') return null;

  function selectDate(date: LocalDate): void {
    setValue(date);
    validateField();
  }

  return (
    <>
      <DateField
        label={t(`profile.targetDate.label.${goal}`)}
        hint={value && value < today ? t('profile.targetDate.passed') : undefined}
        error={error}
        value={value}
        defaultDate={addDays(today, DEFAULT_WEEK_COUNT * DAYS_PER_WEEK)}
        minDate={getEarliestTargetDate(today)}
        maxDate={getLatestTargetDate(today)}
        onChange={selectDate}
      />
      <Field label={t('profile.targetDate.presetsLabel')}>
        <SegmentedControl
          label={t('profile.targetDate.presetsLabel')}
          options={PRESET_WEEK_COUNTS.map((weekCount) => ({
            value: addDays(today, weekCount * DAYS_PER_WEEK),
            label: formatNumber(weekCount),
          }))}
          value={value}
          onChange={selectDate}
        />
      </Field>
    </>
  );
}

import {
  BODY_FAT_PCT_RANGE,
  formatCompactNumber,
  getDisplayWeightRange,
  getMinDisplayTargetWeight,
  HEIGHT_CM_RANGE,
  IMPERIAL_HEIGHT_RANGE,
  MAX_YEARS_TO_TARGET_DATE,
  MIN_AGE_YEARS,
  MIN_AWAKE_MINUTES,
  MIN_DAYS_TO_TARGET_DATE,
  MINUTES_PER_HOUR,
  type ProfileFormError,
  type ProfileFormValues,
} from '@macrocycle/core';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';

/** Returns the message of `error`, with its limits in the units selected in the form. */
export function useErrorMessage(error: ProfileFormError | undefined): string | undefined {
  const { t } = useTranslation();
  const { control } = useFormContext<ProfileFormValues>();
  const [units, height] = useWatch({ control, name: ['units', 'height'] });
  const { formatNumber } = useFormatter();
  if (!error) return undefined;

  const weightRange = getDisplayWeightRange(units);
  const minTargetWeight = getMinDisplayTargetWeight(height.value ?? HEIGHT_CM_RANGE.min, units);
  return t(`profile.errors.${error}`, {
    minDayCount: MIN_DAYS_TO_TARGET_DATE,
    maxYearCount: MAX_YEARS_TO_TARGET_DATE,
    minAge: MIN_AGE_YEARS,
    heightRange:
      units === 'metric'
        ? t('profile.heightRange.metric', { ...HEIGHT_CM_RANGE })
        : t('profile.heightRange.imperial', IMPERIAL_HEIGHT_RANGE),
    minWeight: formatCompactNumber(weightRange.min, formatNumber),
    maxWeight: formatCompactNumber(weightRange.max, formatNumber),
    minTargetWeight: formatCompactNumber(minTargetWeight, formatNumber),
    weightUnit: t(`units.weight.${units}`),
    bodyFat: BODY_FAT_PCT_RANGE,
    minAwakeHours: MIN_AWAKE_MINUTES / MINUTES_PER_HOUR,
  });
}

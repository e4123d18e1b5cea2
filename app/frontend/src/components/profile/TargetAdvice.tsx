import {
  calculateTargetOutlook,
  parseWeightInput,
  suggestTargets,
  type ProfileFormValues,
  type TargetsInput,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/ui';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';

import { TargetOutlookCard } from './TargetOutlookCard';

/** The outlook of the form's target weight, with buttons that replace an unreachable target. */
export function TargetAdvice({ profile, weightKg, date }: TargetsInput): ReactNode {
  const { t } = useTranslation();
  const { units } = profile;
  const { formatWeight, formatWeightValue } = useWeightFormatter(units);
  const { setValue } = useFormContext<ProfileFormValues>();
  const outlook = calculateTargetOutlook({ profile, weightKg, date });
  if (!outlook) return null;

  const { targetWeightKg, targetDate } = suggestTargets(outlook, { profile, weightKg, date });
  return (
    <TargetOutlookCard outlook={outlook} weightKg={weightKg} units={units}>
      {(targetWeightKg !== null || targetDate !== null) && (
        <ButtonRow>
          {targetWeightKg !== null && (
            <Button
              variant="secondary"
              isCompact
              label={t('profile.outlook.useWeight', { weight: formatWeight(targetWeightKg) })}
              onPress={() => {
                const input = parseWeightInput(formatWeightValue(targetWeightKg), units);
                setValue('targetWeight', input, { shouldDirty: true });
              }}
            />
          )}
          {targetDate !== null && (
            <Button
              variant="secondary"
              isCompact
              label={t('profile.outlook.useDate')}
              onPress={() => setValue('targetDate', targetDate, { shouldDirty: true })}
            />
          )}
        </ButtonRow>
      )}
    </TargetOutlookCard>
  );
}

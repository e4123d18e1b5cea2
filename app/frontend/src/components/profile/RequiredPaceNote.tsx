import {
  calculateRequiredPace,
  countDaysBetween,
  MAX_WEEKLY_LOSS_PCT,
  validateTargetWeight,
  type LocalDate,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';

import { useProfileValue } from './useProfileForm';

/** The weekly loss that the typed target weight needs. Renders nothing without a valid one. */
export function RequiredPaceNote({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatWeight } = useWeightFormatter(useProfileValue('units'));
  const targetDate = useProfileValue('targetDate');
  const heightCm = useProfileValue('height').value;
  const weightKg = useProfileValue('weight').value;
  const targetWeightKg = useProfileValue('targetWeight').value;
  if (targetDate === null || targetDate <= today) return null;
  if (heightCm === null || weightKg === null || targetWeightKg === null) return null;
  if (validateTargetWeight({ heightCm, weightKg, targetWeightKg }) !== null) return null;

  const dayCount = countDaysBetween(today, targetDate);
  const pace = calculateRequiredPace({ weightKg, targetWeightKg, dayCount });
  return (
    <Banner
      icon={pace.isTooFast ? 'warning-outline' : 'speedometer-outline'}
      iconColor={pace.isTooFast ? 'danger' : 'success'}
      message={t(pace.isTooFast ? 'profile.pace.tooFast' : 'profile.pace.safe', {
        loss: formatWeight(pace.weeklyLossKg),
        percent: formatNumber(pace.weeklyLossPct, 1),
        maxPercent: formatNumber(MAX_WEEKLY_LOSS_PCT),
      })}
    />
  );
}

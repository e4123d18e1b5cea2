import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, showToast } from '@/components/ui';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useRegeneratePlan } from '@/queries/planOverview';

/** States that the stored week differs from the figures on the screen, and offers to regenerate it. */
export function OutdatedWeekBanner(): ReactNode {
  const { t } = useTranslation();
  const { profile, weightKg } = useActivePlan();
  const { formatWeight } = useWeightFormatter(profile.units);
  const { mutate: regeneratePlan } = useRegeneratePlan();

  function updateWeek(): void {
    regeneratePlan(undefined, () => showToast({ message: t('yourPlan.outdated.updated') }));
  }

  return (
    <Banner
      message={t('yourPlan.outdated.message', { weight: formatWeight(weightKg) })}
      action={{ label: t('yourPlan.outdated.update'), onPress: updateWeek }}
    />
  );
}

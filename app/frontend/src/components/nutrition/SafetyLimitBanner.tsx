import type { EnergyPlan } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui';

/** States each safety limit in force, and renders nothing if there is none. */
export function SafetyLimitBanner({ energyPlan }: { energyPlan: EnergyPlan }): ReactNode {
  const { t } = useTranslation();
  const { safetyLimits, isAtMaintenance, isDeficitSuspended } = energyPlan;
  if (safetyLimits.length === 0) return null;

  const sentences: string[] = safetyLimits.map((limit) => t(`nutrition.safetyLimit.${limit}`));
  if (isAtMaintenance && !isDeficitSuspended) sentences.push(t('nutrition.noDeficit'));
  return <Banner icon="shield-checkmark-outline" message={sentences.join(' ')} />;
}

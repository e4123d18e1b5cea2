import { getTargetDate, type PlanOverview } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalResultCard } from '@/components/goalResult/GoalResultCard';
import { SafetyLimitBanner } from '@/components/nutrition';
import { Banner, showToast } from '@/components/ui';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useRegeneratePlan } from '@/queries/planOverview';

import { AcceptedChangesCard } from './AcceptedChangesCard';
import { CalculationCard } from './CalculationCard';
import { CompositionCard } from './CompositionCard';
import { CycleCard } from './CycleCard';
import { DietBreakCard } from './DietBreakCard';
import { ForecastCard } from './ForecastCard';

function OutdatedWeekBanner(): ReactNode {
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

/** The cards above the list of weeks. */
export function PlanCards({ overview }: { overview: PlanOverview }): ReactNode {
  const { profile, today } = useActivePlan();
  const targetDate = getTargetDate(profile);
  const hasTargetDateArrived = targetDate !== null && targetDate <= today;
  return (
    <>
      {hasTargetDateArrived && <GoalResultCard targetDate={targetDate} />}
      {overview.basis.isOutdated && <OutdatedWeekBanner />}
      <SafetyLimitBanner energyPlan={overview.basis.energyPlan} />
      <CycleCard overview={overview} />
      <CalculationCard basis={overview.basis} />
      {!hasTargetDateArrived && <ForecastCard overview={overview} />}
      <CompositionCard overview={overview} />
      <AcceptedChangesCard overview={overview} />
      <DietBreakCard forecastWeightKg={overview.dietBreakForecastWeightKg} />
    </>
  );
}

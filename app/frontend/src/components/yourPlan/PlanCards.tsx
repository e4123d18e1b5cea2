import { getTargetDate, type PlanOverview } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GoalResultCard } from '@/components/goalResult/GoalResultCard';
import { SafetyLimitBanner } from '@/components/nutrition';
import { useActivePlan } from '@/queries/activePlan';

import { AcceptedChangesCard } from './AcceptedChangesCard';
import { CalculationCard } from './CalculationCard';
import { CardLink } from './cardParts';
import { CompositionCard } from './CompositionCard';
import { CycleCard } from './CycleCard';
import { DietBreakCard } from './DietBreakCard';
import { ForecastCard } from './ForecastCard';
import { OutdatedWeekBanner } from './OutdatedWeekBanner';

function TargetLink({ overview }: { overview: PlanOverview }): ReactNode {
  const { t } = useTranslation();
  if (!overview.forecast)
    return <CardLink label={t('yourPlan.forecast.addDate')} href="/profile" />;
  if (!overview.targetStatus)
    return <CardLink label={t('yourPlan.forecast.addTarget')} href="/profile?tab=body" />;
  return <CardLink label={t('yourPlan.forecast.changeTarget')} href="/profile" />;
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
      {!hasTargetDateArrived && (
        <ForecastCard overview={overview}>
          <TargetLink overview={overview} />
        </ForecastCard>
      )}
      <CompositionCard overview={overview} />
      <AcceptedChangesCard overview={overview} />
      <DietBreakCard forecastWeightKg={overview.dietBreakForecastWeightKg} />
    </>
  );
}

import { applyProfileAnswers, calculatePlanOverview } from '@macrocycle/core';
import unionBy from 'lodash/unionBy';
import type { ReactNode } from 'react';

import { ForecastCard } from '@/components/yourPlan/ForecastCard';
import { ActivePlanContext, useActivePlan } from '@/queries/activePlan';
import { usePlanOverviewInput } from '@/queries/planOverview';

import { TargetAdvice } from './TargetAdvice';
import { useValidAnswers } from './useProfileForm';

/**
 * The forecast for the unsaved answers of the profile editor. Once there is a weight trend it is the
 * card of Your plan, which the formula of `TargetAdvice` would contradict.
 */
export function ForecastPreview(): ReactNode {
  const { profile: storedProfile, weightKg: storedWeightKg, today } = useActivePlan();
  const { data: storedInput } = usePlanOverviewInput();
  const answers = useValidAnswers({ today, storedProfile });
  if (!answers || !storedInput) return null;

  const { weightKg } = answers;
  const profile = applyProfileAnswers(storedProfile, answers, today);
  if (profile.targetWeightKg === null) return null;

  const newEntries = weightKg === storedWeightKg ? [] : [{ id: today, date: today, weightKg }];
  const weightEntries = unionBy(newEntries, storedInput.weightEntries, 'date');
  const overview = calculatePlanOverview({ ...storedInput, profile, weightEntries });
  if (overview.forecast?.source !== 'trend') {
    return <TargetAdvice profile={profile} weightKg={weightKg} date={today} />;
  }
  return (
    <ActivePlanContext value={{ profile, weightKg, today }}>
      <ForecastCard overview={overview} />
    </ActivePlanContext>
  );
}

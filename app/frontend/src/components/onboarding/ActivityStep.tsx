import { calculateEnergyPlan, createInitialProfile, toLocalDate } from '@macrocycle/core';
import type { ReactNode } from 'react';

import { SafetyLimitBanner } from '@/components/nutrition';
import { ActivityOptions } from '@/components/profile/ActivityOptions';
import { TargetAdvice } from '@/components/profile/TargetAdvice';
import { useValidAnswers } from '@/components/profile/useProfileForm';
import { Column } from '@/components/ui';
import { SPACING } from '@/constants/layout';

interface ActivityStepProps {
  now: Date;
  /** Called when advice appears under the options, where it can be outside the viewport. */
  onAdviceShown: () => void;
}

function PlanAdvice({ now, onAdviceShown }: ActivityStepProps): ReactNode {
  const today = toLocalDate(now);
  const answers = useValidAnswers({ today, storedProfile: null });
  if (!answers) return null;

  const profile = createInitialProfile(answers, now);
  const targetsInput = { profile, weightKg: answers.weightKg, date: today };
  return (
    <Column
      gap={SPACING.cardGap}
      onLayout={({ nativeEvent }) => {
        if (nativeEvent.layout.height > 0) onAdviceShown();
      }}
    >
      <SafetyLimitBanner energyPlan={calculateEnergyPlan(targetsInput)} />
      <TargetAdvice {...targetsInput} />
    </Column>
  );
}

export function ActivityStep(props: ActivityStepProps): ReactNode {
  return (
    <>
      <ActivityOptions />
      <PlanAdvice {...props} />
    </>
  );
}

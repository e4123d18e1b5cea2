import { getTargetDate } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { ListCard, ListRow } from '@/components/ui';
import { DIET_BREAK_ICON } from '@/components/yourPlan/icons';
import { useDietBreakText } from '@/components/yourPlan/useDietBreakText';
import { useActivePlan } from '@/queries/activePlan';

import { GoalResultCard } from './GoalResultCard';

/** Shows the result from the target date on, and before it a running diet break. */
export function GoalDateCard(): ReactNode {
  const { profile, today } = useActivePlan();
  const dietBreakText = useDietBreakText();
  const targetDate = getTargetDate(profile);
  if (targetDate !== null && targetDate <= today) return <GoalResultCard targetDate={targetDate} />;
  if (!dietBreakText) return null;

  return (
    <ListCard>
      <ListRow
        icon={DIET_BREAK_ICON}
        title={dietBreakText.title}
        subtitle={dietBreakText.description}
        onPress={() => router.navigate('/plan')}
      />
    </ListCard>
  );
}

import { GOALS, type Goal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, OptionCard, type IconName } from '@/components/ui';
import { SPACING } from '@/constants/layout';

import { useProfileField } from './useProfileForm';

export const GOAL_ICONS: Record<Goal, IconName> = {
  competition: 'trophy',
  event: 'calendar',
  health: 'heart',
};

export function GoalOptions(): ReactNode {
  const { t } = useTranslation();
  const { value, setValue } = useProfileField('goal');
  return (
    <Column role="radiogroup" aria-label={t('profile.fields.goal')} gap={SPACING.cardGap}>
      {GOALS.map((goal) => (
        <OptionCard
          key={goal}
          title={t(`profile.goal.${goal}.title`)}
          description={t(`profile.goal.${goal}.description`)}
          icon={GOAL_ICONS[goal]}
          isSelected={goal === value}
          onPress={() => setValue(goal)}
        />
      ))}
    </Column>
  );
}

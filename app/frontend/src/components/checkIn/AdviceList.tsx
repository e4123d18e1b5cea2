import { isFatLossGoal, type CheckInOutcome } from '@macrocycle/core';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section, type IconName } from '@/components/ui';
import { SCALE_ICON } from '@/components/weight/scaleIcon';
import type { checkIn } from '@/i18n/en/checkIn';
import { useActivePlan } from '@/queries/activePlan';

interface Advice {
  key: Exclude<keyof typeof checkIn.advice, 'title'>;
  icon: IconName;
  href?: Href;
  needsTargetDate?: boolean;
}

const ADVICE_BY_OUTCOME: Record<CheckInOutcome, Advice[]> = {
  onPace: [],
  tooSlow: [],
  tooFast: [],
  tooFewWeighIns: [
    { key: 'weighInCount', icon: SCALE_ICON },
    { key: 'recentWeighIn', icon: 'sunny-outline' },
  ],
  lowAdherence: [
    { key: 'markMeals', icon: 'checkmark-circle-outline' },
    { key: 'changeFoods', icon: 'restaurant-outline', href: '/food-preferences' },
  ],
  atCalorieFloor: [
    { key: 'addActivity', icon: 'walk-outline', href: '/profile?tab=activity' },
    { key: 'moveDate', icon: 'calendar-outline', href: '/profile', needsTargetDate: true },
  ],
};

/** The advice for an `outcome` that a calorie change cannot correct. Renders nothing for other outcomes. */
export function AdviceList({ outcome }: { outcome: CheckInOutcome }): ReactNode {
  const { t } = useTranslation();
  const hasTargetDate = isFatLossGoal(useActivePlan().profile.goal);
  const adviceItems = ADVICE_BY_OUTCOME[outcome].filter(
    (advice) => hasTargetDate || !advice.needsTargetDate,
  );
  if (adviceItems.length === 0) return null;

  return (
    <Section title={t('checkIn.advice.title')}>
      <ListCard>
        {adviceItems.map(({ key, icon, href }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`checkIn.advice.${key}.title`)}
            subtitle={t(`checkIn.advice.${key}.subtitle`)}
            onPress={href ? () => router.navigate(href) : undefined}
          />
        ))}
      </ListCard>
    </Section>
  );
}

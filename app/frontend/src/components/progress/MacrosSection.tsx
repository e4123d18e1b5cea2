import { calculateIntakeHistory, type PlanDay } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';

import { MacrosCard } from './MacrosCard';

interface MacrosSectionProps {
  planDays: PlanDay[];
  dayCount: number;
}

/** The macros chart of the last `dayCount` days, or a link to Meals if nothing was eaten. */
export function MacrosSection({ planDays, dayCount }: MacrosSectionProps): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const now = useCurrentTime();
  const history = calculateIntakeHistory({ profile, planDays, now, dayCount });

  if (history.days.some((day) => day.eaten.kcal > 0)) {
    // The key clears the selected day when the period changes.
    return <MacrosCard key={dayCount} history={history} dayCount={dayCount} />;
  }
  return (
    <ListCard>
      <ListRow
        icon="restaurant-outline"
        title={t('progress.macros.empty')}
        subtitle={t('progress.macros.emptyDescription')}
        onPress={() => router.navigate('/meals')}
      />
    </ListCard>
  );
}

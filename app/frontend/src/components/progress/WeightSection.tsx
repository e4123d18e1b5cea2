import {
  calculateDietTrend,
  calculateWeightPeriod,
  type WeightEntry,
  type WeightPeriod,
} from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, ListCard, ListRow } from '@/components/ui';
import { SCALE_ICON } from '@/components/weight/scaleIcon';
import { useFormatter } from '@/i18n/useFormatter';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { WeightCard } from './WeightCard';

function HistoryLink({ latestEntry }: Pick<WeightPeriod, 'latestEntry'>): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightFormatter(useActivePlan().profile.units);
  return (
    <ListCard>
      <ListRow
        icon="list"
        title={t('weight.history.title')}
        subtitle={t('weight.latest', {
          weight: formatWeight(latestEntry.weightKg),
          date: formatDate(latestEntry.date, 'full'),
        })}
        onPress={() => router.navigate('/weight-history')}
      />
    </ListCard>
  );
}

interface WeightSectionProps {
  entries: WeightEntry[];
  dayCount: number;
  onLogWeight: () => void;
}

/** The weight chart of the last `dayCount` days, or the empty state that applies. */
export function WeightSection({ entries, dayCount, onLogWeight }: WeightSectionProps): ReactNode {
  const { t } = useTranslation();
  const { profile, today } = useActivePlan();
  const period = calculateWeightPeriod(entries, today, dayCount);

  if (period && period.entries.length > 0) {
    const dietTrend = calculateDietTrend(profile, entries);
    // The key clears the selected day when the period changes.
    return <WeightCard key={dayCount} period={period} dietTrend={dietTrend} />;
  }
  return (
    <>
      <EmptyState
        icon={SCALE_ICON}
        title={period ? t('progress.weight.emptyPeriod', { dayCount }) : t('progress.weight.empty')}
        action={{ label: t('weight.log'), onPress: onLogWeight }}
      />
      {period && <HistoryLink latestEntry={period.latestEntry} />}
    </>
  );
}

import { addDays, getWeekStartDate, type EnergyPlan } from '@macrocycle/core';
import { router } from 'expo-router';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListCard, ListRow, Section } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanBasis } from '@/queries/planOverview';

function PlanRow(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { data: basis } = usePlanBasis();

  function formatKcalRange({ targetsByDayType: { low, high } }: EnergyPlan): string {
    const minKcal = formatNumber(low.kcal);
    const maxKcal = formatNumber(high.kcal);
    return minKcal === maxKcal
      ? t('settings.plan.kcal', { kcal: minKcal })
      : t('settings.plan.kcalRange', { minKcal, maxKcal });
  }

  return (
    <ListRow
      icon="stats-chart"
      iconColor="carb"
      title={t('settings.plan.title')}
      subtitle={basis ? formatKcalRange(basis.energyPlan) : t('settings.plan.description')}
      onPress={() => router.navigate('/plan')}
    />
  );
}

function RestrictionsRow(): ReactNode {
  const { t } = useTranslation();
  const { diet, exclusions, excludedFoodIds } = useActivePlan().profile.foodPreferences;
  const excludedCount = exclusions.length + excludedFoodIds.length;
  const restrictions = compact([
    diet !== 'any' && t(`foodPreferences.diet.${diet}`),
    excludedCount > 0 && t('settings.plan.excluded', { count: excludedCount }),
  ]);
  return (
    <ListRow
      icon="leaf"
      iconColor="success"
      title={t('foodPreferences.title')}
      subtitle={restrictions.join(t('common.separator')) || t('settings.plan.noRestrictions')}
      onPress={() => router.navigate('/food-preferences')}
    />
  );
}

function TrainingRow(): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatter();
  const { profile, today } = useActivePlan();
  const weekdays = sortBy(profile.trainingWeekdays)
    .map((index) => formatDate(addDays(getWeekStartDate(today), index), 'shortWeekday'))
    .join(', ');
  const time = formatTime(profile.trainingTime);
  return (
    <ListRow
      icon="barbell"
      iconColor="protein"
      title={t('training.title')}
      subtitle={
        weekdays
          ? t('settings.plan.trainingSchedule', { weekdays, time })
          : t('settings.plan.noTraining')
      }
      onPress={() => router.navigate('/training')}
    />
  );
}

export function DietSection(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.plan.section')}>
      <ListCard>
        <PlanRow />
        <RestrictionsRow />
        <TrainingRow />
      </ListCard>
    </Section>
  );
}

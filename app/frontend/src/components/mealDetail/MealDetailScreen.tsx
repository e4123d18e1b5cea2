import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { parseTargetDate } from '@/components/foodSearch/foodTarget';
import { EmptyState, QueryContent, Screen, StackHeader } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanDay } from '@/queries/plan';

import { MealDetail } from './MealDetail';

export function MealDetailScreen(): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const { id } = useLocalSearchParams<{ id: string }>();
  const dayQuery = usePlanDay(parseTargetDate({ mealId: id }) ?? today);
  const day = dayQuery.data;
  const meal = day?.meals.find((dayMeal) => dayMeal.id === id);
  if (day && meal) return <MealDetail key={meal.id} day={day} meal={meal} />;

  return (
    <Screen header={<StackHeader />}>
      <QueryContent query={dayQuery}>
        {() => (
          <EmptyState
            icon="restaurant-outline"
            title={t('mealDetail.notFound.title')}
            description={t('mealDetail.notFound.description')}
            action={{
              label: t('mealDetail.notFound.action'),
              onPress: () => router.dismissTo('/meals'),
            }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}

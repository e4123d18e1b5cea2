import { findFitAdvice, isMealPending, type Meal, type PlanDay } from '@macrocycle/core';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekSwapCard } from '@/components/swap/WeekSwapCard';
import { Banner, Button, ButtonRow, EmptyState, Screen } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

import { EatMealButton } from './EatMealButton';
import { FitAdviceSection, FitButton } from './FitControls';
import { MealHeader } from './MealHeader';
import { MealItemList } from './MealItemList';
import { MealTotalsCard } from './MealTotalsCard';
import { useMealActions } from './useMealActions';

interface MealDetailProps {
  day: PlanDay;
  meal: Meal;
}

export function MealDetail({ day, meal }: MealDetailProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActivePlan();
  const mealActions = useMealActions(day, meal);
  const isEmpty = meal.items.length === 0;
  const isPast = meal.date < today;
  const isFuture = meal.date > today;
  const canFit = !isPast && isMealPending(meal);
  const fitAdvice = canFit ? findFitAdvice(meal) : null;
  const isFitAdvised = fitAdvice?.kind === 'fit';
  const addAction = {
    label: t('mealDetail.addItem'),
    onPress: () => router.navigate({ pathname: '/food-search', params: { mealId: meal.id } }),
  };

  return (
    <Screen
      header={<MealHeader meal={meal} mealActions={mealActions} />}
      footer={
        !isEmpty &&
        !isFuture && <EatMealButton meal={meal} isPrimary={!isFitAdvised && !meal.skipped} />
      }
    >
      {isPast && <Banner icon="calendar-outline" message={t('mealDetail.pastDay')} />}
      {isFuture && (
        <Banner
          icon="calendar-outline"
          message={t('mealDetail.futureDay', { weekday: formatDate(meal.date, 'weekday') })}
        />
      )}
      {meal.skipped && (
        <Banner
          icon="play-skip-forward-outline"
          message={t('mealDetail.skip.notice')}
          action={{ label: t('mealDetail.skip.revert'), onPress: mealActions.unskipMeal }}
        />
      )}
      <MealTotalsCard meal={meal}>
        {fitAdvice && <FitAdviceSection meal={meal} advice={fitAdvice} />}
      </MealTotalsCard>
      <WeekSwapCard meal={meal} />
      {isEmpty ? (
        <>
          <EmptyState
            icon="restaurant-outline"
            title={t('mealDetail.empty.title')}
            description={t('mealDetail.empty.description')}
            action={addAction}
          />
          <Button
            variant="text"
            label={t('mealDetail.reset.action')}
            onPress={mealActions.resetFoods}
          />
        </>
      ) : (
        <>
          <MealItemList meal={meal} />
          <ButtonRow>
            <Button variant="secondary" icon="add" {...addAction} />
            {canFit && !fitAdvice && <FitButton meal={meal} variant="secondary" />}
          </ButtonRow>
        </>
      )}
    </Screen>
  );
}

import { findNextMeal, isDayTracked, type PlanDay } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OffPlanSection } from '@/components/offPlan/OffPlanSection';
import { Banner } from '@/components/ui';
import { SPACING } from '@/constants/layout';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';

import { DayTotalCard } from './DayTotalCard';
import { MealCard } from './MealCard';
import { useScrollToNextMeal, type ScrollRef } from './useScrollToNextMeal';

function DayStatus({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActivePlan();
  if (day.date === today) return null;
  if (day.date > today) {
    const date = formatDate(day.date, 'weekdayMonthDay');
    return <Banner icon="calendar-outline" message={t('meals.futureDay', { date })} />;
  }
  return isDayTracked(day) ? (
    <DayTotalCard day={day} />
  ) : (
    <Banner message={t('meals.untrackedDay')} />
  );
}

interface DayMealsProps {
  day: PlanDay;
  scrollRef: ScrollRef;
}

export function DayMeals({ day, scrollRef }: DayMealsProps): ReactNode {
  const { today } = useActivePlan();
  const now = useCurrentTime();
  const nextMeal = day.date === today ? findNextMeal(day, now)?.meal : undefined;
  const { listRef, nextMealRef } = useScrollToNextMeal(scrollRef, nextMeal?.id ?? null);
  return (
    <View ref={listRef} style={styles.list}>
      <DayStatus day={day} />
      {day.meals.map((meal) => (
        <View key={meal.id} ref={meal === nextMeal ? nextMealRef : undefined}>
          <MealCard meal={meal} isNext={meal === nextMeal} isFuture={day.date > today} />
        </View>
      ))}
      <OffPlanSection date={day.date} entries={day.offPlanEntries} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.cardGap },
});

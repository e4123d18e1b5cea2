import { findNextMeal, isDayTracked, type LocalDate, type PlanDay } from '@macrocycle/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFoodButton } from '@/components/offPlan/LogFoodButton';
import { Banner, QueryContent, Screen, TabHeader } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';
import { usePlanWeek } from '@/queries/plan';

import { DateStrip } from './DateStrip';
import { MealCard } from './MealCard';

function DayMeals({ day }: { day: PlanDay }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActivePlan();
  const now = useCurrentTime();
  const nextMeal = day.date === today ? findNextMeal(day, now)?.meal : undefined;
  const isFuture = day.date > today;
  return (
    <>
      {isFuture && (
        <Banner
          icon="calendar-outline"
          message={t('meals.futureDay', { weekday: formatDate(day.date, 'weekday') })}
        />
      )}
      {!isDayTracked(day) && <Banner message={t('meals.untrackedDay')} />}
      {day.meals.map((meal) => (
        <MealCard key={meal.id} meal={meal} isNext={meal === nextMeal} isFuture={isFuture} />
      ))}
    </>
  );
}

function DaySelection({ initialDate }: { initialDate: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const [selectedDate, setSelectedDate] = useState(initialDate);
  const weekQuery = usePlanWeek(selectedDate);
  const day = weekQuery.data?.find(({ date }) => date === selectedDate);
  const overline = day
    ? t('meals.dayOverline', {
        dayType: t(`nutrition.dayType.${day.dayType}`),
        kcal: formatNumber(day.kcal),
      })
    : formatDate(selectedDate, 'weekdayMonthDay');
  return (
    <Screen
      header={
        <>
          <TabHeader
            title={t('tabs.meals')}
            overline={overline}
            actions={<LogFoodButton date={selectedDate} disabled={selectedDate > initialDate} />}
          />
          <DateStrip
            days={weekQuery.data ?? []}
            selectedDate={selectedDate}
            onSelect={setSelectedDate}
          />
        </>
      }
    >
      <QueryContent query={weekQuery}>{() => day && <DayMeals day={day} />}</QueryContent>
    </Screen>
  );
}

export function MealsScreen(): ReactNode {
  const { today } = useActivePlan();
  // The key resets the selection when the plan date advances.
  return <DaySelection key={today} initialDate={today} />;
}

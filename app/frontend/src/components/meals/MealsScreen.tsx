import type { LocalDate } from '@macrocycle/core';
import { router } from 'expo-router';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LogFoodButton } from '@/components/offPlan/LogFoodButton';
import { RebalancePrompt } from '@/components/offPlan/RebalancePrompt';
import { EmptyState, IconButton, QueryContent, Screen, TabHeader, useTheme } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanWeek } from '@/queries/plan';

import { DateStrip } from './DateStrip';
import { DayMeals } from './DayMeals';
import { useDateSelection } from './useDateSelection';
import type { ScrollRef } from './useScrollToNextMeal';
import { WeekPager } from './WeekPager';

function PlanBrowser({ today }: { today: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const { isLargeText } = useTheme();
  const scrollRef: ScrollRef = useRef(null);
  const selection = useDateSelection(today);
  const { selectedDate, selectDate } = selection;
  const weekQuery = usePlanWeek(selectedDate);
  const day = weekQuery.data?.find(({ date }) => date === selectedDate);
  // The overline stays on one line, so that the week buttons do not move while a week loads.
  const overline = day
    ? t(isLargeText ? 'meals.shortDayOverline' : 'meals.dayOverline', {
        dayType: t(`nutrition.dayType.${day.dayType}`),
        kcal: formatNumber(day.kcal),
      })
    : formatDate(selectedDate, 'shortWeekdayMonthDay');

  const actions = (
    <>
      <IconButton
        icon="cart-outline"
        label={t('shopping.title')}
        onPress={() => router.navigate(`/shopping-list?date=${selectedDate}`)}
      />
      <LogFoodButton date={selectedDate} disabled={!day || selectedDate > today} />
    </>
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={
        <>
          <TabHeader title={t('tabs.meals')} overline={overline} actions={actions} />
          <WeekPager selection={selection} />
          <DateStrip days={weekQuery.data ?? []} selection={selection} />
          {day?.date === today && <RebalancePrompt day={day} />}
        </>
      }
    >
      <QueryContent query={weekQuery}>
        {() =>
          day ? (
            <DayMeals key={day.date} day={day} scrollRef={scrollRef} />
          ) : (
            <EmptyState
              icon="calendar-outline"
              title={t('meals.noPlan.title')}
              description={t('meals.noPlan.description')}
              action={{ label: t('meals.noPlan.action'), onPress: () => selectDate(today) }}
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

export function MealsScreen(): ReactNode {
  const { today } = useActivePlan();
  // The key resets the selection when the plan date advances.
  return <PlanBrowser key={today} today={today} />;
}

import { findNextMeal, type PlanDay } from '@macrocycle/core';
import { useIsFocused } from '@react-navigation/native';
import { useDeferredValue, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AssistantButton } from '@/components/assistant/AssistantButton';
import { CheckInCard } from '@/components/checkIn/CheckInCard';
import { GoalDateCard } from '@/components/goalResult/GoalDateCard';
import { LatestInsights } from '@/components/insights/LatestInsights';
import { SafetyLimitBanner } from '@/components/nutrition';
import { LogFoodButton } from '@/components/offPlan/LogFoodButton';
import { RebalancePrompt } from '@/components/offPlan/RebalancePrompt';
import { ReminderOfferCard } from '@/components/reminders/ReminderOfferCard';
import { QueryContent, Screen, TabHeader, useTheme } from '@/components/ui';
import { WeighInCard } from '@/components/weight/WeighInCard';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';
import { usePlanDay } from '@/queries/plan';
import { usePlanBasis } from '@/queries/planOverview';

import { CalorieCard } from './CalorieCard';
import { DayCompleteCard } from './DayCompleteCard';
import { NextMealCard } from './NextMealCard';

function DayCards({ day }: { day: PlanDay }): ReactNode {
  const { data: planBasis } = usePlanBasis();
  const nextMeal = findNextMeal(day, useCurrentTime());
  return (
    <>
      <CalorieCard day={day} />
      {planBasis && <SafetyLimitBanner energyPlan={planBasis.energyPlan} />}
      <RebalancePrompt day={day} />
      {nextMeal ? (
        <NextMealCard nextMeal={nextMeal} meals={day.meals} />
      ) : (
        <DayCompleteCard day={day} />
      )}
    </>
  );
}

/** While another tab is in front, a change of `day` paints there before it renders here. */
function DeferredDayCards({ day }: { day: PlanDay }): ReactNode {
  const deferredDay = useDeferredValue(day);
  const isFocused = useIsFocused();
  return <DayCards day={isFocused ? day : deferredDay} />;
}

export function SummaryScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { isLargeText } = useTheme();
  const { today } = useActivePlan();
  const dayQuery = usePlanDay(today);
  return (
    <Screen
      header={
        <TabHeader
          title={t('tabs.summary')}
          overline={formatDate(today, isLargeText ? 'shortWeekdayMonthDay' : 'weekdayMonthDay')}
          actions={
            <>
              <LogFoodButton date={today} />
              <AssistantButton />
            </>
          }
        />
      }
    >
      <GoalDateCard />
      <QueryContent query={dayQuery}>{(day) => day && <DeferredDayCards day={day} />}</QueryContent>
      <CheckInCard />
      <WeighInCard />
      <LatestInsights />
      <ReminderOfferCard />
    </Screen>
  );
}

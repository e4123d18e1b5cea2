import {
  getMeal,
  getWeekStartDate,
  markItemsEaten,
  replaceMeals,
  type LocalDate,
  type Meal,
  type PlanDay,
} from '@macrocycle/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

import {
  editMeal,
  setItemsEaten,
  type EatenChange,
  type MealEdit,
  type Revision,
} from '@/actions/planEdits';
import { loadWeekDays } from '@/actions/planGeneration';
import { hideToast } from '@/components/ui/toast';
import { readFirstPlanWeek } from '@/db/planWeeks';
import type { PlanWeek } from '@/db/tables';

import { DATABASE_KEY, useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

const PLAN_WEEK_KEY = 'planWeek';

function useWeekQuery<Selection = PlanDay[]>(
  date: LocalDate,
  select?: (days: PlanDay[]) => Selection,
): UseQueryResult<Selection> {
  const startDate = getWeekStartDate(date);
  return useDatabaseQuery({
    key: [PLAN_WEEK_KEY, startDate],
    read: (context) => loadWeekDays(context, startDate),
    select,
  });
}

/** Returns the days of the week that contains `date`: seven, or none if it has no plan. */
export function usePlanWeek(date: LocalDate): UseQueryResult<PlanDay[]> {
  return useWeekQuery(date);
}

/** Returns null if `date` has no plan. */
export function usePlanDay(date: LocalDate): UseQueryResult<PlanDay | null> {
  return useWeekQuery(date, (days) => days.find((day) => day.date === date) ?? null);
}

export function useFirstPlanWeek(): UseQueryResult<PlanWeek | null> {
  return useDatabaseQuery({
    key: ['firstPlanWeek'],
    read: ({ connection }) => readFirstPlanWeek(connection),
  });
}

export function useEditMeal(): ActionMutation<MealEdit, Revision<Meal>> {
  return useActionMutation(editMeal, hideToast);
}

/** Updates the screen before the database, with a haptic tap. */
export function useSetItemsEaten(): ActionMutation<EatenChange> {
  const queryClient = useQueryClient();
  return useActionMutation(setItemsEaten, async ({ meal, itemIds, eaten }) => {
    hideToast();
    void impactAsync(ImpactFeedbackStyle.Light);
    const queryKey = [DATABASE_KEY, PLAN_WEEK_KEY, getWeekStartDate(meal.date)];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<PlanDay[]>(queryKey, (days) =>
      days?.map((day) =>
        day.date === meal.date
          ? replaceMeals(day, [markItemsEaten(getMeal(day, meal.id), itemIds, eaten)])
          : day,
      ),
    );
  });
}

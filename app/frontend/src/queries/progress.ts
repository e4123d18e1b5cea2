import {
  getPeriodStartDate,
  PROGRESS_DAY_COUNTS,
  type LocalDate,
  type PlanDay,
} from '@macrocycle/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readPlanDays } from '@/db/plan';

import { useDatabaseQuery } from './database';

/** Returns the plan days of the longest Progress period, so that a change of period reads nothing. */
export function useProgressPlanDays(today: LocalDate): UseQueryResult<PlanDay[]> {
  const startDate = getPeriodStartDate(today, Math.max(...PROGRESS_DAY_COUNTS));
  const isFocused = useIsFocused();
  const [isPreloaded, setIsPreloaded] = useState(false);
  const query = useDatabaseQuery({
    key: ['progressPlanDays', today],
    read: ({ connection }) => readPlanDays(connection, startDate, today),
    // The tab stays mounted, and an action on another tab must not wait for this read.
    subscribed: isFocused || !isPreloaded,
  });
  if (query.isFetched && !isPreloaded) setIsPreloaded(true);
  return query;
}

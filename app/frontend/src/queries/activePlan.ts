import type { UseQueryResult } from '@tanstack/react-query';
import { createContext, use } from 'react';

import type { ActivePlan } from '@/actions/action';
import { ensureCurrentWeek } from '@/actions/planGeneration';

import { CLOCK_POLL_INTERVAL_MS } from './currentTime';
import { useDatabaseQuery } from './database';

/** Rolls the day and the week over on launch, on resume and while the app is open. */
export function useActivePlanQuery(): UseQueryResult<ActivePlan | null> {
  return useDatabaseQuery({
    key: ['activePlan'],
    read: ensureCurrentWeek,
    // A refetch without data clears `error`, which would remount the recovery screen.
    refetchInterval: ({ state }) => state.data !== undefined && CLOCK_POLL_INTERVAL_MS,
    refetchOnWindowFocus: 'always',
  });
}

export const ActivePlanContext = createContext<ActivePlan | null>(null);

/** Returns the profile, the plan date and the current weight. The week of `today` is stored. */
export function useActivePlan(): ActivePlan {
  const activePlan = use(ActivePlanContext);
  if (!activePlan) throw new Error('useActivePlan is available only in the (main) routes');
  return activePlan;
}

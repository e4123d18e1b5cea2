import type { GoalResult, PlanBasis, PlanOverview, PlanOverviewInput } from '@macrocycle/core';
import { useIsFocused } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';

import { regeneratePlan } from '@/actions/planGeneration';
import {
  findGoalResult,
  findPlanBasis,
  getPlanOverview,
  readPlanOverviewInput,
} from '@/actions/planOverview';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

/** Returns the targets of the stored week, which can be older than the latest weight. */
export function usePlanBasis(): UseQueryResult<PlanBasis | null> {
  return useDatabaseQuery({
    key: ['planBasis'],
    read: findPlanBasis,
    // Settings stays mounted, and an action on another tab must not wait for this read.
    subscribed: useIsFocused(),
  });
}

export function usePlanOverview(): UseQueryResult<PlanOverview> {
  // A cached overview could describe an earlier profile than that of useActivePlan.
  return useDatabaseQuery({ key: ['planOverview'], read: getPlanOverview, gcTime: 0 });
}

export function usePlanOverviewInput(): UseQueryResult<PlanOverviewInput> {
  return useDatabaseQuery({ key: ['planOverviewInput'], read: readPlanOverviewInput });
}

export function useGoalResult(): UseQueryResult<GoalResult | null> {
  return useDatabaseQuery({ key: ['goalResult'], read: findGoalResult });
}

export function useRegeneratePlan(): ActionMutation<void> {
  return useActionMutation((context) => regeneratePlan(context));
}

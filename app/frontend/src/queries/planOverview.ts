import type { GoalResult, PlanOverview } from '@macrocycle/core';
import type { UseQueryResult } from '@tanstack/react-query';

import { regeneratePlan } from '@/actions/planGeneration';
import { findGoalResult, getPlanOverview } from '@/actions/planOverview';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

export function usePlanOverview(): UseQueryResult<PlanOverview> {
  // A cached overview could describe an earlier profile than that of useActivePlan.
  return useDatabaseQuery({ key: ['planOverview'], read: getPlanOverview, gcTime: 0 });
}

export function useGoalResult(): UseQueryResult<GoalResult | null> {
  return useDatabaseQuery({ key: ['goalResult'], read: findGoalResult });
}

export function useRegeneratePlan(): ActionMutation<void> {
  return useActionMutation(regeneratePlan);
}

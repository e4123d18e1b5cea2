import type { DayRebalance, Meal } from '@macrocycle/core';

import { excludeFood, type PlanSnapshot } from '@/actions/foodExclusion';
import {
  applyRebalance,
  changeMealTime,
  copyMeal,
  saveItemPortion,
  type MealCopy,
  type MealTimeChange,
  type MealTimeResult,
  type PortionChange,
} from '@/actions/mealEdits';
import type { Revision } from '@/actions/planEdits';
import { hideToast } from '@/components/ui/toast';

import { useActionMutation, type ActionMutation } from './database';

export function useExcludeFood(): ActionMutation<string, Revision<PlanSnapshot>> {
  return useActionMutation(excludeFood, hideToast);
}

export function useApplyRebalance(): ActionMutation<DayRebalance, Revision<Meal[]>> {
  return useActionMutation(applyRebalance, hideToast);
}

export function useSaveItemPortion(): ActionMutation<PortionChange> {
  return useActionMutation(saveItemPortion, hideToast);
}

export function useCopyMeal(): ActionMutation<MealCopy, Revision<Meal[]>> {
  return useActionMutation(copyMeal, hideToast);
}

export function useChangeMealTime(): ActionMutation<MealTimeChange, MealTimeResult> {
  return useActionMutation(changeMealTime, hideToast);
}

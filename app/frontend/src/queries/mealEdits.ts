import type { Meal } from '@macrocycle/core';

import {
  changeMealTime,
  copyMeal,
  restoreMeals,
  saveItemPortion,
  type MealCopy,
  type MealTimeChange,
  type MealTimeResult,
  type PortionChange,
} from '@/actions/mealEdits';
import type { Revision } from '@/actions/planEdits';
import { hideToast } from '@/components/ui/toast';

import { useActionMutation, type ActionMutation } from './database';

export function useRestoreMeals(): ActionMutation<Meal[]> {
  return useActionMutation(restoreMeals);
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

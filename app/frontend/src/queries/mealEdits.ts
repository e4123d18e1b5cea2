import type { Meal } from '@macrocycle/core';

import { restoreMeals } from '@/actions/mealEdits';

import { useActionMutation, type ActionMutation } from './database';

export function useRestoreMeals(): ActionMutation<Meal[]> {
  return useActionMutation(restoreMeals);
}

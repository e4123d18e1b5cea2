import type { Meal } from '@macrocycle/core';

import { showUndoToast } from '@/components/ui';
import { useRestoreMeals } from '@/queries/mealEdits';

/** Returns a function that shows `message` with an Undo that restores `previousMeals`. */
export function useMealUndoToast(): (message: string, previousMeals: Meal[]) => void {
  const { mutate: restoreMeals } = useRestoreMeals();
  return (message, previousMeals) => showUndoToast(message, () => restoreMeals(previousMeals));
}

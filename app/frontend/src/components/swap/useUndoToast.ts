import type { Meal } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useRestoreMeals } from '@/queries/mealEdits';

/** Returns a function that shows `message` with an Undo that restores `previousMeals`. */
export function useUndoToast(): (message: string, previousMeals: Meal[]) => void {
  const { t } = useTranslation();
  const { mutate: restoreMeals } = useRestoreMeals();
  return (message, previousMeals) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => restoreMeals(previousMeals) },
    });
}

import type { Meal } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/components/ui';
import { useSetItemsEaten } from '@/queries/plan';

/** Returns a function that marks the uneaten items of a meal eaten and offers Undo. */
export function useEatMeal(): (meal: Meal) => void {
  const { t } = useTranslation();
  const { mutate: setItemsEaten } = useSetItemsEaten();
  return (meal) => {
    const itemIds = meal.items.filter((item) => !item.eaten).map((item) => item.id);
    setItemsEaten({ meal, itemIds, eaten: true }, () =>
      showUndoToast(t('summary.nextMeal.eaten', { number: meal.index + 1 }), () =>
        setItemsEaten({ meal, itemIds, eaten: false }),
      ),
    );
  };
}

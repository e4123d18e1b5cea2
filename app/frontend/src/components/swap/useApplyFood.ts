import {
  calculatePresetGrams,
  getMealItem,
  isSameFood,
  type Food,
  type MealItem,
  type MealSlot,
} from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useCooldown } from '@/components/ui';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import { useApplyFoodMutation, useSetSwapOffer } from '@/queries/swaps';
import { useMealUndoToast } from '@/queries/undo';

interface ApplyFoodResult {
  /** Swaps or adds `food` and offers Undo. The second call of a double tap is ignored. */
  applyFood: (slot: MealSlot, food: Food, onSuccess: () => void) => void;
  isPending: boolean;
}

export function useApplyFood(): ApplyFoodResult {
  const { t } = useTranslation();
  const { formatAmount } = usePortionFormatter();
  const { mutate, isPending } = useApplyFoodMutation();
  const { isCoolingDown, startCooldown } = useCooldown();
  const setSwapOffer = useSetSwapOffer();
  const showMealUndoToast = useMealUndoToast();

  function offerWeekSwap(item: MealItem, food: Food): void {
    // After chicken to cod to turkey, the food to replace across the week is still the chicken.
    setSwapOffer(item.mealId, (offer) => ({
      replacedItem: offer && isSameFood(offer.food.id, item.foodId) ? offer.replacedItem : item,
      food,
    }));
  }

  function applyFood(slot: MealSlot, food: Food, onSuccess: () => void): void {
    if (isPending || isCoolingDown) return;
    startCooldown();
    mutate({ slot, food }, (revision) => {
      const { previous } = revision;
      const { itemId } = slot;
      const grams = calculatePresetGrams({ meal: previous, itemId }, food);
      const message = t(itemId === null ? 'mealDetail.added' : 'mealDetail.swapped', {
        name: food.name,
        amount: formatAmount({ grams, basisUnit: food.basisUnit }),
      });
      if (itemId !== null) offerWeekSwap(getMealItem(previous, itemId), food);
      onSuccess();
      showMealUndoToast(message, revision);
    });
  }

  return { applyFood, isPending };
}

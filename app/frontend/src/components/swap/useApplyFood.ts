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

type ApplyFood = (slot: MealSlot, food: Food, onSuccess: () => void) => void;

/** Returns a function that swaps or adds `food`, once per double tap, and offers Undo. */
export function useApplyFood(): ApplyFood {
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

  return applyFood;
}

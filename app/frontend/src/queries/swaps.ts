import type { Food, Meal, MealItem, WeekSwap } from '@macrocycle/core';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
  type Updater,
} from '@tanstack/react-query';

import type { Revision } from '@/actions/planEdits';
import { applyFood, applyWeekSwap, type FoodSelection } from '@/actions/swaps';
import { hideToast } from '@/components/ui/toast';

import { useActionMutation, type ActionMutation } from './database';

export function useApplyFoodMutation(): ActionMutation<FoodSelection, Revision<Meal>> {
  return useActionMutation(applyFood, hideToast);
}

export function useApplyWeekSwap(): ActionMutation<Omit<WeekSwap, 'today'>, Revision<Meal[]>> {
  return useActionMutation(applyWeekSwap, hideToast);
}

/** A swap in one meal that Meal Detail offers to repeat across the week. */
export interface SwapOffer {
  replacedItem: MealItem;
  food: Food;
}

type SwapOfferUpdater = Updater<SwapOffer | null | undefined, SwapOffer | null>;

function getSwapOfferKey(mealId: string): QueryKey {
  return ['swapOffer', mealId];
}

/** The offer is held in the query cache only, and is dropped when its last observer unmounts. */
export function useSwapOffer(mealId: string): SwapOffer | null {
  const { data } = useQuery<SwapOffer | null>({
    queryKey: getSwapOfferKey(mealId),
    queryFn: skipToken,
    gcTime: 0,
  });
  return data ?? null;
}

export function useSetSwapOffer(): (mealId: string, updater: SwapOfferUpdater) => void {
  const queryClient = useQueryClient();
  return (mealId, updater) =>
    queryClient.setQueryData<SwapOffer | null>(getSwapOfferKey(mealId), updater);
}

import type { FoodLibrary, SavedFood } from '@macrocycle/core';
import type { UseQueryResult } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';

import {
  deleteCustomFood,
  restoreCustomFood,
  saveCustomFood,
  type CustomFoodInput,
  type DeletedFood,
} from '@/actions/customFoods';
import { readFoodLibrary, setFoodFavorite, type FavoriteChange } from '@/actions/foodUsage';

import { useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

export function useFoodLibrary(): UseQueryResult<FoodLibrary<SavedFood>> {
  // Without `gcTime`, Food Search would open on the previous visit's lists and then reorder.
  return useDatabaseQuery({ key: ['foodLibrary'], read: readFoodLibrary, gcTime: 0 });
}

export function useSetFoodFavorite(): ActionMutation<FavoriteChange> {
  return useActionMutation(setFoodFavorite, () => void selectionAsync());
}

export function useSaveCustomFood(): ActionMutation<CustomFoodInput, SavedFood> {
  return useActionMutation(saveCustomFood);
}

export function useDeleteCustomFood(): ActionMutation<SavedFood, DeletedFood> {
  return useActionMutation(deleteCustomFood);
}

export function useRestoreCustomFood(): ActionMutation<DeletedFood> {
  return useActionMutation(restoreCustomFood);
}

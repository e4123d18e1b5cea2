import {
  createLocalFoodIndex,
  FOOD_SEARCH_PAGE_SIZE,
  type Food,
  type FoodSearchRequest,
  type LocalFoodIndex,
  type SavedFood,
} from '@macrocycle/core';
import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseMutationResult,
} from '@tanstack/react-query';
import noop from 'lodash/noop';
import { useCallback, useMemo } from 'react';

import { runAction } from '@/actions/action';
import { cacheFoods } from '@/actions/foodCache';
import type { Database } from '@/db/database';
import { findSavedFoodByBarcode, readSavedFoodsBySource } from '@/db/savedFoods';
import { useServices } from '@/services/services';

import { useIsOnline } from './network';

/** Outside `DATABASE_KEY`: reading the cache after each action would re-index it and move rows. */
const CACHED_FOODS_KEY = ['cachedFoods'];

/** The results are usable without the cache, so a failed write is not reported. */
function cacheInBackground(database: Database, foods: Parameters<typeof cacheFoods>[1]): void {
  runAction(database, cacheFoods, foods).catch(noop);
}

/**
 * Indexes the staples, `customFoods`, and the catalog foods that were cached at mount. The index is
 * empty while the cache is read, so that it is built once and after the first render.
 */
export function useLocalFoodIndex(customFoods: readonly SavedFood[]): LocalFoodIndex {
  const { database } = useServices();
  const { data: cachedFoods, isPending } = useQuery({
    queryKey: CACHED_FOODS_KEY,
    queryFn: () =>
      database.runTransaction((connection) => readSavedFoodsBySource(connection, 'provider')),
    staleTime: Infinity,
    gcTime: 0,
  });
  return useMemo(
    () => (isPending ? [] : createLocalFoodIndex([...customFoods, ...(cachedFoods ?? [])])),
    [customFoods, cachedFoods, isPending],
  );
}

/** Returns a function that adds the foods cached since mount to `useLocalFoodIndex`. */
export function useRefreshLocalFoodIndex(): () => void {
  const queryClient = useQueryClient();
  return useCallback(
    () => void queryClient.invalidateQueries({ queryKey: CACHED_FOODS_KEY }),
    [queryClient],
  );
}

function flattenPages({ pages }: InfiniteData<Food[]>): Food[] {
  return pages.flat();
}

/** Fetches and caches the pages of `request`. A change of `request` aborts the pending page. */
export function useCatalogSearch(
  request: FoodSearchRequest,
  isEnabled: boolean,
): UseInfiniteQueryResult<Food[]> {
  const { database, foodCatalog } = useServices();
  return useInfiniteQuery({
    queryKey: ['catalogSearch', request],
    queryFn: async ({ pageParam: offset, signal }) => {
      const foods = await foodCatalog.searchFoods({ ...request, offset }, signal);
      cacheInBackground(database, foods);
      return foods;
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length < FOOD_SEARCH_PAGE_SIZE ? null : pages.length * FOOD_SEARCH_PAGE_SIZE,
    select: flattenPages,
    enabled: isEnabled,
    staleTime: Infinity,
    gcTime: 0,
  });
}

/**
 * Finds the food of a normalized barcode on the device, then in the catalog. Resolves to null for
 * an unknown barcode, and rejects if the catalog is needed but unreachable.
 */
export function useBarcodeLookup(): UseMutationResult<Food | null, Error, string> {
  const { database, foodCatalog } = useServices();
  const isOnline = useIsOnline();
  return useMutation({
    mutationFn: async (barcode) => {
      const savedFood = await database.runTransaction((connection) =>
        findSavedFoodByBarcode(connection, barcode),
      );
      if (savedFood) return savedFood;
      if (!isOnline) throw new Error(`barcode ${barcode} is not saved and the device is offline`);

      const [food] = await foodCatalog.searchFoods({ q: barcode });
      if (food) cacheInBackground(database, [{ ...food, barcode }]);
      return food ?? null;
    },
  });
}

import {
  appendCatalogFoods,
  searchLocalFoods,
  type Food,
  type FoodFilters,
  type LocalFoodIndex,
} from '@macrocycle/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useCatalogSearch, useRefreshLocalFoodIndex } from '@/queries/foodSearch';
import { useIsOnline } from '@/queries/network';
import { useSettings } from '@/queries/settings';

export const SEARCH_DEBOUNCE_MS = 250;

/** `partial`: the catalog has another page. */
export type CatalogStatus = 'offline' | 'loading' | 'failed' | 'partial' | 'complete';

export interface FoodSearch {
  /** The local matches, followed by the catalog's pages so far. */
  foods: Food[];
  catalogStatus: CatalogStatus;
  /** Fetches the next page, or the failed one again. */
  fetchNextPage: () => void;
}

function useDebouncedText(text: string): string | null {
  const [debouncedText, setDebouncedText] = useState<string | null>(null);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedText(text), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timeout);
  }, [text]);
  return debouncedText;
}

function getCatalogStatus(query: UseInfiniteQueryResult, isOnline: boolean): CatalogStatus {
  if (!isOnline) return 'offline';
  if (query.isPending || query.isFetching) return 'loading';
  if (query.isError) return 'failed';
  return query.hasNextPage ? 'partial' : 'complete';
}

/** Searches `index` on every change of `text`, and the catalog after `SEARCH_DEBOUNCE_MS`. */
export function useFoodSearch(
  index: LocalFoodIndex,
  text: string,
  { group, staplesOnly }: FoodFilters,
): FoodSearch {
  const { t } = useTranslation();
  const { preferredFoodIds } = useSettings();
  const isOnline = useIsOnline();
  const refreshLocalFoodIndex = useRefreshLocalFoodIndex();
  const debouncedText = useDebouncedText(text);
  const query = useCatalogSearch(
    { q: text, group: group ?? undefined, staple: staplesOnly },
    isOnline && debouncedText === text,
  );
  const catalogStatus = getCatalogStatus(query, isOnline);

  useEffect(() => {
    if (catalogStatus === 'failed') showToast({ message: t('foodSearch.failed') });
    if (catalogStatus === 'failed' || catalogStatus === 'offline') refreshLocalFoodIndex();
  }, [catalogStatus, refreshLocalFoodIndex, t]);

  const localFoods = searchLocalFoods(index, text, { group, staplesOnly, preferredFoodIds });
  return {
    foods: appendCatalogFoods(localFoods, query.data ?? []),
    catalogStatus,
    fetchNextPage: () => void query.fetchNextPage({ cancelRefetch: false }),
  };
}

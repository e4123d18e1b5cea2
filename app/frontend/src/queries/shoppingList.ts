import {
  createShoppingList,
  getWeekStartDate,
  type LocalDate,
  type ShoppingSection,
} from '@macrocycle/core';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { selectionAsync } from 'expo-haptics';
import difference from 'lodash/difference';
import union from 'lodash/union';

import { loadWeekDays } from '@/actions/planGeneration';
import { setItemsTicked, type TickChange } from '@/actions/shoppingTicks';
import { readTickedItemKeys } from '@/db/shoppingTicks';

import { DATABASE_KEY, useActionMutation, useDatabaseQuery, type ActionMutation } from './database';

const SHOPPING_LIST_KEY = 'shoppingList';

export interface ShoppingList {
  weekStartDate: LocalDate;
  sections: ShoppingSection[];
  /** May include the keys of foods that are no longer in `sections`. */
  tickedItemKeys: string[];
}

/** Returns the list for the days from `startDate` to the end of its week. */
export function useShoppingList(startDate: LocalDate): UseQueryResult<ShoppingList> {
  const weekStartDate = getWeekStartDate(startDate);
  return useDatabaseQuery({
    key: [SHOPPING_LIST_KEY, weekStartDate, startDate],
    read: async (context) => {
      const days = await loadWeekDays(context, startDate);
      const tickedItemKeys = await readTickedItemKeys(context.connection, weekStartDate);
      return { weekStartDate, sections: createShoppingList(days), tickedItemKeys };
    },
  });
}

/** Updates the screen before the database, with a haptic tap. */
export function useSetItemsTicked(): ActionMutation<TickChange> {
  const queryClient = useQueryClient();
  return useActionMutation(setItemsTicked, async ({ weekStartDate, itemKeys, isTicked }) => {
    void selectionAsync();
    const queryKey = [DATABASE_KEY, SHOPPING_LIST_KEY, weekStartDate];
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueriesData<ShoppingList>(
      { queryKey },
      (list) =>
        list && {
          ...list,
          tickedItemKeys: isTicked
            ? union(list.tickedItemKeys, itemKeys)
            : difference(list.tickedItemKeys, itemKeys),
        },
    );
  });
}

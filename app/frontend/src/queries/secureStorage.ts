import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryExecuteOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import noop from 'lodash/noop';
import type { z } from 'zod';

import { useServices } from '@/services/services';

/** A JSON value in secure storage. `key` is also its query key. */
export interface SecureItem<Value> {
  key: string;
  schema: z.ZodType<Value>;
}

type ItemUpdater<Value> = (previousValue: Value | null) => Value | null;

function useItemQueryOptions<Value>({
  key,
  schema,
}: SecureItem<Value>): QueryExecuteOptions<Value | null> {
  const { secureStorage } = useServices();
  return {
    queryKey: [key],
    queryFn: async () => {
      const json = await secureStorage.getItem(key);
      return json === null ? null : schema.nullable().parse(JSON.parse(json));
    },
    staleTime: Infinity,
    gcTime: Infinity,
  };
}

export function useSecureItemQuery<Value>(item: SecureItem<Value>): UseQueryResult<Value | null> {
  return useQuery(useItemQueryOptions(item));
}

/**
 * Returns a function that updates `item`. Updates apply in call order and never reject: after a
 * failed write, the new value lasts until the app exits.
 */
export function useUpdateSecureItem<Value>(
  item: SecureItem<Value>,
): (updater: ItemUpdater<Value>) => Promise<void> {
  const { secureStorage } = useServices();
  const queryClient = useQueryClient();
  const queryOptions = useItemQueryOptions(item);
  const { mutateAsync } = useMutation({
    scope: { id: item.key },
    mutationFn: async (updater: ItemUpdater<Value>) => {
      // Waits for a pending read, which would otherwise overwrite the update.
      const value = updater(await queryClient.query(queryOptions).catch(() => null));
      queryClient.setQueryData(queryOptions.queryKey, value);
      await secureStorage.setItem(item.key, JSON.stringify(value)).catch(noop);
    },
  });
  return mutateAsync;
}

import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { runAction, type Action, type ActionContext } from '@/actions/action';
import { showToast } from '@/components/ui/toast';
import { i18n } from '@/i18n';
import { useServices } from '@/services/services';

/** The first element of the key of every query that an action can outdate. */
export const DATABASE_KEY = 'database';

interface DatabaseQueryOptions<Data, Selection> extends Omit<
  UseQueryOptions<Data, Error, Selection>,
  'queryKey' | 'queryFn'
> {
  /** Follows `DATABASE_KEY`. */
  key: QueryKey;
  read: (context: ActionContext) => Promise<Data>;
}

/** Reads from the database, and again after every action and when the plan date advances. */
export function useDatabaseQuery<Data, Selection = Data>({
  key,
  read,
  ...options
}: DatabaseQueryOptions<Data, Selection>): UseQueryResult<Selection> {
  const { database } = useServices();
  return useQuery({
    queryKey: [DATABASE_KEY, ...key],
    queryFn: () => runAction(database, read, undefined),
    staleTime: Infinity,
    ...options,
  });
}

export function useRefetchDatabaseQueries(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(async () => {
    // Cancelling settles the refetch of an earlier action, so that actions complete in order.
    await queryClient.cancelQueries({ queryKey: [DATABASE_KEY] });
    await queryClient.invalidateQueries({ queryKey: [DATABASE_KEY] });
  }, [queryClient]);
}

export interface ActionMutation<Input, Result = void> {
  /** `onSuccess` runs after the queries have refetched, even if the component has unmounted. */
  mutate: (input: Input, onSuccess?: (result: Result) => void) => void;
  isPending: boolean;
}

function runWithRetryToast<Result>(
  operation: () => Promise<Result>,
  onSuccess?: (result: Result) => void,
): void {
  operation().then(onSuccess, () =>
    showToast({
      message: i18n.t('common.saveFailed'),
      action: {
        label: i18n.t('common.retry'),
        onPress: () => runWithRetryToast(operation, onSuccess),
      },
    }),
  );
}

/** Runs `action` as one transaction. A failure changes nothing and shows a toast with Retry. */
export function useActionMutation<Input = void, Result = void>(
  action: Action<Input, Result>,
  onMutate?: (input: Input) => unknown,
): ActionMutation<Input, Result> {
  const { database } = useServices();
  const refetchDatabaseQueries = useRefetchDatabaseQueries();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (input: Input) => runAction(database, action, input),
    onMutate,
    onSettled: refetchDatabaseQueries,
  });

  return {
    mutate: (input, onSuccess) => runWithRetryToast(() => mutateAsync(input), onSuccess),
    isPending,
  };
}

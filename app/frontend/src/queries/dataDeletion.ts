import { useQueryClient, type QueryClient } from '@tanstack/react-query';

import { hideToast } from '@/components/ui/toast';
import { clearDatabase } from '@/db/clearDatabase';
import { useServices } from '@/services/services';

import { useActionMutation } from './database';
import { useNotificationScheduler } from './reminders';

function clearQueryCaches(queryClient: QueryClient): void {
  // The active queries have refetched from the empty database, but a failed one keeps its old data.
  queryClient.removeQueries({
    predicate: (query) => !query.isActive() || query.state.status === 'error',
  });
  queryClient.getMutationCache().clear();
}

/** Returns a function that deletes all user data outside secure storage. */
export function useDeleteAllData(): () => void {
  const { files } = useServices();
  const scheduler = useNotificationScheduler();
  const queryClient = useQueryClient();
  // All three steps precede the commit, so a failure in any of them keeps the records for a retry.
  const { mutate } = useActionMutation(async ({ connection }) => {
    await clearDatabase(connection);
    await files.deleteCachedFiles();
    await scheduler.cancelAll();
  }, hideToast);
  return () => mutate(undefined, () => clearQueryCaches(queryClient));
}

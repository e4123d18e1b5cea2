import {
  deleteOffPlanEntry,
  saveOffPlanEntry,
  type DatedEntry,
  type OffPlanEntryInput,
} from '@/actions/offPlanEntries';
import { hideToast } from '@/components/ui/toast';

import { useActionMutation, type ActionMutation } from './database';

export function useSaveOffPlanEntry(): ActionMutation<OffPlanEntryInput> {
  return useActionMutation(saveOffPlanEntry, hideToast);
}

export function useDeleteOffPlanEntry(): ActionMutation<DatedEntry> {
  return useActionMutation(deleteOffPlanEntry, hideToast);
}

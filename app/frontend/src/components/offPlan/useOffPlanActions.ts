import type { Food, FoodEntry, LocalDate } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { showUndoToast } from '@/components/ui';
import { useDeleteOffPlanEntry, useSaveOffPlanEntry } from '@/queries/offPlanEntries';

interface OffPlanActions {
  /** `food` is omitted for a quick-add. */
  logEntry: (entry: FoodEntry, food?: Food) => void;
  updateEntry: (entry: FoodEntry, previousEntry: FoodEntry) => void;
  removeEntry: (entry: FoodEntry) => void;
}

/** Returns the edits of the off-plan entries of `date`. Each calls `onStored` and offers Undo. */
export function useOffPlanActions(date: LocalDate, onStored: () => void): OffPlanActions {
  const { t } = useTranslation();
  const { mutate: saveEntry } = useSaveOffPlanEntry();
  const { mutate: deleteEntry } = useDeleteOffPlanEntry();

  function completeEdit(message: string, onUndo: () => void): void {
    onStored();
    showUndoToast(message, onUndo);
  }

  return {
    logEntry: (entry, food) =>
      saveEntry({ date, entry, food }, () =>
        completeEdit(t('offPlan.logged', { name: entry.name }), () => deleteEntry({ date, entry })),
      ),
    updateEntry: (entry, previousEntry) =>
      saveEntry({ date, entry }, () =>
        completeEdit(t('offPlan.updated', { name: entry.name }), () =>
          saveEntry({ date, entry: previousEntry }),
        ),
      ),
    removeEntry: (entry) =>
      deleteEntry({ date, entry }, () =>
        completeEdit(t('offPlan.removed', { name: entry.name }), () => saveEntry({ date, entry })),
      ),
  };
}

import { useTranslation } from 'react-i18next';

import type { WeightChange } from '@/actions/weightEntries';
import { showUndoToast } from '@/components/ui';
import { useUndoWeightChange } from '@/queries/weightEntries';

/** Returns a function that shows `message` with an Undo of `change`. */
export function useWeightChangeToast(): (message: string, change: WeightChange) => void {
  const { t } = useTranslation();
  const { mutate: undoChange } = useUndoWeightChange();
  return (message, change) =>
    showUndoToast(
      change.isPlanUpdated ? t('weight.toast.withPlanUpdate', { message }) : message,
      () => undoChange(change),
    );
}

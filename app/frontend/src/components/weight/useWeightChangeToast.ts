import { useTranslation } from 'react-i18next';

import type { WeightChange } from '@/actions/weightEntries';
import { showToast } from '@/components/ui';
import { useUndoWeightChange } from '@/queries/weightEntries';

/** Returns a function that shows `message` with an Undo of `change`. */
export function useWeightChangeToast(): (message: string, change: WeightChange) => void {
  const { t } = useTranslation();
  const { mutate: undoChange } = useUndoWeightChange();
  return (message, change) =>
    showToast({
      message: change.isPlanUpdated ? t('weight.toast.withPlanUpdate', { message }) : message,
      action: { label: t('common.undo'), onPress: () => undoChange(change) },
    });
}

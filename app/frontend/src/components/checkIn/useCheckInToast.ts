import { useTranslation } from 'react-i18next';

import type { CheckInHistory } from '@/actions/checkIns';
import { showToast } from '@/components/ui';
import { useSaveCheckInHistory } from '@/queries/checkIns';

/** Returns a function that shows `message` with an Undo that restores `previousHistory`. */
export function useCheckInToast(): (message: string, previousHistory: CheckInHistory) => void {
  const { t } = useTranslation();
  const { mutate: saveHistory } = useSaveCheckInHistory();
  return (message, previousHistory) =>
    showToast({
      message,
      action: { label: t('common.undo'), onPress: () => saveHistory(previousHistory) },
    });
}

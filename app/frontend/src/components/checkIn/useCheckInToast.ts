import type { CheckInHistory } from '@/actions/checkIns';
import { showUndoToast } from '@/components/ui';
import { useSaveCheckInHistory } from '@/queries/checkIns';

/** Returns a function that shows `message` with an Undo that restores `previousHistory`. */
export function useCheckInToast(): (message: string, previousHistory: CheckInHistory) => void {
  const { mutate: saveHistory } = useSaveCheckInHistory();
  return (message, previousHistory) => showUndoToast(message, () => saveHistory(previousHistory));
}

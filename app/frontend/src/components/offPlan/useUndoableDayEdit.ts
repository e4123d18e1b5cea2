import type { DayEdit } from '@/actions/planEdits';
import { showUndoToast } from '@/components/ui';
import { useEditDay } from '@/queries/plan';

interface UndoableDayEdit extends DayEdit {
  /** The inverse of `edit`. Unlike the stored previous day, it stays correct after a double tap. */
  revert: DayEdit['edit'];
  message: string;
  onSuccess?: () => void;
}

/** Returns a function that applies an edit and then shows `message` with Undo. */
export function useUndoableDayEdit(): (dayEdit: UndoableDayEdit) => void {
  const { mutate: editDay } = useEditDay();
  return ({ date, edit, revert, message, onSuccess }) =>
    editDay({ date, edit }, () => {
      onSuccess?.();
      showUndoToast(message, () => editDay({ date, edit: revert }));
    });
}

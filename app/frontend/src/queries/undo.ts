import type { Meal } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import type { Action } from '@/actions/action';
import { undoExclusion, type PlanSnapshot } from '@/actions/foodExclusion';
import type { Revision } from '@/actions/planEdits';
import { undoMealEdit, type UndoResult } from '@/actions/undo';
import { showToast, showUndoToast } from '@/components/ui/toast';

import { useActionMutation } from './database';

/** Shows `message` with an Undo for `revision`. */
type ShowUndoToast<Value> = (message: string, revision: Revision<Value>) => void;

function useUndoToast<Value>(action: Action<Revision<Value>, UndoResult>): ShowUndoToast<Value> {
  const { t } = useTranslation();
  const { mutate: undoRevision } = useActionMutation(action);

  function reportConflict(result: UndoResult): void {
    if (result === 'conflict') showToast({ message: t('meals.undoConflict') });
  }

  return (message, revision) =>
    showUndoToast(message, () => undoRevision(revision, reportConflict));
}

export function useMealUndoToast(): ShowUndoToast<Meal | Meal[]> {
  return useUndoToast(undoMealEdit);
}

export function useExclusionUndoToast(): ShowUndoToast<PlanSnapshot> {
  return useUndoToast(undoExclusion);
}

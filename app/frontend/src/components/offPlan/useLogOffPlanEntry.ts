import {
  removeOffPlanEntry,
  upsertOffPlanEntry,
  type FoodEntry,
  type LocalDate,
} from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useUndoableDayEdit } from './useUndoableDayEdit';

type LogOffPlanEntry = (date: LocalDate, entry: FoodEntry, onSuccess: () => void) => void;

/** Returns a function that logs `entry` outside the meals, once per `entry.id`, and offers Undo. */
export function useLogOffPlanEntry(): LogOffPlanEntry {
  const { t } = useTranslation();
  const applyEdit = useUndoableDayEdit();
  return (date, entry, onSuccess) =>
    applyEdit({
      date,
      edit: (day) => upsertOffPlanEntry(day, entry),
      revert: (day) => removeOffPlanEntry(day, entry.id),
      message: t('offPlan.logged', { name: entry.name }),
      onSuccess,
    });
}

import {
  removeOffPlanEntry,
  upsertOffPlanEntry,
  type FoodEntry,
  type LocalDate,
} from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useEditDay } from '@/queries/plan';

type LogOffPlanEntry = (date: LocalDate, entry: FoodEntry, onSuccess: () => void) => void;

/** Returns a function that logs `entry` outside the meals and offers Undo. It is idempotent per `entry.id`. */
export function useLogOffPlanEntry(): LogOffPlanEntry {
  const { t } = useTranslation();
  const { mutate: editDay } = useEditDay();
  return (date, entry, onSuccess) =>
    editDay({ date, edit: (day) => upsertOffPlanEntry(day, entry) }, () => {
      onSuccess();
      showToast({
        message: t('offPlan.logged', { name: entry.name }),
        action: {
          label: t('common.undo'),
          onPress: () => editDay({ date, edit: (day) => removeOffPlanEntry(day, entry.id) }),
        },
      });
    });
}

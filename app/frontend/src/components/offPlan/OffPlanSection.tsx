import {
  isQuickAddEntry,
  removeOffPlanEntry,
  upsertOffPlanEntry,
  type FoodEntry,
  type LocalDate,
  type PlanDay,
} from '@macrocycle/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GramsSheet } from '@/components/gramsSheet/GramsSheet';
import { ListCard, Section, useCooldown } from '@/components/ui';

import { OffPlanEntryRow } from './OffPlanEntryRow';
import { QuickAddFormSheet } from './QuickAddFormSheet';
import { useUndoableDayEdit } from './useUndoableDayEdit';

interface OffPlanSectionProps {
  date: LocalDate;
  entries: FoodEntry[];
}

/** Lists what was eaten outside the meals of `date`, and renders nothing without an entry. */
export const OffPlanSection = memo(function OffPlanSection({
  date,
  entries,
}: OffPlanSectionProps): ReactNode {
  const { t } = useTranslation();
  const applyEdit = useUndoableDayEdit();
  const { isCoolingDown, startCooldown } = useCooldown();
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);

  function restoreEntries(day: PlanDay): PlanDay {
    return { ...day, offPlanEntries: entries };
  }

  function saveEntry(entry: FoodEntry): void {
    applyEdit({
      date,
      edit: (day) => upsertOffPlanEntry(day, entry),
      revert: restoreEntries,
      message: t('offPlan.updated', { name: entry.name }),
      onSuccess: () => setEditedEntry(null),
    });
  }

  function removeEntry({ id, name }: FoodEntry): void {
    // The second tap of a double tap would hit the row that replaces the removed one.
    if (isCoolingDown) return;
    startCooldown();
    applyEdit({
      date,
      edit: (day) => removeOffPlanEntry(day, id),
      revert: restoreEntries,
      message: t('offPlan.removed', { name }),
    });
  }

  if (entries.length === 0) return null;
  const EditSheet = editedEntry && isQuickAddEntry(editedEntry) ? QuickAddFormSheet : GramsSheet;
  return (
    <Section title={t('offPlan.title')}>
      <ListCard>
        {entries.map((entry) => (
          <OffPlanEntryRow
            key={entry.id}
            entry={entry}
            onEdit={() => setEditedEntry(entry)}
            onRemove={() => removeEntry(entry)}
          />
        ))}
      </ListCard>
      {editedEntry && (
        <EditSheet entry={editedEntry} onSave={saveEntry} onClose={() => setEditedEntry(null)} />
      )}
    </Section>
  );
});

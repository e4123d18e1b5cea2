import { isQuickAddEntry, type FoodEntry, type LocalDate } from '@macrocycle/core';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GramsSheet } from '@/components/gramsSheet/GramsSheet';
import { ListCard, Section, useCooldown } from '@/components/ui';

import { OffPlanEntryRow } from './OffPlanEntryRow';
import { QuickAddSheet } from './QuickAddSheet';
import { useOffPlanActions } from './useOffPlanActions';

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
  const { isCoolingDown, startCooldown } = useCooldown();
  const [editedEntry, setEditedEntry] = useState<FoodEntry | null>(null);
  const { updateEntry, removeEntry } = useOffPlanActions(date, () => setEditedEntry(null));

  function handleRemove(entry: FoodEntry): void {
    // The second tap of a double tap would hit the row that replaces the removed one.
    if (isCoolingDown) return;
    startCooldown();
    removeEntry(entry);
  }

  if (entries.length === 0) return null;
  const EditSheet = editedEntry && isQuickAddEntry(editedEntry) ? QuickAddSheet : GramsSheet;
  return (
    <Section title={t('offPlan.title')}>
      <ListCard>
        {entries.map((entry) => (
          <OffPlanEntryRow
            key={entry.id}
            entry={entry}
            onEdit={() => setEditedEntry(entry)}
            onRemove={() => handleRemove(entry)}
          />
        ))}
      </ListCard>
      {editedEntry && (
        <EditSheet
          entry={editedEntry}
          onSave={(entry) => updateEntry(entry, editedEntry)}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Section>
  );
});

import { getMaxWeightDate, type LocalDate, type WeightEntry } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { WeightInput } from '@/actions/weightEntries';
import { Button, Column, DateField, Sheet } from '@/components/ui';
import { useWeightFormatter } from '@/i18n/useWeightFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useCurrentTime } from '@/queries/currentTime';
import { useDeleteWeightEntry, useSaveWeightEntry, useWeightEntry } from '@/queries/weightEntries';

import { useWeightChangeToast } from './useWeightChangeToast';
import { useWeightForm } from './useWeightForm';
import { WeightField } from './WeightField';

interface LogWeightSheetProps {
  /** The entry to edit or delete. Omitted for a new one. */
  entry?: WeightEntry;
  /** The prefilled date of a new entry. Defaults to today. */
  initialDate?: LocalDate;
  onClose: () => void;
}

export function LogWeightSheet({ entry, initialDate, onClose }: LogWeightSheetProps): ReactNode {
  const { t } = useTranslation();
  const { profile, today } = useActivePlan();
  const now = useCurrentTime();
  const { formatWeight } = useWeightFormatter(profile.units);
  const saveMutation = useSaveWeightEntry();
  const deleteMutation = useDeleteWeightEntry();
  const showChangeToast = useWeightChangeToast();

  const { control, handleSubmit } = useWeightForm(entry, initialDate ?? today);
  const { isDirty } = useFormState({ control });
  const date = useController({ control, name: 'date' });
  const { data: entryOnDate } = useWeightEntry(date.field.value);
  const isPending = saveMutation.isPending || deleteMutation.isPending;
  const replacementHint =
    entryOnDate && entryOnDate.date !== entry?.date && !isPending
      ? t('weight.sheet.replacesEntry', { weight: formatWeight(entryOnDate.weightKg) })
      : undefined;

  function saveEntry(input: WeightInput): void {
    if (entry && !isDirty) return onClose();
    saveMutation.mutate(input, (change) => {
      onClose();
      showChangeToast(t('weight.toast.saved', { weight: formatWeight(input.weightKg) }), change);
    });
  }

  function deleteEntry(deletedEntry: WeightEntry): void {
    deleteMutation.mutate(deletedEntry.date, (change) => {
      onClose();
      showChangeToast(t('weight.toast.deleted'), change);
    });
  }

  return (
    <Sheet
      title={t(entry ? 'weight.sheet.editTitle' : 'weight.log')}
      discardRequest={isDirty ? t('weight.sheet.discard', { returnObjects: true }) : null}
      onClose={onClose}
    >
      <WeightField control={control} isNewEntry={!entry} />
      <DateField
        label={t('weight.sheet.date')}
        hint={replacementHint}
        error={date.fieldState.error?.message}
        value={date.field.value}
        defaultDate={today}
        maxDate={getMaxWeightDate(now, entry?.date)}
        onChange={date.field.onChange}
      />
      <Column gap={10}>
        <Button
          label={t('common.save')}
          disabled={isPending}
          onPress={() => void handleSubmit(saveEntry)()}
        />
        {entry && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('weight.sheet.delete')}
            disabled={isPending}
            onPress={() => deleteEntry(entry)}
          />
        )}
      </Column>
    </Sheet>
  );
}

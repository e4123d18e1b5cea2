import { zodResolver } from '@hookform/resolvers/zod';
import {
  createQuickAddEntry,
  FOOD_GROUPS,
  QUICK_ADD_KCAL_RANGE,
  QUICK_ADD_MACRO_RANGE,
  type FoodEntry,
  type Nutrients,
  type QuickAddErrorCode,
} from '@macrocycle/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useController, useForm, useFormState, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Column,
  FieldRow,
  NumberField,
  Sheet,
  Text,
  TextField,
  useCooldown,
} from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';

import {
  EMPTY_FORM_VALUES,
  quickAddFormSchema,
  toFormValues,
  type QuickAddFormOutput,
  type QuickAddFormValues,
} from './quickAddForm';

const MAX_NAME_LENGTH = 60;
/** Keeps the macros in one row, so that the sheet fits above the keyboard of a small phone. */
const MIN_MACRO_FIELD_WIDTH = 80;

type QuickAddControl = Control<QuickAddFormValues, unknown, QuickAddFormOutput>;

interface NutrientFieldProps {
  control: QuickAddControl;
  nutrient: keyof Nutrients;
}

function NutrientField({ control, nutrient }: NutrientFieldProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { field, fieldState } = useController({
    control,
    name: `nutrients.${nutrient}`,
    // The error of `kcal` depends on the macros.
    rules: { deps: 'nutrients.kcal' },
  });
  const isKcal = nutrient === 'kcal';
  const { min, max } = isKcal ? QUICK_ADD_KCAL_RANGE : QUICK_ADD_MACRO_RANGE;
  const errorCode = fieldState.error?.message as QuickAddErrorCode | undefined;
  return (
    <NumberField
      label={isKcal ? t('offPlan.quickAdd.calories') : t(`nutrition.macro.${nutrient}`)}
      unit={t(isKcal ? 'units.kcal' : 'units.g')}
      inputMode={isKcal ? 'numeric' : 'decimal'}
      autoFocus={isKcal}
      // With autoFocus, the deferred selection can include the first typed digit.
      selectTextOnFocus={!isKcal}
      value={field.value}
      onChangeText={field.onChange}
      error={
        errorCode &&
        t(`offPlan.quickAdd.error.${errorCode}`, { min: formatNumber(min), max: formatNumber(max) })
      }
    />
  );
}

function NameField({ control }: { control: QuickAddControl }): ReactNode {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'name' });
  return (
    <TextField
      label={t('offPlan.quickAdd.name')}
      placeholder={t('offPlan.quickAdd.namePlaceholder')}
      maxLength={MAX_NAME_LENGTH}
      returnKeyType="done"
      value={field.value}
      onChangeText={field.onChange}
    />
  );
}

interface QuickAddSheetProps {
  /** The quick-add to edit. Omitted for a new one. */
  entry?: FoodEntry;
  /** The name of a new quick-add. */
  initialName?: string;
  onSave: (entry: FoodEntry) => void;
  onClose: () => void;
}

/** Edits calories with optional macros. The parent unmounts it after `onSave` or `onClose`. */
export function QuickAddSheet({
  entry,
  initialName = '',
  onSave,
  onClose,
}: QuickAddSheetProps): ReactNode {
  const { t } = useTranslation();
  const { isCoolingDown, startCooldown } = useCooldown();
  // With one id per sheet, a repeated save stores one entry.
  const [id] = useState(() => entry?.id ?? randomUUID());
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(quickAddFormSchema),
    defaultValues: entry
      ? toFormValues(entry)
      : { ...EMPTY_FORM_VALUES, name: initialName.slice(0, MAX_NAME_LENGTH) },
  });
  const { isDirty } = useFormState({ control });
  const title = t('offPlan.quickAdd.title');

  function saveEntry({ name, nutrients }: QuickAddFormOutput): void {
    startCooldown();
    onSave(createQuickAddEntry(nutrients, { id, name: name || title }));
  }

  return (
    <Sheet
      title={title}
      discardRequest={isDirty ? t('offPlan.quickAdd.discard', { returnObjects: true }) : null}
      onClose={onClose}
    >
      <FieldRow>
        <NutrientField control={control} nutrient="kcal" />
        <NameField control={control} />
      </FieldRow>
      <Column gap={6}>
        <FieldRow minFieldWidth={MIN_MACRO_FIELD_WIDTH}>
          {FOOD_GROUPS.map((macro) => (
            <NutrientField key={macro} control={control} nutrient={macro} />
          ))}
        </FieldRow>
        <Text variant="caption" color="textMuted">
          {t('offPlan.quickAdd.macrosHint')}
        </Text>
      </Column>
      <Button
        label={t(entry ? 'common.save' : 'offPlan.quickAdd.log')}
        disabled={isCoolingDown}
        onPress={() => void handleSubmit(saveEntry)()}
      />
    </Sheet>
  );
}

import {
  calculateMatchingGrams,
  setItemPortion,
  type FoodEntry,
  type Meal,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Sheet, useCooldown } from '@/components/ui';

import { GramsInput } from './GramsInput';
import { GramsSheetHeader } from './GramsSheetHeader';
import { GramsSlider } from './GramsSlider';
import { EntryTiles, MealGapTiles } from './NutrientTiles';
import { ServingPicker } from './ServingPicker';
import { useGramsForm } from './useGramsForm';

interface GramsEditorProps {
  entry: FoodEntry;
  /** The meal of which `entry` is an item. Without it, the sheet shows the nutrients of `entry`. */
  meal?: Meal;
  saveLabel?: string;
  /** Receives `entry` with its new grams and, after a raw/cooked switch, its new food. */
  onSave: (entry: FoodEntry) => void;
}

function GramsEditor({ entry, meal, saveLabel, onSave }: GramsEditorProps): ReactNode {
  const { t } = useTranslation();
  const { isCoolingDown, startCooldown } = useCooldown();
  const form = useGramsForm(entry);
  const { baseEntry, draftEntry } = form;
  const matchingGrams = meal ? calculateMatchingGrams({ meal, itemId: entry.id }, baseEntry) : null;

  function saveEntry(validEntry: FoodEntry): void {
    startCooldown();
    onSave(validEntry);
  }

  return (
    <>
      <GramsSheetHeader entry={draftEntry} onSwitchState={form.switchState} />
      <GramsInput form={form} />
      <GramsSlider
        grams={draftEntry.grams}
        centerGrams={Math.max(baseEntry.grams, matchingGrams ?? 0)}
        onChange={form.setGrams}
      />
      {!meal && baseEntry.serving && (
        <ServingPicker
          serving={baseEntry.serving}
          grams={draftEntry.grams}
          onChange={form.setGrams}
        />
      )}
      {meal ? (
        <MealGapTiles meal={setItemPortion(meal, draftEntry)} />
      ) : (
        <EntryTiles entry={draftEntry} />
      )}
      <ButtonRow>
        {meal && (
          <Button
            variant="secondary"
            label={t('gramsSheet.matchTarget')}
            disabled={matchingGrams === null}
            onPress={() => form.setGrams(matchingGrams ?? draftEntry.grams)}
          />
        )}
        <Button
          label={saveLabel ?? t('common.save')}
          disabled={isCoolingDown}
          onPress={() => form.submitEntry(saveEntry)}
        />
      </ButtonRow>
    </>
  );
}

interface GramsSheetProps extends GramsEditorProps {
  onClose: () => void;
}

/** Edits the amount of a food. The parent unmounts it after `onSave` or `onClose`. */
export function GramsSheet({ onClose, ...editorProps }: GramsSheetProps): ReactNode {
  const { t } = useTranslation();
  // The form state lives inside the sheet's portal, where a keystroke renders synchronously.
  return (
    <Sheet
      title={t('gramsSheet.title', { name: editorProps.entry.name })}
      header={false}
      onClose={onClose}
    >
      <GramsEditor {...editorProps} />
    </Sheet>
  );
}

import {
  createFoodEntry,
  findStaple,
  getServingGrams,
  type Food,
  type FoodEntry,
} from '@macrocycle/core';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { GramsSheet } from '@/components/gramsSheet/GramsSheet';
import { useOffPlanActions } from '@/components/offPlan/useOffPlanActions';
import { useApplyFood } from '@/components/swap/useApplyFood';

import type { FoodTarget } from './foodTarget';

interface FoodPicker {
  pickFood: (food: Food) => void;
  /** The sheet that asks for an off-plan amount, or null while it is closed. */
  gramsSheet: ReactNode;
}

/** Stores a picked food at `target`, then calls `onStored`. */
export function useFoodPicker({ date, slot }: FoodTarget, onStored: () => void): FoodPicker {
  const { t } = useTranslation();
  const applyFood = useApplyFood();
  const { logEntry } = useOffPlanActions(date, onStored);
  const [draft, setDraft] = useState<{ food: Food; entry: FoodEntry } | null>(null);

  function pickFood(food: Food): void {
    Keyboard.dismiss();
    if (slot) {
      applyFood(slot, food, onStored);
    } else {
      const entry = createFoodEntry({ id: randomUUID(), food, grams: getServingGrams(food) });
      setDraft({ food, entry });
    }
  }

  function logFood(food: Food, entry: FoodEntry): void {
    setDraft(null);
    // The sheet can switch a staple between raw and cooked.
    logEntry(entry, findStaple(entry.foodId) ?? food);
  }

  const gramsSheet = draft && (
    <GramsSheet
      key={draft.food.id}
      entry={draft.entry}
      saveLabel={t('foodSearch.logEntry')}
      onSave={(entry) => logFood(draft.food, entry)}
      onClose={() => setDraft(null)}
    />
  );
  return { pickFood, gramsSheet };
}

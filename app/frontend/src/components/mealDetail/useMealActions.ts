import {
  generateAlternativeMeal,
  resetMeal,
  setMealSkipped,
  type LocalTime,
  type Meal,
  type PlanDay,
} from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { showToast } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useChangeMealTime } from '@/queries/mealEdits';
import { useEditMeal } from '@/queries/plan';
import { useSettings } from '@/queries/settings';
import { useMealUndoToast } from '@/queries/undo';

export interface MealActions {
  suggestFoods: () => void;
  resetFoods: () => void;
  skipMeal: () => void;
  unskipMeal: () => void;
  changeTime: (time: LocalTime) => void;
}

/** Returns the edits that apply to `meal` as a whole. */
export function useMealActions(day: PlanDay, meal: Meal): MealActions {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { profile, weightKg } = useActivePlan();
  const { preferredFoodIds } = useSettings();
  const { mutate: editMeal } = useEditMeal();
  const { mutate: changeMealTime } = useChangeMealTime();
  const showMealUndoToast = useMealUndoToast();
  const generatorInput = { profile, day, mealId: meal.id, preferredFoodIds };

  function editWithUndo(message: string, edit: (storedMeal: Meal) => Meal): void {
    editMeal({ meal, edit }, (revision) => showMealUndoToast(message, revision));
  }

  function suggestFoods(): void {
    const alternativeMeal = generateAlternativeMeal(generatorInput);
    if (alternativeMeal) editWithUndo(t('mealDetail.suggest.done'), () => alternativeMeal);
    else showToast({ message: t('mealDetail.suggest.unavailable') });
  }

  function resetFoods(): void {
    editWithUndo(t('mealDetail.reset.done'), () => resetMeal({ ...generatorInput, weightKg }));
  }

  function skipMeal(): void {
    const message = t('mealDetail.skip.done', { number: meal.index + 1 });
    editWithUndo(message, (storedMeal) => setMealSkipped(storedMeal, true));
  }

  function unskipMeal(): void {
    editMeal({ meal, edit: (storedMeal) => setMealSkipped(storedMeal, false) });
  }

  function formatMove({ index, time }: Meal): string {
    return t('mealDetail.move.done', { number: index + 1, time: formatTime(time) });
  }

  function changeTime(time: LocalTime): void {
    changeMealTime({ meal, time }, (result) => {
      if (result.status === 'moved') {
        const movedMeals = [{ ...meal, time }, ...result.shiftedMeals];
        showMealUndoToast(movedMeals.map(formatMove).join('\n'), result);
      } else {
        const number = result.blockingMeal.index + 1;
        showToast({ message: t(`mealDetail.move.${result.status}`, { number }) });
      }
    });
  }

  return { suggestFoods, resetFoods, skipMeal, unskipMeal, changeTime };
}

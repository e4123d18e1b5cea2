import {
  isFoodAllowed,
  removeItem,
  type FoodEntry,
  type Meal,
  type MealItem,
} from '@macrocycle/core';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GramsSheet } from '@/components/gramsSheet/GramsSheet';
import { ListCard, Section, showToast } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { useExcludeFood, useSaveItemPortion } from '@/queries/mealEdits';
import { useEditMeal } from '@/queries/plan';
import { useExclusionUndoToast, useMealUndoToast } from '@/queries/undo';

import { EditableItemRow } from './EditableItemRow';

function EditableItem({ meal, item }: { meal: Meal; item: MealItem }): ReactNode {
  const { t } = useTranslation();
  const { profile } = useActivePlan();
  const { mutate: editMeal } = useEditMeal();
  const { mutate: saveItemPortion } = useSaveItemPortion();
  const { mutate: excludeFood } = useExcludeFood();
  const showExclusionUndoToast = useExclusionUndoToast();
  const showMealUndoToast = useMealUndoToast();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { name } = item;

  function handleSwap(): void {
    router.navigate({ pathname: '/food-search', params: { mealId: meal.id, itemId: item.id } });
  }

  function handleSave(entry: FoodEntry): void {
    setIsSheetOpen(false);
    saveItemPortion({ meal, entry }, () => {
      if (entry.foodId === item.foodId || !entry.preparationState) return;
      const state = t(`nutrition.preparationState.${entry.preparationState}`);
      showToast({ message: t('mealDetail.item.stateSaved', { name, state }) });
    });
  }

  function handleRemove(): void {
    editMeal({ meal, edit: (storedMeal) => removeItem(storedMeal, item.id) }, (revision) =>
      showMealUndoToast(t('mealDetail.item.removed', { name }), revision),
    );
  }

  function handleExclude(): void {
    excludeFood(item.foodId, (revision) =>
      showExclusionUndoToast(t('mealDetail.item.excluded', { name }), revision),
    );
  }

  return (
    <>
      <EditableItemRow
        item={item}
        onSwap={handleSwap}
        onAdjust={() => setIsSheetOpen(true)}
        onRemove={handleRemove}
        onExclude={isFoodAllowed(item.foodId, profile.foodPreferences) ? handleExclude : undefined}
      />
      {isSheetOpen && (
        <GramsSheet
          entry={item}
          meal={meal}
          onSave={handleSave}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

export function MealItemList({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('mealDetail.foods')}>
      <ListCard>
        {meal.items.map((item) => (
          <EditableItem key={item.id} meal={meal} item={item} />
        ))}
      </ListCard>
    </Section>
  );
}

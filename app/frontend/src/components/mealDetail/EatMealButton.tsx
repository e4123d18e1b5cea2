import { isMealEaten, type Meal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEatMeal } from '@/components/meals/useEatMeal';
import { Button, useCooldown } from '@/components/ui';
import { useSetItemsEaten } from '@/queries/plan';

interface EatMealButtonProps {
  meal: Meal;
  isPrimary: boolean;
}

/** Marks `meal` eaten or not eaten. */
export function EatMealButton({ meal, isPrimary }: EatMealButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { mutate: setItemsEaten } = useSetItemsEaten();
  const eatMeal = useEatMeal();
  const isEaten = isMealEaten(meal);

  function toggleEaten(): void {
    startCooldown();
    if (isEaten) setItemsEaten({ meal, itemIds: meal.items.map(({ id }) => id), eaten: false });
    else eatMeal(meal);
  }

  return (
    <Button
      variant={isPrimary && !isEaten ? 'primary' : 'secondary'}
      icon={isEaten ? 'arrow-undo-outline' : 'checkmark'}
      label={t(isEaten ? 'mealDetail.markNotEaten' : 'nutrition.markMealEaten')}
      disabled={isCoolingDown}
      onPress={toggleEaten}
    />
  );
}

import { isMealEaten, type Meal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useEatMeal } from '@/components/meals/useEatMeal';
import { Banner, Button, useCooldown } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';
import { useSetItemsEaten } from '@/queries/plan';

interface EatMealButtonProps {
  meal: Meal;
  isPrimary: boolean;
}

/** Marks `meal` eaten or not eaten. On a future day it is a notice instead. */
export function EatMealButton({ meal, isPrimary }: EatMealButtonProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { today } = useActivePlan();
  const { isCoolingDown, startCooldown } = useCooldown();
  const { mutate: setItemsEaten } = useSetItemsEaten();
  const eatMeal = useEatMeal();
  const isEaten = isMealEaten(meal);

  function toggleEaten(): void {
    startCooldown();
    if (isEaten) setItemsEaten({ meal, itemIds: meal.items.map(({ id }) => id), eaten: false });
    else eatMeal(meal);
  }

  if (meal.date > today) {
    const weekday = formatDate(meal.date, 'weekday');
    return <Banner icon="calendar-outline" message={t('mealDetail.futureDay', { weekday })} />;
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

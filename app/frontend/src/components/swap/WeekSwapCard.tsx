import {
  calculateMealGap,
  findStaple,
  isSameFood,
  swapAcrossWeek,
  type Meal,
} from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ButtonRow, Card, Column, Text } from '@/components/ui';
import { useActivePlan } from '@/queries/activePlan';
import { usePlanWeek } from '@/queries/plan';
import { useApplyWeekSwap, useSetSwapOffer, useSwapOffer } from '@/queries/swaps';
import { useMealUndoToast } from '@/queries/undo';

/** After a swap in `meal`, offers the same swap in the remaining meals of its week. */
export function WeekSwapCard({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const { data: days = [] } = usePlanWeek(meal.date);
  const { mutate: applyWeekSwap, isPending } = useApplyWeekSwap();
  const offer = useSwapOffer(meal.id);
  const setSwapOffer = useSetSwapOffer();
  const showMealUndoToast = useMealUndoToast();
  // Undo removes the swapped item, and the grams sheet can switch it between raw and cooked.
  const swappedItem =
    offer &&
    meal.items.find(
      (item) => item.origin !== 'generated' && isSameFood(item.foodId, offer.food.id),
    );
  if (!offer || !swappedItem) return null;

  const { replacedItem } = offer;
  const food = findStaple(swappedItem.foodId) ?? offer.food;
  const weekSwap = { replacedFoodId: replacedItem.foodId, food, weekDate: meal.date };
  const swappedMeals = swapAcrossWeek(days, { ...weekSwap, today });
  const count = swappedMeals.length;
  if (count === 0) return null;

  const offTargetCount = swappedMeals.map(calculateMealGap).filter((gap) => !gap.isOnTarget).length;

  const acceptOffer = (): void =>
    applyWeekSwap(weekSwap, (revision) => {
      setSwapOffer(meal.id, null);
      showMealUndoToast(
        t('mealDetail.weekSwap.done', { name: food.name, count: revision.current.length }),
        revision,
      );
    });

  return (
    <Card isHighlighted aria-live="polite">
      <Column gap={2}>
        <Text variant="bodyStrong">
          {t('mealDetail.weekSwap.title', { name: replacedItem.name, count })}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('mealDetail.weekSwap.description')}
        </Text>
        {offTargetCount > 0 && (
          <Text variant="captionStrong" color="accentText">
            {t('mealDetail.weekSwap.offTarget', { count: offTargetCount })}
          </Text>
        )}
      </Column>
      <ButtonRow>
        <Button
          variant="secondary"
          isCompact
          label={t('mealDetail.weekSwap.decline')}
          onPress={() => setSwapOffer(meal.id, null)}
        />
        <Button
          variant="secondary"
          isCompact
          label={t('mealDetail.weekSwap.accept', { count })}
          disabled={isPending}
          onPress={acceptOffer}
        />
      </ButtonRow>
    </Card>
  );
}

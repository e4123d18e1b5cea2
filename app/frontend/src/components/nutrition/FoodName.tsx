import type { Food } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui';

interface FoodNameProps {
  food: Pick<Food, 'name' | 'preparationState'>;
  isMuted?: boolean;
}

/** The name of a food, followed by the state in which it is weighed. */
export function FoodName({ food, isMuted }: FoodNameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Text variant="bodyStrong" color={isMuted ? 'textMuted' : 'text'}>
      {food.name}
      {food.preparationState && (
        <Text variant="caption" color="textMuted">
          {` ${t(`nutrition.preparationState.${food.preparationState}`)}`}
        </Text>
      )}
    </Text>
  );
}

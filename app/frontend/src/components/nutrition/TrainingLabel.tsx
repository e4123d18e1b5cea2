import type { Meal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, Row, Text } from '@/components/ui';

/** Marks the high-carb meal of a training day, and renders nothing for another meal. */
export function TrainingLabel({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  if (!meal.trainingRole) return null;
  return (
    <Row gap={4}>
      <Icon name="barbell" size={15} color="carb" />
      <Text variant="captionStrong" color="carb">
        {t(`nutrition.trainingRole.${meal.trainingRole}`)}
      </Text>
    </Row>
  );
}

import { calculateMealGap, FOOD_GROUPS, type Meal } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GapBadge, MacroBar, TrainingLabel } from '@/components/nutrition';
import { Badge, Card, Column, Figure, Row } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';

interface MealTotalsCardProps {
  meal: Meal;
  /** Shown under the bars. */
  children: ReactNode;
}

export function MealTotalsCard({ meal, children }: MealTotalsCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { formatGap } = usePortionFormatter();
  const gap = calculateMealGap(meal);
  return (
    <Card>
      <Column>
        <TrainingLabel meal={meal} />
        <Row wrap justify="space-between">
          <Figure size={40} value={formatNumber(gap.kcal)} unit={t('units.kcal')} />
          {meal.skipped ? <Badge label={t('meals.skipped')} /> : <GapBadge gap={gap} />}
        </Row>
      </Column>
      {FOOD_GROUPS.map((macro) => (
        <MacroBar
          key={macro}
          macro={macro}
          totalG={gap.macros[macro].totalG}
          targetG={gap.macros[macro].targetG}
          gapText={formatGap(gap.macros[macro])}
        />
      ))}
      {children}
    </Card>
  );
}

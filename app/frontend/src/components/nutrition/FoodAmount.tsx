import type { BasisUnit } from '@macrocycle/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Column, Figure, Text } from '@/components/ui';
import { useFormatter } from '@/i18n/useFormatter';
import { usePortionFormatter } from '@/i18n/usePortionFormatter';
import { useActivePlan } from '@/queries/activePlan';

interface FoodAmountProps {
  grams: number;
  basisUnit: BasisUnit;
}

/** The amount to weigh, with ounces under the grams for imperial users. */
export function FoodAmount({ grams, basisUnit }: FoodAmountProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile } = useActivePlan();
  const ounces = usePortionFormatter().formatOunces({ grams, basisUnit }, profile.units);
  return (
    <Column align="flex-end">
      <Figure value={formatNumber(grams)} unit={t(`units.${basisUnit}`)} />
      {ounces !== null && (
        <Text variant="caption" color="textMuted">
          {ounces}
        </Text>
      )}
    </Column>
  );
}

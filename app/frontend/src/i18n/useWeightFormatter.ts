import { toDisplayWeight, type UnitSystem } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from './useFormatter';

interface WeightFormatter {
  /** "kg" or "lb". */
  weightUnit: string;
  /** Formats `weightKg` in the user's units with one decimal, without the unit. */
  formatWeightValue: (weightKg: number) => string;
  formatWeight: (weightKg: number) => string;
}

export function useWeightFormatter(units: UnitSystem): WeightFormatter {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const weightUnit = t(`units.weight.${units}`);

  function formatWeightValue(weightKg: number): string {
    return formatNumber(toDisplayWeight(weightKg, units), 1);
  }

  return {
    weightUnit,
    formatWeightValue,
    formatWeight: (weightKg) =>
      t('units.quantity', { value: formatWeightValue(weightKg), unit: weightUnit }),
  };
}

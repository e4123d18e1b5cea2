import {
  convertGramsToOunces,
  type FoodEntry,
  type MacroGap,
  type UnitSystem,
} from '@macrocycle/core';
import type { TFunction } from 'i18next';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';

import type { Formatter } from './formatter';
import { useFormatter } from './useFormatter';

type Amount = Pick<FoodEntry, 'grams' | 'basisUnit'>;

interface PortionFormatter {
  /** "120 g" or "250 ml" */
  formatAmount(amount: Amount): string;
  /** "4.2 oz", or null for metric `units` and for a volume */
  formatOunces(amount: Amount, units: UnitSystem): string | null;
  /** "1 serving" or "1.5 servings" */
  formatServings(servingCount: number): string;
  /** "14 g short" or "spot on" */
  formatGap(gap: MacroGap): string;
}

export function createPortionFormatter(
  t: TFunction,
  { formatNumber }: Formatter,
): PortionFormatter {
  return {
    formatAmount: ({ grams, basisUnit }) =>
      t('units.quantity', { value: formatNumber(grams), unit: t(`units.${basisUnit}`) }),
    formatOunces: ({ grams, basisUnit }, units) => {
      if (units === 'metric' || basisUnit !== 'g') return null;
      const value = formatNumber(convertGramsToOunces(grams), 1);
      return t('units.quantity', { value, unit: t('units.oz') });
    },
    formatServings: (servingCount) => {
      const count = round(servingCount, 1);
      const quantity = formatNumber(count, Number.isInteger(count) ? 0 : 1);
      return t('gramsSheet.servings', { count, quantity });
    },
    formatGap: ({ status, gapG }) => t(`gramsSheet.gap.${status}`, { grams: formatNumber(gapG) }),
  };
}

export function usePortionFormatter(): PortionFormatter {
  const { t } = useTranslation();
  return createPortionFormatter(t, useFormatter());
}

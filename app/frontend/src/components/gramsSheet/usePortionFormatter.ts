import type { FoodEntry, MacroGap } from '@macrocycle/core';
import round from 'lodash/round';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';

interface PortionFormatter {
  /** "120 g" or "250 ml" */
  formatAmount(entry: Pick<FoodEntry, 'grams' | 'basisUnit'>): string;
  /** "1 serving" or "1.5 servings" */
  formatServings(servingCount: number): string;
  /** "14 g short" or "spot on" */
  formatGap(gap: MacroGap): string;
}

export function usePortionFormatter(): PortionFormatter {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return {
    formatAmount: ({ grams, basisUnit }) =>
      t('units.quantity', { value: formatNumber(grams), unit: t(`units.${basisUnit}`) }),
    formatServings: (servingCount) => {
      const count = round(servingCount, 1);
      const quantity = formatNumber(count, Number.isInteger(count) ? 0 : 1);
      return t('gramsSheet.servings', { count, quantity });
    },
    formatGap: ({ status, gapG }) => t(`gramsSheet.gap.${status}`, { grams: formatNumber(gapG) }),
  };
}

import { toShoppingAmount, type ShoppingItem, type UnitSystem } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

type FormattedAmount = Record<'value' | 'unit', string>;

interface FormattedAmounts {
  /** The count of a food that is bought by count, else its weight or volume. */
  primary: FormattedAmount;
  /** The weight of a count, or the metric equivalent of an imperial weight. */
  secondary?: FormattedAmount;
}

/** Returns a function that formats how much of an item to buy, in the user's units. */
export function useFormatAmounts(): (item: ShoppingItem) => FormattedAmounts {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const { profile } = useActivePlan();

  function formatAmount(item: ShoppingItem, units: UnitSystem): FormattedAmount {
    const { value, unit, fractionDigits } = toShoppingAmount(item, units);
    return { value: formatNumber(value, fractionDigits), unit: t(`shopping.unit.${unit}`) };
  }

  return (item) => {
    const amount = formatAmount(item, profile.units);
    if (item.count) {
      const count = { value: formatNumber(item.count.quantity), unit: item.count.unit };
      return { primary: count, secondary: amount };
    }
    const metricAmount = formatAmount(item, 'metric');
    return {
      primary: amount,
      secondary: amount.unit === metricAmount.unit ? undefined : metricAmount,
    };
  };
}

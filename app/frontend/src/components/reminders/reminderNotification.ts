import { convertGramsToOunces, type MealItem, type UnitSystem } from '@macrocycle/core';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { MealReminder } from '@/actions/reminders';
import type { Formatter } from '@/i18n/formatter';
import type { LocalNotification } from '@/services/notifications';

interface FormatOptions {
  t: TFunction;
  formatter: Formatter;
  units: UnitSystem;
}

function formatAmount({ grams, basisUnit }: MealItem, options: FormatOptions): string {
  const { t, formatter, units } = options;
  const amount = t('units.quantity', {
    value: formatter.formatNumber(grams),
    unit: t(`units.${basisUnit}`),
  });
  if (units === 'metric' || basisUnit !== 'g') return amount;

  const ounces = t('units.quantity', {
    value: formatter.formatNumber(convertGramsToOunces(grams), 1),
    unit: t('units.oz'),
  });
  return t('reminders.notification.amountWithOunces', { amount, ounces });
}

function formatItem(item: MealItem, options: FormatOptions): string {
  const state =
    item.preparationState && options.t(`nutrition.preparationState.${item.preparationState}`);
  return compact([item.name, formatAmount(item, options), state]).join(' ');
}

export function createReminderNotification(
  { meal, triggerAt }: MealReminder,
  options: FormatOptions,
): LocalNotification {
  const { t, formatter } = options;
  return {
    id: meal.id,
    title: t('reminders.notification.title', {
      number: meal.index + 1,
      time: formatter.formatTime(meal.time),
    }),
    body: meal.items.map((item) => formatItem(item, options)).join(t('common.separator')),
    triggerAt,
    url: `/meal/${meal.id}`,
  };
}

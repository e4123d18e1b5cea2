import type { MealItem, UnitSystem } from '@macrocycle/core';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';

import type { MealReminder } from '@/actions/reminders';
import type { Formatter } from '@/i18n/formatter';
import { createPortionFormatter } from '@/i18n/usePortionFormatter';
import type { LocalNotification } from '@/services/notifications';

interface FormatOptions {
  t: TFunction;
  formatter: Formatter;
  units: UnitSystem;
}

function formatAmount(item: MealItem, { t, formatter, units }: FormatOptions): string {
  const portionFormatter = createPortionFormatter(t, formatter);
  const amount = portionFormatter.formatAmount(item);
  const ounces = portionFormatter.formatOunces(item, units);
  return ounces ? t('reminders.notification.amountWithOunces', { amount, ounces }) : amount;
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

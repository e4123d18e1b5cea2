import { getWeekEndDate, type LocalDate } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';

/** Formats the dates from `startDate` to the end of its week, such as "Mar 8 – Mar 14". */
export function useWeekRangeText(startDate: LocalDate): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const start = formatDate(startDate, 'monthDay');
  const end = formatDate(getWeekEndDate(startDate), 'monthDay');
  return start === end ? start : t('meals.dateRange', { start, end });
}

import { addDays, countDaysBetween, DIET_BREAK_DAYS, findDietBreak } from '@macrocycle/core';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '@/i18n/useFormatter';
import { useActivePlan } from '@/queries/activePlan';

/** Describes the diet break that contains today, or returns null if there is none. */
export function useDietBreakText(): { title: string; description: string } | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { profile, today } = useActivePlan();
  const dietBreak = findDietBreak(profile, today);
  if (!dietBreak) return null;

  const dayNumber = countDaysBetween(dietBreak.startDate, today) + 1;
  const date = formatDate(addDays(dietBreak.resumeDate, -1), 'shortWeekdayMonthDay');
  return {
    title: t('yourPlan.dietBreak.runningTitle', { dayNumber, dayCount: DIET_BREAK_DAYS }),
    description: t('yourPlan.dietBreak.running', { date }),
  };
}

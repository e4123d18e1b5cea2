import { addDays, getWeekEndDate, type LocalDate } from '@macrocycle/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useActivePlan } from '@/queries/activePlan';

interface WeekChoice {
  /** Today, or `nextWeekStartDate`. */
  startDate: LocalDate;
  nextWeekStartDate: LocalDate;
  options: { value: LocalDate; label: string }[];
  selectStartDate: (startDate: LocalDate) => void;
}

/**
 * A choice between the rest of this week and next week. It starts on next week if `initialDate` is
 * in that week or if today is Sunday.
 */
export function useWeekChoice(initialDate: LocalDate): WeekChoice {
  const { t } = useTranslation();
  const { today } = useActivePlan();
  const weekEndDate = getWeekEndDate(today);
  const nextWeekStartDate = addDays(weekEndDate, 1);
  // Storing a date keeps the selected week on screen when it becomes the current week.
  const [selectedDate, selectStartDate] = useState(
    today === weekEndDate ? nextWeekStartDate : initialDate,
  );
  return {
    startDate: selectedDate > weekEndDate ? nextWeekStartDate : today,
    nextWeekStartDate,
    options: [
      { value: today, label: t('meals.week.remaining') },
      { value: nextWeekStartDate, label: t('meals.week.next') },
    ],
    selectStartDate,
  };
}

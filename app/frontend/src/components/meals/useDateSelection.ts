import {
  addDays,
  countDaysBetween,
  DAYS_PER_WEEK,
  getWeekStartDate,
  type LocalDate,
} from '@macrocycle/core';
import { useState } from 'react';

import { useFirstPlanWeek } from '@/queries/plan';

export interface DateSelection {
  selectedDate: LocalDate;
  weekStartDate: LocalDate;
  /** The number of weeks from the current week to the selected one, at most 1. */
  weekOffset: number;
  selectDate: (date: LocalDate) => void;
  /** Undefined in the first stored week. */
  showPreviousWeek?: () => void;
  /** Undefined in the week after the current one. */
  showNextWeek?: () => void;
}

/** The selected date of Meals. Paging selects `today` in the current week and Monday in another. */
export function useDateSelection(today: LocalDate): DateSelection {
  const [selectedDate, selectDate] = useState(today);
  const { data: firstWeek } = useFirstPlanWeek();
  const currentWeekStartDate = getWeekStartDate(today);
  const weekStartDate = getWeekStartDate(selectedDate);
  const weekOffset = countDaysBetween(currentWeekStartDate, weekStartDate) / DAYS_PER_WEEK;
  const hasPreviousWeek = firstWeek && firstWeek.startDate < weekStartDate;

  function shiftWeek(weekCount: number): void {
    const startDate = addDays(weekStartDate, weekCount * DAYS_PER_WEEK);
    selectDate(startDate === currentWeekStartDate ? today : startDate);
  }

  return {
    selectedDate,
    weekStartDate,
    weekOffset,
    selectDate,
    showPreviousWeek: hasPreviousWeek ? () => shiftWeek(-1) : undefined,
    showNextWeek: weekOffset < 1 ? () => shiftWeek(1) : undefined,
  };
}

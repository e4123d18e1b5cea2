import { countDaysBetween, listDates, type LocalDate } from '@macrocycle/core';
import { scaleLinear } from 'd3-scale';

export interface DayScale {
  dates: LocalDate[];
  width: number;
  dayWidth: number;
  /** Returns the center of the column of `date`. */
  getX: (date: LocalDate) => number;
}

/** Returns a time axis on which every calendar day is equally wide, whatever its length in hours. */
export function createDayScale(startDate: LocalDate, dayCount: number, width: number): DayScale {
  const scale = scaleLinear([0, dayCount], [0, width]);
  return {
    dates: listDates(startDate, dayCount),
    width,
    dayWidth: scale(1),
    getX: (date) => scale(countDaysBetween(startDate, date) + 0.5),
  };
}

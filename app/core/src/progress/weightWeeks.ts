import groupBy from 'lodash/groupBy';
import meanBy from 'lodash/meanBy';
import orderBy from 'lodash/orderBy';

import { getWeekStartDate, type LocalDate } from '../calendar';
import type { WeightEntry } from './weightEntry';

export interface ComparedWeightEntry extends WeightEntry {
  /** Since the previous entry: negative for a gain, and null for the first entry. */
  lossKg: number | null;
}

export interface WeightWeek {
  startDate: LocalDate;
  averageWeightKg: number;
  /** The latest first. */
  entries: ComparedWeightEntry[];
}

/** Groups `weightEntries` by calendar week, the latest first. */
export function listWeightWeeks(weightEntries: readonly WeightEntry[]): WeightWeek[] {
  const latestFirst = orderBy(weightEntries, (entry) => entry.date, 'desc');
  const comparedEntries = latestFirst.map((entry, index) => {
    const previousEntry = latestFirst[index + 1];
    return { ...entry, lossKg: previousEntry ? previousEntry.weightKg - entry.weightKg : null };
  });
  const entriesByWeek = groupBy(comparedEntries, (entry) => getWeekStartDate(entry.date));
  return Object.entries(entriesByWeek).map(([startDate, entries]) => ({
    startDate,
    averageWeightKg: meanBy(entries, (entry) => entry.weightKg),
    entries,
  }));
}

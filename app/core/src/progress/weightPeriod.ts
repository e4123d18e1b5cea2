import maxBy from 'lodash/maxBy';

import type { LocalDate } from '../calendar';
import { getPeriodStartDate } from './intakeHistory';
import type { WeightEntry } from './weightEntry';
import {
  calculateWeightTrend,
  smoothWeightEntries,
  type SmoothedWeightEntry,
  type WeightTrend,
} from './weightTrend';

export interface WeightPeriod {
  startDate: LocalDate;
  dayCount: number;
  /** The entries of the period in date order. */
  entries: SmoothedWeightEntry[];
  /** Before `startDate` if `entries` is empty. */
  latestEntry: WeightEntry;
  trend: WeightTrend | null;
  /** The weight of `latestEntry` while `trend` is null. */
  trendWeightKg: number;
}

/**
 * Returns the `dayCount` days that end on `today`, or on the latest entry if that is later, as after
 * a move to an earlier time zone. Returns null if `weightEntries` is empty.
 */
export function calculateWeightPeriod(
  weightEntries: readonly WeightEntry[],
  today: LocalDate,
  dayCount: number,
): WeightPeriod | null {
  const latestEntry = maxBy(weightEntries, (entry) => entry.date);
  if (!latestEntry) return null;

  const endDate = latestEntry.date > today ? latestEntry.date : today;
  const startDate = getPeriodStartDate(endDate, dayCount);
  const trend = calculateWeightTrend(weightEntries);
  return {
    startDate,
    dayCount,
    entries: smoothWeightEntries(weightEntries, startDate),
    latestEntry,
    trend,
    trendWeightKg: trend?.trendWeightKg ?? latestEntry.weightKg,
  };
}

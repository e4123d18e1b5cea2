import maxBy from 'lodash/maxBy';
import meanBy from 'lodash/meanBy';
import minBy from 'lodash/minBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '../calendar';
import { toDisplayWeight, type UnitSystem } from '../profile';
import { fitLine } from './linearRegression';
import type { WeightEntry } from './weightEntry';

const WINDOW_DAYS = 28;
const MIN_SPAN_DAYS = 7;
const MIN_RELIABLE_SPAN_DAYS = 21;

export interface WeightTrend {
  /** The dates of the first and the last entry in the window. */
  startDate: LocalDate;
  endDate: LocalDate;
  spanDays: number;
  entryCount: number;
  /** The value of the fitted line on `endDate`. */
  trendWeightKg: number;
  /** Negative for a gain. */
  weeklyLossKg: number;
  /** `weeklyLossKg` as a percentage of the mean weight, with two decimals. */
  weeklyLossPct: number;
  isEarlyEstimate: boolean;
}

export interface SmoothedWeightEntry extends WeightEntry {
  trendWeightKg: number;
}

/**
 * Fits a line to the entries of the 28 days up to the latest one, on the time axis that `countDays`
 * measures. Returns null if they span fewer than 7 days.
 */
export function calculateWeightTrend(
  weightEntries: readonly WeightEntry[],
  countDays: typeof countDaysBetween = countDaysBetween,
): WeightTrend | null {
  const endDate = maxBy(weightEntries, (entry) => entry.date)?.date;
  if (!endDate) return null;

  const windowStartDate = addDays(endDate, 1 - WINDOW_DAYS);
  const entries = weightEntries.filter((entry) => entry.date >= windowStartDate);
  const startDate = minBy(entries, (entry) => entry.date)?.date ?? endDate;
  const spanDays = countDays(startDate, endDate);
  if (spanDays < MIN_SPAN_DAYS) return null;

  // x counts days before endDate, so the slope is the daily loss and the intercept the trend weight.
  const line = fitLine(
    entries.map(({ date, weightKg }) => ({ x: countDays(date, endDate), y: weightKg })),
  );
  const weeklyLossKg = line.slope * DAYS_PER_WEEK;
  return {
    startDate,
    endDate,
    spanDays,
    entryCount: entries.length,
    trendWeightKg: line.intercept,
    weeklyLossKg,
    weeklyLossPct: round((100 * weeklyLossKg) / meanBy(entries, (entry) => entry.weightKg), 2),
    isEarlyEstimate: spanDays < MIN_RELIABLE_SPAN_DAYS,
  };
}

/**
 * Returns the entries from `startDate` on in date order, each with the value of the line fitted to
 * the 28 days around it. No window extends past the latest entry, so the series ends at the
 * `trendWeightKg` of `calculateWeightTrend`. Pass every entry: earlier ones shape the first values.
 */
export function smoothWeightEntries(
  weightEntries: readonly WeightEntry[],
  startDate: LocalDate,
): SmoothedWeightEntry[] {
  const points = sortBy(weightEntries, (entry) => entry.date).map((entry) => ({
    entry,
    x: countDaysBetween(startDate, entry.date),
    y: entry.weightKg,
  }));
  const latestX = points.at(-1)?.x ?? 0;

  return points
    .filter(({ x }) => x >= 0)
    .map(({ entry, x }) => {
      const endX = Math.min(latestX, x + WINDOW_DAYS / 2);
      const line = fitLine(
        points.filter((point) => point.x > endX - WINDOW_DAYS && point.x <= endX),
      );
      return { ...entry, trendWeightKg: line.intercept + line.slope * x };
    });
}

export type WeightDirection = 'loss' | 'gain' | 'steady';

/** Returns `steady` if `lossKg` is displayed as 0.0 in `units`. */
export function getWeightDirection(lossKg: number, units: UnitSystem): WeightDirection {
  if (toDisplayWeight(Math.abs(lossKg), units) === 0) return 'steady';
  return lossKg > 0 ? 'loss' : 'gain';
}

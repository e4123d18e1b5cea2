import { addDays, DAYS_PER_WEEK } from '../calendar';
import type { WeightEntry } from '../progress';
import { MONDAY } from './createProfile';

/** Returns a weigh-in `dayOffset` days after `MONDAY`. */
export function createWeightEntry(dayOffset: number, weightKg: number): WeightEntry {
  const date = addDays(MONDAY, dayOffset);
  return { id: date, date, weightKg };
}

/** Returns a weigh-in for each day from `MONDAY` to `lastDayOffset`, falling evenly from 85 kg. */
export function createLinearWeightEntries(
  weeklyLossKg: number,
  lastDayOffset: number,
): WeightEntry[] {
  return Array.from({ length: lastDayOffset + 1 }, (_, dayOffset) =>
    createWeightEntry(dayOffset, 85 - (weeklyLossKg * dayOffset) / DAYS_PER_WEEK),
  );
}

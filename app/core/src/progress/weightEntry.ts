import maxBy from 'lodash/maxBy';
import { z } from 'zod';

import { localDateSchema, type LocalDate } from '../calendar';
import { weightKgSchema, type Profile } from '../profile';

/** A weigh-in. There is at most one per date. Functions accept entries in any order. */
export const weightEntrySchema = z.object({
  id: z.string().min(1),
  date: localDateSchema,
  weightKg: weightKgSchema,
});
export type WeightEntry = z.infer<typeof weightEntrySchema>;

/** Returns the weight of the latest entry, or `startWeightKg` if there is none. */
export function getCurrentWeightKg(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
): number {
  return maxBy(weightEntries, (entry) => entry.date)?.weightKg ?? profile.startWeightKg;
}

/** Returns the weight that was current on `date`. */
export function getWeightKgOnDate(
  profile: Profile,
  weightEntries: readonly WeightEntry[],
  date: LocalDate,
): number {
  const earlierEntries = weightEntries.filter((entry) => entry.date <= date);
  return getCurrentWeightKg(profile, earlierEntries);
}

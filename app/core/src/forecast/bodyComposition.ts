import type { Profile, Sex } from '../profile';
import { getWeightKgOnDate, type WeightEntry } from '../progress';

/** Loss beyond this body fat is assumed to come from lean mass. */
const MIN_ESTIMATED_BODY_FAT_PCT: Record<Sex, number> = { male: 4, female: 10 };

export interface BodyComposition {
  /** The lean mass when `profile.bodyFatPct` was entered. */
  leanMassKg: number;
  /** The estimated body fat at `weightKg`, if the lean mass is kept. */
  bodyFatPct: number;
}

interface BodyCompositionInput {
  profile: Profile;
  weightEntries: readonly WeightEntry[];
  /** The current, target or forecast weight. */
  weightKg: number;
}

/** Returns null if the profile has no `bodyFatPct`. */
export function estimateBodyComposition(input: BodyCompositionInput): BodyComposition | null {
  const { profile, weightEntries, weightKg } = input;
  if (profile.bodyFatPct === null) return null;

  const measuredWeightKg = profile.bodyFatDate
    ? getWeightKgOnDate(profile, weightEntries, profile.bodyFatDate)
    : profile.startWeightKg;
  const leanMassKg = measuredWeightKg * (1 - profile.bodyFatPct / 100);
  const minBodyFatPct = Math.min(profile.bodyFatPct, MIN_ESTIMATED_BODY_FAT_PCT[profile.sex]);
  return { leanMassKg, bodyFatPct: Math.max(minBodyFatPct, 100 * (1 - leanMassKg / weightKg)) };
}

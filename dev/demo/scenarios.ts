import type { ProfileInput } from '@macrocycle/core';

import type { Settings } from '@/constants/settings';

/** A user who onboarded `elapsedDayCount` days ago. */
export interface Scenario {
  elapsedDayCount: number;
  /** The days from today to the target date. */
  remainingDayCount: number;
  /** Null for a user who logs no weight. */
  weeklyLossKg: number | null;
  /** The share of past meals that are marked eaten. */
  adherenceShare: number;
  /** Overrides of the reference profile: male, 30, 180 cm, 85 kg, competition. */
  profile?: Partial<ProfileInput>;
  settings?: Partial<Settings>;
}

export const FIRST_DAY: Scenario = {
  elapsedDayCount: 0,
  remainingDayCount: 84,
  weeklyLossKg: null,
  adherenceShare: 0,
};

export const TEN_WEEKS_INTO_PREP: Scenario = {
  elapsedDayCount: 70,
  remainingDayCount: 42,
  weeklyLossKg: 0.5,
  adherenceShare: 0.96,
  profile: { targetWeightKg: 77, bodyFatPct: 15 },
};

import type { Scenario } from './testDatabase';

/** A user whose first check-in is due and proposes 150 kcal less. */
export const BEHIND_PACE: Scenario = {
  elapsedDayCount: 21,
  remainingDayCount: 84,
  weeklyLossKg: 0,
  adherenceShare: 1,
  profile: { targetWeightKg: 78 },
};

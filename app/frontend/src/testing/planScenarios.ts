import type { Scenario } from '../../../../dev/demo/scenarios';

/** A user whose first check-in is due and proposes 150 kcal less. */
export const BEHIND_PACE: Scenario = {
  elapsedDayCount: 21,
  remainingDayCount: 84,
  weeklyLossKg: 0,
  adherenceShare: 1,
  profile: { targetWeightKg: 78 },
};

/** A sedentary 78 kg woman with a target of 72 kg in 8 weeks. */
export const UNREACHABLE_TARGET: Scenario = {
  elapsedDayCount: 0,
  remainingDayCount: 56,
  weeklyLossKg: null,
  adherenceShare: 0,
  profile: { sex: 'female', heightCm: 165, startWeightKg: 78, activity: 1.2, targetWeightKg: 72 },
};

import type { LocalDate } from '../calendar';
import { isFatLossGoal, type Profile } from './profile';

/** Returns whether the goal type changed, or a target date that had arrived was replaced. */
export function isNewGoal(
  previousProfile: Profile,
  nextProfile: Profile,
  today: LocalDate,
): boolean {
  const { goal, targetDate } = previousProfile;
  const hasTargetDateArrived = targetDate !== null && targetDate <= today;
  return (
    nextProfile.goal !== goal || (hasTargetDateArrived && nextProfile.targetDate !== targetDate)
  );
}

/**
 * Returns the profile to store after an edit. A new goal restarts the diet on `today`, the health
 * goal has no targets, and a changed `bodyFatPct` is dated `today`.
 */
export function applyGoalChange(
  previousProfile: Profile,
  nextProfile: Profile,
  today: LocalDate,
): Profile {
  return {
    ...nextProfile,
    ...(isNewGoal(previousProfile, nextProfile, today) && {
      dietStartDate: today,
      adjustmentKcal: 0,
      dietBreakStartDates: [],
      dietResumeDates: [],
    }),
    ...(!isFatLossGoal(nextProfile.goal) && { targetDate: null, targetWeightKg: null }),
    ...(nextProfile.bodyFatPct !== previousProfile.bodyFatPct && { bodyFatDate: today }),
  };
}

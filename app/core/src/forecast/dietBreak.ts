import without from 'lodash/without';

import type { LocalDate } from '../calendar';
import type { Profile } from '../profile';
import { calculateEnergyPlan, findDietBreak, type TargetsInput } from '../targets';

/** Returns whether the plan has a deficit that a break starting on `date` would pause. */
export function canStartDietBreak(input: TargetsInput): boolean {
  return !calculateEnergyPlan(input).isAtMaintenance;
}

/** Starts a week at maintenance on `today`. During a break it returns `profile` unchanged. */
export function startDietBreak(profile: Profile, today: LocalDate): Profile {
  if (findDietBreak(profile, today)) return profile;
  return { ...profile, dietBreakStartDates: [...profile.dietBreakStartDates, today] };
}

/** Resumes the diet on `today`. The days already taken stay a break, so no trend reads them. */
export function endDietBreak(profile: Profile, today: LocalDate): Profile {
  const dietBreak = findDietBreak(profile, today);
  if (!dietBreak) return profile;
  return dietBreak.startDate === today
    ? { ...profile, dietBreakStartDates: without(profile.dietBreakStartDates, today) }
    : { ...profile, dietResumeDates: [...profile.dietResumeDates, today] };
}

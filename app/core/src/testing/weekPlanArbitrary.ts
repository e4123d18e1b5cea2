import fc from 'fast-check';

import { generateWeekPlan } from '../plan';
import { MONDAY } from './createProfile';
import { profileArbitrary } from './profileArbitrary';

/** Picks a profile with its first week. The weeks are generated once, because that is slow. */
export const weekPlanArbitrary = fc.constantFrom(
  ...fc.sample(profileArbitrary, { seed: 1, numRuns: 40 }).map((profile) => ({
    profile,
    days: generateWeekPlan({ profile, weightKg: profile.startWeightKg, weekStartDate: MONDAY }),
  })),
);

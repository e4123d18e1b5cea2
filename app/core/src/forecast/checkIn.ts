import sortBy from 'lodash/sortBy';
import { z } from 'zod';

import { localDateSchema } from '../calendar';
import type { Profile } from '../profile';

export const MAX_STEP_KCAL = 150;

/** The stored record of an answered check-in. There is at most one per date. */
export const checkInSchema = z.object({
  date: localDateSchema,
  outcome: z.enum([
    'onPace',
    'tooSlow',
    'tooFast',
    'tooFewWeighIns',
    'lowAdherence',
    'atCalorieFloor',
  ]),
  /** The proposed change of the base calories, 0 if there was no proposal. */
  stepKcal: z.int().min(-MAX_STEP_KCAL).max(MAX_STEP_KCAL),
  /** Whether the user accepted `stepKcal` and has not reset it since. */
  accepted: z.boolean(),
});
export type CheckIn = z.infer<typeof checkInSchema>;
export type CheckInOutcome = CheckIn['outcome'];

/** Returns the accepted changes of the current goal in date order. */
export function listAcceptedCheckIns(profile: Profile, checkIns: readonly CheckIn[]): CheckIn[] {
  // A check-in dated dietStartDate was answered before that day's goal change.
  const acceptedCheckIns = checkIns.filter(
    ({ accepted, date }) => accepted && date > profile.dietStartDate,
  );
  return sortBy(acceptedCheckIns, (checkIn) => checkIn.date);
}

/** Undoes the accepted changes. The records remain, so an answered check-in is not due again. */
export function resetAdjustment(
  profile: Profile,
  checkIns: readonly CheckIn[],
): { profile: Profile; checkIns: CheckIn[] } {
  return {
    profile: { ...profile, adjustmentKcal: 0 },
    checkIns: checkIns.map((checkIn) => ({ ...checkIn, accepted: false })),
  };
}

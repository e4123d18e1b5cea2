import type { PlanDay, Profile } from '@macrocycle/core';
import union from 'lodash/union';

import { writePlanDays } from '@/db/plan';
import { writeProfile } from '@/db/profile';

import { getActivePlan, type ActionContext } from './action';
import { readUpcomingDays } from './mealEdits';
import { saveProfile } from './profile';

/** Everything that a change of the food preferences can overwrite. */
export interface PlanSnapshot {
  profile: Profile;
  days: PlanDay[];
}

/**
 * Marks a food "Never suggest this" and regenerates the plan. Returns the state before, because
 * lifting the exclusion alone would not bring the food back to its meals.
 */
export async function excludeFood(context: ActionContext, foodId: string): Promise<PlanSnapshot> {
  const { profile } = await getActivePlan(context);
  const days = await readUpcomingDays(context);
  const excludedFoodIds = union(profile.foodPreferences.excludedFoodIds, [foodId]);
  await saveProfile(context, {
    ...profile,
    foodPreferences: { ...profile.foodPreferences, excludedFoodIds },
  });
  return { profile, days };
}

export async function restorePlanSnapshot(
  { connection }: ActionContext,
  { profile, days }: PlanSnapshot,
): Promise<void> {
  await writeProfile(connection, profile);
  await writePlanDays(connection, days);
}

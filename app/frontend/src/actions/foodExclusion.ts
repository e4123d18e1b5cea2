import type { PlanDay, Profile } from '@macrocycle/core';
import isEqual from 'lodash/isEqual';
import union from 'lodash/union';

import { writePlanDays } from '@/db/plan';
import { writeProfile } from '@/db/profile';

import { getActivePlan, type ActionContext } from './action';
import { readUpcomingDays } from './mealEdits';
import type { Revision } from './planEdits';
import { saveProfile } from './profile';
import type { UndoResult } from './undo';

/** Everything that a change of the food preferences can overwrite. */
export interface PlanSnapshot {
  profile: Profile;
  days: PlanDay[];
}

async function readPlanSnapshot(context: ActionContext): Promise<PlanSnapshot> {
  const { profile } = await getActivePlan(context);
  return { profile, days: await readUpcomingDays(context) };
}

/** Marks a food "Never suggest this" and regenerates the plan. */
export async function excludeFood(
  context: ActionContext,
  foodId: string,
): Promise<Revision<PlanSnapshot>> {
  const previous = await readPlanSnapshot(context);
  const { foodPreferences } = previous.profile;
  const excludedFoodIds = union(foodPreferences.excludedFoodIds, [foodId]);
  await saveProfile(context, {
    ...previous.profile,
    foodPreferences: { ...foodPreferences, excludedFoodIds },
  });
  return { previous, current: await readPlanSnapshot(context) };
}

/** Also stores the previous days, because a regeneration would not select the food again. */
export async function undoExclusion(
  context: ActionContext,
  { previous, current }: Revision<PlanSnapshot>,
): Promise<UndoResult> {
  if (!isEqual(await readPlanSnapshot(context), current)) return 'conflict';
  await writeProfile(context.connection, previous.profile);
  await writePlanDays(context.connection, previous.days);
  return 'undone';
}

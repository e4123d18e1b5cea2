import type { Profile } from '@macrocycle/core';

import { writeProfile } from '@/db/profile';

import { getActivePlan, type ActionContext } from './action';
import { regeneratePlan } from './planGeneration';

/** Stores `profile` and regenerates the plan from today onward. */
export async function saveProfile(context: ActionContext, profile: Profile): Promise<void> {
  await writeProfile(context.connection, profile);
  await regeneratePlan(context);
}

/** Saves the result of applying `edit` to the stored profile. */
export async function editProfile(
  context: ActionContext,
  edit: (profile: Profile) => Profile,
): Promise<void> {
  const { profile } = await getActivePlan(context);
  await saveProfile(context, edit(profile));
}

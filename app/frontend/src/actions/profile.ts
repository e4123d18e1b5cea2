import {
  applyProfileAnswers,
  findStaple,
  type Food,
  type Profile,
  type ProfileAnswers,
} from '@macrocycle/core';

import { writeProfile } from '@/db/profile';
import { readSavedFoodsById } from '@/db/savedFoods';

import { findActivePlan, getActivePlan, type ActionContext } from './action';
import { regeneratePlan } from './planGeneration';
import { logWeight } from './weightEntries';

/** Stores `profile` and regenerates the plan from today onward. */
export async function saveProfile(context: ActionContext, profile: Profile): Promise<void> {
  const previousPlan = await findActivePlan(context);
  await writeProfile(context.connection, profile);
  await regeneratePlan(context, previousPlan?.profile);
}

/** Saves the result of applying `edit` to the stored profile. */
export async function editProfile(
  context: ActionContext,
  edit: (profile: Profile) => Profile,
): Promise<void> {
  const { profile } = await getActivePlan(context);
  await saveProfile(context, edit(profile));
}

/** Saves the profile form. A changed `weightKg` becomes today's weight entry. */
export async function saveProfileAnswers(
  context: ActionContext,
  answers: ProfileAnswers,
): Promise<void> {
  const { profile, today, weightKg } = await getActivePlan(context);
  // The insights of logWeight read the new profile, and the regeneration reads the new weight.
  await writeProfile(context.connection, applyProfileAnswers(profile, answers, today));
  if (answers.weightKg !== weightKg) {
    await logWeight(context, { date: today, weightKg: answers.weightKg });
  }
  await regeneratePlan(context, profile);
}

/** Returns the foods of `excludedFoodIds`, except those that have since been deleted. */
export async function listExcludedFoods(context: ActionContext): Promise<Food[]> {
  const { excludedFoodIds } = (await getActivePlan(context)).profile.foodPreferences;
  const staples = excludedFoodIds.flatMap((foodId) => findStaple(foodId) ?? []);
  return [...staples, ...(await readSavedFoodsById(context.connection, excludedFoodIds))];
}

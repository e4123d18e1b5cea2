import type { UnitSystem } from '@macrocycle/core';

import { writeProfile } from '@/db/profile';

import { getActivePlan, type ActionContext } from './action';

/** Stored measurements are metric for either value of `units`, so the plan is not regenerated. */
export async function setUnits(context: ActionContext, units: UnitSystem): Promise<void> {
  const { profile } = await getActivePlan(context);
  await writeProfile(context.connection, { ...profile, units });
}

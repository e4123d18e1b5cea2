import { getCurrentWeightKg, getPlanDate, type LocalDate, type Profile } from '@macrocycle/core';

import type { Database } from '@/db/database';
import { readProfile } from '@/db/profile';
import type { SqlConnection } from '@/db/sqlConnection';
import { readLatestWeightEntries } from '@/db/weightEntries';

export interface ActionContext {
  connection: SqlConnection;
  now: Date;
}

/** A user action. Actions call each other directly, and `runAction` makes the whole one transaction. */
export type Action<Input, Result> = (context: ActionContext, input: Input) => Promise<Result>;

export function runAction<Input, Result>(
  database: Database,
  action: Action<Input, Result>,
  input: Input,
  now = new Date(),
): Promise<Result> {
  return database.runTransaction((connection) => action({ connection, now }, input));
}

/** The inputs of the plan at one instant. */
export interface ActivePlan {
  profile: Profile;
  /** The plan date, which for a user who is awake at midnight can lag the calendar date. */
  today: LocalDate;
  weightKg: number;
}

/** Returns null before onboarding. */
export async function findActivePlan({
  connection,
  now,
}: ActionContext): Promise<ActivePlan | null> {
  const profile = await readProfile(connection);
  if (!profile) return null;
  const weightKg = getCurrentWeightKg(profile, await readLatestWeightEntries(connection, 1));
  return { profile, today: getPlanDate(now, profile), weightKg };
}

export async function getActivePlan(context: ActionContext): Promise<ActivePlan> {
  const activePlan = await findActivePlan(context);
  if (!activePlan) throw new Error('The action requires a stored profile');
  return activePlan;
}

import { isCustomFood } from '@macrocycle/core';

import { readUserData, replaceUserData, type UserData } from '@/db/userData';
import { listFoodEntries } from '@/db/userDataIntegrity';
import type { TextFile } from '@/services/files';

import type { ActionContext } from './action';
import { createBackupFile, type Backup } from './backupFile';
import { ensureCurrentWeek } from './planGeneration';

function omitUnreferencedFoods(data: UserData): UserData {
  const referencedFoodIds = new Set([
    ...data.profile.foodPreferences.excludedFoodIds,
    ...[...data.foodUsages, ...listFoodEntries(data.planDays)].map(({ foodId }) => foodId),
  ]);
  const savedFoods = data.savedFoods.filter(
    (food) => isCustomFood(food) || referencedFoodIds.has(food.id),
  );
  return { ...data, savedFoods };
}

export async function exportBackup({ connection, now }: ActionContext): Promise<TextFile> {
  return createBackupFile(omitUnreferencedFoods(await readUserData(connection)), now);
}

/** Replaces all data with that of `backup`, and generates the current week if `backup` lacks it. */
export async function restoreBackup(context: ActionContext, backup: Backup): Promise<void> {
  await replaceUserData(context.connection, backup.data);
  await ensureCurrentWeek(context);
}

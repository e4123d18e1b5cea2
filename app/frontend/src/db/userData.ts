import {
  chatMessageSchema,
  checkInSchema,
  insightSchema,
  localDateSchema,
  planDaySchema,
  profileSchema,
  savedFoodSchema,
  weightEntrySchema,
  type PlanDay,
  type WeightEntry,
} from '@macrocycle/core';
import { z } from 'zod';

import { settingsSchema } from '@/constants/settings';

import { clearDatabase } from './clearDatabase';
import { readPlanDays, writePlanDays } from './plan';
import { readProfile, writeProfile } from './profile';
import { readRows, replaceRows } from './rows';
import { readSettings, updateSettings } from './settings';
import type { SqlConnection } from './sqlConnection';
import {
  CHAT_MESSAGES,
  CHECK_INS,
  FOOD_USAGES,
  INSIGHTS,
  PLAN_WEEKS,
  SAVED_FOODS,
  SHOPPING_TICKS,
  WEIGHT_ENTRIES,
} from './tables';

/** The content of every table. `planDays` nests the meals, their items and the off-plan entries. */
export const userDataSchema = z.object({
  profile: profileSchema,
  settings: settingsSchema,
  planWeeks: z.array(z.object({ startDate: localDateSchema, generationDate: localDateSchema })),
  planDays: z.array(planDaySchema),
  weightEntries: z.array(weightEntrySchema),
  insights: z.array(insightSchema),
  checkIns: z.array(checkInSchema),
  chatMessages: z.array(chatMessageSchema),
  savedFoods: z.array(savedFoodSchema),
  foodUsages: z.array(
    z.object({
      foodId: z.string().min(1),
      isFavorite: z.boolean(),
      lastUsedAt: z.iso.datetime({ offset: true }).nullable(),
    }),
  ),
  shoppingTicks: z.array(z.object({ weekStartDate: localDateSchema, itemKey: z.string().min(1) })),
});
export type UserData = z.infer<typeof userDataSchema>;

export function readAllPlanDays(connection: SqlConnection): Promise<PlanDay[]> {
  return readPlanDays(connection, '0000-01-01', '9999-12-31');
}

export function readAllWeightEntries(connection: SqlConnection): Promise<WeightEntry[]> {
  return readRows(connection, WEIGHT_ENTRIES, 'ORDER BY date');
}

export async function readUserData(connection: SqlConnection): Promise<UserData> {
  const profile = await readProfile(connection);
  if (!profile) throw new Error('readUserData requires a stored profile');
  return {
    profile,
    settings: await readSettings(connection),
    planWeeks: await readRows(connection, PLAN_WEEKS, 'ORDER BY startDate'),
    planDays: await readAllPlanDays(connection),
    weightEntries: await readAllWeightEntries(connection),
    insights: await readRows(connection, INSIGHTS, 'ORDER BY id'),
    checkIns: await readRows(connection, CHECK_INS, 'ORDER BY date'),
    chatMessages: await readRows(connection, CHAT_MESSAGES, 'ORDER BY sequence'),
    savedFoods: await readRows(connection, SAVED_FOODS, 'ORDER BY id'),
    foodUsages: await readRows(connection, FOOD_USAGES, 'ORDER BY foodId'),
    shoppingTicks: await readRows(connection, SHOPPING_TICKS, 'ORDER BY weekStartDate, itemKey'),
  };
}

export async function replaceUserData(connection: SqlConnection, data: UserData): Promise<void> {
  await clearDatabase(connection);
  await writeProfile(connection, data.profile);
  await updateSettings(connection, data.settings);
  await replaceRows(connection, PLAN_WEEKS, data.planWeeks);
  await writePlanDays(connection, data.planDays);
  await replaceRows(connection, WEIGHT_ENTRIES, data.weightEntries);
  await replaceRows(connection, INSIGHTS, data.insights);
  await replaceRows(connection, CHECK_INS, data.checkIns);
  await replaceRows(connection, CHAT_MESSAGES, data.chatMessages);
  await replaceRows(connection, SAVED_FOODS, data.savedFoods);
  await replaceRows(connection, FOOD_USAGES, data.foodUsages);
  await replaceRows(connection, SHOPPING_TICKS, data.shoppingTicks);
}

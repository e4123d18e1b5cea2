import {
  removeOffPlanEntry,
  upsertOffPlanEntry,
  type Food,
  type FoodEntry,
  type LocalDate,
} from '@macrocycle/core';

import type { ActionContext } from './action';
import { recordFoodUse } from './foodUsage';
import { editDay } from './planEdits';

export interface DatedEntry {
  date: LocalDate;
  entry: FoodEntry;
}

export interface OffPlanEntryInput extends DatedEntry {
  /** The food to list among the recent foods. */
  food?: Food;
}

/** Appends `entry`, or replaces the entry that has its id. */
export async function saveOffPlanEntry(
  context: ActionContext,
  { date, entry, food }: OffPlanEntryInput,
): Promise<void> {
  if (food) await recordFoodUse(context, food);
  await editDay(context, { date, edit: (day) => upsertOffPlanEntry(day, entry) });
}

export async function deleteOffPlanEntry(
  context: ActionContext,
  { date, entry }: DatedEntry,
): Promise<void> {
  await editDay(context, { date, edit: (day) => removeOffPlanEntry(day, entry.id) });
}

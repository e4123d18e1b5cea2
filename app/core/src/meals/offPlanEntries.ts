import { z } from 'zod';

import { classifyFood } from '../foods/classifyFood';
import type { Nutrients } from '../foods/food';
import type { FoodEntry, PlanDay } from '../plan/planDay';
import type { NumberRange } from '../profile';
import { findEnergyWarning } from '../savedFoods/foodLabel';

export const QUICK_ADD_KCAL_RANGE: NumberRange = { min: 1, max: 10_000 };
export const QUICK_ADD_MACRO_RANGE: NumberRange = { min: 0, max: 1500 };

const QUICK_ADD_FOOD_ID = 'quick-add';

/** The message of each issue of `quickAddSchema`. */
export type QuickAddErrorCode = 'kcalOutOfRange' | 'macroOutOfRange' | 'kcalBelowMacros';

function createAmountSchema({ min, max }: NumberRange, error: QuickAddErrorCode): z.ZodNumber {
  return z.number({ error }).min(min, { error }).max(max, { error });
}

const macroSchema = createAmountSchema(QUICK_ADD_MACRO_RANGE, 'macroOutOfRange').default(0);

/** Calories with optional macros. It parses to `Nutrients`, an omitted macro as 0. */
export const quickAddSchema = z
  .object({
    kcal: createAmountSchema(QUICK_ADD_KCAL_RANGE, 'kcalOutOfRange'),
    protein: macroSchema,
    carb: macroSchema,
    fat: macroSchema,
  })
  .refine((nutrients) => findEnergyWarning(nutrients) !== 'kcalBelowMacros', {
    path: ['kcal'],
    error: 'kcalBelowMacros' satisfies QuickAddErrorCode,
  });

/** Returns an entry that totals `nutrients`. Its `grams` are nominal and not for display. */
export function createQuickAddEntry(
  nutrients: Nutrients,
  { id, name }: Pick<FoodEntry, 'id' | 'name'>,
): FoodEntry {
  return {
    id,
    foodId: QUICK_ADD_FOOD_ID,
    name,
    brand: null,
    group: classifyFood(nutrients),
    per100g: nutrients,
    grams: 100,
    serving: null,
    basisUnit: 'g',
    preparationState: null,
  };
}

export function isQuickAddEntry({ foodId }: Pick<FoodEntry, 'foodId'>): boolean {
  return foodId === QUICK_ADD_FOOD_ID;
}

/** Appends `entry`, or replaces the entry that has its id. */
export function upsertOffPlanEntry(day: PlanDay, entry: FoodEntry): PlanDay {
  const entriesById = new Map([...day.offPlanEntries, entry].map((value) => [value.id, value]));
  return { ...day, offPlanEntries: [...entriesById.values()] };
}

export function removeOffPlanEntry(day: PlanDay, entryId: string): PlanDay {
  return { ...day, offPlanEntries: day.offPlanEntries.filter(({ id }) => id !== entryId) };
}

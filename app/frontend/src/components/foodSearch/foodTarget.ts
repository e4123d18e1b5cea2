import { localDateSchema, type LocalDate, type MealSlot, type PlanDay } from '@macrocycle/core';

/** Where a picked food goes: into `slot`, or off plan on `date` if `slot` is null. */
export interface FoodTarget {
  date: LocalDate;
  slot: MealSlot | null;
}

/** `mealId` and `itemId` for a swap, `mealId` for an addition, or `date` for an off-plan entry. */
export type FoodTargetParams = Partial<Record<'mealId' | 'itemId' | 'date', string>>;

/** Returns null if the parameters hold no valid date. */
export function parseTargetDate({ mealId, date }: FoodTargetParams): LocalDate | null {
  const text = mealId === undefined ? date : String(mealId).replace(/-\d+$/, '');
  return localDateSchema.safeParse(text).data ?? null;
}

/** Returns null if `day` lacks the meal or the item, or if an off-plan `date` is after `today`. */
export function resolveFoodTarget(
  { mealId, itemId, date }: FoodTargetParams,
  day: PlanDay,
  today: LocalDate,
): FoodTarget | null {
  if (mealId === undefined) return date === day.date && date <= today ? { date, slot: null } : null;
  const meal = day.meals.find(({ id }) => id === mealId);
  if (!meal || (itemId && !meal.items.some(({ id }) => id === itemId))) return null;
  return { date: day.date, slot: { meal, itemId: itemId || null } };
}

export function toTargetParams({ date, slot }: FoodTarget): FoodTargetParams {
  if (!slot) return { date };
  return { mealId: slot.meal.id, ...(slot.itemId !== null && { itemId: slot.itemId }) };
}

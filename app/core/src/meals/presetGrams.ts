import clamp from 'lodash/clamp';
import maxBy from 'lodash/maxBy';

import { FOOD_GROUPS, type Food, type FoodGroup } from '../foods/food';
import { sumNutrients } from '../foods/nutrients';
import { findStaple } from '../foods/stapleCatalog';
import { GRAMS_RANGE, type FoodEntry, type Meal, type MealItem } from '../plan/planDay';
import { GRAMS_STEP, roundGrams } from '../plan/solvePortions';
import { calculateMissingMacros, findMostLackingGroup, MACRO_TOLERANCE_G } from './mealGap';

/** The most of one food that a preset proposes. */
export const MAX_PROPOSED_GRAMS = 1000;
const DEFAULT_SERVING_GRAMS = 100;

/** A position in a meal that a food can fill. */
export interface MealSlot {
  meal: Meal;
  /** The item that the food replaces, or null if the food is added. */
  itemId: string | null;
}

/** What picking `food` does to a meal. */
export interface FoodPreview<FoodType extends Food = Food> {
  food: FoodType;
  grams: number;
  /** The macro that the food pushes furthest past the tolerance, and the meal's excess of it. */
  excess: { macro: FoodGroup; grams: number } | null;
  /** The grams of the food's own macro that stay missing, or null within the tolerance. */
  shortfallG: number | null;
}

export function findReplacedItem({ meal, itemId }: MealSlot): MealItem | undefined {
  return meal.items.find((item) => item.id === itemId);
}

/** Returns the group of the replaced item or, for an addition, the one that the meal lacks most. */
export function getSlotGroup(slot: MealSlot): FoodGroup {
  return findReplacedItem(slot)?.group ?? findMostLackingGroup(slot.meal);
}

function calculateUnroundedNeedG({ meal, itemId }: MealSlot, macro: FoodGroup): number {
  const missingG = calculateMissingMacros(meal, itemId)[macro];
  // Next to another source of the macro, a gap within the tolerance is only a rounding residual.
  const hasOtherSource = meal.items.some((item) => item.id !== itemId && item.group === macro);
  return missingG > (hasOtherSource ? MACRO_TOLERANCE_G : 0) ? missingG : 0;
}

/** Returns the whole grams of `macro` that a food in `slot` has to supply. */
export function calculateNeededMacroG(slot: MealSlot, macro: FoodGroup): number {
  return Math.round(calculateUnroundedNeedG(slot, macro));
}

/**
 * Returns whether `foodId` is a vegetable or a condiment, which is eaten by the serving. A
 * condiment that plans use as a meal's fat source, such as pesto, is sized like any other source.
 */
function isSideStaple(foodId: string): boolean {
  const staple = findStaple(foodId);
  if (!staple || staple.selection) return false;
  return staple.category === 'vegetable' || staple.category === 'condiment';
}

/** Returns the nearest whole number in `GRAMS_RANGE`. */
export function toValidGrams(grams: number): number {
  return clamp(Math.round(grams), GRAMS_RANGE.min, GRAMS_RANGE.max);
}

/** Returns one serving in whole grams, or 100 g if `food` has none. */
export function getServingGrams({ serving }: Pick<Food, 'serving'>): number {
  return toValidGrams(serving?.grams ?? DEFAULT_SERVING_GRAMS);
}

/**
 * Returns the grams of `food` that supply what the other items leave of its macro. Returns null
 * if nothing is missing, if `food` is a side, or if more than `MAX_PROPOSED_GRAMS` would be needed.
 */
export function calculateMatchingGrams(slot: MealSlot, food: Food | FoodEntry): number | null {
  const neededG = calculateUnroundedNeedG(slot, food.group);
  if (neededG === 0 || isSideStaple('foodId' in food ? food.foodId : food.id)) return null;

  const grams = (neededG * 100) / food.per100g[food.group];
  return grams > MAX_PROPOSED_GRAMS ? null : Math.max(GRAMS_STEP, roundGrams(grams));
}

/** Returns the matching grams or, if there are none, one serving. */
export function calculatePresetGrams(slot: MealSlot, food: Food): number {
  return calculateMatchingGrams(slot, food) ?? getServingGrams(food);
}

export function previewFood<FoodType extends Food>(
  slot: MealSlot,
  food: FoodType,
): FoodPreview<FoodType> {
  const grams = calculatePresetGrams(slot, food);
  const missing = calculateMissingMacros(slot.meal, slot.itemId);
  const supplied = sumNutrients([{ per100g: food.per100g, grams }]);
  // A food that supplies little of a macro is not the cause of an excess of it.
  const excesses = FOOD_GROUPS.filter((macro) => supplied[macro] > MACRO_TOLERANCE_G)
    .map((macro) => ({ macro, grams: Math.round(supplied[macro] - missing[macro]) }))
    .filter((excess) => excess.grams > MACRO_TOLERANCE_G);
  const shortfallG = Math.round(missing[food.group] - supplied[food.group]);
  return {
    food,
    grams,
    excess: maxBy(excesses, (excess) => excess.grams) ?? null,
    shortfallG: shortfallG > MACRO_TOLERANCE_G ? shortfallG : null,
  };
}

import clamp from 'lodash/clamp';
import mapValues from 'lodash/mapValues';
import memoize from 'lodash/memoize';
import min from 'lodash/min';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';

import {
  convertToCounterpartGrams,
  findCounterpart,
  findStaple,
  FOOD_GROUPS,
  isFoodAllowed,
  STAPLES,
  sumNutrients,
  type Dish,
  type FoodGroup,
  type Macros,
  type Staple,
} from '../foods';
import type { MealItem } from '../plan/planDay';
import type { FoodPreferences } from '../profile';
import { calculateMissingMacros, MACRO_TOLERANCE_G } from './mealGap';
import { findReplacedItem, previewFood, type FoodPreview, type MealSlot } from './presetGrams';
import { findSelection, isPreferredState, isSameFood } from './stapleStates';

// A cost of 1 equals missing one macro by `MACRO_TOLERANCE_G`.
const UNPAIRED_MEAL_COST = 5;
const DUPLICATE_FOOD_COST = 3;
const DOUBLE_PORTION_COST = 6;
const RARE_FOOD_COST = 2;
const OTHER_CATEGORY_COST = 0.2;

/** The selection weight from which a food counts as common. */
const COMMON_FOOD_WEIGHT = 2;
/** The largest usual portion of a staple without a portion range. */
const MAX_USUAL_PORTION = { servingCount: 2.5, grams: 400 };
/** The multiple of its largest usual portion above which a staple is not suggested. */
const MAX_PORTION_RATIO = 1.6;

export interface StapleRankingOptions {
  /** Null ranks every group. */
  group: FoodGroup | null;
  foodPreferences: FoodPreferences;
  /** For staples with two states, the ids of the states in which the user weighs them. */
  preferredFoodIds: readonly string[];
}

/** Returns the dishes of `staple` or, if it has none, those of its category and group. */
const listDishes = memoize((staple: Staple): Dish[] => {
  const selection = findSelection(staple);
  if (selection) return selection.dishes;
  const similarStaples = STAPLES.filter(
    ({ category, group }) => category === staple.category && group === staple.group,
  );
  return uniq(similarStaples.flatMap((similar) => similar.selection?.dishes ?? []));
});

/** A catalog or custom food has no dish data and pairs with anything. */
function isPaired(staple: Staple, item: MealItem): boolean {
  const itemStaple = findStaple(item.foodId);
  const dishes = listDishes(staple);
  return !itemStaple || listDishes(itemStaple).some((dish) => dishes.includes(dish));
}

/** Weights each item by its energy, so that 5 g of almonds matter less than a plate of rice. */
function calculatePairingCost(staple: Staple, items: readonly MealItem[]): number {
  if (items.some((item) => isSameFood(staple.id, item.foodId))) return DUPLICATE_FOOD_COST;
  const unpairedKcal = sumNutrients(items.filter((item) => !isPaired(staple, item))).kcal;
  return unpairedKcal > 0 ? (UNPAIRED_MEAL_COST * unpairedKcal) / sumNutrients(items).kcal : 0;
}

function getMaxUsualGrams(staple: Staple): number {
  const counterpart = findCounterpart(staple.id);
  if (counterpart?.selection) {
    return convertToCounterpartGrams(counterpart.id, counterpart.selection.portionRange.max);
  }
  if (staple.selection) return staple.selection.portionRange.max;
  return Math.min(staple.serving.grams * MAX_USUAL_PORTION.servingCount, MAX_USUAL_PORTION.grams);
}

/** Returns the preset grams as a multiple of the largest usual portion, and at least 1. */
function calculatePortionRatio({ food, grams }: FoodPreview<Staple>): number {
  return Math.max(1, grams / getMaxUsualGrams(food));
}

/** In a very large meal every portion is oversized, so the limit scales with the smallest ratio. */
function omitOversizedPortions(previews: readonly FoodPreview<Staple>[]): FoodPreview<Staple>[] {
  return FOOD_GROUPS.flatMap((group) => {
    const groupPreviews = previews.filter(({ food }) => food.group === group);
    const sufficientPreviews = groupPreviews.filter(({ shortfallG }) => shortfallG === null);
    const maxRatio = MAX_PORTION_RATIO * (min(sufficientPreviews.map(calculatePortionRatio)) ?? 1);
    return groupPreviews.filter((preview) => calculatePortionRatio(preview) <= maxRatio);
  });
}

function calculatePortionCost(preview: FoodPreview<Staple>): number {
  return (calculatePortionRatio(preview) - 1) * DOUBLE_PORTION_COST;
}

function calculateMacroCost({ food, grams }: FoodPreview, missing: Macros): number {
  const supplied = sumNutrients([{ per100g: food.per100g, grams }]);
  return sumBy(
    FOOD_GROUPS,
    (macro) => ((supplied[macro] - missing[macro]) / MACRO_TOLERANCE_G) ** 2,
  );
}

function calculateRarityCost(staple: Staple): number {
  const weight = findSelection(staple)?.weight ?? 0;
  return Math.max(0, 1 - weight / COMMON_FOOD_WEIGHT) * RARE_FOOD_COST;
}

/** Returns the allowed staples with a realistic portion in `slot`, one state of each, best first. */
export function rankStaples(
  slot: MealSlot,
  { group, foodPreferences, preferredFoodIds }: StapleRankingOptions,
): FoodPreview<Staple>[] {
  const { meal, itemId } = slot;
  const replacedItem = findReplacedItem(slot);
  const replacedCategory = replacedItem && findStaple(replacedItem.foodId)?.category;
  // With a `group`, a shortfall of another macro is left to other items, and must not favor the
  // foods that happen to carry the most of it.
  const missing = mapValues(calculateMissingMacros(meal, itemId), (grams, macro) =>
    clamp(grams, 0, group === null || macro === group ? Infinity : MACRO_TOLERANCE_G),
  );

  const previews = STAPLES.filter(
    (staple) =>
      (group === null || staple.group === group) &&
      isPreferredState(staple, preferredFoodIds) &&
      isFoodAllowed(staple.id, foodPreferences) &&
      !(replacedItem && isSameFood(staple.id, replacedItem.foodId)),
  ).map((staple) => previewFood(slot, staple));

  return sortBy(
    omitOversizedPortions(previews),
    (preview) =>
      calculateMacroCost(preview, missing) +
      calculatePortionCost(preview) +
      calculateRarityCost(preview.food) +
      calculatePairingCost(preview.food, meal.items) +
      (preview.food.category === replacedCategory ? 0 : OTHER_CATEGORY_COST),
  );
}

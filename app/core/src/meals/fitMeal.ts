import groupBy from 'lodash/groupBy';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import sortBy from 'lodash/sortBy';
import sumBy from 'lodash/sumBy';

import {
  findStaple,
  FOOD_GROUPS,
  subtractMacros,
  sumNutrients,
  type FoodGroup,
  type Macros,
} from '../foods';
import { GRAMS_RANGE, toMacros, type Meal, type MealItem } from '../plan/planDay';
import { GRAMS_STEP, roundGrams, solvePortions } from '../plan/solvePortions';
import { calculateMealGap } from './mealGap';
import { MAX_PROPOSED_GRAMS } from './presetGrams';

/** A large meal can need over 1,000 g of egg whites, and its protein takes priority. */
const MAX_GROUP_GRAMS: Record<FoodGroup, number> = {
  protein: GRAMS_RANGE.max,
  carb: MAX_PROPOSED_GRAMS,
  fat: MAX_PROPOSED_GRAMS,
};
const MAX_SIDE_KCAL_PER_100G = 50;
/** A smaller reduction of the summed gaps is rounding noise. */
const MIN_IMPROVEMENT_G = 2;

export interface ItemChange {
  /** The item before the change. */
  item: MealItem;
  /** The new amount, or 0 if the item was removed. */
  grams: number;
}

export interface MealFit {
  meal: Meal;
  changes: ItemChange[];
}

/** How to bring a meal to its targets: by its grams, or by more or less of `macro` from other foods. */
export type FitAdvice =
  { kind: 'fit'; changes: ItemChange[] } | { kind: 'addFood' | 'swapFood'; macro: FoodGroup };

interface FitOptions {
  /** Whether an item that solves to 0 g stays, with `GRAMS_STEP` grams. */
  keepsEveryItem?: boolean;
}

/** Returns whether `item` is a vegetable, a light sauce or a drink, and so not a macro source. */
function isSideItem({ foodId, group, origin, per100g }: MealItem): boolean {
  const staple = findStaple(foodId);
  if (staple?.category === 'vegetable' || per100g[group] === 0) return true;
  const isLowEnergy = group !== 'protein' && per100g.kcal < MAX_SIDE_KCAL_PER_100G;
  return isLowEnergy && (origin === 'added' || !staple);
}

/** Solves `items` for `target`, each group as one blend, and returns the share of `item`. */
function solveItemGrams(item: MealItem, items: readonly MealItem[], target: Macros): number {
  const itemsByGroup = groupBy(items, 'group');
  const blendsPer100g = mapValues(itemsByGroup, (groupItems) => {
    const totalGrams = sumBy(groupItems, 'grams');
    return mapValues(sumNutrients(groupItems), (amount) => (amount * 100) / totalGrams);
  });
  const gramRanges = mapValues(itemsByGroup, (groupItems) => ({
    min: 0,
    max: Math.max(...groupItems.flatMap(({ group, grams }) => [MAX_GROUP_GRAMS[group], grams])),
  }));
  const blendGrams = solvePortions(blendsPer100g, target, gramRanges)[item.group];
  return (blendGrams * item.grams) / sumBy(itemsByGroup[item.group], 'grams');
}

/** Returns the rounded grams of the adjustable items of `meal`, by item id. */
function solveMealGrams(meal: Meal, minGrams: number): Map<string, number> {
  const [fixedItems, freeItems] = partition(meal.items, (item) => item.eaten || isSideItem(item));
  let target = subtractMacros(toMacros(meal), sumNutrients(fixedItems));
  const gramsByItemId = new Map<string, number>();
  // The most energy-dense item is rounded first, so that the others absorb its rounding error.
  const sortedItems = sortBy(freeItems, (item) => -item.per100g.kcal);
  for (const [index, item] of sortedItems.entries()) {
    const exactGrams = solveItemGrams(item, sortedItems.slice(index), target);
    const grams = Math.max(minGrams, roundGrams(exactGrams));
    gramsByItemId.set(item.id, grams);
    target = subtractMacros(target, sumNutrients([{ ...item, grams }]));
  }
  return gramsByItemId;
}

function sumGapG(meal: Meal): number {
  const { macros } = calculateMealGap(meal);
  return sumBy(FOOD_GROUPS, (macro) => macros[macro].gapG);
}

function isCloserToTarget(meal: Meal, otherMeal: Meal): boolean {
  return sumGapG(otherMeal) - sumGapG(meal) >= MIN_IMPROVEMENT_G;
}

/**
 * Re-solves the grams of `meal`. Eaten items and sides keep theirs, items of one group keep their
 * ratio, and an item that solves to 0 g is removed. A meal on target changes only to get closer.
 */
export function fitMealToTarget(meal: Meal, { keepsEveryItem = false }: FitOptions = {}): MealFit {
  const gramsByItemId = solveMealGrams(meal, keepsEveryItem ? GRAMS_STEP : 0);
  const solutions = meal.items.map((item) => ({
    item,
    grams: gramsByItemId.get(item.id) ?? item.grams,
  }));
  const items = solutions.flatMap(({ item, grams }) => (grams > 0 ? [{ ...item, grams }] : []));
  const fittedMeal = { ...meal, items };

  if (calculateMealGap(meal).isOnTarget && !isCloserToTarget(fittedMeal, meal)) {
    return { meal, changes: [] };
  }
  return { meal: fittedMeal, changes: solutions.filter(({ item, grams }) => grams !== item.grams) };
}

/** Returns null if `meal` is on target. */
export function findFitAdvice(meal: Meal): FitAdvice | null {
  const { isOnTarget, macros, furthestMacro: macro } = calculateMealGap(meal);
  if (isOnTarget) return null;
  const { meal: fittedMeal, changes } = fitMealToTarget(meal);
  if (calculateMealGap(fittedMeal).isOnTarget || isCloserToTarget(fittedMeal, meal)) {
    return { kind: 'fit', changes };
  }
  return { kind: macros[macro].status === 'short' ? 'addFood' : 'swapFood', macro };
}

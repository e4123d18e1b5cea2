import maxBy from 'lodash/maxBy';

import {
  FOOD_GROUPS,
  KCAL_PER_GRAM,
  type FoodGroup,
  type Macros,
  type Nutrients,
} from '../foods/food';
import { subtractMacros, sumNutrients } from '../foods/nutrients';
import { toMacros, type MacroTargets, type Meal } from '../plan/planDay';

/** The largest gap of a macro at which a meal or a day still counts as on target. */
export const MACRO_TOLERANCE_G = 5;

export type GapStatus = 'onTarget' | 'short' | 'over';

/** One macro against its target, in whole grams, so that the displayed figures add up. */
export interface MacroGap {
  totalG: number;
  targetG: number;
  /** The absolute difference of `totalG` and `targetG`. */
  gapG: number;
  /** `onTarget` only if `gapG` is 0. */
  status: GapStatus;
}

export interface TargetGap {
  kcal: number;
  macros: Record<FoodGroup, MacroGap>;
  /** Whether every `gapG` is at most `MACRO_TOLERANCE_G`. */
  isOnTarget: boolean;
  /** The macro with the largest `gapG`. */
  furthestMacro: FoodGroup;
}

/** Classifies `difference`, a total minus its target. */
export function getGapStatus(difference: number, tolerance: number): GapStatus {
  if (Math.abs(difference) <= tolerance) return 'onTarget';
  return difference < 0 ? 'short' : 'over';
}

function calculateMacroGap(unroundedTotalG: number, targetG: number): MacroGap {
  const totalG = Math.round(unroundedTotalG);
  const difference = totalG - targetG;
  return { totalG, targetG, gapG: Math.abs(difference), status: getGapStatus(difference, 0) };
}

export function calculateTargetGap(total: Nutrients, targets: MacroTargets): TargetGap {
  const macros = {
    protein: calculateMacroGap(total.protein, targets.proteinG),
    carb: calculateMacroGap(total.carb, targets.carbG),
    fat: calculateMacroGap(total.fat, targets.fatG),
  };
  const furthestMacro = maxBy(FOOD_GROUPS, (macro) => macros[macro].gapG) ?? 'protein';
  return {
    kcal: Math.round(total.kcal),
    macros,
    isOnTarget: macros[furthestMacro].gapG <= MACRO_TOLERANCE_G,
    furthestMacro,
  };
}

export function calculateMealGap(meal: Meal): TargetGap {
  return calculateTargetGap(sumNutrients(meal.items), meal);
}

/** Returns the unrounded targets of `meal` minus its items other than `excludedItemId`. */
export function calculateMissingMacros(meal: Meal, excludedItemId: string | null): Macros {
  const otherItems = meal.items.filter((item) => item.id !== excludedItemId);
  return subtractMacros(toMacros(meal), sumNutrients(otherItems));
}

/** Returns the macro of which `meal` lacks the most energy, protein on a tie. */
export function findMostLackingGroup(meal: Meal): FoodGroup {
  const missing = calculateMissingMacros(meal, null);
  return maxBy(FOOD_GROUPS, (macro) => missing[macro] * KCAL_PER_GRAM[macro]) ?? 'protein';
}

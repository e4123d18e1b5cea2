import { FOOD_GROUPS, type FoodGroup, type Macros } from '../foods';
import type { NumberRange } from '../profile';

export const GRAMS_STEP = 5;
export const ZERO_MACROS: Macros = { protein: 0, carb: 0, fat: 0 };

const UNBOUNDED_RANGE: NumberRange = { min: 0, max: Infinity };
const CONVERGENCE_GRAMS = 0.1;
const MAX_PASS_COUNT = 50;

/** Rounds `grams` to the nearest multiple of `GRAMS_STEP`, which can be 0. */
export function roundGrams(grams: number): number {
  return Math.round(grams / GRAMS_STEP) * GRAMS_STEP;
}

/**
 * Returns the unrounded grams of each group's food that together supply `target`. `foods` holds
 * macros per 100 g.
 *
 * Each pass sizes the protein, the carb and then the fat food against what the other two supply,
 * within `gramRanges` (projected Gauss–Seidel). The result is never negative. A group gets 0 g if
 * it has no food or if its food has none of the group's macro.
 */
export function solvePortions(
  foods: Partial<Record<FoodGroup, Macros>>,
  target: Macros,
  gramRanges: Partial<Record<FoodGroup, NumberRange>> = {},
): Record<FoodGroup, number> {
  const { protein = ZERO_MACROS, carb = ZERO_MACROS, fat = ZERO_MACROS } = foods;
  const grams = { protein: 0, carb: 0, fat: 0 };

  for (let passIndex = 0; passIndex < MAX_PASS_COUNT; passIndex += 1) {
    let totalChangeGrams = 0;
    for (const group of FOOD_GROUPS) {
      const macroPer100g = foods[group]?.[group];
      if (!macroPer100g) continue;
      const suppliedMacro =
        (grams.protein * protein[group] + grams.carb * carb[group] + grams.fat * fat[group]) / 100;
      const exactGrams = grams[group] + (100 * (target[group] - suppliedMacro)) / macroPer100g;
      const { min, max } = gramRanges[group] ?? UNBOUNDED_RANGE;
      const nextGrams = Math.min(max, Math.max(min, exactGrams));
      totalChangeGrams += Math.abs(nextGrams - grams[group]);
      grams[group] = nextGrams;
    }
    if (totalChangeGrams < CONVERGENCE_GRAMS) break;
  }
  return grams;
}

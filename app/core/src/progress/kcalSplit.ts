import { FOOD_GROUPS, KCAL_PER_GRAM, type Nutrients } from '../foods/food';
import { calculateMacroKcal } from '../foods/nutrients';

export const KCAL_SOURCES = [...FOOD_GROUPS, 'other'] as const;
export type KcalSource = (typeof KCAL_SOURCES)[number];

/** A food's own energy exceeds that of its macros at 4/4/9 by up to this share. */
const MAX_ATWATER_DIFFERENCE = 0.08;

/**
 * Splits `nutrients.kcal` among the macros, so that the parts sum to it. `other` is the energy that
 * the macros cannot explain: alcohol, or calories that were logged without macros.
 */
export function splitKcal(nutrients: Nutrients): Record<KcalSource, number> {
  const macroKcal = calculateMacroKcal(nutrients);
  const excessKcal = nutrients.kcal - macroKcal;
  const other = excessKcal > macroKcal * MAX_ATWATER_DIFFERENCE ? excessKcal : 0;
  const scale = macroKcal === 0 ? 0 : (nutrients.kcal - other) / macroKcal;
  return {
    protein: nutrients.protein * KCAL_PER_GRAM.protein * scale,
    carb: nutrients.carb * KCAL_PER_GRAM.carb * scale,
    fat: nutrients.fat * KCAL_PER_GRAM.fat * scale,
    other,
  };
}

import { KCAL_PER_GRAM, type FoodGroup, type Macros } from './food';
import { calculateMacroKcal } from './nutrients';

const MIN_PROTEIN_GRAMS = 5;
const MIN_PROTEIN_ENERGY_SHARE = 0.25;

/** Returns the group of a food with the macros `per100g`. A carb and fat tie is `carb`. */
export function classifyFood(per100g: Macros): FoodGroup {
  const { protein, carb, fat } = per100g;
  const isProtein =
    protein >= MIN_PROTEIN_GRAMS &&
    protein >= carb &&
    protein * KCAL_PER_GRAM.protein >= MIN_PROTEIN_ENERGY_SHARE * calculateMacroKcal(per100g);
  if (isProtein) return 'protein';
  return fat * KCAL_PER_GRAM.fat > carb * KCAL_PER_GRAM.carb ? 'fat' : 'carb';
}

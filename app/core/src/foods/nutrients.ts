import { KCAL_PER_GRAM, type Macros, type Nutrients } from './food';

/** An amount of one food. */
export interface Portion {
  per100g: Nutrients;
  grams: number;
}

/** Returns the unrounded total of `portions`. Energy is each food's own `kcal`, not 4/4/9. */
export function sumNutrients(portions: readonly Portion[]): Nutrients {
  const total = { kcal: 0, protein: 0, carb: 0, fat: 0 };
  for (const { per100g, grams } of portions) {
    total.kcal += (per100g.kcal * grams) / 100;
    total.protein += (per100g.protein * grams) / 100;
    total.carb += (per100g.carb * grams) / 100;
    total.fat += (per100g.fat * grams) / 100;
  }
  return total;
}

/** Returns the energy of the macros at 4, 4 and 9 kcal per gram. */
export function calculateMacroKcal({ protein, carb, fat }: Macros): number {
  return protein * KCAL_PER_GRAM.protein + carb * KCAL_PER_GRAM.carb + fat * KCAL_PER_GRAM.fat;
}

export function subtractMacros(minuend: Macros, subtrahend: Macros): Macros {
  return {
    protein: minuend.protein - subtrahend.protein,
    carb: minuend.carb - subtrahend.carb,
    fat: minuend.fat - subtrahend.fat,
  };
}

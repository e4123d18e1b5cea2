import { calculateMacroKcal, type BasisUnit } from '@macrocycle/core';

import type { UsdaNutrients } from './readNutrients';
import type { RejectionReason } from './usdaFood';

/** USDA calculates carbs by difference, which is slightly negative for some meat and fish. */
const MIN_CARB_GRAMS = -1;
/** 100 g with a margin for rounding, and the weight of 100 ml of honey. */
const MAX_MACRO_GRAMS: Record<BasisUnit, number> = { g: 101, ml: 142 };
/** An oil labelled 140 kcal per 15 g, rounded up. */
const MAX_KCAL = 935;

const RELATIVE_KCAL_TOLERANCE = 0.3;
/** Labels round per serving, which shifts the figures of a small serving this far per 100 g. */
const ABSOLUTE_KCAL_TOLERANCE = 30;
/** Sugar alcohols have about half the energy of other carbs. */
const SUGAR_ALCOHOL_ENERGY_SHARE = 0.5;

/** Names of foods whose carbs may be erythritol or allulose, which have almost no energy. */
const SWEETENED_NAME = /sweetener|stevia|monk ?fruit|erythritol|allulose|sugar.free|zero|keto/i;
const ALCOHOLIC_NAME =
  /\b(ale|beer|bourbon|brandy|cocktail|extract|gin|hard (cider|seltzer)|lager|liqueur|margarita|rum|sake|tequila|vodka|whiske?y|wine)\b/i;

/** Returns why `nutrients` cannot describe 100 of `basisUnit` of any food, or null if they can. */
export function findImpossibleValue(
  { kcal, protein, carb, fat }: UsdaNutrients,
  basisUnit: BasisUnit,
): RejectionReason | null {
  if (Math.min(kcal, protein, fat) < 0 || carb < MIN_CARB_GRAMS) return 'negative value';
  if (protein + carb + fat > MAX_MACRO_GRAMS[basisUnit]) return 'macros exceed the weight';
  if (kcal > MAX_KCAL) return 'energy exceeds pure fat';
  return null;
}

/** Returns whether the macros on the label of the product `name` can explain its energy. */
export function isLabelEnergyPlausible(nutrients: UsdaNutrients, name: string): boolean {
  const { kcal, carb, fiber } = nutrients;
  const sugar = Math.min(nutrients.sugar, carb);
  const otherCarb = Math.max(0, carb - sugar - fiber);
  const otherCarbShare = SWEETENED_NAME.test(name) ? 0 : SUGAR_ALCOHOL_ENERGY_SHARE;
  const minKcal = calculateMacroKcal({ ...nutrients, carb: sugar + otherCarb * otherCarbShare });
  const maxKcal = ALCOHOLIC_NAME.test(name) ? MAX_KCAL : calculateMacroKcal(nutrients);
  return (
    kcal >= minKcal * (1 - RELATIVE_KCAL_TOLERANCE) - ABSOLUTE_KCAL_TOLERANCE &&
    kcal <= maxKcal * (1 + RELATIVE_KCAL_TOLERANCE) + ABSOLUTE_KCAL_TOLERANCE
  );
}

import { z } from 'zod';

import { basisUnitSchema, KCAL_PER_GRAM, type BasisUnit, type Nutrients } from '../foods/food';
import { calculateMacroKcal } from '../foods/nutrients';
import { GRAMS_RANGE } from '../plan/planDay';

export const MAX_LABEL_TEXT_LENGTH = 80;

/** Labels round their figures, so a check allows this much beyond a physical limit. */
const ROUNDING_ALLOWANCE_G = 1.5;
const ROUNDING_ALLOWANCE_KCAL = 15;

/** Honey, the densest common liquid food, weighs about 1.4 g per ml. */
const MAX_GRAMS_PER_UNIT: Record<BasisUnit, number> = { g: 1, ml: 1.4 };
const KILOJOULES_PER_KCAL = 4.184;
const ENERGY_TOLERANCE_RATIO = 0.2;

/** The message of each issue of `foodLabelSchema`. */
export type FoodLabelErrorCode =
  | 'required'
  | 'textTooLong'
  | 'negativeAmount'
  | 'servingOutOfRange'
  | 'macrosExceedWeight'
  | 'kcalExceedsWeight';

/** A likely typing error. It does not block saving: alcohol, fiber and polyols also cause one. */
export type EnergyWarningCode = 'kcalLooksLikeKilojoules' | 'kcalAboveMacros' | 'kcalBelowMacros';

function toErrorParams(code: FoodLabelErrorCode): { error: string } {
  return { error: code };
}

const textSchema = z.string().trim().max(MAX_LABEL_TEXT_LENGTH, toErrorParams('textTooLong'));
const amountSchema = z
  .number(toErrorParams('required'))
  .nonnegative(toErrorParams('negativeAmount'));

const labelFieldsSchema = z.object({
  name: textSchema.min(1, toErrorParams('required')),
  brand: textSchema,
  /** The amount to which `kcal` and the macros refer. */
  basis: z.enum(['perServing', 'per100']),
  basisUnit: basisUnitSchema,
  servingDescription: textSchema,
  servingGrams: z
    .number(toErrorParams('required'))
    .min(GRAMS_RANGE.min, { ...toErrorParams('servingOutOfRange'), abort: true })
    .max(GRAMS_RANGE.max, toErrorParams('servingOutOfRange'))
    .nullable(),
  kcal: amountSchema,
  protein: amountSchema,
  carb: amountSchema,
  fat: amountSchema,
});
export type FoodLabel = z.infer<typeof labelFieldsSchema>;

/** Returns the amount, in `basisUnit`, to which the nutrients of a valid label refer. */
export function getLabelBasisGrams({ basis, servingGrams }: FoodLabel): number {
  return basis === 'perServing' && servingGrams !== null ? servingGrams : 100;
}

function hasBasisAmount({ basis, servingGrams }: FoodLabel): boolean {
  return basis === 'per100' || servingGrams !== null;
}

function calculateMaxWeightG(label: FoodLabel): number {
  if (!hasBasisAmount(label)) return Infinity;
  return getLabelBasisGrams(label) * MAX_GRAMS_PER_UNIT[label.basisUnit];
}

function areMacrosPossible(label: FoodLabel): boolean {
  return (
    label.protein + label.carb + label.fat <= calculateMaxWeightG(label) + ROUNDING_ALLOWANCE_G
  );
}

function isKcalPossible(label: FoodLabel): boolean {
  return label.kcal <= calculateMaxWeightG(label) * KCAL_PER_GRAM.fat + ROUNDING_ALLOWANCE_KCAL;
}

/** A nutrition label as the user types it. It rejects only what is physically impossible. */
export const foodLabelSchema = labelFieldsSchema
  .refine(hasBasisAmount, { path: ['servingGrams'], ...toErrorParams('required') })
  .refine(areMacrosPossible, { path: ['fat'], ...toErrorParams('macrosExceedWeight') })
  .refine(isKcalPossible, { path: ['kcal'], ...toErrorParams('kcalExceedsWeight') });

function isEnergyClose(actual: number, expected: number): boolean {
  const tolerance = Math.max(ROUNDING_ALLOWANCE_KCAL, expected * ENERGY_TOLERANCE_RATIO);
  return Math.abs(actual - expected) <= tolerance;
}

/** Compares `kcal` with the energy of the macros. Returns null if they agree. */
export function findEnergyWarning(nutrients: Nutrients): EnergyWarningCode | null {
  const { kcal } = nutrients;
  const macroKcal = calculateMacroKcal(nutrients);
  if (isEnergyClose(kcal, macroKcal)) return null;
  if (isEnergyClose(kcal, macroKcal * KILOJOULES_PER_KCAL)) return 'kcalLooksLikeKilojoules';
  return kcal > macroKcal ? 'kcalAboveMacros' : 'kcalBelowMacros';
}

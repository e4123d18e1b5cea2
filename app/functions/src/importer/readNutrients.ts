import type { Nutrients } from '@macrocycle/core';

import { parseNumber, parseOptionalNumber, readArchiveCsv } from './readArchiveCsv';

/** Sugar and fiber are parts of `carb`, and are 0 if USDA does not report them. */
export interface UsdaNutrients extends Nutrients {
  sugar: number;
  fiber: number;
}

/** Each nutrient's ids by preference. The last is its nutrient number, which the survey uses. */
const NUTRIENT_IDS: Record<keyof UsdaNutrients, number[]> = {
  kcal: [1008, 2048, 2047, 208],
  protein: [1003, 203],
  carb: [1005, 1050, 205],
  fat: [1004, 1085, 204],
  sugar: [2000, 269],
  fiber: [1079, 291],
};
const ALL_NUTRIENT_IDS = Object.values(NUTRIENT_IDS).flat();

/** One food's amounts, indexed like `ALL_NUTRIENT_IDS`. */
type Amounts = (number | null)[];

function selectAmount(amounts: Amounts, nutrient: keyof UsdaNutrients): number | undefined {
  return NUTRIENT_IDS[nutrient]
    .map((nutrientId) => amounts[ALL_NUTRIENT_IDS.indexOf(nutrientId)])
    .find((amount) => typeof amount === 'number');
}

/**
 * Returns the unrounded nutrients per 100 g of the foods in `fdcIds`, by `fdc_id`. A food that the
 * archive lacks, or that has no value for energy or for a macro, has no entry.
 */
export async function readNutrients(
  archivePath: string,
  fdcIds: Iterable<number>,
): Promise<Map<number, UsdaNutrients>> {
  const amountsByFdcId = new Map<number, Amounts>();
  for (const fdcId of fdcIds) amountsByFdcId.set(fdcId, []);

  const columns = ['fdc_id', 'nutrient_id', 'amount'] as const;
  await readArchiveCsv(archivePath, 'food_nutrient.csv', columns, (row) => {
    const index = ALL_NUTRIENT_IDS.indexOf(parseNumber(row, 'nutrient_id'));
    if (index === -1) return;
    const amounts = amountsByFdcId.get(parseNumber(row, 'fdc_id'));
    if (amounts) amounts[index] = parseOptionalNumber(row, 'amount');
  });

  const nutrientsByFdcId = new Map<number, UsdaNutrients>();
  for (const [fdcId, amounts] of amountsByFdcId) {
    const kcal = selectAmount(amounts, 'kcal');
    const protein = selectAmount(amounts, 'protein');
    const carb = selectAmount(amounts, 'carb');
    const fat = selectAmount(amounts, 'fat');
    if (kcal !== undefined && protein !== undefined && carb !== undefined && fat !== undefined) {
      const sugar = selectAmount(amounts, 'sugar') ?? 0;
      const fiber = selectAmount(amounts, 'fiber') ?? 0;
      nutrientsByFdcId.set(fdcId, { kcal, protein, carb, fat, sugar, fiber });
    }
  }
  return nutrientsByFdcId;
}

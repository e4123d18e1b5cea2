import { classifyFood, type Food } from '@macrocycle/core';
import round from 'lodash/round';

import { readBrandedFoods } from './readBrandedFoods';
import { readGenericFoods } from './readGenericFoods';
import { readNutrients, type UsdaNutrients } from './readNutrients';
import { GENERIC_DATASETS, type ProgressListener, type UsdaDataset } from './usdaArchives';
import type { RejectionListener, RejectionReason, UsdaFood } from './usdaFood';
import { findImpossibleValue, isLabelEnergyPlausible } from './validateNutrients';

/** A larger serving is the weight of a case, by which USDA divided one serving's nutrients. */
const MAX_SERVING_GRAMS = 1200;

export type ImportedFood = Food & UsdaFood;

export interface ImportedFoods {
  genericFoods: ImportedFood[];
  brandedFoods: ImportedFood[];
}

interface ImportResult extends ImportedFoods {
  rejectionCounts: Partial<Record<RejectionReason, number>>;
}

function createImportedFood(usdaFood: UsdaFood, nutrients: UsdaNutrients): ImportedFood {
  const per100g = {
    kcal: round(nutrients.kcal),
    protein: round(nutrients.protein, 2),
    carb: round(Math.max(0, nutrients.carb), 2),
    fat: round(nutrients.fat, 2),
  };
  return {
    id: `usda-${usdaFood.fdcId}`,
    group: classifyFood(per100g),
    staple: false,
    per100g,
    preparationState: null,
    ...usdaFood,
  };
}

function findRejectionReason(
  { name, serving, basisUnit }: UsdaFood,
  nutrients: UsdaNutrients,
  dataset: UsdaDataset,
): RejectionReason | null {
  if (name === '') return 'missing name';
  const impossibleValue = findImpossibleValue(nutrients, basisUnit);
  // Manufacturers submit the branded rows. USDA measures or calculates the others itself.
  if (impossibleValue || dataset !== 'branded') return impossibleValue;
  if (serving && serving.grams > MAX_SERVING_GRAMS) return 'serving is too large';
  return isLabelEnergyPlausible(nutrients, name) ? null : 'energy contradicts the macros';
}

async function importDataset(
  archivePath: string,
  dataset: UsdaDataset,
  onRejection: RejectionListener,
): Promise<ImportedFood[]> {
  const usdaFoods =
    dataset === 'branded'
      ? await readBrandedFoods(archivePath, onRejection)
      : await readGenericFoods(archivePath, dataset);
  const nutrientsByFdcId = await readNutrients(
    archivePath,
    usdaFoods.map(({ fdcId }) => fdcId),
  );

  const foods: ImportedFood[] = [];
  for (const usdaFood of usdaFoods) {
    const nutrients = nutrientsByFdcId.get(usdaFood.fdcId);
    if (!nutrients) {
      onRejection('missing energy or macro');
      continue;
    }
    const reason = findRejectionReason(usdaFood, nutrients, dataset);
    if (reason) onRejection(reason);
    else foods.push(createImportedFood(usdaFood, nutrients));
  }
  return foods;
}

/** Returns the valid foods of the four USDA archives, and the count of other rows per reason. */
export async function importFoods(
  resolveArchive: (dataset: UsdaDataset) => Promise<string>,
  onProgress?: ProgressListener,
): Promise<ImportResult> {
  const rejectionCounts: ImportResult['rejectionCounts'] = {};

  async function importArchive(dataset: UsdaDataset): Promise<ImportedFood[]> {
    const archivePath = await resolveArchive(dataset);
    onProgress?.(`Reading ${archivePath}`);
    const reasons = new Set<RejectionReason>();
    const foods = await importDataset(archivePath, dataset, (reason) => {
      reasons.add(reason);
      rejectionCounts[reason] = (rejectionCounts[reason] ?? 0) + 1;
    });
    if (foods.length === 0) {
      throw new Error(`${archivePath} has no valid food: ${[...reasons].join(', ') || 'no rows'}.`);
    }
    onProgress?.(`  ${foods.length.toLocaleString('en-US')} valid foods`);
    return foods;
  }

  const genericFoods: ImportedFood[] = [];
  for (const dataset of GENERIC_DATASETS) genericFoods.push(...(await importArchive(dataset)));
  return { genericFoods, brandedFoods: await importArchive('branded'), rejectionCounts };
}

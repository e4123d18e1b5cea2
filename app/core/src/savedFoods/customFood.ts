import mapValues from 'lodash/mapValues';
import round from 'lodash/round';

import { classifyFood } from '../foods/classifyFood';
import type { Food, Nutrients } from '../foods/food';
import { sumNutrients } from '../foods/nutrients';
import { getLabelBasisGrams, type FoodLabel } from './foodLabel';
import type { SavedFood } from './savedFood';

const LABEL_DECIMAL_COUNT = 2;

export function calculatePer100g(label: FoodLabel): Nutrients {
  const { kcal, protein, carb, fat } = label;
  const basisGrams = getLabelBasisGrams(label);
  return mapValues({ kcal, protein, carb, fat }, (amount) => (amount * 100) / basisGrams);
}

/** Returns the food for a `label` that `foodLabelSchema` has parsed. To edit a food, reuse its id. */
export function createCustomFood(
  label: FoodLabel,
  { id, barcode, cachedAt }: Pick<SavedFood, 'id' | 'barcode' | 'cachedAt'>,
): SavedFood {
  const { servingGrams, servingDescription } = label;
  const per100g = calculatePer100g(label);
  return {
    id,
    name: label.name,
    brand: label.brand || null,
    group: classifyFood(per100g),
    staple: false,
    per100g,
    serving:
      servingGrams === null
        ? null
        : { description: servingDescription || null, grams: servingGrams },
    basisUnit: label.basisUnit,
    preparationState: null,
    source: 'custom',
    barcode,
    cachedAt,
  };
}

/** Returns the values of the edit form: per serving if `food` has one, else per 100 g. */
export function toFoodLabel({ name, brand, basisUnit, per100g, serving }: Food): FoodLabel {
  const nutrients = sumNutrients([{ per100g, grams: serving?.grams ?? 100 }]);
  return {
    name,
    brand: brand ?? '',
    basis: serving ? 'perServing' : 'per100',
    basisUnit,
    servingDescription: serving?.description ?? '',
    servingGrams: serving?.grams ?? null,
    ...mapValues(nutrients, (amount) => round(amount, LABEL_DECIMAL_COUNT)),
  };
}

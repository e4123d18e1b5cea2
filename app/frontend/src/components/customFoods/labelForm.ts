import {
  foodLabelSchema,
  parseDecimal,
  parseWholeNumber,
  toFoodLabel,
  type Food,
  type FoodLabel,
} from '@macrocycle/core';
import type { Control } from 'react-hook-form';
import { z } from 'zod';

export type AmountFieldName = 'servingGrams' | 'kcal' | 'protein' | 'carb' | 'fat';

/** A label with its amounts as typed. */
export type LabelFormValues = Omit<FoodLabel, AmountFieldName> & Record<AmountFieldName, string>;
export type LabelFormControl = Control<LabelFormValues, unknown, FoodLabel>;

export const EMPTY_LABEL_FORM: LabelFormValues = {
  name: '',
  brand: '',
  basis: 'perServing',
  basisUnit: 'g',
  servingDescription: '',
  servingGrams: '',
  kcal: '',
  protein: '',
  carb: '',
  fat: '',
};

/** Parses an amount that can reach the thousands, so that "1,200" is 1200. */
function parseLargeAmount(text: string): number {
  return parseDecimal(text) ?? parseWholeNumber(text) ?? NaN;
}

/** Text that is not a number becomes NaN, which `foodLabelSchema` reports as `required`. */
function parseAmounts(values: LabelFormValues): FoodLabel {
  const isServingOmitted = values.basis === 'per100' && values.servingGrams.trim() === '';
  return {
    ...values,
    servingGrams: isServingOmitted ? null : parseLargeAmount(values.servingGrams),
    kcal: parseLargeAmount(values.kcal),
    protein: parseDecimal(values.protein) ?? NaN,
    carb: parseDecimal(values.carb) ?? NaN,
    fat: parseDecimal(values.fat) ?? NaN,
  };
}

export const labelFormSchema = z
  .custom<LabelFormValues>()
  .transform(parseAmounts)
  .pipe(foodLabelSchema);

export function toLabelFormValues(food: Food, locale: string): LabelFormValues {
  const label = toFoodLabel(food);
  const numberFormat = new Intl.NumberFormat(locale, {
    useGrouping: false,
    maximumFractionDigits: 2,
  });
  return {
    ...label,
    servingGrams: label.servingGrams === null ? '' : numberFormat.format(label.servingGrams),
    kcal: numberFormat.format(label.kcal),
    protein: numberFormat.format(label.protein),
    carb: numberFormat.format(label.carb),
    fat: numberFormat.format(label.fat),
  };
}

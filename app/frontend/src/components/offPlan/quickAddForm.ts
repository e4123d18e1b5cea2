import { parseDecimal, parseWholeNumber, quickAddSchema, type FoodEntry } from '@macrocycle/core';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

// Unparsable text becomes NaN, which `quickAddSchema` reports with the field's error code.
const kcalTextSchema = z.string().transform((text) => parseWholeNumber(text) ?? NaN);
const macroTextSchema = z
  .string()
  .trim()
  .transform((text) => (text === '' ? undefined : (parseDecimal(text) ?? NaN)))
  .optional();

export const quickAddFormSchema = z.object({
  name: z.string().trim(),
  nutrients: z
    .object({
      kcal: kcalTextSchema,
      protein: macroTextSchema,
      carb: macroTextSchema,
      fat: macroTextSchema,
    })
    .pipe(quickAddSchema),
});
export type QuickAddFormValues = z.input<typeof quickAddFormSchema>;
export type QuickAddFormOutput = z.output<typeof quickAddFormSchema>;

export const EMPTY_FORM_VALUES: QuickAddFormValues = {
  name: '',
  nutrients: { kcal: '', protein: '', carb: '', fat: '' },
};

export function toFormValues({ name, per100g }: FoodEntry): QuickAddFormValues {
  return { name, nutrients: mapValues(per100g, (amount) => (amount === 0 ? '' : String(amount))) };
}

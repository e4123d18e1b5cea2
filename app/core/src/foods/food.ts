import { z } from 'zod';

/** The three macros, in solving order. Each is also the group of the foods that supply it. */
export const FOOD_GROUPS = ['protein', 'carb', 'fat'] as const;
export const foodGroupSchema = z.enum(FOOD_GROUPS);
export type FoodGroup = z.infer<typeof foodGroupSchema>;

/** Grams of each macro. */
export type Macros = Record<FoodGroup, number>;

export const KCAL_PER_GRAM: Macros = { protein: 4, carb: 4, fat: 9 };

/** Energy in kcal and grams of each macro. */
const nutrientsSchema = z.object({
  kcal: z.number().nonnegative(),
  protein: z.number().nonnegative(),
  carb: z.number().nonnegative(),
  fat: z.number().nonnegative(),
});
export type Nutrients = z.infer<typeof nutrientsSchema>;

export const preparationStateSchema = z.enum(['raw', 'dry', 'cooked']);
export type PreparationState = z.infer<typeof preparationStateSchema>;

export const basisUnitSchema = z.enum(['g', 'ml']);
export type BasisUnit = z.infer<typeof basisUnitSchema>;

export const servingSchema = z.object({
  /** The household measure, such as "1 cup", or null if the source gives only an amount. */
  description: z.string().nullable(),
  grams: z.number().positive(),
});
export type Serving = z.infer<typeof servingSchema>;

export const foodSchema = z.object({
  id: z.string().min(1),
  name: z.string().min(1),
  brand: z.string().nullable(),
  group: foodGroupSchema,
  staple: z.boolean(),
  per100g: nutrientsSchema,
  serving: servingSchema.nullable(),
  /** With `ml`, `per100g` and every `grams` value of this food are in millilitres. */
  basisUnit: basisUnitSchema,
  /** The state in which the food is weighed, or null if preparation does not change its weight. */
  preparationState: preparationStateSchema.nullable(),
});
export type Food = z.infer<typeof foodSchema>;

import { z } from 'zod';

export const DIETS = ['any', 'pescatarian', 'vegetarian', 'vegan'] as const;
export type Diet = (typeof DIETS)[number];

export const EXCLUSIONS = [
  'dairy',
  'egg',
  'gluten',
  'fish',
  'shellfish',
  'peanut',
  'treeNut',
  'soy',
  'sesame',
  'pork',
  'redMeat',
] as const;
export type Exclusion = (typeof EXCLUSIONS)[number];

export const foodPreferencesSchema = z.object({
  diet: z.enum(DIETS).default('any'),
  exclusions: z.array(z.enum(EXCLUSIONS)).default([]),
  /** Ids of the foods marked "Never suggest this". */
  excludedFoodIds: z.array(z.string()).default([]),
});
export type FoodPreferences = z.infer<typeof foodPreferencesSchema>;
